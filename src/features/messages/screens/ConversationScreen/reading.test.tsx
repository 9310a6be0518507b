import type { Message } from '@porchlight/contract';
import { act, screen } from '@testing-library/react-native';
import { renderConversation } from '../../../../../dev/testing/app/renderConversation';
import { aMessage, general } from '../../../../../dev/testing/fixtures';
import { READ_MARKER_INTERVAL } from './ReadMarker';

async function open(conversation = general) {
  const { phone, navigation } = await renderConversation({
    conversations: [conversation],
    prepare: (server) => server.answer('put', '/conversations/:id/read', () => undefined),
  });

  async function arrive(body: string) {
    const message = aMessage(body);
    phone.server.announce(message);
    await screen.findByText(body, { includeHiddenElements: true });
    return message;
  }

  async function markers() {
    await phone.advance(0);
    await phone.untilSent();
    return phone.server.bodiesSent('put', '/read');
  }

  return { phone, navigation, arrive, markers };
}

const upTo = (...messages: Message[]) => messages.map(({ id }) => ({ messageId: id }));

it('marks a conversation read when it is opened', async () => {
  const lastMessage = aMessage('Pizza?');
  const { markers } = await open({ ...general, lastMessage, lastMessageAt: lastMessage.createdAt });
  expect(await markers()).toEqual(upTo(lastMessage));
});

it('sends no marker when nothing is new', async () => {
  const lastMessage = aMessage('Pizza?');
  const time = lastMessage.createdAt;
  const { markers } = await open({
    ...general,
    lastMessage,
    lastMessageAt: time,
    lastReadAt: time,
  });
  expect(await markers()).toEqual([]);
});

it('marks only the first and the last of a burst', async () => {
  const { phone, arrive, markers } = await open();
  const first = await arrive('One');
  await arrive('Two');
  const last = await arrive('Three');
  await phone.advance(READ_MARKER_INTERVAL);
  expect(await markers()).toEqual(upTo(first, last));
});

it('marks the end of a burst at once when the member leaves', async () => {
  const { navigation, arrive, markers } = await open();
  const burst = [await arrive('One'), await arrive('Two')];
  await act(async () => navigation.reset({ routes: [{ name: 'Tabs' }] }));
  expect(await markers()).toEqual(upTo(...burst));
});

it('marks what arrived in the background only once the app is back', async () => {
  const { phone, arrive, markers } = await open();
  await act(async () => phone.device.goToBackground());
  const message = await arrive('Pizza?');
  expect(await markers()).toEqual([]);
  await act(async () => phone.device.comeToForeground());
  expect(await markers()).toEqual(upTo(message));
});

it('marks nothing while another screen covers it', async () => {
  const { navigation, arrive, markers } = await open();
  await act(async () => navigation.navigate('Tabs'));
  await arrive('Pizza?');
  expect(await markers()).toEqual([]);
});
