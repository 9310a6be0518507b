import { MISSED_PUSH_LIFETIME, SECOND, type PushKind } from '@porchlight/contract';
import type { News } from './decidePush';

/** Counted by kind, so that a busy room crowds out no mention or knock. */
export const MAX_KEPT_OF_A_KIND = 100;
/** A burst of messages in a room sounds once. */
export const ROOM_PUSH_INTERVAL = 5 * SECOND;

export interface Letter {
  kind: PushKind;
  number: number;
  news: News;
}

/** A member's recent pushes. Sent ones stay too, since a socket can be dead before it is closed. */
export class Mailbox {
  private readonly byKind = new Map<PushKind, Letter[]>();
  private readonly lastRoomPushAt = new Map<string, number>();

  keep(letter: Letter): void {
    const letters = this.byKind.get(letter.kind);
    if (!letters) this.byKind.set(letter.kind, [letter]);
    else if (letters.push(letter) > MAX_KEPT_OF_A_KIND) letters.shift();
  }

  /** False for a room's push that comes too soon after the last one that took its turn. */
  takeTurn({ kind, news: { topicId, happenedAt } }: Letter): boolean {
    if (kind !== 'room') return true;
    const lastAt = this.lastRoomPushAt.get(topicId) ?? -Infinity;
    if (happenedAt - lastAt < ROOM_PUSH_INTERVAL) return false;
    this.lastRoomPushAt.set(topicId, happenedAt);
    return true;
  }

  discard(matches: (news: News) => boolean): void {
    for (const [kind, letters] of this.byKind) {
      const kept = letters.filter(({ news }) => !matches(news));
      this.byKind.set(kind, kept);
    }
  }

  /** Oldest first, and only the newest of each kind and topic, which is all that a phone shows. */
  missedAfter(lastNumber: number, now: number): Letter[] {
    const newest = new Map<string, Letter>();
    for (const letter of [...this.byKind.values()].flat()) {
      const { kind, number, news } = letter;
      const isFresh = now - news.happenedAt < MISSED_PUSH_LIFETIME;
      if (number > lastNumber && isFresh) newest.set(`${kind} ${news.topicId}`, letter);
    }
    return [...newest.values()].sort((first, second) => first.number - second.number);
  }
}
