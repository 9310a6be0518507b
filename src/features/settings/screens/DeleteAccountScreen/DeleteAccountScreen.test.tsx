import { CLOSE_CODES } from '@porchlight/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import { renderSetting } from '../../../../../dev/testing/app/settings';
import type { TestPhone } from '../../../../../dev/testing/app/TestPhone';
import { maya } from '../../../../../dev/testing/fixtures';

async function deleteMayasAccount(respond: () => undefined) {
  const phone = await renderSetting('Delete my account', { signedInAs: maya });
  phone.server.answer('delete', '/account', respond);
  await fillIn({ Password: 'my password' });
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  return phone;
}

async function expectWiped({ device }: TestPhone) {
  expect(await screen.findByLabelText('Invite link or code')).toBeVisible();
  await waitFor(async () => expect(await device.secureStore.read()).toBeNull());
  expect(await device.storage.keys()).toEqual([]);
}

it('deletes the account with its password, and wipes the phone', async () => {
  const phone = await deleteMayasAccount(() => undefined);
  await expectWiped(phone);
  expect(phone.server.bodiesSent('delete', '/account')).toEqual([{ password: 'my password' }]);
});

it('stays signed in after a wrong password', async () => {
  await deleteMayasAccount(() => refuse('wrong_password', 'Not right.', { field: 'password' }));
  expect(await screen.findByHintText('Not right.')).toHaveAccessibleName('Password');
});

it('sends the only host to choose another', async () => {
  await renderSetting('Delete my account');
  expect(screen.queryByLabelText('Password')).toBeNull();
  await pressButton('Choose a host');
  expect(await screen.findByLabelText('Actions for Maya, @maya')).toBeVisible();
});

it('wipes this phone when the account is deleted on another', async () => {
  const phone = await renderApp();
  phone.server.socket.close(CLOSE_CODES.accountDeleted);
  await expectWiped(phone);
});
