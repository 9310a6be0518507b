import { readFeedback } from '../packets/rtcp';
import type { Attachment, Peer } from '../peer';
import { Sharer } from './Sharer';
import { Viewer } from './Viewer';
import { MAX_BITRATE } from './ViewerBitrate';

/** Passes one call's shared screen to its viewers. Viewers who come before the sharer wait. */
export class ScreenForwarder {
  private sharer: Sharer | null = null;
  /** Each viewer, with what to call when the stream that it watches ends. */
  private readonly viewers = new Map<Viewer, () => void>();

  addSharer(peer: Peer): Attachment {
    const sharer = new Sharer(peer);
    this.sharer = sharer;
    return {
      receive: (packet, now) => this.receiveFromSharer(sharer, packet, now),
      detach: () => this.endStream(),
    };
  }

  /** A decoder cannot follow from one stream to the next, so after `onStreamEnded` connect anew. */
  addViewer(peer: Peer, onStreamEnded: () => void): Attachment {
    const viewer = new Viewer(peer);
    this.viewers.set(viewer, onStreamEnded);
    return {
      receive: (packet, now) => this.receiveFromViewer(viewer, packet, now),
      detach: () => this.viewers.delete(viewer),
    };
  }

  tick(now: number): void {
    const { sharer } = this;
    if (!sharer) return;
    const viewers = [...this.viewers.keys()];
    sharer.bitrateLimit = Math.min(MAX_BITRATE, ...viewers.map((viewer) => viewer.bitrate.limit));
    if (viewers.some((viewer) => !viewer.hasStarted)) sharer.requestKeyframe(now);
    sharer.sendFeedback(now);
  }

  private receiveFromSharer(sharer: Sharer, packet: Buffer, now: number): void {
    if (!sharer.accept(packet, now)) return;
    for (const viewer of this.viewers.keys()) viewer.forward(packet);
  }

  private receiveFromViewer(viewer: Viewer, packet: Buffer, now: number): void {
    if (!this.sharer) return;
    for (const feedback of readFeedback(packet)) viewer.heed(feedback, this.sharer, now);
  }

  private endStream(): void {
    this.sharer = null;
    for (const onStreamEnded of [...this.viewers.values()]) onStreamEnded();
  }
}
