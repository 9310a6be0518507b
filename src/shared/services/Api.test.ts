import { waitFor } from '@testing-library/react-native';
import type { FakeServer } from '../../../dev/standIns/server/FakeServer';
import { refuse } from '../../../dev/standIns/server/refuse';
import { startPhone } from '../../../dev/testing/app/TestPhone';
import { RequestError } from './RequestError';

const REFRESH = '/sessions/refresh';

/** `ask` makes a request that the server refuses until the token has been refreshed. */
async function startWithExpiredToken() {
  const phone = await startPhone();
  const { api, tokens } = phone.services.client;
  const expired = `Bearer ${tokens.accessToken}`;
  phone.server.answer('get', '/invites', ({ headers }) =>
    headers.authorization === expired ? refuse('unauthorized') : { invites: [] },
  );
  const status = () => phone.runtime.auth.store.getState().status;
  return { phone, tokens, status, ask: () => api.get('/invites') };
}

test('requests that meet an expired token share one refresh', async () => {
  const { phone, ask } = await startWithExpiredToken();

  expect(await Promise.all([ask(), ask(), ask()])).toEqual(Array(3).fill({ invites: [] }));

  expect(phone.server.bodiesSent('post', REFRESH)).toHaveLength(1);
});

test('a refreshed session survives a kill', async () => {
  const { phone, tokens, ask } = await startWithExpiredToken();
  await ask();

  await phone.restart();

  expect(phone.services.client.tokens.accessToken).toBe(tokens.accessToken);
});

test('a token that could not be saved is not used, as that would retire the saved one', async () => {
  const { phone, tokens, ask } = await startWithExpiredToken();
  const saved = tokens.accessToken;
  jest.spyOn(phone.device.secureStore, 'write').mockRejectedValueOnce(new Error('Locked.'));

  await expect(ask()).rejects.toThrow('Locked.');

  expect(tokens.accessToken).toBe(saved);
  expect(await ask()).toEqual({ invites: [] });
});

test.each<[string, (server: FakeServer) => void]>([
  ['no answer', (server) => server.answer('post', REFRESH, ({ socket }) => void socket.destroy())],
  ["a proxy's 502", (server) => server.answerWithPage('post', REFRESH, 502)],
  ["a proxy's 401", (server) => server.answerWithPage('post', REFRESH, 401)],
  ['a captive portal', (server) => server.answerWithPage('post', REFRESH, 200)],
  ['a 503', (server) => server.answer('post', REFRESH, () => refuse('unavailable'))],
  ['a 429', (server) => server.answer('post', REFRESH, () => refuse('too_often'))],
])('a refresh that meets %s signs nobody out', async (_what, spoil) => {
  const { phone, status, ask } = await startWithExpiredToken();
  spoil(phone.server);

  await expect(ask()).rejects.toThrow(RequestError);
  await expect(ask()).rejects.toThrow(RequestError);

  expect(phone.server.bodiesSent('post', REFRESH)).toHaveLength(2);
  expect(status()).toBe('signedIn');
});

test('a refresh that the server itself refuses ends the session', async () => {
  const { phone, status, ask } = await startWithExpiredToken();
  phone.server.accounts.endSessions();

  await expect(ask()).rejects.toThrow('Your session has ended.');

  await waitFor(() => expect(status()).toBe('expired'));
});

test.each([
  ['get', '/invites'],
  ['post', REFRESH],
] as const)('a member learns of their removal from %s %s', async (method, path) => {
  const { phone, status, ask } = await startWithExpiredToken();
  phone.server.answer(method, path, () => refuse('removed'));

  await expect(ask()).rejects.toThrow(RequestError);

  await waitFor(() => expect(status()).toBe('removed'));
});
