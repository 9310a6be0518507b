import { waitFor } from '@testing-library/react-native';
import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { aMessage, general, sam } from '../../../../dev/testing/fixtures';

const hello = aMessage('hello', { senderId: sam.id });
const send = {
  kind: 'send',
  conversationId: general.id,
  messageId: hello.id,
  body: 'hello',
  replyTo: null,
  poll: null,
} as const;

test('a send made offline goes out when the connection returns', async () => {
  const phone = await startPhone();
  phone.server.answer('post', '/conversations/:id/messages', () => hello);
  await phone.goOffline();
  await phone.services.outbox.add(send);

  await phone.goOnline();

  await waitFor(() => expect(phone.services.outbox.store.getState().entries).toEqual([]));
});
