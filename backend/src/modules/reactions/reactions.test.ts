import type { Message } from '@porchlight/contract';
import { serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();
let message: Message;

beforeEach(async () => {
  message = await server.host.send(server.general.id, 'Saturday at the lake?');
});

const pathTo = (emoji: string) => `/messages/${message.id}/reactions/${encodeURIComponent(emoji)}`;

test('reactions are grouped by emoji, in the order in which they came', async () => {
  const maya = await server.join('maya');
  await maya.react(message.id, '🙌');
  await maya.react(message.id, '🌊');

  const { reactions } = await server.host.react(message.id, '🙌');

  expect(reactions).toEqual([
    { emoji: '🙌', userIds: [maya.id, server.host.id] },
    { emoji: '🌊', userIds: [maya.id] },
  ]);
});

test('a reaction reaches an open socket with the whole message', async () => {
  const socket = await (await server.join('maya')).connect();

  const reacted = await server.host.react(message.id, '🙌');

  expect((await socket.next('reaction')).message).toEqual(reacted);
});

test('a reaction changes only the reactions and the version', async () => {
  const reacted = await server.host.react(message.id, '🙌');

  expect(reacted).toEqual({
    ...message,
    version: message.version + 1,
    reactions: [{ emoji: '🙌', userIds: [server.host.id] }],
  });
});

test('repeating a reaction changes nothing', async () => {
  const first = await server.host.react(message.id, '🙌');

  expect(await server.host.react(message.id, '🙌')).toEqual(first);
});

test("taking a reaction back leaves a friend's in place", async () => {
  const maya = await server.join('maya');
  await maya.react(message.id, '🙌');
  await server.host.react(message.id, '🙌');

  const { body } = await server.host.delete(pathTo('🙌'));

  expect(body.reactions).toEqual([{ emoji: '🙌', userIds: [maya.id] }]);
});

test('two spellings of a heart are one reaction, fully qualified', async () => {
  await server.host.react(message.id, '\u2764');

  const { reactions } = await server.host.react(message.id, '\u2764\uFE0F');

  expect(reactions).toEqual([{ emoji: '\u2764\uFE0F', userIds: [server.host.id] }]);
});

test('skin tones are different reactions', async () => {
  await server.host.react(message.id, '👍');

  const { reactions } = await server.host.react(message.id, '👍🏾');

  expect(reactions.map(({ emoji }) => emoji)).toEqual(['👍', '👍🏾']);
});

test.each(['ok', '7', '🙌🙌'])('"%s" is refused as not one emoji', async (text) => {
  const response = await server.host.put(pathTo(text));

  expect([response.status, response.body.error.message]).toEqual([422, 'Choose one emoji.']);
});

describe('a message with 20 different reactions', () => {
  beforeEach(async () => {
    for (const emoji of '😀😁😂😃😄😅😆😇😈😉😊😋😌😍😎😏😐😑😒😓') {
      await server.host.react(message.id, emoji);
    }
  });

  test('refuses another emoji', async () => {
    const response = await server.host.put(pathTo('🙌'));

    expect([response.status, response.body.error.code]).toEqual([409, 'too_many_reactions']);
  });

  test('lets a friend join one that is there', async () => {
    const maya = await server.join('maya');

    const { reactions } = await maya.react(message.id, '😀');

    expect(reactions[0]?.userIds).toContain(maya.id);
  });
});
