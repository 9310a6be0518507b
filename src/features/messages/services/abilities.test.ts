import { DAY } from '@porchlight/contract';
import { aMessage, deleted } from '../../../../dev/testing/fixtures';
import { canEdit, canRespondTo } from './abilities';

const message = aMessage('Hi');
const aDayLater = Date.parse(message.createdAt) + DAY;

it('allows an edit for 24 hours', () => {
  expect(canEdit(message, false, aDayLater)).toBe(true);
  expect(canEdit(message, false, aDayLater + 1)).toBe(false);
});

it('allows an edit of an unsent message of any age', () => {
  expect(canEdit({ ...message, localState: 'failed' }, false, aDayLater + 1)).toBe(true);
});

it('allows no reply or reaction to a deleted message', () => {
  expect(canRespondTo(deleted(message), false)).toBe(false);
});
