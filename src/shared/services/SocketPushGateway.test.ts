import { waitFor } from '@testing-library/react-native';
import { startPhone, type TestPhone } from '../../../dev/testing/app/TestPhone';
import { general } from '../../../dev/testing/fixtures';
import { SocketPushGateway } from './SocketPushGateway';

const push = { kind: 'mention', senderName: 'Maya', topicId: general.id, number: 7 } as const;

/** The gateway has handed push number 7 to its handler. */
async function gatewayAfterOnePush() {
  const phone = await startPhone();
  const gateway = new SocketPushGateway(phone.services.client);
  const handler = jest.fn();
  gateway.onPush(handler);
  const token = await gateway.register();
  await expectAskedAfter(phone, 0);
  phone.server.socket.play({ type: 'push', push });
  await waitFor(() => expect(handler).toHaveBeenCalledWith(push));
  return { phone, gateway, handler, token };
}

async function expectAskedAfter({ server }: TestPhone, after: number) {
  await waitFor(() =>
    expect(server.socket.received).toContainEqual({ type: 'push.listen', after }),
  );
}

test('after a drop it asks for what came after its last push', async () => {
  const { phone } = await gatewayAfterOnePush();

  await phone.goOffline();
  await phone.goOnline();

  await expectAskedAfter(phone, 7);
});

test('its token survives a restart', async () => {
  const { phone, token } = await gatewayAfterOnePush();

  await phone.restart();

  expect(await new SocketPushGateway(phone.services.client).register()).toBe(token);
});

test('after a restart it asks for what came after its last push', async () => {
  const { phone } = await gatewayAfterOnePush();
  await phone.restart();

  await new SocketPushGateway(phone.services.client).register();

  await expectAskedAfter(phone, 7);
});

test('unregistering stops pushes', async () => {
  const { phone, gateway, handler } = await gatewayAfterOnePush();

  await gateway.unregister();
  phone.server.socket.play({ type: 'push', push });
  await new Promise((resolve) => phone.services.client.socket.on('push', resolve));

  expect(handler).toHaveBeenCalledTimes(1);
});

test('unregistering forgets the token', async () => {
  const { gateway, token } = await gatewayAfterOnePush();

  await gateway.unregister();

  expect(await gateway.register()).not.toBe(token);
});
