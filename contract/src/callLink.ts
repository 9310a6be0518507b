import type { CallEndReason, CallLinkOptions, CallLinkState } from './callLinkOptions';
import { answerOffer, incomingTracksOf, uplinkOf, type CallPeer } from './callPeer';
import type { Cancel } from './clock';
import { MINUTE, SECOND } from './limits';
import type { CallCloseReason, CallSignalFrame } from './voice';

const ATTEMPT_TIMEOUT = 10 * SECOND;
const RETRY_DELAY = 2 * SECOND;
/** A microphone must not come alive again long after its owner has forgotten the call. */
const GIVE_UP_AFTER = 5 * MINUTE;

const FINAL_REFUSALS = new Map<unknown, CallCloseReason>([
  ['call_full', 'full'],
  ['not_found', 'ended'],
  ['read_only', 'ended'],
  ['removed', 'ended'],
  ['unauthorized', 'ended'],
]);

function reasonFor(error: unknown): CallCloseReason {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return FINAL_REFUSALS.get(code) ?? 'lost';
}

/**
 * A client's link to the relay, from joining to leaving. Whenever its connection breaks, it makes
 * a new one. Its owner calls `start` once, `receive` with each `call.offer` and `call.closed`, and
 * `socketReady` after each `ready`. The owner also starts, silences and stops the outgoing track.
 */
export class CallLink<Track> {
  private readonly options: CallLinkOptions<Track>;
  private status: CallLinkState['status'] = 'connecting';
  private track: Track | null;
  private muted = false;
  private connectionId: string | null = null;
  /** The last connection that the server was told of. Between tries it holds the member's place. */
  private announcedId: string | null = null;
  private peer: CallPeer<Track> | null = null;
  private brokenAt = 0;
  private cancelTimer: Cancel | null = null;

  constructor(options: CallLinkOptions<Track>) {
    this.options = options;
    this.track = options.track;
  }

  start(): void {
    this.enter({ status: 'connecting' });
    void this.connect();
  }

  /** Frames about other connections are ignored, so every link may be given every frame. */
  receive(frame: CallSignalFrame): void {
    if (frame.connectionId !== this.connectionId) return;
    if (frame.type === 'call.offer') void this.answer(frame.connectionId, frame.sdp);
    else this.fail(frame.connectionId, frame.reason);
  }

  /** Frames may have been lost while the socket was down, and the server may have restarted. */
  socketReady(): void {
    if (this.status === 'connected') this.sendState();
    else if (this.status !== 'ended') void this.connect();
  }

  /** Moves to the new network now, without waiting for the old connection to time out. */
  networkChanged(): void {
    if (this.status === 'connected') this.reconnect();
  }

  /** Tells the others. A link with no track always shows as muted. */
  setMuted(muted: boolean): void {
    this.muted = muted;
    this.sendState();
  }

  /** Adds the microphone to a link that only listened, or swaps what is sent. */
  async setTrack(track: Track | null): Promise<void> {
    this.track = track;
    this.sendState();
    if (this.peer) await uplinkOf(this.peer)?.sender.replaceTrack(track);
  }

  leave(): void {
    if (this.status !== 'ended') this.end('left');
  }

  private async connect(): Promise<void> {
    const { role, clock, newId, requestToken, send } = this.options;
    const resuming = this.status === 'reconnecting';
    if (resuming && clock.now() - this.brokenAt >= GIVE_UP_AFTER) return this.end('unreachable');

    this.disconnect();
    const connectionId = newId();
    this.connectionId = connectionId;
    this.cancelTimer = clock.after(ATTEMPT_TIMEOUT, () => this.fail(connectionId, 'lost'));
    try {
      const { token } = await requestToken();
      if (connectionId !== this.connectionId) return;
      this.announcedId = connectionId;
      send({ type: 'call.connect', connectionId, token, role, muted: this.isSilent(), resuming });
    } catch (error) {
      this.fail(connectionId, reasonFor(error));
    }
  }

  private async answer(connectionId: string, offer: string): Promise<void> {
    const { createPeer, send, onTracks } = this.options;
    const sendAnswer = (sdp: string): void => send({ type: 'call.answer', connectionId, sdp });
    try {
      const peer = createPeer();
      this.peer = peer;
      peer.onconnectionstatechange = (): void => this.follow(connectionId, peer.connectionState);
      await answerOffer(peer, offer, () => this.track, sendAnswer);
      if (peer === this.peer) onTracks?.(incomingTracksOf(peer));
    } catch {
      this.fail(connectionId, 'lost');
    }
  }

  private follow(connectionId: string, peerState: string): void {
    if (connectionId !== this.connectionId) return;
    if (peerState === 'connected') {
      this.cancelTimer?.();
      this.enter({ status: 'connected' });
      this.sendState();
    } else if (['disconnected', 'failed', 'closed'].includes(peerState)) {
      this.fail(connectionId, 'lost');
    }
  }

  private fail(connectionId: string, reason: CallCloseReason): void {
    if (connectionId !== this.connectionId) return;
    if (reason !== 'lost') return this.end(reason);
    if (this.status === 'connecting') return this.end('unreachable');
    if (this.status === 'connected') return this.reconnect();
    this.disconnect();
    this.cancelTimer = this.options.clock.after(RETRY_DELAY, () => void this.connect());
  }

  private reconnect(): void {
    this.brokenAt = this.options.clock.now();
    this.enter({ status: 'reconnecting' });
    // The owner may have left on hearing that.
    if (this.status === 'reconnecting') void this.connect();
  }

  private end(reason: CallEndReason): void {
    if (this.announcedId) this.options.send({ type: 'call.leave', connectionId: this.announcedId });
    this.disconnect();
    this.enter({ status: 'ended', reason });
  }

  private disconnect(): void {
    this.cancelTimer?.();
    this.connectionId = null;
    this.peer?.close();
    this.peer = null;
  }

  private sendState(): void {
    const { connectionId } = this;
    if (this.status !== 'connected' || !connectionId) return;
    this.options.send({ type: 'call.state', connectionId, muted: this.isSilent() });
  }

  private isSilent(): boolean {
    return this.muted || this.track === null;
  }

  private enter(state: CallLinkState): void {
    this.status = state.status;
    this.options.onState(state);
  }
}
