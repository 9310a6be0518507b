import { HEARTBEAT_INTERVAL } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { startPhone } from '../../../../dev/testing/app/TestPhone';

const HEARTBEAT = { type: 'heartbeat' };

async function watchPhone() {
  const phone = await startPhone();
  const send = jest.spyOn(phone.services.client.socket, 'send');
  return { phone, sent: () => send.mock.calls.flat() };
}

it('beats on connecting', async () => {
  const { server } = await startPhone();
  await waitFor(() => expect(server.socket.received).toContainEqual(HEARTBEAT));
});

it('beats every 60 seconds in the foreground', async () => {
  const { phone, sent } = await watchPhone();
  await phone.advance(3 * HEARTBEAT_INTERVAL - 1);
  expect(sent()).toEqual([HEARTBEAT, HEARTBEAT]);
});

it('beats once on leaving the foreground, and no more even on a new connection', async () => {
  const { phone, sent } = await watchPhone();

  phone.device.goToBackground();
  await phone.advance(2 * HEARTBEAT_INTERVAL);
  phone.device.changeNetwork();
  await phone.untilCaughtUp();

  expect(sent()).toEqual([HEARTBEAT]);
});
