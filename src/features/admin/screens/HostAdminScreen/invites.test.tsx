import type { Invite } from '@porchlight/contract';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { pressTab } from '../../../../../dev/testing/app/people';
import { renderSetting } from '../../../../../dev/testing/app/settings';
import { aMember } from '../../../../../dev/testing/fixtures';

const QR_CODE = 'QR code of the invite';

async function openInvites(...given: Partial<Invite>[]) {
  const invites: Invite[] = [];
  const phone = await renderSetting('Host Admin', {
    prepare: (server) => {
      invites.push(...given.map((fields) => server.accounts.addInvite(fields)));
      server.answer('get', '/invites', () => ({ invites }));
    },
  });
  await screen.findByText('New invite');
  return { phone, invites };
}

it('shows an invite as a QR code, and as a code with the server’s address', async () => {
  const { phone } = await openInvites({});
  expect(screen.getByLabelText(QR_CODE)).toBeVisible();
  expect(screen.getByText('K7QM-4XRD-9HTW')).toBeVisible();
  expect(screen.getByText(phone.server.info.baseUrl)).toBeVisible();
});

it('offers nothing of an invite that has ended', async () => {
  await openInvites({ uses: 1 });
  expect(screen.getByText('Used up')).toBeVisible();
  expect(screen.queryByLabelText(QR_CODE)).toBeNull();
});

it('creates an invite with the chosen days and uses', async () => {
  const { phone, invites } = await openInvites();
  phone.server.answer('post', '/invites', () => {
    invites.push(phone.server.accounts.addInvite());
    return invites[0];
  });

  await pressButton('New invite');
  await pressButton('Expires after: more');
  await pressTab('50');
  await pressButton('Create invite');

  expect(await screen.findByText('K7QM-4XRD-9HTW')).toBeOnTheScreen();
  expect(phone.server.bodiesSent('post', '/invites')).toEqual([{ expiresInDays: 8, maxUses: 50 }]);
});

it('lets in no more than 50 people', async () => {
  await openInvites();
  await pressButton('New invite');
  await pressTab('50');
  expect(screen.getByRole('button', { name: 'Lets in: more' })).toBeDisabled();
});

it('tells a screen reader the value after each step', async () => {
  await openInvites();
  await pressButton('New invite');
  await pressButton('Expires after: less');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('6 days');
});

it('shares the link with the group’s name', async () => {
  const { phone, invites } = await openInvites({});
  await pressButton('Share');
  expect(phone.device.sharedMessages).toEqual([
    `Join Elm Street on Porchlight: ${invites[0]!.link}`,
  ]);
});

it('copies the link of the invite that was opened', async () => {
  const { phone, invites } = await openInvites({}, { code: 'B3NF8CVJ2PYE' });
  await pressButton(/^B3NF-8CVJ-2PYE/);
  await pressButton('Copy');
  expect(phone.device.copiedTexts).toEqual([invites[1]!.link]);
});

it('revokes an invite after asking', async () => {
  const { phone, invites } = await openInvites({});
  phone.server.answer('delete', '/invites/K7QM4XRD9HTW', () => {
    invites[0]!.revoked = true;
  });
  await pressButton('Revoke');
  await pressButton('Revoke invite');
  expect(await screen.findByText('Revoked')).toBeVisible();
});

it('counts a use when a friend joins', async () => {
  const { phone, invites } = await openInvites({ maxUses: 5 });
  invites[0]!.uses = 1;
  phone.server.socket.play({ type: 'member', member: aMember('Lena') });
  expect(await screen.findByText(/^Used 1 of 5 times/)).toBeVisible();
});

it('says why the invites did not load, and tries again', async () => {
  const { server } = await renderSetting('Host Admin');
  await screen.findByText('The test has given this route no answer.');
  server.answer('get', '/invites', () => ({ invites: [] }));
  await pressButton('Try again');
  expect(await screen.findByText('No invites yet')).toBeVisible();
});

it('can share while offline, but not create or revoke', async () => {
  const { phone } = await openInvites({});
  await phone.goOffline();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'New invite' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Revoke' })).toBeDisabled();
});
