import { hasNewMessages, HOUR, MINUTE, type Message } from '@porchlight/contract';
import { outcomeOf, serverForEachTest, type TestMember } from '../../../../dev/testing/server';

const server = serverForEachTest();
let maya: TestMember;

beforeEach(async () => {
  maya = await server.join('maya');
});

const samSays = (body: string) => server.host.send(server.general.id, body);
const mayaReads = ({ id }: Message) =>
  maya.put(`/conversations/${server.general.id}/read`, { messageId: id });
const boldFor = async (member: TestMember) =>
  (await member.conversations()).filter(hasNewMessages).map(({ name }) => name);
const namesOnHome = async () => (await maya.conversations()).map(({ name }) => name);

test('a message makes a room bold for everyone but its sender', async () => {
  await samSays('Hello');

  expect([await boldFor(maya), await boldFor(server.host)]).toEqual([['General'], []]);
});

test('reading the newest message clears the bold', async () => {
  await mayaReads(await samSays('Hello')).expect(204);

  expect(await boldFor(maya)).toEqual([]);
});

test('a read marker that waited in an outbox leaves a later message bold', async () => {
  const seen = await samSays('Hello');
  await samSays('Anyone?');
  server.clock.advance(MINUTE);

  await mayaReads(seen);

  expect(await boldFor(maya)).toEqual(['General']);
});

test('a read marker never moves back', async () => {
  const [first, second] = [await samSays('Hello'), await samSays('Anyone?')];

  await mayaReads(second);
  await mayaReads(first).expect(204);

  expect(await maya.conversations()).toMatchObject([{ lastReadAt: second.createdAt }]);
});

test("reading is told to the member's other phones, and to nobody else", async () => {
  const message = await samSays('Hello');
  const otherPhone = await (await server.signIn(maya)).connect();
  const samsPhone = await server.host.connect();

  await mayaReads(message);

  expect((await otherPhone.next('conversation')).conversation.lastReadAt).toBe(message.createdAt);
  expect(await samsPhone.received('conversation')).toEqual([]);
});

test("another room's message cannot be the marker", async () => {
  const elsewhere = await maya.send((await server.host.createRoom('Games')).id, 'Chess?');

  expect(await outcomeOf(mayaReads(elsewhere))).toBe('422 invalid messageId');
});

test('a newcomer sees the history with nothing bold', async () => {
  const message = await samSays('Hello');

  const theo = await server.join('theo');

  expect((await theo.page(server.general.id)).messages).toContainEqual(message);
  expect(await boldFor(theo)).toEqual([]);
});

test('system messages make nothing bold', async () => {
  await server.join('theo');
  await server.host.patch(`/conversations/${server.general.id}`, { name: 'Porch' }).expect(200);

  expect(await boldFor(maya)).toEqual([]);
});

test('renaming a room does not count as reading it', async () => {
  await maya.send(server.general.id, 'Hello');

  await server.host.patch(`/conversations/${server.general.id}`, { name: 'Porch' });

  expect(await boldFor(server.host)).toEqual(['Porch']);
});

test('a message is bold although the server came back with its clock behind', async () => {
  await mayaReads(await samSays('Hello'));
  server.clock.shift(-HOUR);
  await server.restart();

  await samSays('Anyone?');

  expect(await boldFor(maya)).toEqual(['General']);
});

test('the list shows each last message, latest first', async () => {
  const games = await server.host.createRoom('Games');
  const earlier = await samSays('Hello');
  const later = await maya.send(games.id, 'Chess?');

  expect((await maya.conversations()).map(({ lastMessage }) => lastMessage)).toEqual([
    later,
    earlier,
  ]);
});

test('a message brings its room to the top after the clock has stepped back', async () => {
  server.clock.advance(MINUTE);
  await maya.send((await server.host.createRoom('Games')).id, 'Chess?');
  server.clock.shift(-HOUR);

  await samSays('Hello');

  expect(await namesOnHome()).toEqual(['General', 'Games']);
});
