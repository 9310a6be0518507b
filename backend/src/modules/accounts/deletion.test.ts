import { randomUUID } from 'node:crypto';
import { CLOSE_CODES, type Invite } from '@porchlight/contract';
import {
  drawPhoto,
  filesOnDisk,
  requestUpload,
  share,
  upload,
} from '../../../../dev/testing/files';
import { knock, setStatus } from '../../../../dev/testing/people';
import { DINNER } from '../../../../dev/testing/pollFixtures';
import {
  outcomeOf,
  serverForEachTest,
  stallWriter,
  TEST_PASSWORD,
  until,
  type TestMember,
} from '../../../../dev/testing/server';
import { deleteAccount, trySignIn } from '../../../../dev/testing/server/hosting';
import { vote } from '../../../../dev/testing/server/polls';

const onHostNeeded = jest.fn<void, [Invite]>();
const server = serverForEachTest({ onHostNeeded });
const NOTE = { name: 'maya.txt', data: Buffer.from('A note') };
let maya: TestMember;

beforeEach(async () => {
  onHostNeeded.mockClear();
  maya = await server.join('maya');
});

async function wholeDatabase() {
  const tables = await server.query(
    "select table_to_xml(tablename::regclass, true, false, '') from pg_tables where schemaname = 'public'",
  );
  return JSON.stringify(tables);
}

/** Deletes Maya's account, and answers with what Sam's phone then catches up on. */
async function changesFromDeleting() {
  const cursor = await server.host.cursor();
  await deleteAccount(maya).expect(204);
  return (await server.host.changes(cursor)).messages;
}

test('a wrong password deletes nothing', async () => {
  expect(await outcomeOf(deleteAccount(maya, 'a guess'))).toBe('403 wrong_password password');
  await maya.get('/members').expect(200);
});

test('the account’s sockets, tokens and password stop working', async () => {
  const socket = await (await server.signIn(maya)).connect();

  await deleteAccount(maya).expect(204);

  expect(await socket.closed).toBe(CLOSE_CODES.accountDeleted);
  await maya.get('/members').expect(401);
  await server.stranger.post('/sessions/refresh', maya.session).expect(401);
  await trySignIn(server, 'maya').expect(401);
});

test('nothing in the database names the member or holds their words', async () => {
  const poll = await server.host.send(server.general.id, '', { poll: DINNER });
  await vote(maya, poll, [0]);
  await maya.react(poll.id, '🍕');
  await maya.send(server.general.id, '', { poll: { ...DINNER, question: 'At Maya’s?' } });
  await share(maya, (await maya.openDm(server.host)).id, [NOTE], 'From Maya');
  await setStatus(maya, { text: 'Maya is out' });
  await knock(maya, server.host).expect(201);
  expect(await wholeDatabase()).toContain(maya.id);

  await deleteAccount(maya).expect(204);

  expect(await wholeDatabase()).not.toMatch(new RegExp(`\\bmaya\\b|${maya.id}`, 'i'));
});

test('their files go from the disk, sent or not, and the avatar too', async () => {
  const photo = await drawPhoto();
  await share(maya, server.general.id, [photo]);
  await upload(maya, NOTE);
  await requestUpload(maya, photo, '/account/avatar').expect(200);
  const { storageKey } = await upload(server.host, NOTE);

  await deleteAccount(maya).expect(204);

  expect(filesOnDisk(server)).toEqual([storageKey]);
});

test('each of their messages is a change of its own, empty and with no sender', async () => {
  await server.host.react((await maya.send(server.general.id, 'Hello')).id, '👋');
  await vote(server.host, await maya.send(server.general.id, '', { poll: DINNER }), [1]);

  const changes = await changesFromDeleting();

  const erased = { senderId: null, body: '', deleted: true, reactions: [], poll: null };
  // The third is the line that said she joined.
  expect(changes).toMatchObject([erased, erased, erased]);
  expect(new Set(changes.map(({ version }) => version)).size).toBe(3);
});

test('a friend’s message that loses their reaction is a change', async () => {
  const { id } = await server.host.send(server.general.id, 'Dinner?');
  await maya.react(id, '🍕');
  await server.host.react(id, '🍕');

  const change = (await changesFromDeleting()).find((message) => message.id === id);

  expect(change).toMatchObject({ body: 'Dinner?', reactions: [{ userIds: [server.host.id] }] });
});

test('a friend’s poll that loses their vote is a change', async () => {
  const poll = await server.host.send(server.general.id, '', { poll: DINNER });
  await vote(maya, poll, [0]);

  const change = (await changesFromDeleting()).find(({ id }) => id === poll.id);

  expect(change?.poll?.votes).toEqual([]);
});

test('history leaves their messages out, and a reply quotes nothing', async () => {
  const { id: roomId } = await server.host.createRoom('Trips');
  const { id: replyToId } = await maya.send(roomId, 'The coast?');
  await server.host.send(roomId, 'Yes', { replyToId });

  await deleteAccount(maya);

  const { messages } = await server.host.page(roomId);
  expect(messages).toMatchObject([{ body: 'Yes', replyTo: { body: '', senderId: null } }]);
});

test('a connected friend is sent to catch up once', async () => {
  await maya.send(server.general.id, 'Hello');
  const socket = await server.host.connect();

  await deleteAccount(maya);

  expect(await socket.received('catch-up', 'message.deleted')).toEqual([{ type: 'catch-up' }]);
});

test('a DM keeps the friend’s own messages, and becomes read-only', async () => {
  const dm = await server.host.openDm(maya);
  const message = await server.host.send(dm.id, 'Hello');

  await deleteAccount(maya);

  expect((await server.host.page(dm.id)).messages).toEqual([message]);
  await expect(server.host.send(dm.id, 'Hello?')).rejects.toThrow('read_only');
});

test('requests that race the deletion are refused as signed out', async () => {
  const { id: messageId, conversationId } = await server.host.send(server.general.id, 'Hello');
  const stall = await stallWriter(server, () => outcomeOf(deleteAccount(maya)));
  const outsideWriter = [
    maya.put(`/conversations/${conversationId}/read`, { messageId }),
    trySignIn(server, 'maya'),
  ].map(outcomeOf);
  const others = [
    requestUpload(maya, NOTE),
    maya.put(`/messages/${messageId}/reactions/${encodeURIComponent('👋')}`),
    maya.put('/status', { mode: 'auto', text: 'Bye', emoji: null }),
    maya.patch('/account', { displayName: 'Gone' }),
    knock(maya, server.host),
    maya.post(`/conversations/${conversationId}/messages`, { id: randomUUID(), body: 'Bye' }),
  ].map(outcomeOf);
  const waiting = "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'";
  await until(async () => (await server.query(waiting, [server.databaseName])).length > 2);
  await stall.sendsQueued(1);

  expect(await stall.release()).toBe('204');

  for (const outcome of [...outsideWriter, ...others]) expect(await outcome).toMatch(/^401/);
  expect(filesOnDisk(server)).toEqual([]);
});

test('once the last member has gone, the server offers an invite that makes a host', async () => {
  await deleteAccount(maya);
  expect(onHostNeeded).not.toHaveBeenCalled();

  await deleteAccount(server.host).expect(204);

  const inviteCode = onHostNeeded.mock.lastCall?.[0].code;
  const account = { inviteCode, username: 'maya', displayName: 'Maya', password: TEST_PASSWORD };
  const { body } = await server.stranger.post('/accounts', account);
  expect(body).toMatchObject({ user: { role: 'host' } });
});

test('the last host may go when only removed members remain', async () => {
  await server.host.delete(`/members/${maya.id}`);

  expect(await outcomeOf(deleteAccount(server.host))).toBe('204');
});
