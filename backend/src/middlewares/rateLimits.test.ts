import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@porchlight/contract';
import {
  outcomeOf,
  serverForEachTest,
  TEST_PASSWORD,
  type TestMember,
} from '../../../dev/testing/server';

const WRITES = 5;
const server = serverForEachTest({ variables: { WRITES_PER_MINUTE: String(WRITES) } });

/** What a proxy on this machine says of a caller on another network. */
const FROM_ELSEWHERE = { 'X-Forwarded-For': '203.0.113.7' };

function times<Result>(count: number, action: (index: number) => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

const signIn = (password = TEST_PASSWORD, username = 'sam_k') =>
  server.stranger.post('/sessions', { username, password });

describe('after ten wrong passwords', () => {
  beforeEach(() => times(10, () => signIn('not the password').expect(401)));

  test('even the right one is told how long to wait', async () => {
    server.clock.advance(5 * MINUTE);

    await signIn().expect(429).expect('Retry-After', '600');
  });

  test('another spelling of the username waits too', async () => {
    expect(await outcomeOf(signIn(TEST_PASSWORD, ' SAM_K'))).toBe('429 too_often');
  });

  test('the member signs in from another address', async () => {
    expect(await outcomeOf(signIn().set(FROM_ELSEWHERE))).toBe('201');
  });

  test('a friend signs in from the same address', async () => {
    await server.join('maya');

    expect(await outcomeOf(signIn(TEST_PASSWORD, 'maya'))).toBe('201');
  });

  test('the member signs in 15 minutes later', async () => {
    server.clock.advance(15 * MINUTE);

    expect(await outcomeOf(signIn())).toBe('201');
  });
});

test('right passwords are not counted', async () => {
  await times(10, () => signIn().expect(201));

  expect(await outcomeOf(signIn())).toBe('201');
});

test('an address waits a minute after 100 failures of any kind', async () => {
  await times(50, () => server.stranger.get('/invites/AAAABBBBCCCC').expect(410));
  await times(50, () => server.stranger.post('/accounts', {}).expect(422));

  expect(await outcomeOf(signIn())).toBe('429 too_often');
  expect(await outcomeOf(signIn().set(FROM_ELSEWHERE))).toBe('201');
  server.clock.advance(MINUTE);
  expect(await outcomeOf(signIn())).toBe('201');
});

test('twenty friends on one Wi-Fi all join at once', async () => {
  const { code } = await server.invite({ maxUses: 20 });
  const form = { inviteCode: code, displayName: 'Friend', password: TEST_PASSWORD };

  const outcomes = await times(20, (index) =>
    outcomeOf(server.stranger.post('/accounts', { ...form, username: `friend_${index}` })),
  );

  expect(outcomes).toEqual(Array(20).fill('201'));
});

describe("once a member has used up the minute's writes", () => {
  let maya: TestMember;
  const write = (member: TestMember) =>
    member.post(`/conversations/${server.general.id}/messages`, { id: randomUUID(), body: 'Hi' });

  beforeEach(async () => {
    maya = await server.join('maya');
    await times(WRITES, () => write(maya).expect(201));
  });

  test('the next write succeeds after the wait that it is given', async () => {
    server.clock.advance(20 * SECOND);
    await write(maya).expect(429).expect('Retry-After', '40');
    server.clock.advance(40 * SECOND);
    await write(maya).expect(201);
  });

  test('they can still read', async () => {
    expect(await outcomeOf(maya.get('/conversations'))).toBe('200');
  });

  test('their friends can still write', async () => {
    expect(await outcomeOf(write(server.host))).toBe('201');
  });

  test('a clock that steps back does not make the wait longer', async () => {
    server.clock.shift(-HOUR);
    server.clock.advance(MINUTE);

    expect(await outcomeOf(write(maya))).toBe('201');
  });
});
