import { randomUUID } from 'node:crypto';
import type { Message } from '@porchlight/contract';
import { filesOf } from '../../../../src/features/outbox';
import { deleteOf, editOf } from '../../writes';
import type { Phone } from '../Phone';
import type { FreshFetch, Topic, Turn } from '../topic';
import { meantBy } from './messages';

function isSharedBy(phone: Phone, { kind, body }: Message): boolean {
  return kind === 'attachment' && body.startsWith(`${phone.name}:`);
}

async function share({ phone, pick, text }: Turn): Promise<void> {
  const conversationId = pick(phone.conversations)?.id;
  if (!conversationId) return;
  const names = pick([['a.txt'], ['bb.txt', 'ccc.txt']]) ?? [];
  const files = names.map((name) => phone.device.files.add(name, { type: 'file' }));
  const target = { conversationId, messageId: randomUUID() };
  await phone.write({ ...target, kind: 'send', body: text, files, replyTo: null, poll: null });
}

/** While the files are still going up, deleting is what Cancel does. */
async function change({ phone, pick, text }: Turn): Promise<void> {
  const message = pick(phone.shownMessages.filter((shown) => isSharedBy(phone, shown)));
  const write = message && pick([deleteOf(message), editOf(message, text)]);
  if (write) await phone.write(write);
}

function summarize(caption: string, files: { id: string; bytes: number }[]): string {
  return `${caption} with ${files.map(({ id, bytes }) => `${id} of ${bytes} bytes`).join(', ')}`;
}

/** Each arrived once, in its sender's order, with its last caption and with every file whole. */
function verify(phone: Phone, { conversations, messages }: FreshFetch): void {
  const filesSentWith = (id: string): { id: string; bytes: number }[] =>
    phone.accepted.filter(({ messageId }) => messageId === id).flatMap(filesOf);
  const sent = meantBy(phone.accepted).filter(({ hasFiles }) => hasFiles);
  const arrived = messages.filter((message) => isSharedBy(phone, message));

  for (const conversation of conversations) {
    const isHere = (message: { conversationId: string }): boolean =>
      message.conversationId === conversation.id;
    expect(
      arrived.filter(isHere).map(({ body, attachments }) => summarize(body, attachments)),
    ).toEqual(sent.filter(isHere).map(({ body, id }) => summarize(body, filesSentWith(id))));
  }
}

export const uploads: Topic = {
  actions: {
    'shares files': { weight: 7, run: share },
    'recaptions or deletes files': { weight: 4, run: change },
  },
  verify,
};
