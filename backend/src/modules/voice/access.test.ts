import { generalCallForEachTest } from '../../../../dev/testing/calls/generalCallForEachTest';
import { callsSeenBy, callTokenFor, joinCall } from '../../../../dev/testing/calls/TestCall';
import { TEST_PASSWORD, type TestMember } from '../../../../dev/testing/server';

const { server, relay, dial, enter, speak } = generalCallForEachTest();
let maya: TestMember;

beforeEach(async () => {
  maya = await server.join('maya');
});

const archive = () => server.host.patch(`/conversations/${server.general.id}`, { archived: true });

test.each([
  ['signing out', () => maya.delete('/sessions/current')],
  ['being removed', () => server.host.delete(`/members/${maya.id}`)],
  ['deleting the account', () => maya.delete('/account', { password: TEST_PASSWORD })],
  ['archiving the room', archive],
])('%s ends the sound at once', async (_cause, act) => {
  await enter(maya);

  await act();

  expect(relay.connections.size).toBe(0);
  expect(await callsSeenBy(server.host)).toEqual([]);
});

test("signing out on a computer leaves the member's phone in the call", async () => {
  const computer = await server.signIn(maya);
  await enter(maya);
  await enter(computer, { role: 'share' });

  await computer.delete('/sessions/current');

  expect(await callsSeenBy(maya)).toMatchObject([{ participantIds: [maya.id], sharerId: null }]);
});

test('an archived room gives no call token', async () => {
  await archive();

  const { status, body } = await maya.post(`/conversations/${server.general.id}/call-token`);

  expect([status, body.error.code]).toEqual([409, 'read_only']);
});

test('a token from before the room was archived opens nothing', async () => {
  const token = await callTokenFor(maya, server.general.id);
  await archive();

  expect(await (await dial(maya, { token })).closeReason()).toBe('ended');
});

describe("a DM's call", () => {
  let theo: TestMember;
  let dmId: string;

  beforeEach(async () => {
    theo = await server.join('theo');
    dmId = (await maya.openDm(theo)).id;
  });

  test('shows to the other member, even before any message', async () => {
    await joinCall(maya, dmId);

    expect(await callsSeenBy(theo)).toMatchObject([{ conversationId: dmId }]);
  });

  test('is not listed for a host outside it', async () => {
    await joinCall(maya, dmId);

    expect(await callsSeenBy(server.host)).toEqual([]);
  });

  test('gives an outsider no token', async () => {
    const { status } = await server.host.post(`/conversations/${dmId}/call-token`);

    expect(status).toBe(404);
  });

  test('is named in no frame that an outsider gets', async () => {
    const outside = await server.host.connect();

    const call = await joinCall(maya, dmId);
    await speak(call);
    await joinCall(theo, dmId, { role: 'share' });
    await call.leave();

    await outside.roundTrip();
    expect(JSON.stringify(outside.frames)).not.toContain(dmId);
  });
});
