import type { Attachment, NewPoll } from '@porchlight/contract';

interface Content {
  body: string;
  attachments: Pick<Attachment, 'fileName'>[];
  poll: Pick<NewPoll, 'question' | 'options'> | null;
}

/** What search looks through for one message. */
export function searchTextOf({ body, attachments, poll }: Content): string {
  const fileNames = attachments.map((attachment) => attachment.fileName);
  const pollTexts = poll ? [poll.question, ...poll.options] : [];
  return [body, ...fileNames, ...pollTexts].join('\n').toLowerCase();
}
