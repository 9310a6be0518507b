import { CLOSE_CODES, DAY, HOUR, type Session } from '@porchlight/contract';
import { bodyOf, outcomeOf, serverForEachTest, TestCaller } from '../../../../dev/testing/server';

const server = serverForEachTest();

const tryAccess = ({ accessToken }: Session) =>
  outcomeOf(new TestCaller(server.url, accessToken).get('/members'));
const refresh = ({ refreshToken }: Session) =>
  server.stranger.post('/sessions/refresh', { refreshToken });
const refreshed = async (session: Session) =>
  (await bodyOf<{ session: Session }>(refresh(session))).session;

test('a request with no token is refused', async () => {
  expect(await outcomeOf(server.stranger.get('/members'))).toBe('401 unauthorized');
});

test('neither token can stand in for the other', async () => {
  const { session } = server.host;
  const swapped = {
    ...session,
    accessToken: session.refreshToken,
    refreshToken: session.accessToken,
  };

  expect(await tryAccess(swapped)).toBe('401 unauthorized');
  expect(await outcomeOf(refresh(swapped))).toBe('401 unauthorized');
});

test('an access token lasts an hour', async () => {
  server.clock.shift(HOUR - 1);
  expect(await tryAccess(server.host.session)).toBe('200');
  server.clock.shift(1);
  expect(await tryAccess(server.host.session)).toBe('401 unauthorized');
});

test('a phone that was away for a year can still refresh', async () => {
  server.clock.shift(365 * DAY);

  expect(await tryAccess(await refreshed(server.host.session))).toBe('200');
});

test('a refresh whose answer was lost can be repeated', async () => {
  await refreshed(server.host.session);

  expect(await tryAccess(await refreshed(server.host.session))).toBe('200');
});

test('a refresh token ends once the access token made from it is used', async () => {
  await tryAccess(await refreshed(server.host.session));

  expect(await outcomeOf(refresh(server.host.session))).toBe('401 unauthorized');
});

test('a refresh token ends once the refresh token made from it is used', async () => {
  await refreshed(await refreshed(server.host.session));

  expect(await outcomeOf(refresh(server.host.session))).toBe('401 unauthorized');
});

test('a request that left before a refresh still gets through', async () => {
  await tryAccess(await refreshed(server.host.session));
  await server.restart();

  expect(await tryAccess(server.host.session)).toBe('200');
});

test('refreshes that race all give working tokens', async () => {
  const sessions = await Promise.all([1, 2, 3].map(() => refreshed(server.host.session)));

  expect(await Promise.all(sessions.map(tryAccess))).toEqual(['200', '200', '200']);
});

test('the database holds neither token', async () => {
  const stored = JSON.stringify(await server.query('select * from token_pairs'));

  expect(stored).toContain('access_hash');
  expect(stored).not.toContain(server.host.session.accessToken);
  expect(stored).not.toContain(server.host.session.refreshToken);
});

describe('signing out', () => {
  const signOut = () => server.host.delete('/sessions/current').expect(204);

  test('ends every token of that session', async () => {
    const later = await refreshed(server.host.session);

    await signOut();

    expect(await tryAccess(server.host.session)).toBe('401 unauthorized');
    expect(await tryAccess(later)).toBe('401 unauthorized');
    expect(await outcomeOf(refresh(later))).toBe('401 unauthorized');
  });

  test('closes its socket', async () => {
    const socket = await server.host.connect();

    await signOut();

    expect(await socket.closed).toBe(CLOSE_CODES.unauthorized);
  });

  test("leaves the member's other phone signed in and connected", async () => {
    const otherPhone = await server.signIn(server.host);
    const socket = await otherPhone.connect();

    await signOut();

    const message = await otherPhone.send(server.general.id, 'Still here');
    expect((await socket.next('message.created')).message).toEqual(message);
  });

  test('holds after a restart', async () => {
    await signOut();
    await server.restart();

    expect(await tryAccess(server.host.session)).toBe('401 unauthorized');
  });
});
