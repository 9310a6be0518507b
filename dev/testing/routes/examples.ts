import { randomUUID } from 'node:crypto';
import { DEFAULT_NOTIFICATION_CHOICES } from '@porchlight/contract';
import { DINNER } from '../pollFixtures';
import { TEST_PASSWORD as password } from '../server';
import type { Scene } from './scene';

type Values = Record<string, unknown>;

/** What a request carries. `form` is the text fields that go before `file`. */
export type Example = Partial<Record<'parameters' | 'query' | 'body' | 'form', Values>> & {
  file?: Buffer;
};

const nothing = (): Example => ({});
const theInvite = (scene: Scene): Example => ({ parameters: { code: scene.inviteCode } });
const theReset = (scene: Scene): Example => ({ parameters: { code: scene.resetCode } });
const theReaction = (scene: Scene): Example => ({
  parameters: { id: scene.messageId, emoji: '👍' },
});
const about = (id: string, body?: Values): Example => ({
  parameters: { id },
  ...(body && { body }),
});

/** For every route, a request that succeeds for whoever may make it. One scene serves them all. */
export const EXAMPLES = {
  'GET /': nothing,
  'GET /server': nothing,
  'GET /health': nothing,
  'GET /share': nothing,
  'GET /invites/:code': theInvite,
  'GET /join/:code': theInvite,
  'POST /accounts': ({ inviteCode }) => ({
    body: { inviteCode, username: inviteCode, displayName: 'Noor', password },
  }),
  'POST /sessions': ({ friend }) => ({ body: { username: friend.user.username, password } }),
  'POST /sessions/refresh': ({ friend }) => ({
    body: { refreshToken: friend.session.refreshToken },
  }),
  'GET /password-resets/:code': theReset,
  'GET /reset/:code': theReset,

  'POST /conversations/:id/messages': ({ roomId }) =>
    about(roomId, { id: randomUUID(), body: 'Hi' }),
  'POST /conversations/:id/messages (a poll)': ({ roomId, messageId }) =>
    about(roomId, { id: randomUUID(), replyToId: messageId, poll: DINNER }),
  'POST /conversations/:id/messages (a file)': ({ roomId, uploadId }) =>
    about(roomId, { id: randomUUID(), attachmentIds: [uploadId] }),
  'GET /conversations/:id/messages': ({ roomId, messageId }) => ({
    ...about(roomId),
    query: { limit: 5, around: messageId },
  }),
  'PATCH /messages/:id': ({ messageId }) => about(messageId, { body: 'Tacos tonight' }),
  'GET /changes': ({ cursor }) => ({ query: { since: cursor } }),
  'PUT /messages/:id/reactions/:emoji': theReaction,
  'DELETE /messages/:id/reactions/:emoji': theReaction,
  'PUT /messages/:id/vote': ({ pollId }) => about(pollId, { optionIndexes: [0] }),
  'POST /messages/:id/close-poll': ({ pollId }) => about(pollId),
  'GET /search': ({ roomId, friend, pollId }) => ({
    query: {
      q: 'pizza',
      conversationId: roomId,
      senderId: friend.id,
      hasAttachment: false,
      before: pollId,
    },
  }),

  'GET /conversations': nothing,
  'POST /conversations': ({ friend }) => ({ body: { kind: 'dm', memberIds: [friend.id] } }),
  'POST /conversations (a room)': ({ inviteCode }) => ({
    body: { kind: 'room', name: `Games ${inviteCode}` },
  }),
  'PATCH /conversations/:id': ({ roomId, inviteCode }) =>
    about(roomId, { name: `Porch ${inviteCode}`, archived: false }),
  'PUT /conversations/:id/read': ({ roomId, messageId }) => about(roomId, { messageId }),
  'POST /conversations/:id/call-token': ({ roomId }) => about(roomId),
  'GET /calls': nothing,

  'POST /attachments': ({ photo }) => ({
    form: { id: randomUUID(), type: 'voice', fileName: 'a.jpg', durationSec: 3, waveform: [5] },
    file: photo.data,
  }),
  'GET /attachments/:id': ({ storageKey }) => about(storageKey),
  'GET /media': ({ roomId }) => ({
    query: { type: 'photo', conversationId: roomId, cursor: '999', limit: 5 },
  }),
  'GET /avatars/:id': ({ avatarKey }) => about(avatarKey),

  'PATCH /account': () => ({ body: { displayName: 'Noor' } }),
  'GET /members': nothing,
  'PATCH /members/:id': ({ friend }) => about(friend.id, { role: 'host' }),
  'GET /invites': nothing,
  'POST /invites': () => ({ body: { expiresInDays: 7, maxUses: 1 } }),
  'DELETE /invites/:code': theInvite,

  'GET /presence': nothing,
  'PUT /status': () => ({ body: { mode: 'away', text: 'Cooking', emoji: '🍕' } }),
  'GET /knocks': nothing,
  'POST /knocks': ({ friend }) => ({ body: { id: randomUUID(), toId: friend.id } }),
  'GET /notification-prefs': nothing,
  'PATCH /notification-prefs': () => ({
    body: { ...DEFAULT_NOTIFICATION_CHOICES, pushToken: 'phone' },
  }),

  // These come last, because they end something that the others need.
  'POST /password-resets/:code': (scene) => ({ ...theReset(scene), body: { password } }),
  'DELETE /messages/:id': ({ messageId }) => about(messageId),
  'POST /account/avatar': ({ photo }) => ({ form: {}, file: photo.data }),
  'DELETE /account/avatar': nothing,
  'DELETE /members/:id': ({ friend }) => about(friend.id),
  'DELETE /sessions/current': nothing,
  'PUT /account/password': () => ({ body: { currentPassword: password, newPassword: password } }),
  'DELETE /account': () => ({ body: { password } }),
} satisfies Record<string, (scene: Scene) => Example>;

/** A method and a path, and after them perhaps a note in brackets. */
export type RouteName = keyof typeof EXAMPLES;

export const ROUTE_NAMES = Object.keys(EXAMPLES) as RouteName[];
