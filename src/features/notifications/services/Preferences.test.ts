import { waitFor } from '@testing-library/react-native';
import { FAKE_PUSH_TOKEN } from '../../../../dev/standIns/FakePushGateway';
import { servePrefs } from '../../../../dev/testing/app/notifications';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';

const changesSentBy = (phone: TestPhone) => phone.server.bodiesSent('patch', '/notification-prefs');

test('the push token goes to the server, once', async () => {
  const phone = await startPhone({ prepare: servePrefs });

  await phone.services.notifications.preferences.load();

  expect(changesSentBy(phone)).toEqual([{ pushToken: FAKE_PUSH_TOKEN }]);
});

test('a token that could not be sent is tried again at the next keepalive', async () => {
  const phone = await startPhone();
  const { store } = phone.services.notifications.preferences;
  await waitFor(() => expect(store.getState().error).not.toBeNull());
  servePrefs(phone.server);

  phone.server.socket.play({ type: 'keepalive' });

  await waitFor(() => expect(changesSentBy(phone)).toEqual([{ pushToken: FAKE_PUSH_TOKEN }]));
});

test('the choices are there after a restart without the server', async () => {
  const phone = await startPhone({ prepare: servePrefs });
  await phone.services.notifications.preferences.change({ room: true });
  await phone.services.client.cache.save();
  await phone.server.halt();

  await phone.restart();

  expect(phone.services.notifications.preferences.store.getState().confirmed?.room).toBe(true);
});
