import { CLOSE_CODES, HOUR, SECOND } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { startPhone } from '../../../dev/testing/app/TestPhone';
import { watchWaits } from '../../../dev/testing/app/waits';

async function startConnected() {
  const phone = await startPhone();
  const { socket, tokens } = phone.services.client;
  return {
    phone,
    socket,
    tokens,
    waits: watchWaits(phone),
    isOffline: () => socket.store.getState().isOffline,
    hellos: () => phone.server.socket.received.filter(({ type }) => type === 'hello'),
  };
}

test('it connects again after 2, 4, 8, 16, 32 and then every 60 seconds', async () => {
  const { phone, waits } = await startConnected();

  await phone.server.halt();

  await waits.expectAndPass(2, 4, 8, 16, 32, 60, 60);
});

test('a blip never shows as being offline', async () => {
  const { phone, socket, waits } = await startConnected();
  const shown: boolean[] = [];
  socket.store.subscribe(({ isOffline }) => shown.push(isOffline));

  phone.server.socket.drop();
  await waits.expectAndPass(2);
  await phone.untilCaughtUp();
  await phone.advance(10 * SECOND);

  expect(new Set(shown)).toEqual(new Set([false]));
});

test('it is offline while our server is silent, though the network has changed', async () => {
  const { phone, waits, isOffline } = await startConnected();
  await phone.server.halt();
  await waits.expectBegun(2);

  await phone.advance(3 * SECOND);
  phone.device.changeNetwork();

  expect(isOffline()).toBe(true);
});

test('it tries our server again as soon as the network changes', async () => {
  const { phone, isOffline } = await startConnected();
  await phone.goOffline();
  await phone.server.resume();

  phone.device.changeNetwork();

  await waitFor(() => expect(isOffline()).toBe(false));
});

describe('a connection that was cut in the background', () => {
  async function returnAfterCut() {
    const { phone, socket, waits, isOffline } = await startConnected();
    phone.device.goToBackground();
    await phone.server.halt();
    await waits.expectAndPass(2, 4);
    await waits.expectBegun(8);
    await phone.server.resume();
    phone.device.comeToForeground();
    return { socket, isOffline };
  }

  test('flashes no banner on the return', async () => {
    const { isOffline } = await returnAfterCut();

    expect(isOffline()).toBe(false);
  });

  test('is made again with no wait', async () => {
    const { socket } = await returnAfterCut();

    await waitFor(() => expect(socket.isReady).toBe(true));
  });
});

test('a server that is still silent on the return to the app shows as offline', async () => {
  const { phone, waits, isOffline } = await startConnected();
  phone.device.goToBackground();
  await phone.server.halt();
  await waits.expectAndPass(2, 4);

  phone.device.comeToForeground();
  await phone.advance(3 * SECOND);

  expect(isOffline()).toBe(true);
});

test('a keepalive holds a socket for another 35 seconds', async () => {
  const { phone, socket, waits } = await startConnected();
  await phone.advance(25 * SECOND);
  phone.server.socket.play({ type: 'keepalive' });
  await waits.expectBegun(35);

  phone.device.clock.advance(34 * SECOND);

  expect(socket.isReady).toBe(true);
});

test('a socket that is silent for 35 seconds is replaced', async () => {
  const { phone, hellos } = await startConnected();

  await phone.advance(35 * SECOND);

  await waitFor(() => expect(hellos()).toHaveLength(2));
});

test.each([
  ['replaces a socket that was silent while timers stood still', HOUR, false],
  ['replaces a socket whose silence a changed clock hides', -HOUR, false],
  ['keeps a socket that has just been heard', 5 * SECOND, true],
])('returning to the app %s', async (_what, absence, isKept) => {
  const { phone, socket } = await startConnected();
  phone.device.goToBackground();
  phone.device.clock.shift(absence);

  phone.device.comeToForeground();

  expect(socket.isReady).toBe(isKept);
  await phone.untilCaughtUp();
});

test('a socket that Android opens after it was given up says no hello, and is closed', async () => {
  const { phone, hellos } = await startConnected();
  phone.device.changeNetwork();
  const close = jest.spyOn(WebSocket.prototype, 'close').mockImplementationOnce(() => undefined);

  phone.device.changeNetwork();
  const [givenUp] = close.mock.contexts as WebSocket[];
  close.mockRestore();

  await waitFor(() => expect(givenUp!.readyState).toBe(WebSocket.CLOSED));
  await phone.untilCaughtUp();
  expect(hellos()).toHaveLength(2);
});

test('a refused token is refreshed, and the socket connects again with no wait', async () => {
  const { phone, tokens, hellos } = await startConnected();
  const expired = tokens.accessToken;
  phone.server.socket.acceptsToken = (token) => token !== expired;

  phone.device.changeNetwork();

  await phone.untilCaughtUp();
  expect(hellos()).toHaveLength(3);
});

test('a server that refuses every token is not flooded', async () => {
  const { phone, socket, tokens, waits } = await startConnected();
  phone.server.socket.acceptsToken = () => false;
  const renew = jest.spyOn(tokens, 'renew');
  phone.device.changeNetwork();
  await waits.expectBegun(4);
  const onChange = jest.fn();
  socket.store.subscribe(onChange);

  await Promise.all(renew.mock.results.map(({ value }) => value));
  await phone.services.client.api.get('/server');

  expect(renew).toHaveBeenCalledTimes(2);
  expect(onChange).not.toHaveBeenCalled();
});

test('a socket closed because the member was removed ends the session', async () => {
  const { phone } = await startConnected();

  phone.server.socket.close(CLOSE_CODES.removed);

  await waitFor(() => expect(phone.runtime.auth.store.getState().status).toBe('removed'));
});
