import type { Attachment, AttachmentType, Message } from '@porchlight/contract';
import { aMessage } from '../../../dev/testing/fixtures';
import { t } from '../../../dev/testing/wording';
import { summarizeMessage } from './summarizeMessage';

const attached = (...types: AttachmentType[]) => ({
  attachments: types.map((type) => ({ type }) as Attachment),
});

const poll = {
  question: 'Where in May?',
  options: ['Coast', 'Hills'],
  multi: false,
  closesAt: null,
  closed: false,
  votes: [],
};

it.each<[string, Partial<Message>]>([
  ['Bring: bread cheese', { body: 'Bring:\n\nbread\ncheese' }],
  ['Message deleted', { deleted: true }],
  ['Photo', attached('photo')],
  ['Video', attached('video')],
  ['File', attached('file')],
  ['Voice message', attached('voice')],
  ['3 photos', attached('photo', 'photo', 'photo')],
  ['2 files', attached('photo', 'video')],
  ['The lake', { body: 'The lake', ...attached('photo') }],
  ['Poll: Where in May?', { poll }],
])('sums a message up as "%s"', (summary, fields) => {
  expect(summarizeMessage(aMessage('', fields), t)).toBe(summary);
});
