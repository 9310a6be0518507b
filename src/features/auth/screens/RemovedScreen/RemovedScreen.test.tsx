import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import { removeMember } from '../../../../../dev/testing/app/sessions';

it('leads to Welcome, and does not come back at the next start', async () => {
  const phone = await renderApp();
  await removeMember(phone);

  await pressButton('Back to the start');

  expect(await screen.findByLabelText('Invite link or code')).toBeVisible();
  await phone.restart();
  expect(phone.runtime.auth.store.getState().status).toBe('signedOut');
});
