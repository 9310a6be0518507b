import { randomUUID } from 'node:crypto';
import { createLogger } from 'winston';
import { outcomeOf, serverForEachTest, type Method } from '../../../dev/testing/server';

const logger = createLogger({ silent: true });
const server = serverForEachTest({ logger });

const postText = (text: string) => server.host.post('/conversations').type('json').send(text);

test('broken JSON is unreadable', async () => {
  expect(await outcomeOf(postText('{"kind":'))).toBe('400 unreadable');
});

test('a form in place of JSON is told what to send', async () => {
  const { status, body } = await server.host.post('/conversations').type('form').send('kind=room');

  expect([status, body.error.message]).toEqual([400, expect.stringContaining('application/json')]);
});

test('a broken escape in the address is unreadable', async () => {
  expect(await outcomeOf(server.stranger.get('/invites/%E0%A4%A'))).toBe('400 unreadable');
});

test('a huge body is too large', async () => {
  expect(await outcomeOf(postText(JSON.stringify({ name: 'a'.repeat(200_000) })))).toBe(
    '413 too_large',
  );
});

test.each(['/nowhere', '/conversations/not-an-id/messages'])('%s is not found', async (path) => {
  expect(await outcomeOf(server.host.get(path))).toBe('404 not_found');
});

test('a wrong kind of value in any field is refused on that field', async () => {
  const room = `/conversations/${server.general.id}`;
  const { id } = await server.host.send(server.general.id, 'Hello');
  const login = { username: 'maya', password: 'long enough' };
  const send = { id: randomUUID(), body: 'Hi', replyToId: id, attachmentIds: [], poll: null };
  const routes: [Method, string, object][] = [
    ['post', '/accounts', { ...login, inviteCode: 'AAAABBBBCCCC', displayName: 'Maya' }],
    ['post', '/sessions', login],
    ['post', '/invites', { expiresInDays: 1, maxUses: 1 }],
    ['post', '/conversations', { kind: 'room', name: 'Games' }],
    ['post', '/conversations', { kind: 'dm', memberIds: [id] }],
    ['patch', room, { name: 'Games', archived: false }],
    ['put', `${room}/read`, { messageId: id }],
    ['post', `${room}/messages`, send],
    ['patch', `/messages/${id}`, { body: 'Hi' }],
  ];

  for (const [method, path, body] of routes) {
    for (const field of Object.keys(body)) {
      for (const value of ['abc\0', 'abc\uD83D', -1e300, [[]], {}]) {
        const request = server.host.request(method, path, { ...body, [field]: value });
        expect(await outcomeOf(request)).toContain(`422 invalid ${field}`);
      }
    }
  }
});

test('a failed query is logged and answered without what the member wrote', async () => {
  const logError = jest.spyOn(logger, 'error');
  await server.query("alter table messages add constraint trap check (body <> 'my secret')");

  const send = { id: randomUUID(), body: 'my secret' };
  const response = await server.host.post(`/conversations/${server.general.id}/messages`, send);

  expect(response.status).toBe(500);
  expect(logError.mock.calls).toEqual([[expect.stringContaining('trap')]]);
  expect(JSON.stringify([logError.mock.calls, response.body])).not.toContain('my secret');
});
