import { UPLINK_MID, type CallPeer, type CallTransceiver } from '@porchlight/contract';

/** A WebRTC connection that carries nothing, and is in whatever state a test puts it in. */
export class FakePeer<Track> implements CallPeer<Track> {
  connectionState = 'new';
  onconnectionstatechange: (() => void) | null = null;
  outgoingTrack: Track | null = null;
  private readonly transceivers: CallTransceiver<Track>[];

  constructor(incomingTracks: Track[]) {
    this.transceivers = [
      this.createTransceiver(UPLINK_MID, null),
      ...incomingTracks.map((track, index) => this.createTransceiver(String(index), track)),
    ];
  }

  setRemoteDescription = (): Promise<void> => Promise.resolve();
  setLocalDescription = (): Promise<void> => Promise.resolve();
  createAnswer = (): Promise<{ sdp: string }> => Promise.resolve({ sdp: 'answer' });
  getTransceivers = (): CallTransceiver<Track>[] => this.transceivers;

  close(): void {
    this.connectionState = 'closed';
  }

  become(state: string): void {
    this.connectionState = state;
    this.onconnectionstatechange?.();
  }

  private createTransceiver(mid: string, track: Track | null): CallTransceiver<Track> {
    const replaceTrack = (outgoing: Track | null): Promise<void> => {
      this.outgoingTrack = outgoing;
      return Promise.resolve();
    };
    return { mid, direction: 'recvonly', sender: { replaceTrack }, receiver: { track } };
  }
}
