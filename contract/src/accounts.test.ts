import { createAccountSchema } from './accounts';

const FORM = {
  inviteCode: 'AAAABBBBCCCC',
  username: 'maya',
  displayName: 'Maya',
  password: 'long enough',
};

const accepts = (fields: object) => createAccountSchema.safeParse({ ...FORM, ...fields }).success;

test.each([
  ['username', 3, 24, 'a'],
  ['displayName', 1, 40, '🍕'],
  ['password', 10, 1024, '🍕'],
])('a %s has %d to %d characters', (field, min, max, character) => {
  const fits = (length: number) => accepts({ [field]: character.repeat(length) });

  expect([min - 1, min, max, max + 1].map(fits)).toEqual([false, true, true, false]);
});

test('a username is trimmed and put in lower case', () => {
  expect(createAccountSchema.parse({ ...FORM, username: ' Sam_K2 ' }).username).toBe('sam_k2');
});

test.each(['sam k', 'sam-k', 'josé', '@sam'])('"%s" is no username', (username) => {
  expect(accepts({ username })).toBe(false);
});
