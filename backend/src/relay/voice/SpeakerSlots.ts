import { VOICE_SLOT_COUNT } from '../packets/streams';
import type { SpeechDetector } from './SpeechDetector';

/** In dB. Lets a voice through four noisy rooms, while equal voices do not trade places. */
const TAKEOVER_MARGIN = 8;

/** One speaker's stay in one slot. */
export interface Turn {
  readonly slot: number;
  readonly speaker: SpeechDetector;
}

/** Decides whose sound is forwarded. A speaker keeps a slot until someone else needs it. */
export class SpeakerSlots {
  private readonly turns = new Map<SpeechDetector, Turn>();
  private readonly freeSlots = Array.from({ length: VOICE_SLOT_COUNT }, (_, slot) => slot);

  /** The speaker's turn, which begins now if they have earned one. */
  claim(speaker: SpeechDetector, now: number): Turn | null {
    const current = this.turns.get(speaker);
    if (current) return current;
    if (this.freeSlots.length === 0 && speaker.isSpeaking(now)) this.makeRoomFor(speaker, now);

    const slot = this.freeSlots.shift();
    if (slot === undefined) return null;
    const turn = { slot, speaker };
    this.turns.set(speaker, turn);
    return turn;
  }

  release(speaker: SpeechDetector): void {
    const turn = this.turns.get(speaker);
    if (turn) this.freeSlots.push(turn.slot);
    this.turns.delete(speaker);
  }

  private makeRoomFor(speaker: SpeechDetector, now: number): void {
    const holders = [...this.turns.keys()];
    const idlest = holders.reduce((one, other) =>
      other.silentFor(now) > one.silentFor(now) ? other : one,
    );
    if (!idlest.isSpeaking(now)) return this.release(idlest);

    const quietest = holders.reduce((one, other) => (other.loudness < one.loudness ? other : one));
    if (speaker.loudness > quietest.loudness + TAKEOVER_MARGIN) this.release(quietest);
  }
}
