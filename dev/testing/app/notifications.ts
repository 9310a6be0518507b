import {
  DEFAULT_NOTIFICATION_CHOICES,
  type NotificationPrefs,
  type PushKind,
} from '@porchlight/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServer } from '../../standIns/server/FakeServer';
import { general, maya, sam } from '../fixtures';
import type { TestPhone } from './TestPhone';

/** The fake server keeps Sam's preferences, starting from the defaults. */
export function servePrefs(server: FakeServer): void {
  const prefs: NotificationPrefs = {
    ...DEFAULT_NOTIFICATION_CHOICES,
    userId: sam.id,
    pushToken: null,
  };
  server.answer('get', '/notification-prefs', () => prefs);
  server.answer('patch', '/notification-prefs', ({ body }) => Object.assign(prefs, body as object));
}

/** A push from Maya. It resolves once the phone has shown it, if it is going to. */
export async function push(phone: TestPhone, kind: PushKind, topicId = general.id): Promise<void> {
  phone.device.pushGateway.deliver({ kind, topicId, senderName: maya.displayName, number: 1 });
  await act(() => new Promise<void>((resolve) => setImmediate(resolve)));
}

export async function expectNotifications(phone: TestPhone, bodies: string[]): Promise<void> {
  await waitFor(() => expect(phone.device.notifier.shown.map(({ body }) => body)).toEqual(bodies));
}

export async function flipSwitch(name: string): Promise<void> {
  const row = await screen.findByRole('switch', { name });
  await act(() => Promise.resolve(void fireEvent.press(row)));
}
