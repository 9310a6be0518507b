import type { CallRole } from '@porchlight/contract';
import type { PeerConnection, Track } from 'node-datachannel';
import type { Peer } from '../peer';
import type { CallPort } from './callPort';
import { withoutCandidates } from './candidates';
import { mediaFor } from './media';

const DEAD_STATES = ['disconnected', 'failed', 'closed'];

interface ConnectionListeners {
  onOpen: () => void;
  onPacket: (packet: Buffer) => void;
  onLost: () => void;
}

/** One WebRTC connection to a client. The library does ICE, DTLS and SRTP; packets here are plain. */
export class MediaConnection implements Peer {
  private readonly peerConnection: PeerConnection;
  /** The library closes a track that is no longer referenced. */
  private readonly tracks: Track[];
  /** Tracks share one transport and a client sorts packets by SSRC, so one track sends for all. */
  private readonly outlet: Track;
  private isClosed = false;

  constructor(
    role: CallRole,
    private readonly callPort: CallPort,
    listeners: ConnectionListeners,
  ) {
    this.peerConnection = callPort.createPeerConnection();
    this.peerConnection.onStateChange((state) => {
      if (!this.isClosed && DEAD_STATES.includes(state)) listeners.onLost();
    });

    const [first, ...rest] = mediaFor(role);
    const inlet = this.peerConnection.addTrack(first);
    const others = rest.map((media) => this.peerConnection.addTrack(media));
    this.tracks = [inlet, ...others];
    this.outlet = others.at(-1) ?? inlet;
    inlet.onMessage(listeners.onPacket);
    this.outlet.onOpen(listeners.onOpen);
    // The library frees a track's callbacks only after it has called this one.
    for (const track of this.tracks) track.onClosed(() => undefined);
  }

  offer(): Promise<string> {
    this.peerConnection.setLocalDescription('offer');
    return this.callPort.advertiseIn(this.peerConnection.localDescription()?.sdp ?? '');
  }

  /** Candidates are dropped, so that the relay sends only to addresses that reached it first. */
  accept(answer: string): void {
    this.peerConnection.setRemoteDescription(withoutCandidates(answer), 'answer');
  }

  send(packet: Buffer): void {
    try {
      this.outlet.sendMessageBinary(packet);
    } catch {
      // The library closes a track on a thread of its own, a moment before `onLost` says so.
    }
  }

  close(): void {
    this.isClosed = true;
    for (const track of this.tracks) track.close();
    this.peerConnection.close();
  }
}
