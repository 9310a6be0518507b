import { SECOND } from '@porchlight/contract';
import { act, screen } from '@testing-library/react-native';
import { deliver, joinCall } from '../../../../dev/testing/app/calls';
import { pressButton } from '../../../../dev/testing/app/forms';
import { pressTab } from '../../../../dev/testing/app/people';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import type { TestPhone } from '../../../../dev/testing/app/TestPhone';
import { general, sam, theo } from '../../../../dev/testing/fixtures';

let phone: TestPhone;
let connectionId: string;

beforeEach(async () => {
  phone = await renderApp();
  ({ connectionId } = await joinCall(phone));
});

it('leads back to the call from another tab', async () => {
  await pressTab('Search');

  await pressButton(/^Back to voice in General/);

  expect(await screen.findByRole('switch', { name: 'Speaker' })).toBeVisible();
});

it('names the friend who is speaking', async () => {
  const speakingIds = [sam.id, theo.id];

  await deliver(phone, { type: 'voice.speaking', conversationId: general.id, speakingIds });

  expect(screen.getByText('Theo is speaking')).toBeVisible();
});

it('goes when the member leaves', async () => {
  await pressButton('Leave');

  expect(screen.queryByRole('button', { name: /^Back to voice/ })).toBeNull();
});

it('says why the call ended once the phone is unlocked', async () => {
  await act(() => Promise.resolve(phone.device.goToBackground()));
  await deliver(phone, { type: 'call.closed', connectionId, reason: 'moved' });
  await phone.advance(15 * SECOND);

  await act(() => Promise.resolve(phone.device.comeToForeground()));

  expect(screen.getByText('You joined voice on another device.')).toBeVisible();
});
