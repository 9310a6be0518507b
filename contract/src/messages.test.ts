import { DAY } from './limits';
import { isWithinEditWindow, sendMessageSchema } from './messages';

const id = '5f0c2a9e-7d1b-4c3a-9e8f-1a2b3c4d5e6f';
const poll = { question: 'Dinner?', options: ['Pizza', 'Tacos'], multi: false };

const faultyField = (fields: object) =>
  sendMessageSchema.safeParse({ id, ...fields }).error?.issues[0]?.path.join('.');

test('a part that is null is the same as one that is left out', () => {
  const spelledOut = { id, body: 'Hi', replyToId: null, attachmentIds: null, poll: null };

  expect(sendMessageSchema.parse(spelledOut)).toEqual(sendMessageSchema.parse({ id, body: 'Hi' }));
});

test.each(['', null, undefined])('a body of %j needs an attachment or a poll', (body) => {
  expect(faultyField({ body })).toBe('body');
  expect(faultyField({ body, attachmentIds: [id] })).toBeUndefined();
  expect(faultyField({ body, poll })).toBeUndefined();
});

test('a message holds at most ten attachments', () => {
  expect(faultyField({ attachmentIds: Array(11).fill(id) })).toBe('attachmentIds');
});

test('a poll holds no attachments', () => {
  expect(faultyField({ poll, attachmentIds: [id] })).toBe('attachmentIds');
});

test('the time for editing ends after exactly a day', () => {
  const message = { createdAt: '2027-01-07T09:41:00.000Z' };
  const end = Date.parse(message.createdAt) + DAY;

  expect([end, end + 1].map((now) => isWithinEditWindow(message, now))).toEqual([true, false]);
});
