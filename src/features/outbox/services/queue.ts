import type { Entry, Failure, Write } from './entries';

// The outbox's rules, as pure functions from one list of entries to the next.

function sendOf(entries: Entry[], messageId: string): Entry | undefined {
  return entries.find((entry) => entry.kind === 'send' && entry.messageId === messageId);
}

function withoutMessage(entries: Entry[], messageId: string): Entry[] {
  return entries.filter((entry) => entry.messageId !== messageId || entry.kind === 'read');
}

/** Writes set a state, so only the last one about the same thing has to go out. */
function replaces(write: Write, earlier: Write): boolean {
  if (write.kind !== earlier.kind || write.conversationId !== earlier.conversationId) return false;
  if (write.kind === 'read' && earlier.kind === 'read') return write.readAt >= earlier.readAt;
  if (write.kind === 'react' && earlier.kind === 'react' && write.emoji !== earlier.emoji) {
    return false;
  }
  return write.messageId === earlier.messageId;
}

export function add(entries: Entry[], added: Entry): Entry[] {
  const send = sendOf(entries, added.messageId);
  if (send && added.kind === 'send') return entries;

  // A send that was attempted may have landed, so a change to it has to follow it to the server.
  if (send && !send.isAttempted) {
    if (added.kind === 'delete') return withoutMessage(entries, added.messageId);
    if (added.kind === 'edit') {
      return entries.map((entry) => (entry === send ? { ...entry, body: added.body } : entry));
    }
  }
  if (send?.failure && added.kind === 'delete') {
    return [...withoutMessage(entries, added.messageId), added];
  }
  return [...entries.filter((entry) => !replaces(added, entry)), added];
}

/** The conversation's next write. Changes to a message that failed to send wait for its Retry. */
export function nextOf(entries: Entry[], conversationId: string): Entry | undefined {
  return entries.find(
    (entry) =>
      entry.conversationId === conversationId &&
      !entry.failure &&
      !sendOf(entries, entry.messageId)?.failure,
  );
}

export function markAttempted(entries: Entry[], number: number): Entry[] {
  return entries.map((entry) =>
    entry.number === number && !entry.isAttempted ? { ...entry, isAttempted: true } : entry,
  );
}

export function remove(entries: Entry[], number: number): Entry[] {
  return entries.filter((entry) => entry.number !== number);
}

/** A failed write stays for Retry, unless its message is about to be deleted anyway. */
export function fail(entries: Entry[], failed: Entry, failure: Failure): Entry[] {
  const isDeletedLater = entries.some(
    ({ kind, messageId, number }) =>
      kind === 'delete' && messageId === failed.messageId && number > failed.number,
  );
  if (isDeletedLater) return remove(entries, failed.number);
  return entries.map((entry) => (entry.number === failed.number ? { ...entry, failure } : entry));
}

/** Gives a message's writes another 24 hours. */
export function retry(entries: Entry[], messageId: string, now: number): Entry[] {
  return entries.map((entry) =>
    entry.messageId === messageId ? { ...entry, failure: null, queuedAt: now } : entry,
  );
}

/** Drops the sends that the server turns out to have, though their answers were lost. */
export function confirmSent(entries: Entry[], messageIds: string[]): Entry[] {
  return entries.filter((entry) => entry.kind !== 'send' || !messageIds.includes(entry.messageId));
}
