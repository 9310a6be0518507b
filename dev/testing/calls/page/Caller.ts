import {
  CallLink,
  systemClock,
  type CallLinkState,
  type CallRole,
  type CallToken,
  type ServerFrame,
} from '@porchlight/contract';
import { createScreenTrack, showsKnownScreen } from './picture';
import { reroute, type Route } from './route';
import { createToneTrack, listenTo } from './sound';

const POLL_INTERVAL = 10;

export interface CallerOptions extends Route {
  baseUrl: string;
  accessToken: string;
  conversationId: string;
}

/** A member in a browser, with a made-up microphone and screen, who reports what reaches them. */
export class Caller {
  readonly ready: Promise<void>;
  readonly states: Partial<Record<CallRole, CallLinkState>> = {};
  readonly video = Object.assign(document.createElement('video'), { autoplay: true, muted: true });
  private readonly socket: WebSocket;
  private readonly links = new Map<CallRole, CallLink<MediaStreamTrack>>();
  private readonly peers = new Map<CallRole, RTCPeerConnection>();
  private microphone: MediaStreamTrack | null = null;
  private ears: (() => number | null)[] = [];

  constructor(
    private readonly options: CallerOptions,
    private readonly audio: AudioContext,
  ) {
    this.socket = new WebSocket(`${options.baseUrl}/realtime`);
    const hello = JSON.stringify({ type: 'hello', accessToken: options.accessToken });
    this.socket.addEventListener('open', () => this.socket.send(hello));
    this.ready = new Promise((resolve) => {
      this.socket.addEventListener('message', ({ data }) => {
        const frame = JSON.parse(String(data)) as ServerFrame;
        if (frame.type === 'ready') resolve();
        if (frame.type !== 'call.offer' && frame.type !== 'call.closed') return;
        if (frame.type === 'call.offer') frame.sdp = reroute(frame.sdp, options);
        for (const link of this.links.values()) link.receive(frame);
      });
    });
  }

  /** With no tone, only listens. */
  join(tone: number | null): void {
    this.microphone = tone === null ? null : createToneTrack(this.audio, tone);
    this.start('voice', this.microphone, (tracks) => {
      this.ears = tracks.map((track) => listenTo(this.audio, track));
    });
  }

  async addMicrophone(tone: number): Promise<void> {
    this.microphone = createToneTrack(this.audio, tone);
    await this.links.get('voice')?.setTrack(this.microphone);
  }

  setMuted(muted: boolean): void {
    if (this.microphone) this.microphone.enabled = !muted;
    this.links.get('voice')?.setMuted(muted);
  }

  share(): void {
    this.start('share', createScreenTrack());
  }

  watch(): void {
    this.start('watch', null, (tracks) => {
      this.video.srcObject = new MediaStream(tracks);
    });
  }

  leave(role: CallRole): void {
    this.links.get(role)?.leave();
    this.peers.delete(role);
  }

  /** The tones that this caller hears now, in hertz, lowest first. */
  tones(): number[] {
    return this.ears.flatMap((ear) => ear() ?? []).sort((first, second) => first - second);
  }

  seesKnownScreen(): boolean {
    return showsKnownScreen(this.video);
  }

  /** One field of WebRTC's statistics, summed over a connection's entries of one type. */
  async count(role: CallRole, type: RTCStatsType, field: string): Promise<number> {
    let sum = 0;
    (await this.peers.get(role)?.getStats())?.forEach((entry: Record<string, unknown>) => {
      if (entry.type === type) sum += Number(entry[field] ?? 0);
    });
    return sum;
  }

  /** Resolves as soon as something has come in, as counted by this field. */
  async untilCounted(role: CallRole, field: string): Promise<void> {
    while ((await this.count(role, 'inbound-rtp', field)) === 0) {
      const state = this.states[role];
      if (state?.status === 'ended') throw new Error(`The call ended: ${state.reason}.`);
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL));
    }
  }

  protocol(role: CallRole): string | null {
    const transport = this.peers.get(role)?.getReceivers()[0]?.transport;
    return transport?.iceTransport.getSelectedCandidatePair()?.remote.protocol ?? null;
  }

  private start(
    role: CallRole,
    track: MediaStreamTrack | null,
    onTracks?: (tracks: MediaStreamTrack[]) => void,
  ): void {
    const link = new CallLink({
      role,
      track,
      onTracks,
      clock: systemClock,
      newId: () => crypto.randomUUID(),
      createPeer: () => this.createPeer(role),
      requestToken: () => this.requestToken(),
      send: (frame) => this.socket.send(JSON.stringify(frame)),
      onState: (state) => (this.states[role] = state),
    });
    this.links.set(role, link);
    link.start();
  }

  private createPeer(role: CallRole): RTCPeerConnection {
    const peer = new RTCPeerConnection({ bundlePolicy: 'max-bundle' });
    this.peers.set(role, peer);
    return peer;
  }

  private async requestToken(): Promise<CallToken> {
    const { baseUrl, conversationId, accessToken } = this.options;
    const response = await fetch(`${baseUrl}/conversations/${conversationId}/call-token`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    if (!response.ok) throw new Error(await response.text());
    return (await response.json()) as CallToken;
  }
}
