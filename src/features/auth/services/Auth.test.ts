import { waitFor } from '@testing-library/react-native';
import { endSession, queueMessage, removeMember } from '../../../../dev/testing/app/sessions';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';
import { maya, sam } from '../../../../dev/testing/fixtures';

const stateOf = (phone: TestPhone) => phone.runtime.auth.store.getState();

describe('starting', () => {
  it('needs no server to be signed in again', async () => {
    const phone = await startPhone();
    await phone.server.halt();
    await phone.restart();
    expect(stateOf(phone).status).toBe('signedIn');
  });

  it('clears a keychain that outlived a reinstall', async () => {
    const phone = await startPhone();
    await phone.device.storage.clear();
    await phone.restart();
    expect(stateOf(phone).status).toBe('signedOut');
    expect(await phone.device.secureStore.read()).toBeNull();
  });

  it('opens one session, however often it is asked to', async () => {
    const phone = await startPhone();
    const { services } = phone;
    await phone.runtime.start();
    expect(phone.services).toBe(services);
  });
});

it('keeps tokens in the keychain and nowhere else', async () => {
  const { device, services } = await startPhone();
  await services.client.cache.save();
  const saved = await Promise.all((await device.storage.keys()).map(device.storage.read));
  expect(await device.secureStore.read()).toContain(services.client.tokens.accessToken);
  expect(saved.join()).not.toContain(services.client.tokens.accessToken);
});

describe('signing out', () => {
  it('tells the server', async () => {
    const { runtime, server } = await startPhone();
    await runtime.auth.signOut();
    const request = { method: 'DELETE', path: '/sessions/current' };
    await waitFor(() => expect(server.requests).toContainEqual(expect.objectContaining(request)));
  });

  it('leaves nothing on the phone, even with no server', async () => {
    const phone = await startPhone();
    await phone.server.halt();
    await queueMessage(phone, 'On my way');
    await phone.runtime.auth.signOut();
    await phone.advance(60_000);
    expect(await phone.device.storage.keys()).toEqual([]);
    expect(await phone.device.secureStore.read()).toBeNull();
  });

  it('wipes the phone even if the keychain fails', async () => {
    const { device, runtime } = await startPhone();
    jest.spyOn(device.secureStore, 'clear').mockRejectedValueOnce(new Error('Locked'));
    await expect(runtime.auth.signOut()).rejects.toThrow('Locked');
    expect(await device.storage.keys()).toEqual([]);
  });

  it('does not wipe a sign-in that follows at once', async () => {
    const phone = await startPhone();
    const { auth } = phone.runtime;
    await Promise.all([auth.signOut(), auth.signIn(phone.server.accounts.signIn(maya))]);
    await phone.restart();
    expect(phone.services.client.userId).toBe(maya.id);
  });

  it('keeps a late refusal of the old session from ending the next', async () => {
    const phone = await startPhone();
    const { auth } = phone.runtime;
    const oldTokens = phone.services.client.tokens;
    await auth.signOut();
    await auth.signIn(phone.server.accounts.signIn(maya));
    oldTokens.reportRemoved();
    await phone.untilCaughtUp();
    expect(stateOf(phone).status).toBe('signedIn');
  });
});

describe('a session that the server ended', () => {
  async function expireWithUnsentMessage() {
    const phone = await startPhone();
    await queueMessage(phone, 'On my way');
    await endSession(phone);
    return phone;
  }

  it('remembers whose it was across a restart', async () => {
    const phone = await expireWithUnsentMessage();
    await phone.restart();
    expect(stateOf(phone)).toMatchObject({ status: 'expired', account: { username: 'sam_k' } });
  });

  it('drops the outbox for another server', async () => {
    const phone = await expireWithUnsentMessage();
    const server = { ...phone.server.info, id: 'another' };
    await phone.runtime.auth.signIn({ ...phone.server.accounts.signIn(sam), server });
    expect(phone.entries).toEqual([]);
  });
});

it('keeps nothing of a removed member but the reason', async () => {
  const phone = await startPhone();
  await removeMember(phone);
  await phone.restart();
  expect(stateOf(phone).status).toBe('removed');
  expect(await phone.device.storage.keys()).toEqual(['removed']);
});
