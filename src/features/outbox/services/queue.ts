import type { Message } from '@porchlight/contract';
import { withQuoteOf } from '../../../shared/utils/withQuoteOf';
import { filesOf, filesToUpload, type Entry, type Failure, type Write } from './entries';

// The outbox's rules, as pure functions from one list of entries to the next.

function sendOf(entries: Entry[], messageId: string): Entry | undefined {
  return entries.find((entry) => entry.kind === 'send' && entry.messageId === messageId);
}

function needsUpload(entry: Entry): boolean {
  return !entry.failure && filesToUpload(entry).length > 0;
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

/** A read marker only points at its message, and holds whatever becomes of it. */
function isWriteTo(messageId: string, entry: Entry): boolean {
  return entry.messageId === messageId && entry.kind !== 'read';
}

function withRewrittenSend(entries: Entry[], messageId: string, body: string): Entry[] {
  return entries.map((entry) => {
    if (entry.kind !== 'send') return entry;
    if (entry.replyTo?.id === messageId) return { ...entry, replyTo: { ...entry.replyTo, body } };
    return entry.messageId === messageId ? { ...entry, body } : entry;
  });
}

function withoutQuotesOf(entries: Entry[], messageId: string): Entry[] {
  return entries.map((entry) =>
    entry.kind === 'send' && entry.replyTo?.id === messageId ? { ...entry, replyTo: null } : entry,
  );
}

function withDelete(entries: Entry[], added: Entry): Entry[] {
  const { messageId } = added;
  const send = sendOf(entries, messageId);
  // A send that is under way must land first, or it could arrive after its own delete.
  const isUnderWay = (entry: Entry): boolean =>
    entry === send && send.isAttempted && !send.failure && !needsUpload(send);
  const kept = entries.filter((entry) => !isWriteTo(messageId, entry) || isUnderWay(entry));
  if (!send) return [...kept, added];
  return withoutQuotesOf(send.isAttempted ? [...kept, added] : kept, messageId);
}

/** A send that was attempted may have landed, so a change to it has to follow it to the server. */
export function add(entries: Entry[], added: Entry): Entry[] {
  if (added.kind === 'delete') return withDelete(entries, added);
  const send = sendOf(entries, added.messageId);
  if (send && added.kind === 'send') return entries;
  if (send && !send.isAttempted && added.kind === 'edit') {
    return withRewrittenSend(entries, added.messageId, added.body);
  }
  return [...entries.filter((entry) => !replaces(added, entry)), added];
}

export function nextUploadOf(entries: Entry[], conversationId: string): Entry | undefined {
  return entries.find((entry) => entry.conversationId === conversationId && needsUpload(entry));
}

/**
 * The conversation's next write. Text passes a send that is still uploading, and later files do
 * not. Changes to a message wait for its upload, or for its Retry if it failed.
 */
export function nextOf(entries: Entry[], conversationId: string): Entry | undefined {
  const uploading = nextUploadOf(entries, conversationId)?.number ?? Infinity;
  const waitsForUpload = (send: Entry | undefined): boolean =>
    send !== undefined && !send.failure && send.number >= uploading && filesOf(send).length > 0;

  const next = entries.find((entry) => {
    if (entry.conversationId !== conversationId || entry.failure) return false;
    const send = sendOf(entries, entry.messageId);
    return !send?.failure && !waitsForUpload(send);
  });
  // A reply that passed the upload that it quotes would lose its quote.
  const quoted = next?.kind === 'send' && next.replyTo;
  return quoted && waitsForUpload(sendOf(entries, quoted.id)) ? undefined : next;
}

export function markAttempted(entries: Entry[], number: number): Entry[] {
  return entries.map((entry) =>
    entry.number === number && !entry.isAttempted ? { ...entry, isAttempted: true } : entry,
  );
}

export function setUploaded(entries: Entry[], number: number, uploadedIds: string[]): Entry[] {
  return entries.map((entry) => (entry.number === number ? { ...entry, uploadedIds } : entry));
}

export function remove(entries: Entry[], number: number): Entry[] {
  return entries.filter((entry) => entry.number !== number);
}

export function isDeletedLater(entries: Entry[], entry: Entry): boolean {
  return entries.some(
    ({ kind, messageId, number }) =>
      kind === 'delete' && messageId === entry.messageId && number > entry.number,
  );
}

/** A failed write stays for Retry, unless its message is about to be deleted anyway. */
export function fail(entries: Entry[], failed: Entry, failure: Failure): Entry[] {
  if (isDeletedLater(entries, failed)) return remove(entries, failed.number);
  return entries.map((entry) => (entry.number === failed.number ? { ...entry, failure } : entry));
}

/** Gives a message's writes another 24 hours. */
export function retry(entries: Entry[], messageId: string, now: number): Entry[] {
  return entries.map((entry) =>
    entry.messageId === messageId ? { ...entry, failure: null, queuedAt: now } : entry,
  );
}

/**
 * Takes in what the server now holds. A send that it has is done, though its answer was lost. A
 * deleted message needs no more changes, and its text must not stay in an edit or a quote.
 */
export function reconcile(entries: Entry[], messages: Message[]): Entry[] {
  const byId = new Map(messages.map((message) => [message.id, message]));
  const isDone = (entry: Entry): boolean => {
    const message = byId.get(entry.messageId);
    if (!message) return false;
    return message.deleted ? isWriteTo(message.id, entry) : entry.kind === 'send';
  };
  const withCurrentQuote = (entry: Entry): Entry => {
    if (entry.kind !== 'send') return entry;
    const quoted = entry.replyTo && byId.get(entry.replyTo.id);
    return quoted ? withQuoteOf(entry, quoted) : entry;
  };
  return entries.filter((entry) => !isDone(entry)).map(withCurrentQuote);
}
