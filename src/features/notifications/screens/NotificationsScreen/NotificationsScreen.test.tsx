import { DEFAULT_NOTIFICATION_CHOICES } from '@porchlight/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FAKE_PUSH_TOKEN } from '../../../../../dev/standIns/FakePushGateway';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { flipSwitch, servePrefs } from '../../../../../dev/testing/app/notifications';
import { pressTab } from '../../../../../dev/testing/app/people';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import type { Scene, TestPhone } from '../../../../../dev/testing/app/TestPhone';

const BLOCKED = /blocked in this phone’s settings/;
const android = { notificationSystem: { canStayConnected: true } };

async function openNotifications(scene: Scene = {}) {
  const phone = await renderApp({ prepare: servePrefs, ...scene });
  if (scene.notificationSystem) await pressButton('No thanks');
  await pressTab('Settings');
  await pressButton(/^Notifications/);
  await screen.findByRole('heading', { name: 'Notifications' });
  return phone;
}

const findSwitch = (name: string, checked?: boolean) =>
  screen.findByRole('switch', { name, checked });

async function untilSaved({ services }: TestPhone) {
  const { store } = services.notifications.preferences;
  await waitFor(() => expect(store.getState().changes).toEqual([]));
}

test('a switch moves at once', async () => {
  await openNotifications();

  await flipSwitch('Room messages');

  expect(screen.getByRole('switch', { name: 'Room messages' })).toBeChecked();
});

test('a switch sends only its own change', async () => {
  const phone = await openNotifications();

  await flipSwitch('Room messages');
  await untilSaved(phone);

  expect(phone.server.bodiesSent('patch', '/notification-prefs').at(-1)).toEqual({ room: true });
});

test('a change that fails is taken back, with the reason', async () => {
  const { server } = await openNotifications();
  await findSwitch('Knocks');
  server.answerWithPage('patch', '/notification-prefs', 502);

  await flipSwitch('Knocks');

  await screen.findByText(/^That wasn’t changed\. \w/);
  expect(await findSwitch('Knocks')).toBeChecked();
});

test('the master switch rests the kinds without forgetting them', async () => {
  const phone = await openNotifications();

  await flipSwitch('Allow notifications');
  await untilSaved(phone);

  expect(await findSwitch('Mentions', true)).toBeDisabled();
});

test('Settings says Off once another phone has switched them off', async () => {
  const { server } = await openNotifications();
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Notifications, On' });

  const choices = { ...DEFAULT_NOTIFICATION_CHOICES, allOff: true };
  server.socket.play({ type: 'notification.choices', choices });

  expect(await screen.findByRole('button', { name: 'Notifications, Off' })).toBeOnTheScreen();
});

test('offline, the choices can be read but not changed', async () => {
  const phone = await openNotifications();
  await findSwitch('Knocks');

  await phone.goOffline();

  await screen.findByText('Offline. Changes need the server.');
  expect(await findSwitch('Knocks', true)).toBeDisabled();
});

test('choices that did not load can be tried again', async () => {
  const { server } = await openNotifications({ prepare: undefined });
  await screen.findByText('That didn’t load');
  const prefs = { ...DEFAULT_NOTIFICATION_CHOICES, pushToken: FAKE_PUSH_TOKEN };
  server.answer('get', '/notification-prefs', () => prefs);

  await pressButton('Try again');

  expect(await findSwitch('Direct messages')).toBeChecked();
});

describe('blocked by the system', () => {
  async function comeBackWith({ device }: TestPhone, permission: 'allowed' | 'blocked') {
    device.notifier.permission = permission;
    await act(() => Promise.resolve(device.comeToForeground()));
  }

  test('it links to the phone’s settings', async () => {
    const phone = await openNotifications();
    await comeBackWith(phone, 'blocked');

    await pressButton('Open Settings');

    expect(phone.device.permissions.hasOpenedSettings).toBe(true);
  });

  test('it says so until that is mended', async () => {
    const phone = await openNotifications();
    await comeBackWith(phone, 'blocked');
    await screen.findByText(BLOCKED);

    await comeBackWith(phone, 'allowed');

    await waitFor(() => expect(screen.queryByText(BLOCKED)).toBeNull());
  });
});

test('a member who declined the offer can give the permission here', async () => {
  const { device } = await openNotifications({ notificationSystem: { permission: 'unasked' } });

  await pressButton('Give permission');

  await waitFor(() => expect(screen.queryByText('Give permission')).toBeNull());
  expect(device.notifier.permission).toBe('allowed');
});

test('Android has a switch for Stay connected', async () => {
  const { device } = await openNotifications(android);

  await flipSwitch('Stay connected');
  await waitFor(() => expect(device.stayConnected?.running).not.toBeNull());

  await flipSwitch('Stay connected');
  await waitFor(() => expect(device.stayConnected?.running).toBeNull());
});

test('if Android refuses Stay connected, the screen says so', async () => {
  const { device } = await openNotifications(android);
  device.stayConnected!.start = () => Promise.reject(new Error('Not allowed'));

  await flipSwitch('Stay connected');

  expect(await screen.findByText(/didn’t let Porchlight stay connected/)).toBeOnTheScreen();
});

test('an iPhone is told of its limit in place of Stay connected', async () => {
  await openNotifications();

  await screen.findByText(/arrive only while Porchlight is open or you’re in voice/);
  expect(screen.queryByRole('switch', { name: 'Stay connected' })).toBeNull();
});
