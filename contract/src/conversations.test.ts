import { createConversationSchema, isReadOnly } from './conversations';

const ID = '5f0c2a9e-7d1b-4c3a-9e8f-1a2b3c4d5e6f';

test('a DM is started with 1 to 8 buddies', () => {
  const accepts = (count: number) =>
    createConversationSchema.safeParse({ kind: 'dm', memberIds: Array(count).fill(ID) }).success;

  expect([0, 1, 8, 9].map(accepts)).toEqual([false, true, true, false]);
});

test('a room is read-only while it is archived', () => {
  expect(isReadOnly({ kind: 'room', archived: false, memberIds: [] })).toBe(false);
  expect(isReadOnly({ kind: 'room', archived: true, memberIds: [] })).toBe(true);
});

test('a DM is read-only once one member is left', () => {
  expect(isReadOnly({ kind: 'dm', archived: false, memberIds: ['sam', 'maya'] })).toBe(false);
  expect(isReadOnly({ kind: 'dm', archived: false, memberIds: ['sam'] })).toBe(true);
});
