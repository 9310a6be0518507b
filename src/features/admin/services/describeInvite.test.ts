import { DAY, HOUR, toTime } from '@porchlight/contract';
import { t } from '../../../../dev/testing/wording';
import { describeInvite } from './describeInvite';

const NOON = new Date(2027, 0, 7, 12).getTime();
const INVITE = {
  code: '',
  link: '',
  createdBy: null,
  expiresAt: toTime(NOON + 6 * DAY),
  maxUses: 10,
  uses: 0,
  revoked: false,
};

it.each([
  ['Used 2 of 10 times · expires in 6 days', { uses: 2 }],
  ['Not used yet · expires tomorrow', { expiresAt: toTime(NOON + 13 * HOUR) }],
  ['Not used yet · expires today', { expiresAt: toTime(NOON + HOUR) }],
  ['Expired', { expiresAt: toTime(NOON) }],
  ['Used up', { uses: 10 }],
  ['Revoked', { revoked: true }],
])('says "%s"', (wording, fields) => {
  expect(describeInvite({ ...INVITE, ...fields }, NOON, t)).toBe(wording);
});
