import type { Message, MessagePage } from '@porchlight/contract';
import { withQuoteOf } from '../../../shared/utils/withQuoteOf';

/** An unbroken stretch of one conversation, oldest first. Paging grows it at either end. */
export type Timeline = MessagePage;

export type Direction = 'older' | 'newer';

const KEPT_MESSAGES = 200;
/** Android cannot read back a value over 2 MB, and one of these units takes at most 3 bytes. */
const KEPT_JSON_LENGTH = 600_000;

/** A message beyond either end stays out, or paging would start from it and skip the gap. */
function covers({ messages, hasOlder, hasNewer }: Timeline, seq: number): boolean {
  const reachesBack = !hasOlder || seq >= (messages[0]?.seq ?? Infinity);
  const reachesForward = !hasNewer || seq <= (messages.at(-1)?.seq ?? 0);
  return reachesBack && reachesForward;
}

function latestById(known: Message[], received: Message[]): Map<string, Message> {
  const byId = new Map(known.map((message) => [message.id, message]));
  for (const message of received) {
    if (message.version > (byId.get(message.id)?.version ?? 0)) byId.set(message.id, message);
  }
  return byId;
}

function merge(known: Message[], received: Message[]): Message[] {
  return [...latestById(known, received).values()].sort((first, second) => first.seq - second.seq);
}

function mendQuotes(messages: Message[], changed: Message[]): Message[] {
  const latest = latestById(messages, changed);
  return messages.map((message) => {
    const quoted = message.replyToId && latest.get(message.replyToId);
    return quoted ? withQuoteOf(message, quoted) : message;
  });
}

/** Takes in new and changed messages. Those that stay the same keep their identity. */
export function withChanges(timeline: Timeline, changed: Message[]): Timeline {
  const covered = changed.filter((message) => covers(timeline, message.seq));
  return { ...timeline, messages: mendQuotes(merge(timeline.messages, covered), changed) };
}

/** The message that the next page starts from. */
export function edgeOf({ messages }: Timeline, direction: Direction): Message | undefined {
  return direction === 'older' ? messages[0] : messages.at(-1);
}

export function withPage(timeline: Timeline, page: MessagePage, direction: Direction): Timeline {
  const end = direction === 'older' ? { hasOlder: page.hasOlder } : { hasNewer: page.hasNewer };
  return { ...timeline, ...end, messages: merge(timeline.messages, page.messages) };
}

export function newestPart(timeline: Timeline, count = KEPT_MESSAGES): Timeline {
  if (timeline.messages.length <= count) return timeline;
  return { ...timeline, messages: timeline.messages.slice(-count), hasOlder: true };
}

/** What the phone keeps of a conversation. */
export function partToSave(timeline: Timeline): Timeline {
  let part = newestPart(timeline);
  while (part.messages.length > 1 && JSON.stringify(part).length > KEPT_JSON_LENGTH) {
    part = newestPart(part, Math.floor(part.messages.length / 2));
  }
  return part;
}
