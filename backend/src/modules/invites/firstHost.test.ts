import { DAY } from '@porchlight/contract';
import { serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();

async function inviteAtNextStart() {
  await server.halt();
  return (await server.resume()).firstHostInvite;
}

test('the first account is the host, and the next is a member', async () => {
  const maya = await server.join('maya');

  expect([server.host.user.role, maya.user.role]).toEqual(['host', 'member']);
});

test('a server that has a host offers no invite when it starts', async () => {
  expect(await inviteAtNextStart()).toBeNull();
});

describe('a server with no host', () => {
  beforeEach(async () => {
    await server.halt();
    await server.emptyTables();
  });

  test('offers a link for one use', async () => {
    const invite = await inviteAtNextStart();

    expect(invite).toMatchObject({ link: `${server.url}/join/${invite!.code}`, maxUses: 1 });
  });

  test('offers the same invite after a restart', async () => {
    expect(await inviteAtNextStart()).toEqual(await inviteAtNextStart());
  });

  test('makes General once, however often it starts', async () => {
    await server.restart();
    await server.restart();

    expect(await server.query('select name from conversations')).toEqual([{ name: 'General' }]);
  });

  test('offers a new invite once the first has expired', async () => {
    const first = await inviteAtNextStart();

    server.clock.shift(30 * DAY);

    expect((await inviteAtNextStart())!.code).not.toBe(first!.code);
  });
});
