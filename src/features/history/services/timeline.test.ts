import type { Message } from '@porchlight/contract';
import { aMessage, aReplyTo, changed, deleted } from '../../../../dev/testing/fixtures';
import { partToSave, withChanges, withPage, type Timeline } from './timeline';

const first = aMessage('first');
const second = aMessage('second');
const reply = aReplyTo(first, 'third');

function timelineOf(messages: Message[], ends: Partial<Timeline> = {}): Timeline {
  return { messages, hasOlder: false, hasNewer: false, ...ends };
}

test('messages take their place by number, whatever their time or order of arrival', () => {
  const misdated = { ...second, createdAt: '2001-01-01T00:00:00.000Z' };

  expect(withChanges(timelineOf([]), [reply, misdated, first]).messages).toEqual([
    first,
    misdated,
    reply,
  ]);
});

test('the higher version wins in either order', () => {
  const edited = changed(first, { body: 'edited' });

  expect(withChanges(timelineOf([first]), [edited]).messages).toEqual([edited]);
  expect(withChanges(timelineOf([edited]), [first]).messages).toEqual([edited]);
});

test('a message beyond either loaded end stays out', () => {
  const middle = timelineOf([second], { hasOlder: true, hasNewer: true });

  expect(withChanges(middle, [first, reply])).toEqual(middle);
});

test('a quote is mended though the quoted message is not loaded', () => {
  const { messages } = withChanges(timelineOf([reply], { hasOlder: true }), [deleted(first)]);

  expect(messages).toMatchObject([{ id: reply.id, replyTo: { body: '', deleted: true } }]);
});

test('a reply that arrives late does not bring deleted text with it', () => {
  const { messages } = withChanges(timelineOf([deleted(first)]), [first, reply]);

  expect(messages[1]!.replyTo).toMatchObject({ body: '', deleted: true });
});

test('a reaction to a message leaves the replies to it as they are', () => {
  const liked = changed(first, { reactions: [{ emoji: '👍', userIds: [] }] });

  expect(withChanges(timelineOf([first, reply]), [liked]).messages[1]).toBe(reply);
});

test('a page moves only the end that it joins', () => {
  const middle = timelineOf([second], { hasOlder: true, hasNewer: true });

  expect(withPage(middle, timelineOf([first]), 'older')).toEqual(
    timelineOf([first, second], { hasNewer: true }),
  );
  expect(withPage(middle, timelineOf([reply]), 'newer')).toEqual(
    timelineOf([second, reply], { hasOlder: true }),
  );
});

test('very long messages are kept in a smaller number, which Android can read back', () => {
  const messages = Array.from({ length: 200 }, () => aMessage('家'.repeat(4000)));
  const part = partToSave(timelineOf(messages));

  expect(Buffer.byteLength(JSON.stringify(part))).toBeLessThan(2_000_000);
  expect(part).toEqual(timelineOf(messages.slice(-100), { hasOlder: true }));
});
