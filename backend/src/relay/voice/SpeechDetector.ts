import { SILENCE } from '../packets/rtp';

/** In dBov. */
const SPEECH_THRESHOLD = -45;
/** Bridges the gaps between words. */
const SPEECH_HOLD = 400;
/** Each packet moves the loudness this share of the way to its own level. */
const SMOOTHING = 0.2;

/** Follows one microphone, from the levels that its packets carry. */
export class SpeechDetector {
  /** The recent level, in dBov. */
  loudness = SILENCE;
  private spokeAt = -Infinity;

  hear(level: number, now: number): void {
    this.loudness += (level - this.loudness) * SMOOTHING;
    if (level > SPEECH_THRESHOLD) this.spokeAt = now;
  }

  silentFor(now: number): number {
    return now - this.spokeAt;
  }

  isSpeaking(now: number): boolean {
    return this.silentFor(now) < SPEECH_HOLD;
  }
}
