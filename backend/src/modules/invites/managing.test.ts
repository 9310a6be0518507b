import { DAY, formatInviteCode, SECOND, type InviteList } from '@porchlight/contract';
import { bodyOf, outcomeOf, serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();

async function listed() {
  const host = await server.signIn(server.host);
  return (await bodyOf<InviteList>(host.get('/invites'))).invites;
}

test('the list has the hosts’ invites, newest first', async () => {
  const first = await server.invite();
  server.clock.advance(SECOND);
  const second = await server.invite();

  expect(await listed()).toEqual([second, first]);
});

test('an invite leaves the list a week after it expires', async () => {
  await server.invite({ expiresInDays: 1 });

  server.clock.advance(8 * DAY - SECOND);
  expect(await listed()).toHaveLength(1);
  server.clock.advance(SECOND);
  expect(await listed()).toEqual([]);
});

test('a revoked invite no longer works, however its code was spelled', async () => {
  const { code } = await server.invite();

  await server.host.delete(`/invites/${formatInviteCode(code).toLowerCase()}`).expect(204);

  expect(await outcomeOf(server.stranger.get(`/invites/${code}`))).toBe('410 invite_gone');
  expect(await listed()).toMatchObject([{ code, revoked: true }]);
});

test('revoking is safe to repeat', async () => {
  const { code } = await server.invite();
  await server.host.delete(`/invites/${code}`);

  expect(await outcomeOf(server.host.delete(`/invites/${code}`))).toBe('204');
});

test('an unknown invite cannot be revoked', async () => {
  expect(await outcomeOf(server.host.delete('/invites/K7QM4XRD9HTW'))).toBe('404 not_found');
});
