import { createManualClock } from '../../dev/standIns/manualClock';
import { FakePeer } from '../../dev/standIns/FakePeer';
import { CallLink } from './callLink';
import type { CallLinkState } from './callLinkOptions';
import { MINUTE, SECOND } from './limits';
import type { CallCloseReason, VoicePhoneFrame } from './voice';

const settle = () => new Promise(setImmediate);

function createCall(track: string | null = 'microphone') {
  const clock = createManualClock();
  const sent: VoicePhoneFrame[] = [];
  const states: CallLinkState[] = [];
  const peers: FakePeer<string>[] = [];
  const requestToken = jest.fn(async () => ({ token: 'token', expiresAt: '' }));
  const onTracks = jest.fn();
  let count = 0;
  const link = new CallLink({
    role: 'voice',
    track,
    clock,
    requestToken,
    onTracks,
    newId: () => String((count += 1)),
    createPeer: () => {
      peers.push(new FakePeer(['speaker']));
      return peers.at(-1)!;
    },
    send: (frame) => sent.push(frame),
    onState: (state) => states.push(state),
  });

  async function getThrough() {
    await settle();
    link.receive({ type: 'call.offer', connectionId: String(count), sdp: 'offer' });
    await settle();
    peers.at(-1)!.become('connected');
  }

  async function close(reason: CallCloseReason, connectionId = String(count)) {
    link.receive({ type: 'call.closed', connectionId, reason });
    await settle();
  }

  return { clock, link, sent, states, peers, requestToken, onTracks, getThrough, close };
}

async function connectedCall(track?: string | null) {
  const call = createCall(track);
  call.link.start();
  await call.getThrough();
  return call;
}

test('joining asks to connect, answers the offer and reports its state', async () => {
  const { sent } = await connectedCall();

  expect(sent).toMatchObject([
    { type: 'call.connect', token: 'token', role: 'voice', muted: false, resuming: false },
    { type: 'call.answer', sdp: 'answer' },
    { type: 'call.state', muted: false },
  ]);
});

test('the microphone goes out, and the other tracks go to the owner', async () => {
  const { peers, onTracks } = await connectedCall();

  expect(peers[0]?.outgoingTrack).toBe('microphone');
  expect(onTracks).toHaveBeenCalledWith(['speaker']);
});

test('a listener shows as muted until a microphone is added', async () => {
  const { link, sent, peers } = await connectedCall(null);

  await link.setTrack('microphone');

  expect([sent[0], sent.at(-1)]).toMatchObject([{ muted: true }, { muted: false }]);
  expect(peers.map((peer) => peer.outgoingTrack)).toEqual(['microphone']);
});

test('leaving tells the server and closes the connection', async () => {
  const { link, sent, peers, states } = await connectedCall();

  link.leave();

  expect(sent.at(-1)).toEqual({ type: 'call.leave', connectionId: '1' });
  expect(peers[0]?.connectionState).toBe('closed');
  expect(states.at(-1)).toEqual({ status: 'ended', reason: 'left' });
});

test('leaving before the token arrives joins nothing', async () => {
  const { link, sent } = createCall();

  link.start();
  link.leave();
  await settle();

  expect(sent).toEqual([]);
});

test.each([
  ['call_full', 'full'],
  ['read_only', 'ended'],
  [undefined, 'unreachable'],
])('a token refused with %s ends the join as %s', async (code, reason) => {
  const { link, requestToken, states } = createCall();
  requestToken.mockRejectedValue(Object.assign(new Error('No.'), { code }));

  link.start();
  await settle();

  expect(states.at(-1)).toEqual({ status: 'ended', reason });
});

test('a join that does not get through in 10 s ends as unreachable', () => {
  const { link, clock, states } = createCall();

  link.start();
  clock.advance(10 * SECOND);

  expect(states.at(-1)).toEqual({ status: 'ended', reason: 'unreachable' });
});

type Call = ReturnType<typeof createCall>;

test.each<[string, (call: Call) => unknown]>([
  ['the server loses it', (call) => call.close('lost')],
  ['it falls silent', (call) => call.peers[0]?.become('disconnected')],
  ['the network changes', (call) => call.link.networkChanged()],
])('a connection is replaced at once when %s', async (_cause, breakIt) => {
  const call = await connectedCall();

  await breakIt(call);
  await call.getThrough();

  expect(call.states.slice(2)).toEqual([{ status: 'reconnecting' }, { status: 'connected' }]);
  expect(call.sent[3]).toMatchObject({ type: 'call.connect', resuming: true });
  expect(call.peers.map((peer) => peer.connectionState)).toEqual(['closed', 'connected']);
});

test('news of a connection that was replaced is ignored', async () => {
  const { close, states } = await connectedCall();
  await close('lost');

  await close('moved', '1');

  expect(states.at(-1)).toEqual({ status: 'reconnecting' });
});

test('a link that was moved does not come back', async () => {
  const { link, close, clock, requestToken } = await connectedCall();

  await close('moved');
  link.socketReady();
  clock.advance(MINUTE);

  expect(requestToken).toHaveBeenCalledTimes(1);
});

test('a broken link keeps trying, and gives up after five minutes', async () => {
  const { close, clock, states } = await connectedCall();
  await close('lost');

  clock.advance(4 * MINUTE);
  expect(states.at(-1)).toEqual({ status: 'reconnecting' });

  clock.advance(2 * MINUTE);
  expect(states.at(-1)).toEqual({ status: 'ended', reason: 'unreachable' });
});

test('a broken link tries again as soon as the socket is back', async () => {
  const { link, close, requestToken } = await connectedCall();
  await close('lost');
  requestToken.mockClear();

  link.socketReady();

  expect(requestToken).toHaveBeenCalledTimes(1);
});

test('muting is told again once the socket is back', async () => {
  const { link, sent } = await connectedCall();
  link.setMuted(true);
  sent.length = 0;

  link.socketReady();

  expect(sent).toEqual([{ type: 'call.state', connectionId: '1', muted: true }]);
});
