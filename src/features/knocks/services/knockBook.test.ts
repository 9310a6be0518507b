import { MINUTE, type Knock } from '@porchlight/contract';
import { aKnock } from '../../../../dev/testing/app/people';
import { maya, sam, theo } from '../../../../dev/testing/fixtures';
import { EMPTY_BOOK, nextToShow, withKnock, withReply } from './knockBook';

const fromMaya = aKnock(maya, sam);
const fromTheo = aKnock(theo, sam);

const bookOf = (...knocks: Knock[]) =>
  knocks.reduce((book, knock) => withKnock(book, knock, MINUTE, 0), EMPTY_BOOK);

test('the member’s own knock has no banner until it is answered', () => {
  expect(nextToShow(bookOf(aKnock(sam, maya)), sam.id)).toBeUndefined();
});

test('an older copy does not bring back a knock that was answered on another phone', () => {
  expect(nextToShow(bookOf({ ...fromMaya, reply: 'here' }, fromMaya), sam.id)).toBeUndefined();
});

test('a knock that expired before the phone heard of it is never shown', () => {
  expect(withKnock(EMPTY_BOOK, fromMaya, 0, 0)).toEqual(EMPTY_BOOK);
});

test('an expired knock lets an open one go first', () => {
  const book = withKnock(bookOf(fromMaya, fromTheo), fromMaya, 0, 0);
  expect(nextToShow(book, sam.id)).toMatchObject(fromTheo);
});

test('a reply that came too late brings the knock back as expired', () => {
  const replied = withReply(bookOf(fromMaya), { id: fromMaya.id, reply: 'here' });
  expect(nextToShow(withKnock(replied, fromMaya, 0, 0), sam.id)).toMatchObject({ isExpired: true });
});
