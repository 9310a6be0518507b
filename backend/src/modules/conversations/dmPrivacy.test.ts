import { randomUUID } from 'node:crypto';
import { createFakeRelay } from '../../../../dev/standIns/fakeRelay';
import { joinCall } from '../../../../dev/testing/calls/TestCall';
import { drawPhoto, share } from '../../../../dev/testing/files';
import { DINNER } from '../../../../dev/testing/pollFixtures';
import { serverForEachTest, type Method, type TestSocket } from '../../../../dev/testing/server';
import { closePoll, vote } from '../../../../dev/testing/server/polls';

const SECRET = 'surprise party';

/** What the DM holds. A route names one of these as in `:dm`. */
type Ids = Record<'dm' | 'message' | 'poll' | 'attachment' | 'file' | 'thumbnail', string>;

/** Every route that can be given one of the DM's ids, and the status with which it refuses. */
const ROUTES_THAT_TAKE_AN_ID: [Method, string, number, object?][] = [
  ['patch', '/conversations/:dm', 404, { name: 'Found' }],
  ['put', '/conversations/:dm/read', 404, { messageId: ':message' }],
  ['put', '/conversations/:room/read', 422, { messageId: ':message' }],
  ['get', '/conversations/:dm/messages', 404],
  ['get', '/conversations/:room/messages?around=:message', 404],
  ['get', '/conversations/:room/messages?before=:message', 404],
  ['get', '/conversations/:room/messages?after=:message', 404],
  ['post', '/conversations/:dm/messages', 404, { id: randomUUID(), body: 'Hi' }],
  [
    'post',
    '/conversations/:room/messages',
    422,
    { id: randomUUID(), body: 'Hi', replyToId: ':message' },
  ],
  ['patch', '/messages/:message', 404, { body: SECRET }],
  ['delete', '/messages/:message', 404],
  ['put', '/messages/:message/reactions/👍', 404],
  ['delete', '/messages/:message/reactions/👍', 404],
  ['put', '/messages/:poll/vote', 404, { optionIndexes: [0] }],
  ['post', '/messages/:poll/close-poll', 404],
  ['get', '/attachments/:file', 404],
  ['get', '/attachments/:thumbnail', 404],
  ['get', '/avatars/:file', 404],
  [
    'post',
    '/conversations/:room/messages',
    422,
    { id: randomUUID(), attachmentIds: [':attachment'] },
  ],
  ['post', '/conversations/:dm/call-token', 404],
  ['get', '/media?conversationId=:dm', 404],
  ['get', '/search?q=party&conversationId=:dm', 404],
  ['get', '/search?q=party&before=:message', 404],
];

/** Every route that gathers from all the conversations that a member sees. */
const ROUTES_THAT_LIST = [
  '/conversations',
  '/changes?since=:cursor',
  '/media',
  '/presence',
  '/search?q=party',
  '/search?q=party&hasAttachment=true',
  '/calls',
];

// The outsider is the host, who may do the most.
const server = serverForEachTest({ relay: createFakeRelay() });
let hostSocket: TestSocket;
let cursor: string;
let ids: Ids;

beforeEach(async () => {
  const [maya, theo] = await Promise.all([server.join('maya'), server.join('theo')]);
  hostSocket = await server.host.connect();
  await server.host
    .patch('/notification-prefs', { room: true, pollClosed: true, pushToken: 'phone' })
    .expect(200);
  hostSocket.send({ type: 'push.listen', after: 0 });
  cursor = await server.host.cursor();

  const dm = await maya.openDm(theo);
  const message = await share(maya, dm.id, [await drawPhoto()], 'A plan for @sam_k');
  const { id: attachment, storageKey: file, thumbnailKey } = message.attachments[0]!;
  await maya.patch(`/messages/${message.id}`, { body: SECRET }).expect(200);
  await theo.react(message.id, '👍');
  await theo.put(`/conversations/${dm.id}/read`, { messageId: message.id }).expect(204);
  await theo.delete(`/messages/${(await theo.send(dm.id, 'Oops')).id}`).expect(200);
  const poll = await maya.send(dm.id, '', { poll: { ...DINNER, question: SECRET } });
  await vote(theo, poll, [0]);
  await closePoll(maya, poll);
  await joinCall(maya, dm.id);
  ids = {
    dm: dm.id,
    message: message.id,
    poll: poll.id,
    attachment,
    file,
    thumbnail: thumbnailKey!,
  };
});

async function askAsHost(about: Ids, method: Method, path: string, body?: object) {
  const values: Record<string, string> = { ...about, cursor, room: server.general.id };
  const fill = (text: string) => text.replace(/:(\w+)/g, (whole, name) => values[name] ?? whole);
  const filledBody = body && JSON.parse(fill(JSON.stringify(body)));
  const { status, text } = await server.host.request(method, encodeURI(fill(path)), filledBody);
  return { status, text };
}

const secretsIn = (text: string) =>
  [SECRET, ...Object.values(ids)].filter((secret) => text.includes(secret));

test.each(ROUTES_THAT_TAKE_AN_ID)(
  '%s %s answers an outsider as if there were no DM',
  async (...route) => {
    const [method, path, status, body] = route;
    const unknown = Object.fromEntries(Object.keys(ids).map((name) => [name, randomUUID()]));
    const absent = await askAsHost({ ...ids, ...unknown }, method, path, body);

    expect(await askAsHost(ids, method, path, body)).toEqual({ status, text: absent.text });
  },
);

test.each(ROUTES_THAT_LIST)('%s shows an outsider nothing of a DM', async (path) => {
  const { status, text } = await askAsHost(ids, 'get', path);

  expect([status, secretsIn(text)]).toEqual([200, []]);
});

test("sending with the id of a DM's message does not give that message away", async () => {
  const send = { id: ':message', body: 'Hi' };

  const { status, text } = await askAsHost(ids, 'post', '/conversations/:room/messages', send);

  expect([status, secretsIn(text)]).toEqual([409, []]);
});

test('no frame tells an outsider of a DM', async () => {
  await hostSocket.roundTrip();

  expect(secretsIn(JSON.stringify(hostSocket.frames))).toEqual([]);
});
