import { SECOND } from '@porchlight/contract';
import { act, screen } from '@testing-library/react-native';
import { announceSpeakers, joinCall, type TestConnection } from '../../../../dev/testing/app/calls';
import { pressButton } from '../../../../dev/testing/app/forms';
import { pressTab } from '../../../../dev/testing/app/people';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import type { TestPhone } from '../../../../dev/testing/app/TestPhone';
import { sam, theo } from '../../../../dev/testing/fixtures';

let phone: TestPhone;
let connection: TestConnection;

beforeEach(async () => {
  phone = await renderApp();
  connection = await joinCall(phone);
});

it('leads back to the call from another tab', async () => {
  await pressTab('Search');

  await pressButton(/^Back to voice in General/);

  expect(await screen.findByRole('switch', { name: 'Speaker' })).toBeVisible();
});

it('names the friend who is speaking', async () => {
  await announceSpeakers(phone, [sam, theo]);

  expect(screen.getByText('Theo is speaking')).toBeVisible();
});

it('goes when the member leaves', async () => {
  await pressButton('Leave');

  expect(screen.queryByRole('button', { name: /^Back to voice/ })).toBeNull();
});

it('says why the call ended once the phone is unlocked', async () => {
  await act(() => Promise.resolve(phone.device.goToBackground()));
  await connection.close('moved');
  await phone.advance(15 * SECOND);

  await act(() => Promise.resolve(phone.device.comeToForeground()));

  expect(screen.getByText('You joined voice on another device.')).toBeVisible();
});
