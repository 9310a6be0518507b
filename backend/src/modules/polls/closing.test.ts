import { DAY, MINUTE, toTime, type Message } from '@porchlight/contract';
import { DINNER } from '../../../../dev/testing/pollFixtures';
import { outcomeOf, serverForEachTest, type TestMember } from '../../../../dev/testing/server';
import { closePoll, vote } from '../../../../dev/testing/server/polls';

const server = serverForEachTest();

const tryClose = (member: TestMember, { id }: Message) =>
  outcomeOf(member.post(`/messages/${id}/close-poll`));

function postClosingIn(milliseconds: number) {
  const closesAt = toTime(server.clock.now() + milliseconds);
  return server.host.send(server.general.id, '', { poll: { ...DINNER, closesAt } });
}

describe('by hand', () => {
  let maya: TestMember;
  let dinner: Message;

  beforeEach(async () => {
    maya = await server.join('maya');
    dinner = await maya.send(server.general.id, '', { poll: DINNER });
  });

  test('the author closes a poll, and a repeat announces nothing more', async () => {
    const socket = await server.host.connect();

    const [closed] = await Promise.all([closePoll(maya, dinner), closePoll(maya, dinner)]);

    expect(closed.poll?.closed).toBe(true);
    expect(await socket.received('poll.closed')).toMatchObject([{ message: closed }]);
  });

  test('a host closes a member’s poll in a room', async () => {
    expect((await closePoll(server.host, dinner)).poll?.closed).toBe(true);
  });

  test('a host cannot close a friend’s poll in their DM', async () => {
    const dm = await maya.openDm(server.host);
    const inDm = await maya.send(dm.id, '', { poll: DINNER });

    expect(await tryClose(server.host, inDm)).toBe('403 forbidden');
  });

  test('another member cannot close it', async () => {
    expect(await tryClose(await server.join('theo'), dinner)).toBe('403 forbidden');
  });
});

describe('on time', () => {
  test('a poll takes votes until its time, and then closes', async () => {
    const socket = await server.host.connect();
    const dinner = await postClosingIn(5000);
    server.clock.advance(4999);
    const { poll } = await vote(server.host, dinner, [0]);

    server.clock.advance(1);

    expect((await socket.next('poll.closed')).message.poll).toEqual({ ...poll, closed: true });
  });

  test('polls close in the order of their times, not of their posting', async () => {
    const socket = await server.host.connect();
    const later = await postClosingIn(9000);
    const sooner = await postClosingIn(3000);

    server.clock.advance(3000);
    expect((await socket.next('poll.closed')).message.id).toBe(sooner.id);
    await vote(server.host, later, [0]);

    server.clock.advance(6000);
    expect((await socket.next('poll.closed')).message.id).toBe(later.id);
  });

  test('a vote is too late from that moment, before the timer has fired', async () => {
    const { id } = await postClosingIn(MINUTE);
    server.clock.shift(MINUTE);

    const late = server.host.put(`/messages/${id}/vote`, { optionIndexes: [0] });

    expect(await outcomeOf(late)).toBe('409 poll_closed');
  });

  test('a poll that fell due while the server was down closes once', async () => {
    const dinner = await postClosingIn(MINUTE);
    const cursor = await server.host.cursor();
    await server.halt();
    server.clock.advance(2 * MINUTE);

    await server.resume();
    await server.restart();

    expect((await server.host.changes(cursor)).messages).toMatchObject([
      { version: dinner.version + 1, poll: { closed: true } },
    ]);
  });

  test('a poll keeps its time across a restart', async () => {
    const dinner = await postClosingIn(5000);
    await server.restart();
    const socket = await server.host.connect();

    server.clock.advance(5000);

    expect((await socket.next('poll.closed')).message.id).toBe(dinner.id);
  });

  test('a poll months ahead sets no timer longer than Node can hold', async () => {
    const after = jest.spyOn(server.clock, 'after');

    await postClosingIn(90 * DAY);

    expect(Math.max(...after.mock.calls.map(([wait]) => wait))).toBe(MINUTE);
  });
});
