import { randomUUID } from 'node:crypto';
import { quoteOf, type Message } from '@porchlight/contract';
import { filesOf, type Write } from '../../../../src/features/outbox';
import { deleteOf, editOf, sendOf } from '../../writes';
import type { Phone } from '../Phone';
import type { FreshFetch, Topic, Turn } from '../topic';

type Meant = Pick<Message, 'id' | 'conversationId' | 'body' | 'replyToId'> & { hasFiles?: boolean };

/** A phone changes only what it sent, so that each message has one right final text. */
function isTextFrom(phone: Phone, { kind, body }: Message): boolean {
  return kind === 'text' && body.startsWith(`${phone.name}:`);
}

function pickOwn({ phone, pick }: Turn): Message | undefined {
  return pick(phone.shownMessages.filter((message) => isTextFrom(phone, message)));
}

async function send({ phone, pick, text }: Turn): Promise<void> {
  const conversationId = pick(phone.conversations)?.id;
  if (!conversationId) return;
  await phone.write(sendOf({ id: randomUUID(), conversationId, body: text, replyTo: null }));
}

async function reply({ phone, pick, text }: Turn): Promise<void> {
  const quoted = pick(phone.shownMessages);
  if (!quoted) return;
  await phone.write(sendOf({ ...quoted, id: randomUUID(), body: text, replyTo: quoteOf(quoted) }));
}

async function edit(turn: Turn): Promise<void> {
  const message = pickOwn(turn);
  if (message) await turn.phone.write(editOf(message, turn.text));
}

async function remove(turn: Turn): Promise<void> {
  const message = pickOwn(turn);
  if (message) await turn.phone.write(deleteOf(message));
}

/** The messages that these writes should leave standing, in the order they were sent. */
export function meantBy(writes: Write[]): Meant[] {
  const meant = new Map<string, Meant>();
  for (const write of writes) {
    const { conversationId, messageId: id } = write;
    const earlier = meant.get(id);
    if (write.kind === 'send') {
      const replyToId = write.replyTo?.id ?? null;
      const hasFiles = filesOf(write).length > 0;
      meant.set(id, { id, conversationId, body: write.body, replyToId, hasFiles });
    }
    if (write.kind === 'edit' && earlier) earlier.body = write.body;
    if (write.kind === 'delete') meant.delete(id);
  }
  return [...meant.values()].filter(({ body }) => body !== '');
}

/** Every message arrived once, in its sender's order, with its last text and its quote. */
function verify(phone: Phone, { conversations, messages }: FreshFetch): void {
  const standingIds = messages.filter(({ deleted }) => !deleted).map(({ id }) => id);
  const describe = ({ id, body, replyToId }: Meant): string =>
    `${body} ${id} quotes ${standingIds.find((standing) => standing === replyToId) ?? 'nothing'}`;
  const sent = meantBy(phone.accepted).filter(({ hasFiles }) => !hasFiles);
  const placeOf = (message: Meant): number =>
    conversations.findIndex(({ id }) => id === message.conversationId);
  sent.sort((first, second) => placeOf(first) - placeOf(second));

  const arrived = messages.filter((message) => isTextFrom(phone, message));
  expect(arrived.map(describe)).toEqual(sent.map(describe));
}

export const messages: Topic = {
  actions: {
    sends: { weight: 14, run: send },
    replies: { weight: 10, run: reply },
    edits: { weight: 8, run: edit },
    deletes: { weight: 5, run: remove },
  },
  verify,
};
