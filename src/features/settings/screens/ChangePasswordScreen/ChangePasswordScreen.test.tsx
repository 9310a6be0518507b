import { screen } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderSetting } from '../../../../../dev/testing/app/settings';

async function save(newPassword = 'a brand new one') {
  await fillIn({ 'Current password': 'the old one', 'New password': newPassword });
  await pressButton('Save');
}

it('changes the password, and returns to Settings', async () => {
  const { server } = await renderSetting('Change password');
  server.answer('put', '/account/password', () => undefined);
  await save();

  expect(await screen.findByText('Your password was changed.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New password')).toBeNull();
  expect(server.bodiesSent('put', '/account/password')).toEqual([
    { currentPassword: 'the old one', newPassword: 'a brand new one' },
  ]);
});

it('shows a wrong password on its field', async () => {
  const { server } = await renderSetting('Change password');
  server.answer('put', '/account/password', () =>
    refuse('wrong_password', 'Not right.', { field: 'currentPassword' }),
  );
  await save();

  expect(await screen.findByHintText('Not right.')).toHaveAccessibleName('Current password');
});

it('gives a refusal that names no field in the server’s words', async () => {
  const { server } = await renderSetting('Change password');
  server.answer('put', '/account/password', () => refuse('invalid', 'That cannot be read.'));
  await save();

  expect(await screen.findByText('That cannot be read.')).toBeVisible();
});

it('refuses a short password', async () => {
  await renderSetting('Change password');
  await save('short');

  expect(await screen.findByText('Use at least 10 characters.')).toBeVisible();
});

it('cannot save while offline', async () => {
  const phone = await renderSetting('Change password');
  await phone.goOffline();

  expect(screen.getByText('Offline. Changes need the server.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
