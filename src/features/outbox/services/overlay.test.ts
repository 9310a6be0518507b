import { hasNewMessages, type Message } from '@porchlight/contract';
import { aMessage, aReplyTo, deleted, general, maya, sam } from '../../../../dev/testing/fixtures';
import {
  anEntry,
  deleteOf,
  editOf,
  reactionTo,
  readUpTo,
  sendOf,
  targetOf,
} from '../../../../dev/testing/writes';
import type { Entry } from './entries';
import { showConversation, showTimeline } from './overlay';

const theirs = aMessage('pizza?', { reactions: [{ emoji: '👍', userIds: [maya.id] }] });
const mine = aMessage('yes', { senderId: sam.id, reactions: [{ emoji: '🎉', userIds: [sam.id] }] });
const failed = { failure: { cause: 'expired' } } as const;

function show(messages: Message[], entries: Entry[], hasNewer = false) {
  return showTimeline({ messages, hasOlder: false, hasNewer }, entries, sam.id);
}

test('a queued send shows last, as pending', () => {
  expect(show([theirs], [anEntry(sendOf(mine))])).toMatchObject([
    theirs,
    { body: 'yes', senderId: sam.id, localState: 'pending' },
  ]);
});

test('a failed send carries its entry, for Retry and Delete', () => {
  const entry = anEntry(sendOf(mine), failed);

  expect(show([], [entry])).toMatchObject([{ localState: 'failed', failedEntry: entry }]);
});

test('a send that the server already has shows once', () => {
  expect(show([mine], [anEntry(sendOf(mine))])).toEqual([mine]);
});

test('a queued send stays out of an older stretch of history', () => {
  expect(show([theirs], [anEntry(sendOf(mine))], true)).toEqual([theirs]);
});

test('an edit shows at once, in quotes too', () => {
  expect(show([mine, aReplyTo(mine, 'good')], [anEntry(editOf(mine, 'no'))])).toMatchObject([
    { body: 'no', editedAt: expect.any(String) },
    { replyTo: { body: 'no' } },
  ]);
});

test('a delete shows at once, in quotes too', () => {
  expect(show([mine, aReplyTo(mine, 'good')], [anEntry(deleteOf(mine))])).toMatchObject([
    { body: '', deleted: true, reactions: [] },
    { replyTo: { body: '', deleted: true } },
  ]);
});

test('a message whose delete failed shows again', () => {
  const entry = anEntry(deleteOf(mine), failed);

  expect(show([mine], [entry])).toEqual([{ ...mine, failedEntry: entry }]);
});

test('a reaction joins the chip that is there', () => {
  const [shown] = show([theirs], [anEntry(reactionTo(theirs, '👍'))]);

  expect(shown!.reactions).toEqual([{ emoji: '👍', userIds: [maya.id, sam.id] }]);
});

test('taking back the only reaction removes its chip', () => {
  expect(show([mine], [anEntry(reactionTo(mine, '🎉', false))])[0]!.reactions).toEqual([]);
});

test('a vote replaces the earlier one', () => {
  const votes = [{ userId: sam.id, optionIndexes: [0] }];
  const poll = { question: 'When?', options: ['6', '7'], multi: false, closesAt: null };
  const message = aMessage('', { poll: { ...poll, closed: false, votes } });
  const vote = anEntry({ ...targetOf(message), kind: 'vote', optionIndexes: [1] });

  expect(show([message], [vote])[0]!.poll!.votes).toEqual([{ userId: sam.id, optionIndexes: [1] }]);
});

test('the messages of an erased account are not drawn', () => {
  expect(show([{ ...deleted(theirs), senderId: null }, mine], [])).toEqual([mine]);
});

test('messages that did not change keep their identity, a pending reply too', () => {
  const entries = [anEntry(sendOf(aReplyTo(theirs, 'yes')))];
  const [cached, pending] = show([theirs], entries);

  expect(cached).toBe(theirs);
  expect(show([theirs], entries)[1]).toBe(pending);
});

test('a queued read marker clears the bold', () => {
  const bold = { ...general, lastMessage: theirs, lastMessageAt: theirs.createdAt };

  expect(hasNewMessages(bold)).toBe(true);
  expect(hasNewMessages(showConversation(bold, [anEntry(readUpTo(theirs))], sam.id))).toBe(false);
});

test('a queued send is the preview', () => {
  expect(showConversation(general, [anEntry(sendOf(mine))], sam.id).lastMessage?.body).toBe('yes');
});

test('a queued send makes nothing bold, however wrong the clock', () => {
  const entry = { ...anEntry(sendOf(mine)), queuedAt: Date.parse('2099-01-01') };

  expect(hasNewMessages(showConversation(general, [entry], sam.id))).toBe(false);
});
