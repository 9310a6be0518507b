import { newPollSchema, percentFor } from './polls';

const poll = { question: 'Pizza or tacos?', options: ['Pizza', 'Tacos'], multi: false };
const numbered = (count: number) => Array.from({ length: count }, (_, index) => String(index));
const withVotes = (choices: number[][]) => ({
  votes: choices.map((optionIndexes, voter) => ({ userId: String(voter), optionIndexes })),
});

test.each([
  ['question', { question: ' \u200B' }],
  ['question', { question: 'a'.repeat(201) }],
  ['options', { options: numbered(1) }],
  ['options', { options: numbered(11) }],
  ['options.1', { options: ['Pizza', ''] }],
  ['options.1', { options: ['Pizza', 'a'.repeat(101)] }],
  ['options.1', { options: ['Stay home', ' stay  HOME'] }],
  ['options.1', { options: ['Café', 'Café'.normalize('NFD')] }],
  ['closesAt', { closesAt: 'Friday' }],
])('a fault is reported on %s (case %#)', (field, fault) => {
  const issues = newPollSchema.safeParse({ ...poll, ...fault }).error?.issues;

  expect(issues?.map(({ path }) => path.join('.'))).toEqual([field]);
});

test('a poll may reach each limit', () => {
  const options = [...numbered(9), '🍕'.repeat(100)];

  expect(newPollSchema.safeParse({ ...poll, question: '🍕'.repeat(200), options }).success).toBe(
    true,
  );
});

test.each([
  [1, 3, 33],
  [2, 3, 67],
  [1, 8, 13],
  [23, 40, 58],
  [0, 0, 0],
])('%d of %d voters is %d percent', (votes, voters, percent) => {
  const choices = Array.from({ length: voters }, (_, voter) => [voter < votes ? 0 : 1]);

  expect(percentFor(withVotes(choices), 0)).toBe(percent);
});

test('with several choices, each share is of the voters', () => {
  const tally = withVotes([[0, 1], [0]]);

  expect([percentFor(tally, 0), percentFor(tally, 1)]).toEqual([100, 50]);
});
