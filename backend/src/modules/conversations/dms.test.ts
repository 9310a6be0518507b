import { randomUUID } from 'node:crypto';
import { hasNewMessages } from '@porchlight/contract';
import { outcomeOf, serverForEachTest, type TestMember } from '../../../../dev/testing/server';

const server = serverForEachTest();
let maya: TestMember;

beforeEach(async () => {
  maya = await server.join('maya');
});

const open = (member: TestMember, memberIds: string[]) =>
  member.post('/conversations', { kind: 'dm', memberIds });
const dmsOf = async (member: TestMember) =>
  (await member.conversations()).filter(({ kind }) => kind === 'dm');

test('a DM has no name, and lists its starter among its members', async () => {
  const { status, body } = await open(maya, [server.host.id]);

  expect(status).toBe(201);
  expect(body).toMatchObject({
    kind: 'dm',
    name: null,
    memberIds: [maya.id, server.host.id].sort(),
  });
});

test('the same people get the same DM, whoever asks and however they list them', async () => {
  const theo = await server.join('theo');
  const dm = await maya.openDm(server.host, theo);

  const { status, body } = await open(theo, [
    maya.id.toUpperCase(),
    server.host.id,
    maya.id,
    theo.id,
  ]);

  expect([status, body.id]).toEqual([200, dm.id]);
});

test('one more person makes another DM', async () => {
  await maya.openDm(server.host);
  const theo = await server.join('theo');

  expect(await outcomeOf(open(maya, [server.host.id, theo.id]))).toBe('201');
});

test('a DM that has lost a member says so, and those who remain get another', async () => {
  const theo = await server.join('theo');
  await server.host.openDm(maya, theo);
  await server.query('delete from dm_members where user_id = $1', [theo.id]);
  await server.restart();

  expect(await server.host.conversations()).toContainEqual(
    expect.objectContaining({ kind: 'dm', formerMemberIds: [theo.id] }),
  );
  expect(await server.host.openDm(maya)).toMatchObject({ formerMemberIds: [] });
});

test('two friends who start a DM at once get the same one', async () => {
  const [hers, his] = await Promise.all([maya.openDm(server.host), server.host.openDm(maya)]);

  expect(hers.id).toBe(his.id);
});

test.each([
  ['nobody', () => []],
  ['only yourself', () => [maya.id]],
  ['a stranger', () => [server.host.id, randomUUID()]],
])('a DM with %s is refused', async (_who, memberIds) => {
  expect(await outcomeOf(open(maya, memberIds()))).toBe('422 invalid memberIds');
});

test('an empty DM appears only to its starter', async () => {
  const socket = await server.host.connect();

  const dm = await maya.openDm(server.host);

  expect(await dmsOf(maya)).toEqual([dm]);
  expect(await dmsOf(server.host)).toEqual([]);
  expect(await socket.received('conversation')).toEqual([]);
});

test('an empty DM stays hidden after a restart', async () => {
  const dm = await maya.openDm(server.host);

  await server.restart();

  expect([await dmsOf(maya), await dmsOf(server.host)]).toEqual([[dm], []]);
});

test('a friend hears of the DM just before its first message', async () => {
  const socket = await server.host.connect();
  const dm = await maya.openDm(server.host);

  const message = await maya.send(dm.id, 'Psst');

  expect(await socket.received('conversation', 'message.created')).toMatchObject([
    { conversation: { id: dm.id } },
    { message },
  ]);
});

test('its first message makes a DM bold for the friend alone', async () => {
  await maya.send((await maya.openDm(server.host)).id, 'Psst');

  expect((await dmsOf(server.host)).map(hasNewMessages)).toEqual([true]);
  expect((await dmsOf(maya)).map(hasNewMessages)).toEqual([false]);
});

test('a host cannot rename even their own DM', async () => {
  const dm = await server.host.openDm(maya);

  expect(await outcomeOf(server.host.patch(`/conversations/${dm.id}`, { name: 'Us' }))).toBe(
    '409 conflict',
  );
});
