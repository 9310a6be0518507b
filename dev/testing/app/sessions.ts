import { CLOSE_CODES } from '@porchlight/contract';
import { act, waitFor } from '@testing-library/react-native';
import { aMessage, general } from '../fixtures';
import { sendOf } from '../writes';
import type { TestPhone } from './TestPhone';

async function untilSignedOut({ device }: TestPhone): Promise<void> {
  await waitFor(async () => expect(await device.secureStore.read()).toBeNull());
}

/** As a password change on another phone would. */
export async function endSession(phone: TestPhone): Promise<void> {
  phone.server.accounts.endSessions();
  phone.server.socket.close(CLOSE_CODES.unauthorized);
  await untilSignedOut(phone);
}

export async function removeMember(phone: TestPhone): Promise<void> {
  phone.server.socket.close(CLOSE_CODES.removed);
  await untilSignedOut(phone);
}

/** It stays unsent, unless the test has given the server an answer for it. */
export async function queueMessage(
  phone: TestPhone,
  body: string,
  conversationId = general.id,
): Promise<void> {
  await act(() => phone.services.outbox.add(sendOf(aMessage(body, { conversationId }))));
}
