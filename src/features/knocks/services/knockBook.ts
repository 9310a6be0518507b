import { KNOCK_KEPT_AFTER_EXPIRY, type Knock, type KnockAnswer } from '@porchlight/contract';
import { upsert } from '../../../shared/utils/upsert';

export interface KnownKnock extends Knock {
  /** By this phone's clock, however wrong that is. */
  expiresAt: number;
  isExpired: boolean;
  /** Its banner was put away. */
  isDismissed: boolean;
}

export interface Reply {
  id: string;
  reply: KnockAnswer;
}

/** All that the phone knows of knocks. */
export interface KnockBook {
  /** Oldest first. */
  knocks: KnownKnock[];
  /** Given here, and not yet confirmed by the server. */
  replies: Reply[];
}

export const EMPTY_BOOK: KnockBook = { knocks: [], replies: [] };

/** Takes in the server's copy. Copies may come out of order, so an answer is never taken back. */
export function withKnock(book: KnockBook, knock: Knock, timeLeft: number, now: number): KnockBook {
  const known = book.knocks.find(({ id }) => id === knock.id);
  const isExpired = timeLeft <= 0;
  const reply = known && known.reply !== 'none' ? known.reply : knock.reply;
  const isOver = isExpired || reply !== 'none';
  const replies = isOver ? book.replies.filter(({ id }) => id !== knock.id) : book.replies;
  if (isExpired && !known) return { ...book, replies };

  const isDismissed = known?.isDismissed ?? false;
  const updated = { ...knock, reply, expiresAt: now + timeLeft, isExpired, isDismissed };
  const knocks = upsert(book.knocks, updated);
  return {
    knocks: knocks.sort((first, second) => first.sentAt.localeCompare(second.sentAt)),
    replies,
  };
}

/** The first reply stands, as it does on the server. */
export function withReply(book: KnockBook, reply: Reply): KnockBook {
  return awaitsConfirmation(book, reply.id) ? book : { ...book, replies: [...book.replies, reply] };
}

export function awaitsConfirmation({ replies }: KnockBook, knockId: string): boolean {
  return replies.some(({ id }) => id === knockId);
}

export function withChange(
  book: KnockBook,
  knockId: string,
  change: Partial<KnownKnock>,
): KnockBook {
  const knocks = book.knocks.map((knock) =>
    knock.id === knockId ? { ...knock, ...change } : knock,
  );
  return { ...book, knocks };
}

export function without({ knocks, replies }: KnockBook, knockIds: string[]): KnockBook {
  const stays = ({ id }: { id: string }): boolean => !knockIds.includes(id);
  return { knocks: knocks.filter(stays), replies: replies.filter(stays) };
}

/** Expires the knocks whose time has come, and forgets those that expired long ago. */
export function aged(book: KnockBook, now: number): KnockBook {
  const knocks = book.knocks
    .filter(({ expiresAt }) => now < expiresAt + KNOCK_KEPT_AFTER_EXPIRY)
    .map((knock) => (now < knock.expiresAt ? knock : { ...knock, isExpired: true }));
  return { ...book, knocks };
}

/** The knock whose banner has its turn. One that has expired holds up no other. */
export function nextToShow(book: KnockBook, userId: string): KnownKnock | undefined {
  const waiting = book.knocks.filter(({ id, fromId, reply, isDismissed }) => {
    if (isDismissed || awaitsConfirmation(book, id)) return false;
    return fromId === userId ? reply !== 'none' : reply === 'none';
  });
  return waiting.find(({ isExpired }) => !isExpired) ?? waiting[0];
}
