import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/app/forms';
import { renderApp, renderScreens } from '../../../../dev/testing/app/renderApp';

const newAndroid = { permission: 'unasked', canStayConnected: true } as const;
const OFFER = 'Hear from your friends?';

test('accepting on Android asks for the permission and stays connected', async () => {
  const { device } = await renderApp({ notificationSystem: newAndroid });

  await pressButton('Stay connected');

  await waitFor(() => expect(device.stayConnected?.running).not.toBeNull());
  expect(device.notifier.permission).toBe('allowed');
});

test('an iPhone is offered the permission alone, and told of its limit', async () => {
  const { device } = await renderApp({ notificationSystem: { permission: 'unasked' } });
  await screen.findByText(/only while Porchlight is open/);

  await pressButton('Allow notifications');

  await waitFor(() => expect(device.notifier.permission).toBe('allowed'));
});

async function declineOffer() {
  const phone = await renderApp({ notificationSystem: newAndroid });
  await pressButton('No thanks');
  await waitFor(() => expect(screen.queryByText(OFFER)).toBeNull());
  return phone;
}

test('a declined offer asks the system for nothing', async () => {
  const { device } = await declineOffer();

  expect(device.notifier.permission).toBe('unasked');
});

test('a declined offer is not made again', async () => {
  const phone = await declineOffer();

  screen.unmount();
  await phone.restart();
  await phone.untilLoaded();
  renderScreens(phone);

  await screen.findByText('General');
  expect(screen.queryByText(OFFER)).toBeNull();
});
