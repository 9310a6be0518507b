import { isWithinEditWindow, type Message } from '@porchlight/contract';
import type { ShownMessage } from '../../outbox';

/** A reply or a reaction names its message to the server, so the server must have that message. */
export function canRespondTo(message: ShownMessage, isReadOnly: boolean): boolean {
  return !isReadOnly && !message.deleted && !message.localState;
}

/** For the member's own message. One that is still unsent has no time limit. */
export function canEdit(message: ShownMessage, isReadOnly: boolean, now: number): boolean {
  const isInTime = message.localState !== undefined || isWithinEditWindow(message, now);
  return !isReadOnly && message.body !== '' && !message.poll && isInTime;
}

export function hasReacted({ reactions }: Message, emoji: string, userId: string): boolean {
  return reactions.some(
    (reaction) => reaction.emoji === emoji && reaction.userIds.includes(userId),
  );
}
