import { isRtcp } from 'werift-rtp';
import { ReceptionReporter } from '../packets/ReceptionReporter';
import { audioLevelOf, numberingOf, setNumbering, setSsrc } from '../packets/rtp';
import { OPUS_TICKS, ssrcOfSlot, VOICE_SLOT_COUNT } from '../packets/streams';
import type { Attachment, Peer } from '../peer';
import { SlotStream } from './SlotStream';
import { SpeakerSlots, type Turn } from './SpeakerSlots';
import { SpeechDetector } from './SpeechDetector';

interface Participant {
  peer: Peer;
  speech: SpeechDetector;
  reporter: ReceptionReporter;
  streams: SlotStream[];
  speaking: boolean;
  onSpeaking: (speaking: boolean) => void;
}

/** Passes the sound of one call's current speakers to everyone else in it. */
export class VoiceForwarder {
  private readonly participants = new Set<Participant>();
  private readonly slots = new SpeakerSlots();

  add(peer: Peer, onSpeaking: (speaking: boolean) => void): Attachment {
    const participant: Participant = {
      peer,
      speech: new SpeechDetector(),
      reporter: new ReceptionReporter(OPUS_TICKS),
      streams: Array.from({ length: VOICE_SLOT_COUNT }, () => new SlotStream()),
      speaking: false,
      onSpeaking,
    };
    this.participants.add(participant);
    return {
      receive: (packet, now) => this.receive(participant, packet, now),
      detach: () => this.remove(participant),
    };
  }

  tick(now: number): void {
    for (const participant of this.participants) {
      this.announce(participant, now);
      const report = participant.reporter.takeReport(now);
      if (report) participant.peer.send(report);
    }
  }

  private remove(participant: Participant): void {
    this.participants.delete(participant);
    this.slots.release(participant.speech);
  }

  private receive(sender: Participant, packet: Buffer, now: number): void {
    if (isRtcp(packet)) return sender.reporter.noteRtcp(packet, now);
    sender.reporter.noteRtp(packet, now);
    sender.speech.hear(audioLevelOf(packet), now);
    this.announce(sender, now);
    const turn = this.slots.claim(sender.speech, now);
    if (turn) this.forward(sender, turn, packet, now);
  }

  private forward(sender: Participant, turn: Turn, packet: Buffer, now: number): void {
    const source = numberingOf(packet);
    setSsrc(packet, ssrcOfSlot(turn.slot));
    for (const listener of this.participants) {
      if (listener === sender) continue;
      const numbering = listener.streams[turn.slot]?.renumber(turn, source, now);
      if (!numbering) continue;
      setNumbering(packet, numbering);
      listener.peer.send(packet);
    }
  }

  private announce(participant: Participant, now: number): void {
    const speaking = participant.speech.isSpeaking(now);
    if (speaking === participant.speaking) return;
    participant.speaking = speaking;
    participant.onSpeaking(speaking);
  }
}
