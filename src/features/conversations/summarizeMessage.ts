import type { Message } from '@porchlight/contract';
import type { TFunction } from 'i18next';

type Content = Pick<Message, 'body' | 'deleted' | 'attachments' | 'poll'>;

function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** A message in one line: its text or caption, or else what it holds. */
export function summarizeMessage(
  { body, deleted, attachments, poll }: Content,
  t: TFunction,
): string {
  if (deleted) return t('conversations.summary.deleted');
  if (poll) return t('conversations.summary.poll', { question: oneLine(poll.question) });

  const [first] = attachments;
  if (body !== '' || !first) return oneLine(body);
  const isOneType = attachments.every(({ type }) => type === first.type);
  return t(`conversations.summary.${isOneType ? first.type : 'file'}`, {
    count: attachments.length,
  });
}
