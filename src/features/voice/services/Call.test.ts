import { MINUTE } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../dev/standIns/server/refuse';
import {
  acceptConnection,
  announceSpeakers,
  giveCallTokens,
  joinCall,
  expectSentFrame,
} from '../../../../dev/testing/app/calls';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';
import { general, maya } from '../../../../dev/testing/fixtures';

const RELEASED = { microphone: null, lockScreen: null, output: null };

let phone: TestPhone;

beforeEach(async () => {
  phone = await startPhone();
  giveCallTokens(phone);
});

const call = () => phone.services.voice.call!;
const failure = () => phone.services.voice.store.getState().failure;
const join = () => phone.services.voice.join(general.id, 'General');

it('asks for the microphone on joining, and sends it', async () => {
  phone.device.permissions.unasked.add('microphone');

  const { peer } = await joinCall(phone);

  expect(peer.outgoingTrack).toEqual({ enabled: true });
});

it('mutes at once, without the server', async () => {
  await joinCall(phone);
  await phone.goOffline();

  call().setMuted(true);

  expect(phone.device.calls.microphone).toEqual({ enabled: false });
});

it('shows nobody as speaking while the server cannot say when they stop', async () => {
  await joinCall(phone);
  await announceSpeakers(phone, [maya]);

  await phone.goOffline();

  expect(call().store.getState()).toMatchObject({ status: 'connected', speakingIds: [] });
});

it('keeps a mute that was pressed before the microphone opened', async () => {
  join();
  call().setMuted(true);

  const { peer } = await acceptConnection(phone);

  expect(peer.outgoingTrack).toEqual({ enabled: false });
  await expectSentFrame(phone, { type: 'call.connect', muted: true });
});

it('gives the microphone, the sound and the lock screen back on leaving', async () => {
  const { connectionId } = await joinCall(phone);

  call().leave();

  expect(phone.device.calls).toMatchObject(RELEASED);
  await expectSentFrame(phone, { type: 'call.leave', connectionId });
});

it('closes a microphone that opens after the member has left', async () => {
  const close = jest.fn();
  phone.device.calls.openMicrophone = () => {
    call().leave();
    return Promise.resolve({ track: { enabled: true }, close });
  };

  join();

  await waitFor(() => expect(close).toHaveBeenCalled());
  expect(phone.device.calls).toMatchObject(RELEASED);
});

it('ends the sound when the session closes', async () => {
  const { peer } = await joinCall(phone);

  await phone.runtime.close();

  expect(peer.connectionState).toBe('closed');
  expect(phone.device.calls).toMatchObject(RELEASED);
});

it.each([
  ['call_full', 'full'],
  ['read_only', 'closed'],
  ['unavailable', 'unreachable'],
] as const)('stays out when the server answers %s', async (code, expected) => {
  phone.server.answer('post', '/conversations/:id/call-token', () => refuse(code));

  join();

  await waitFor(() => expect(failure()).toBe(expected));
  expect(phone.device.calls).toMatchObject(RELEASED);
});

it('waits for the foreground before it takes the microphone', async () => {
  const openMicrophone = jest.spyOn(phone.device.calls, 'openMicrophone');
  join();
  phone.device.goToBackground();
  // By the time that a frame has come, joining has gone as far as it will.
  await announceSpeakers(phone, []);
  expect(openMicrophone).not.toHaveBeenCalled();

  phone.device.comeToForeground();

  expect((await acceptConnection(phone)).peer.outgoingTrack).toEqual({ enabled: true });
});

describe('on a locked phone', () => {
  it('acceptance check 5: still sends sound after two minutes, and shows on the lock screen', async () => {
    const { peer } = await joinCall(phone);

    phone.device.goToBackground();
    await phone.advance(2 * MINUTE);

    expect(peer).toMatchObject({ connectionState: 'connected', outgoingTrack: { enabled: true } });
    expect(phone.device.calls.lockScreen).toMatchObject({ title: 'General', status: 'In voice' });
  });

  it('mutes from the lock screen', async () => {
    await joinCall(phone);

    phone.device.calls.lockScreenButtons.emit('mute');

    expect(phone.device.calls.microphone).toEqual({ enabled: false });
    expect(phone.device.calls.lockScreen).toMatchObject({
      status: 'Muted',
      labels: { unmute: 'Unmute' },
    });
  });

  it('leaves from the lock screen', async () => {
    await joinCall(phone);

    phone.device.calls.lockScreenButtons.emit('leave');

    expect(phone.services.voice.store.getState()).toEqual({ call: null, failure: null });
  });
});

describe('when the connection breaks', () => {
  it('moves to a new network, still muted', async () => {
    await joinCall(phone);
    call().setMuted(true);

    phone.device.changeNetwork();

    expect(call().store.getState().status).toBe('reconnecting');
    await expectSentFrame(phone, { type: 'call.connect', resuming: true, muted: true });
  });

  it('closes the microphone after five minutes of trying', async () => {
    const { peer } = await joinCall(phone);
    await phone.goOffline();

    peer.become('failed');
    await phone.advance(6 * MINUTE);

    expect(failure()).toBe('dropped');
    expect(phone.device.calls).toMatchObject(RELEASED);
  });
});

describe('with the microphone denied', () => {
  beforeEach(() => void phone.device.permissions.denied.add('microphone'));

  it('only listens, and claims no microphone of the system', async () => {
    const { peer } = await joinCall(phone);

    expect(peer.outgoingTrack).toBeNull();
    expect(phone.device.calls.lockScreen).toMatchObject({ hasMicrophone: false });
  });

  it('adds the microphone, muted, on coming back from Settings', async () => {
    const { peer } = await joinCall(phone);

    phone.device.goToBackground();
    phone.device.permissions.denied.clear();
    phone.device.comeToForeground();

    await waitFor(() => expect(peer.outgoingTrack).toEqual({ enabled: false }));
    expect(phone.device.calls.lockScreen).toMatchObject({ hasMicrophone: true });
  });
});
