import {
  aMessage,
  aReplyTo,
  aRoom,
  changed,
  deleted,
  general,
} from '../../../../dev/testing/fixtures';
import {
  anEntry,
  deleteOf,
  editOf,
  reactionTo,
  readUpTo,
  sendOf,
} from '../../../../dev/testing/writes';
import { add, fail, nextOf, reconcile, retry } from './queue';

const hello = aMessage('hello');
const reply = aReplyTo(hello, 'and another thing');
const expired = { cause: 'expired' } as const;
const freshSend = anEntry(sendOf(hello));
const attemptedSend = anEntry(sendOf(hello), { isAttempted: true });
const failedSend = anEntry(sendOf(hello), { isAttempted: true, failure: expired });
const queuedReply = anEntry(sendOf(reply));
const edit = anEntry(editOf(hello, 'hello!'));
const thumbsUp = anEntry(reactionTo(hello, '👍'));
const deletion = anEntry(deleteOf(hello));

describe('adding', () => {
  test('a send that is already queued adds nothing', () => {
    expect(add([freshSend], anEntry(sendOf(hello)))).toEqual([freshSend]);
  });

  test('an edit rewrites a send that was never attempted, and its quotes', () => {
    expect(add([freshSend, queuedReply], edit)).toMatchObject([
      { kind: 'send', body: 'hello!' },
      { body: reply.body, replyTo: { body: 'hello!' } },
    ]);
  });

  test.each([edit, deletion])(
    'a later $kind queues behind a send that may have landed',
    (entry) => {
      expect(add([attemptedSend], entry)).toEqual([attemptedSend, entry]);
    },
  );

  test('a delete takes back a send that was never attempted, with its reactions', () => {
    expect(add([freshSend, thumbsUp], deletion)).toEqual([]);
  });

  test('a delete takes the place of a failed send that may have landed', () => {
    expect(add([failedSend], deletion)).toEqual([deletion]);
  });

  test('a delete drops an edit that had failed', () => {
    expect(add([{ ...edit, failure: expired }], deletion)).toEqual([deletion]);
  });

  test('a reply goes without its quote once the pending message that it quotes is deleted', () => {
    expect(add([freshSend, queuedReply], deletion)).toEqual([{ ...queuedReply, replyTo: null }]);
  });

  test('only the last tap on each emoji goes out', () => {
    const party = anEntry(reactionTo(hello, '🎉'));
    const takenBack = anEntry(reactionTo(hello, '👍', false));

    expect(add([thumbsUp, party], takenBack)).toEqual([party, takenBack]);
  });

  const earlierRead = anEntry(readUpTo(hello));
  const laterRead = anEntry(readUpTo(reply));

  test('a read marker replaces an earlier one', () => {
    expect(add([earlierRead], laterRead)).toEqual([laterRead]);
  });

  test('a read marker never replaces a later one', () => {
    expect(add([laterRead], earlierRead)).toContain(laterRead);
  });
});

describe('the next to go', () => {
  test('is the oldest of its own conversation', () => {
    const elsewhere = anEntry(sendOf(aMessage('hi', { conversationId: aRoom('Games').id })));

    expect(nextOf([elsewhere, freshSend, queuedReply], general.id)).toBe(freshSend);
  });

  test('passes a failed send and the changes to it', () => {
    expect(nextOf([failedSend, edit, queuedReply], general.id)).toBe(queuedReply);
  });
});

describe('failing', () => {
  test('keeps the text', () => {
    expect(fail([freshSend], freshSend, expired)).toEqual([{ ...freshSend, failure: expired }]);
  });

  test('drops a send that is about to be deleted', () => {
    expect(fail([attemptedSend, deletion], attemptedSend, expired)).toEqual([deletion]);
  });

  test('is undone by Retry for every write to that message, and no other', () => {
    expect(retry([failedSend, edit, queuedReply], hello.id, 99)).toMatchObject([
      { failure: null, queuedAt: 99, isAttempted: true },
      { queuedAt: 99 },
      { queuedAt: 0 },
    ]);
  });
});

describe('news from the server', () => {
  test('ends a send that has landed, and keeps its edit', () => {
    expect(reconcile([failedSend, edit], [hello])).toEqual([edit]);
  });

  test('of a deletion leaves only the read marker', () => {
    const read = anEntry(readUpTo(hello));

    expect(reconcile([edit, thumbsUp, deletion, read], [deleted(hello)])).toEqual([read]);
  });

  test('of a deletion empties a queued quote', () => {
    expect(reconcile([queuedReply], [deleted(hello)])).toMatchObject([
      { replyTo: { body: '', deleted: true } },
    ]);
  });

  test('that changes no quote leaves the entry as it is', () => {
    expect(reconcile([queuedReply], [changed(hello, {})])[0]).toBe(queuedReply);
  });
});
