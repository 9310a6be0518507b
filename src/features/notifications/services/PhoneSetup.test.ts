import { CLOSE_CODES } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { servePrefs } from '../../../../dev/testing/app/notifications';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';

async function expectStaying(phone: TestPhone, isStaying: boolean) {
  await waitFor(() => expect(phone.device.stayConnected?.running !== null).toBe(isStaying));
}

async function phoneStayingConnected() {
  const notificationSystem = { canStayConnected: true };
  const phone = await startPhone({ prepare: servePrefs, notificationSystem });
  await phone.services.notifications.setup.setStaysConnected(true);
  await expectStaying(phone, true);
  return phone;
}

test('Stay connected starts again with the app', async () => {
  const phone = await phoneStayingConnected();

  await phone.restart();

  expect(phone.device.stayConnected?.running?.body).toBe(
    'Listening for your friends on Elm Street',
  );
});

test('started in the background, it waits for the foreground as Android requires', async () => {
  const phone = await phoneStayingConnected();
  const restarted = phone.restart();
  phone.device.goToBackground();
  await restarted;
  expect(phone.device.stayConnected?.running).toBeNull();

  phone.device.comeToForeground();

  await expectStaying(phone, true);
});

test('it rests while notifications are switched off', async () => {
  const phone = await phoneStayingConnected();
  const { preferences } = phone.services.notifications;

  await preferences.change({ allOff: true });
  await expectStaying(phone, false);

  await preferences.change({ allOff: false });
  await expectStaying(phone, true);
});

test('it stops on signing out', async () => {
  const phone = await phoneStayingConnected();

  await phone.runtime.auth.signOut();

  expect(phone.device.stayConnected?.running).toBeNull();
});

test('it stops when the member is removed while the app is closed', async () => {
  const phone = await phoneStayingConnected();
  phone.device.goToBackground();

  phone.server.socket.close(CLOSE_CODES.removed);

  await expectStaying(phone, false);
});
