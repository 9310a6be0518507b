import {
  messageKindOf,
  toTime,
  type Attachment,
  type Conversation,
  type Message,
  type Reaction,
} from '@porchlight/contract';
import type { LocalFile } from '../../../shared/device/files';
import { withQuoteOf } from '../../../shared/utils/withQuoteOf';
import { withReadMarker } from '../../conversations';
import type { Timeline } from '../../history';
import { filesOf, type Entry, type Send } from './entries';

// Screens show the server's copy with the outbox laid over it. Nothing here is written to the
// cache, so a write that fails needs no undoing.

export interface ShownAttachment extends Attachment {
  /** Set while the file is only on this phone, and has no keys. */
  local?: LocalFile;
}

/** A message that the outbox has no part in is the cache's own object, with neither field. */
export interface ShownMessage extends Message {
  attachments: ShownAttachment[];
  /** Set while the server does not have this message. */
  localState?: 'pending' | 'failed';
  /** The send, edit or delete that failed, for `outbox.retry` and `outbox.discard`. */
  failedEntry?: Entry;
}

export function showLocalFile(file: LocalFile): ShownAttachment {
  return { ...file, messageId: null, storageKey: '', thumbnailKey: null, local: file };
}

function withReaction(
  reactions: Reaction[],
  emoji: string,
  userId: string,
  isOn: boolean,
): Reaction[] {
  const known = reactions.find((reaction) => reaction.emoji === emoji);
  if (!known) return isOn ? [...reactions, { emoji, userIds: [userId] }] : reactions;
  if (known.userIds.includes(userId) === isOn) return reactions;

  const userIds = isOn ? [...known.userIds, userId] : known.userIds.filter((id) => id !== userId);
  return reactions
    .map((reaction) => (reaction === known ? { emoji, userIds } : reaction))
    .filter((reaction) => reaction.userIds.length > 0);
}

function withVote(message: ShownMessage, userId: string, optionIndexes: number[]): ShownMessage {
  const { poll } = message;
  if (!poll || poll.closed) return message;
  const others = poll.votes.filter((vote) => vote.userId !== userId);
  const votes = optionIndexes.length > 0 ? [...others, { userId, optionIndexes }] : others;
  return { ...message, poll: { ...poll, votes } };
}

function emptied(message: ShownMessage): ShownMessage {
  return {
    ...message,
    body: '',
    replyToId: null,
    replyTo: null,
    reactions: [],
    attachments: [],
    poll: null,
    editedAt: null,
    deleted: true,
    failedEntry: undefined,
  };
}

function withEntry(message: ShownMessage, entry: Entry, userId: string): ShownMessage {
  if (message.deleted) return message;
  const isFirstFailure = entry.failure && !message.failedEntry;
  const marked = isFirstFailure ? { ...message, failedEntry: entry } : message;
  switch (entry.kind) {
    case 'edit':
      return { ...marked, body: entry.body, editedAt: toTime(entry.queuedAt) };
    case 'delete':
      // One that failed is shown again, since everyone else still sees it.
      return entry.failure ? marked : emptied(message);
    case 'react':
      return {
        ...message,
        reactions: withReaction(message.reactions, entry.emoji, userId, entry.isOn),
      };
    case 'vote':
      return withVote(message, userId, entry.optionIndexes);
    default:
      return message;
  }
}

function withQuotedEntry(reply: ShownMessage, entry: Entry): ShownMessage {
  const { replyTo } = reply;
  if (!replyTo || replyTo.deleted || entry.failure) return reply;
  if (entry.kind === 'edit') return { ...reply, replyTo: { ...replyTo, body: entry.body } };
  if (entry.kind === 'delete') {
    return { ...reply, replyTo: { ...replyTo, body: '', deleted: true } };
  }
  return reply;
}

export function showMessage(message: ShownMessage, entries: Entry[], userId: string): ShownMessage {
  return entries.reduce((shown, entry) => {
    if (entry.messageId === shown.id) return withEntry(shown, entry, userId);
    return entry.messageId === shown.replyToId ? withQuotedEntry(shown, entry) : shown;
  }, message);
}

/** By entry, so that a pending message is the same object from one render to the next. */
const unsentMessages = new WeakMap<Entry, ShownMessage>();

function toUnsentMessage(send: Entry & Send, userId: string): ShownMessage {
  const message = unsentMessages.get(send) ?? {
    id: send.messageId,
    conversationId: send.conversationId,
    senderId: userId,
    kind: messageKindOf(send.poll, filesOf(send)),
    body: send.body,
    createdAt: toTime(send.queuedAt),
    editedAt: null,
    deleted: false,
    seq: Infinity,
    version: 0,
    replyToId: send.replyTo?.id ?? null,
    replyTo: send.replyTo,
    reactions: [],
    attachments: filesOf(send).map(showLocalFile),
    poll: send.poll && { ...send.poll, closed: false, votes: [] },
    ...(send.failure ? { localState: 'failed', failedEntry: send } : { localState: 'pending' }),
  };
  unsentMessages.set(send, message);
  return message;
}

/** A queued reply carries its quote as it was, and the quoted message may have changed since. */
function withCurrentQuote(reply: ShownMessage, known: Map<string, Message>): ShownMessage {
  const quoted = reply.replyToId && known.get(reply.replyToId);
  return quoted ? withQuoteOf(reply, quoted) : reply;
}

/** `entries` are those of the timeline's conversation. */
export function showTimeline(timeline: Timeline, entries: Entry[], userId: string): ShownMessage[] {
  const known = new Map(timeline.messages.map((message) => [message.id, message]));
  const unsent = entries
    .filter((entry) => entry.kind === 'send')
    .filter((send) => !timeline.hasNewer && !known.has(send.messageId))
    .map((send) => withCurrentQuote(toUnsentMessage(send, userId), known));
  const drawn = timeline.messages.filter((message) => message.senderId !== null);
  const changes = entries.filter((entry) => entry.kind !== 'send');
  return [...drawn, ...unsent].map((message) => showMessage(message, changes, userId));
}

/** `entries` are those of this conversation. */
export function showConversation(
  conversation: Conversation,
  entries: Entry[],
  userId: string,
): Conversation {
  if (entries.length === 0) return conversation;

  const readTimes = entries.filter((entry) => entry.kind === 'read').map(({ readAt }) => readAt);
  const lastSend = entries.filter((entry) => entry.kind === 'send').at(-1);
  const last = lastSend ? toUnsentMessage(lastSend, userId) : conversation.lastMessage;
  const lastMessage = last && showMessage(last, entries, userId);
  return { ...readTimes.reduce(withReadMarker, conversation), lastMessage };
}
