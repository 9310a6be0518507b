import { isInviteOpen, type Invite } from '@porchlight/contract';
import { differenceInCalendarDays } from 'date-fns';
import type { TFunction } from 'i18next';

/** "Used 2 of 10 times · expires in 6 days", or why it no longer works. */
export function describeInvite(invite: Invite, now: number, t: TFunction): string {
  const { expiresAt, maxUses, uses } = invite;
  if (uses >= maxUses) return t('admin.invites.usedUp');
  if (invite.revoked) return t('admin.invites.revoked');
  if (!isInviteOpen(invite, now)) return t('admin.invites.expired');

  const count = differenceInCalendarDays(expiresAt, now);
  return t('admin.invites.open', {
    usage: uses === 0 ? t('admin.invites.unused') : t('admin.invites.used', { uses, maxUses }),
    expiry: count === 0 ? t('admin.invites.expiresToday') : t('admin.invites.expiresIn', { count }),
  });
}
