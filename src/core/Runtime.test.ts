import { CLOSE_CODES, MINUTE } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { savedText } from '../../dev/testing/app/inspect';
import { startPhone } from '../../dev/testing/app/TestPhone';
import { aMessage, maya, sam } from '../../dev/testing/fixtures';
import { sendOf } from '../../dev/testing/writes';

const unsent = aMessage('see you at six', { senderId: sam.id });

async function startForcedOut() {
  const phone = await startPhone();
  await phone.services.outbox.add(sendOf(unsent));
  phone.server.accounts.endSessions();
  phone.server.socket.close(CLOSE_CODES.unauthorized);
  await waitFor(async () => expect(await phone.device.secureStore.read()).toBeNull());
  await phone.restart();
  return phone;
}

test('after a forced sign-out the outbox waits for the same member, and then goes out', async () => {
  const phone = await startForcedOut();
  phone.server.answer('post', '/conversations/:id/messages', () => unsent);

  await phone.runtime.auth.signIn(phone.server.accounts.signIn(sam));

  expect(phone.entries).toMatchObject([{ body: unsent.body }]);
  await phone.untilSent();
});

test("one member's outbox never passes to another who signs in on the phone", async () => {
  const phone = await startForcedOut();

  await phone.runtime.auth.signIn(phone.server.accounts.signIn(maya));

  expect(phone.entries).toEqual([]);
  expect(await savedText(phone.device)).not.toContain(unsent.body);
});

test('signing out leaves nothing on the phone, even if an answer arrives afterwards', async () => {
  const phone = await startPhone({ messages: [aMessage('hello')] });
  await phone.untilLoaded();
  const { history, outbox } = phone.services;
  await outbox.add(sendOf(unsent));

  await phone.runtime.auth.signOut();
  history.receive([unsent]);
  await phone.advance(MINUTE);

  expect(await phone.device.storage.keys()).toEqual([]);
  expect(await phone.device.secureStore.read()).toBeNull();
});
