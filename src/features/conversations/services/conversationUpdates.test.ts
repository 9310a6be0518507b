import { hasNewMessages, type Message } from '@porchlight/contract';
import {
  aMessage,
  aReplyTo,
  aRoom,
  changed,
  deleted,
  general,
  sam,
} from '../../../../dev/testing/fixtures';
import { mergeConversation, withMessage, withReadMarker } from './conversationUpdates';

const secret = aMessage('the key is under the mat');
const reply = aReplyTo(secret, 'thanks');

function after(...messages: Message[]) {
  return messages.reduce((room, message) => withMessage(room, message, sam.id), general);
}

test("a friend's message becomes the preview", () => {
  expect(after(secret).lastMessage).toBe(secret);
});

test("a friend's message makes the room bold", () => {
  expect(hasNewMessages(after(secret))).toBe(true);
});

test('your own message leaves the room read', () => {
  expect(hasNewMessages(after(secret, aMessage('hi', { senderId: sam.id })))).toBe(false);
});

test.each([
  ['a system message', aMessage('Theo joined', { kind: 'system' })],
  ["another room's message", aMessage('hi', { conversationId: aRoom('Games').id })],
  ["an erased account's message", aMessage('', { senderId: null, deleted: true })],
])('%s changes nothing', (_what, message) => {
  expect(after(message)).toBe(general);
});

test('a change to an older message leaves the preview', () => {
  const newer = aMessage('later');

  expect(after(newer, changed(secret, { body: 'edited' })).lastMessage).toBe(newer);
});

test('a late copy brings no deleted text back to the preview', () => {
  expect(JSON.stringify(after(secret, deleted(secret), secret))).not.toContain(secret.body);
});

test("a late copy brings no deleted text back to the preview's quote", () => {
  expect(JSON.stringify(after(reply, deleted(secret), reply))).not.toContain(secret.body);
});

test('a read marker never moves back', () => {
  const read = withReadMarker(general, reply.createdAt);

  expect(withReadMarker(read, secret.createdAt).lastReadAt).toBe(reply.createdAt);
});

test('a late copy of the room gives its name, and takes back no message, quote or reading', () => {
  const known = withReadMarker(after(reply, deleted(secret)), reply.createdAt);

  for (const late of [general, after(secret), after(reply)]) {
    expect(mergeConversation(known, { ...late, name: 'Porch' })).toEqual({
      ...known,
      name: 'Porch',
    });
  }
});

test('a copy of the room with a newer message gives that too', () => {
  expect(mergeConversation(after(secret), after(reply))).toEqual(after(reply));
});
