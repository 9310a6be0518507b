import { DEFAULT_NOTIFICATION_CHOICES, type NotificationChoices } from '@porchlight/contract';
import { decidePush, type Candidate, type News } from './decidePush';

const sam = { id: 'sam', username: 'sam_k', removed: false };
const mentionOfSam = { mentionedUsernames: new Set(['sam_k']) };
const KINDS: News['kind'][] = ['dm', 'room', 'knock', 'voiceStarted', 'pollClosed'];

/** What Sam gets for something that Maya did: a DM, unless told otherwise. */
function decide(
  news: Partial<News>,
  choices: Partial<NotificationChoices> = {},
  candidate: Partial<Candidate> = {},
) {
  const byMaya = { senderId: 'maya', actorId: 'maya', topicId: 'topic', happenedAt: 0 };
  return decidePush(
    { kind: 'dm', ...byMaya, isVisibleTo: () => true, ...news },
    {
      member: sam,
      choices: { ...DEFAULT_NOTIFICATION_CHOICES, ...choices },
      isLooking: false,
      ...candidate,
    },
  );
}

test.each(KINDS)('%s is pushed while its switch is on', (kind) => {
  expect(decide({ kind }, { [kind]: true })).toEqual({ kind, when: 'now' });
});

test.each(KINDS)('%s is not pushed while its switch is off', (kind) => {
  expect(decide({ kind }, { [kind]: false })).toBeNull();
});

test.each(KINDS)('the master switch silences %s, even with a mention', (kind) => {
  expect(decide({ kind, ...mentionOfSam }, { allOff: true, [kind]: true })).toBeNull();
});

test.each([
  [true, true, 'mention'],
  [true, false, 'mention'],
  [false, true, 'room'],
  [false, false, undefined],
])('with mentions %s and rooms %s, a mention in a room is pushed as %s', (mention, room, kind) => {
  expect(decide({ kind: 'room', ...mentionOfSam }, { mention, room })?.kind).toBe(kind);
});

test('a mention of someone else is only a room message', () => {
  expect(decide({ kind: 'room', mentionedUsernames: new Set(['sam']) })).toBeNull();
});

test('nobody is told of their own action', () => {
  expect(decide({ actorId: 'sam', ...mentionOfSam })).toBeNull();
});

test('the author of a poll is told when its time runs out', () => {
  const news = { kind: 'pollClosed', senderId: 'sam', actorId: null } as const;

  expect(decide(news, { pollClosed: true })?.kind).toBe('pollClosed');
});

test('a mention does not reach someone who cannot see the conversation', () => {
  expect(decide({ isVisibleTo: () => false, ...mentionOfSam })).toBeNull();
});

test('a removed member gets nothing', () => {
  expect(decide({}, {}, { member: { ...sam, removed: true } })).toBeNull();
});

test('a push is held back from a member who is looking', () => {
  expect(decide({}, {}, { isLooking: true })?.when).toBe('onlyIfMissed');
});
