import { randomUUID } from 'node:crypto';
import { choicesOf, type Message, type Poll } from '@porchlight/contract';
import { choicesAfterTap } from '../../../../src/features/polls/services/choicesAfterTap';
import { targetOf } from '../../writes';
import type { Phone } from '../Phone';
import type { FreshFetch, Topic, Turn } from '../topic';

/** The polls that a phone has asked to close, whether or not the server heard it. */
const askedToClose = new WeakMap<Phone, string[]>();

/** Maya's two phones share no poll, so that each vote has one right final state. */
function votesOn(phone: Phone, { multi }: Poll): boolean {
  return phone.name === 'sam' || multi === (phone.name === 'maya');
}

function isAskedBy(phone: Phone, { poll }: Message): boolean {
  return poll !== null && poll.question.startsWith(`${phone.name}:`);
}

async function ask({ phone, pick, text }: Turn): Promise<void> {
  const conversationId = pick(phone.conversations)?.id;
  if (!conversationId) return;
  const multi = Boolean(pick([true, false]));
  const poll = { question: text, options: ['A', 'B', 'C'], multi, closesAt: null };
  const target = { conversationId, messageId: randomUUID() };
  await phone.write({ ...target, kind: 'send', body: '', replyTo: null, poll });
}

async function vote({ phone, pick }: Turn): Promise<void> {
  const message = pick(
    phone.shownMessages.filter(({ poll }) => poll && !poll.closed && votesOn(phone, poll)),
  );
  if (!message?.poll) return;
  const optionIndexes = choicesAfterTap(message.poll, phone.userId, pick([0, 1, 2]) ?? 0);
  await phone.write({ ...targetOf(message), kind: 'vote', optionIndexes });
}

function close({ phone, pick }: Turn): void {
  const message = pick(phone.shownMessages.filter((shown) => isAskedBy(phone, shown)));
  if (!message || message.localState) return;
  askedToClose.set(phone, [...(askedToClose.get(phone) ?? []), message.id]);
  const { client, history } = phone.services;
  client.api.post<Message>(`/messages/${message.id}/close-poll`).then(
    (closed) => history.receive([closed]),
    () => undefined,
  );
}

/** Every poll arrived once, and none closed unasked. */
function verifyPolls(phone: Phone, messages: Message[]): void {
  const asked = phone.accepted.flatMap((write) =>
    write.kind === 'send' && write.poll ? [write.poll.question] : [],
  );
  const arrived = messages.filter((message) => isAskedBy(phone, message));
  expect(arrived.map(({ poll }) => poll?.question).sort()).toEqual(asked.sort());
  const closedIds = arrived.filter(({ poll }) => poll?.closed).map(({ id }) => id);
  expect(askedToClose.get(phone) ?? []).toEqual(expect.arrayContaining(closedIds));
}

/** Each vote is as its last tap left it, or as an earlier one did if the poll closed in between. */
function verifyVotes(phone: Phone, messages: Message[]): void {
  const taps = phone.accepted.filter((write) => write.kind === 'vote');
  for (const { id, poll } of messages) {
    if (!poll || !votesOn(phone, poll)) continue;
    const states = [
      [],
      ...taps.filter((tap) => tap.messageId === id).map((tap) => tap.optionIndexes),
    ];
    expect(poll.closed ? states : states.slice(-1)).toContainEqual(choicesOf(poll, phone.userId));
  }
}

function verify(phone: Phone, { messages }: FreshFetch): void {
  verifyPolls(phone, messages);
  verifyVotes(phone, messages);
}

export const polls: Topic = {
  actions: {
    'posts a poll': { weight: 5, run: ask },
    votes: { weight: 10, run: vote },
    'closes a poll': { weight: 2, run: close },
  },
  verify,
};
