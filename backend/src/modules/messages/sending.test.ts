import { randomUUID } from 'node:crypto';
import { MINUTE, quoteOf, toTime } from '@porchlight/contract';
import { outcomeOf, serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();
const id = randomUUID();

const path = () => `/conversations/${server.general.id}/messages`;
const send = (fields: object = {}, member = server.host) =>
  member.post(path(), { id, body: 'Hello', ...fields });
const newest = async () => (await server.host.page(server.general.id)).messages.at(-1);

test('a send answers with the whole message', async () => {
  server.clock.advance(MINUTE);

  const { status, body } = await send();

  expect(status).toBe(201);
  expect(body).toEqual({
    id,
    conversationId: server.general.id,
    senderId: server.host.id,
    kind: 'text',
    body: 'Hello',
    createdAt: toTime(server.clock.now()),
    editedAt: null,
    deleted: false,
    seq: expect.any(Number),
    version: body.seq,
    replyToId: null,
    replyTo: null,
    reactions: [],
    attachments: [],
    poll: null,
  });
});

test("history and every socket, the sender's too, get the message that was answered", async () => {
  const sockets = [await (await server.join('maya')).connect(), await server.host.connect()];

  const { body } = await send();

  expect(await newest()).toEqual(body);
  for (const socket of sockets)
    expect((await socket.next('message.created')).message).toEqual(body);
});

test.each(['NULL', `{"a",'b'} \\ $1 <b>&amp;</b>`, 'one\r\n\n\ttwo', 'cafe\u0301 مرحبا 👩‍👩‍👧'])(
  'the text %j stays as typed, but for the spaces around it',
  async (text) => {
    await send({ body: ` ${text}\n` });

    expect((await newest())?.body).toBe(text);
  },
);

test('4,000 emoji fit, even from a client that escapes them', async () => {
  const json = `{"id":"${id}","body":"${'\\ud83c\\udf55'.repeat(4000)}"}`;

  expect(await outcomeOf(server.host.post(path()).type('json').send(json))).toBe('201');
});

test.each([
  ['blank', ' \n '],
  ['too long', 'a'.repeat(4001)],
])('a message that is %s is refused', async (_fault, body) => {
  expect(await outcomeOf(send({ body }))).toBe('422 invalid body');
});

test('three taps on Send make one message and one frame', async () => {
  const socket = await server.host.connect();

  const outcomes = await Promise.all([send(), send(), send()].map(outcomeOf));

  expect(outcomes.sort()).toEqual(['200', '200', '201']);
  expect(await socket.received('message.created')).toHaveLength(1);
});

test('a late repeat does not bring a deleted message back', async () => {
  await send();
  const deleted = (await server.host.delete(`/messages/${id}`)).body;

  const { status, body } = await send();

  expect([status, body]).toEqual([200, deleted]);
});

test("someone else's id is refused", async () => {
  await send();

  expect(await outcomeOf(send({}, await server.join('maya')))).toBe('409 taken id');
});

test('an id in upper case is answered as it is stored', async () => {
  expect((await send({ id: id.toUpperCase() })).body.id).toBe(id);
});

test('a reply quotes its message', async () => {
  const question = await server.host.send(server.general.id, 'Pizza?');

  const { body } = await send({ replyToId: question.id });

  expect(body).toMatchObject({ replyToId: question.id, replyTo: quoteOf(question) });
});

test("a reply cannot quote another room's message", async () => {
  const elsewhere = await server.host.send((await server.host.createRoom('Games')).id, 'Chess?');

  expect(await outcomeOf(send({ replyToId: elsewhere.id }))).toBe('422 invalid replyToId');
});

test('a reply cannot quote itself', async () => {
  expect(await outcomeOf(send({ replyToId: id }))).toBe('422 invalid replyToId');
});
