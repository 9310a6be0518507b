import { MINUTE } from '@porchlight/contract';
import { createFakeRelay } from '../../../../dev/standIns/fakeRelay';
import { joinCall } from '../../../../dev/testing/calls/TestCall';
import { presenceOf } from '../../../../dev/testing/people';
import { serverForEachTest, type TestMember } from '../../../../dev/testing/server';

const server = serverForEachTest({ relay: createFakeRelay() });
let maya: TestMember;

beforeEach(async () => {
  maya = await server.join('maya');
});

/** What the viewer learns when Maya joins this call: by frame, then by asking. */
async function joinSeenBy(viewer: TestMember, conversationId: string) {
  const socket = await viewer.connect();
  await joinCall(maya, conversationId);
  const frames = await socket.received('presence');
  const views = [...frames.map(({ presence }) => presence), await presenceOf(maya, viewer)];
  return views.map((view) => ({ inVoice: view?.inVoice, where: view?.inVoiceRoomId }));
}

test('everyone sees which room a caller is in', async () => {
  const view = { inVoice: true, where: server.general.id };

  expect(await joinSeenBy(server.host, server.general.id)).toEqual([view, view]);
});

test("a DM's member sees that the call is in that DM", async () => {
  const dm = await maya.openDm(server.host);
  const view = { inVoice: true, where: dm.id };

  expect(await joinSeenBy(server.host, dm.id)).toEqual([view, view]);
});

test("an outsider sees that a DM's caller is in voice, but not where", async () => {
  const dm = await maya.openDm(await server.join('theo'));
  const view = { inVoice: true, where: null };

  expect(await joinSeenBy(server.host, dm.id)).toEqual([view, view]);
});

test('silence is counted from the end of a long call', async () => {
  const call = await joinCall(maya, server.general.id);
  await server.advance(20 * MINUTE);

  await call.leave();

  expect(await presenceOf(maya)).toMatchObject({ inVoice: false, state: 'around' });
  await server.advance(5 * MINUTE);
  expect(await presenceOf(maya)).toMatchObject({ state: 'away' });
});

test('a restart in a long call leaves the caller around', async () => {
  await joinCall(maya, server.general.id);
  await server.advance(20 * MINUTE);

  await server.restart();

  expect(await presenceOf(maya)).toMatchObject({ inVoice: false, state: 'around' });
});
