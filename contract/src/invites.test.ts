import { toTime } from './clock';
import { formatInviteCode, isInviteOpen, normalizeInviteCode } from './invites';

test.each([
  'abcd-efgh-jkmn',
  ' ABCD EFGH\u00A0JKMN\n',
  'ABCD–EFGH—JKMN',
  '\u200EABCD\u200BEFGH\u00ADJKMN',
])('the typed code %j is understood', (typed) => {
  expect(normalizeInviteCode(typed)).toBe('ABCDEFGHJKMN');
});

test('a code is shown in groups of four', () => {
  expect(formatInviteCode('ABCDEFGHJKMN')).toBe('ABCD-EFGH-JKMN');
});

describe('an invite', () => {
  const now = Date.parse('2027-01-07T09:41:00Z');
  const invite = { revoked: false, expiresAt: toTime(now + 1), uses: 1, maxUses: 2 };

  test('is open with a moment and a use left', () => {
    expect(isInviteOpen(invite, now)).toBe(true);
  });

  test.each([{ revoked: true }, { expiresAt: toTime(now) }, { uses: 2 }])(
    'is closed by %j',
    (change) => {
      expect(isInviteOpen({ ...invite, ...change }, now)).toBe(false);
    },
  );
});
