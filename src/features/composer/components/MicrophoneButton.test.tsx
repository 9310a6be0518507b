import { SECOND } from '@porchlight/contract';
import { act, screen } from '@testing-library/react-native';
import { joinCall } from '../../../../dev/testing/app/calls';
import { pressButton } from '../../../../dev/testing/app/forms';
import { fireOn } from '../../../../dev/testing/app/media';
import { renderConversation } from '../../../../dev/testing/app/renderConversation';
import type { TestPhone } from '../../../../dev/testing/app/TestPhone';

const MICROPHONE = /^(Record a voice message|Stop recording)$/;

const press = () => fireOn(MICROPHONE, 'responderGrant', { pageX: 350 });
const letGo = () => fireOn(MICROPHONE, 'responderRelease');
const speak = (phone: TestPhone, seconds: number, decibels = -25) =>
  act(async () => phone.device.recorder.hear!({ seconds, decibels }));

async function recordTwoSeconds() {
  const { phone } = await renderConversation();
  await press();
  await speak(phone, 1, -50);
  await speak(phone, 2, -10);
  return phone;
}

it('counts the seconds as it records', async () => {
  await recordTwoSeconds();

  expect(screen.getByText('0:02')).toBeOnTheScreen();
});

it('sends what was said, with its waveform, when the finger lifts', async () => {
  const phone = await recordTwoSeconds();

  await letGo();

  await screen.findByText('Pending');
  const clip = { type: 'voice', durationSec: 2, waveform: [0, 80] };
  expect(phone.entries).toMatchObject([{ files: [clip] }]);
});

it('keeps nothing when the finger slides away', async () => {
  const phone = await recordTwoSeconds();

  await fireOn(MICROPHONE, 'responderMove', { pageX: 200 });
  await letGo();

  expect(phone.entries).toEqual([]);
  expect(phone.device.files.paths).toEqual([]);
  expect(phone.device.recorder.hear).toBeNull();
});

describe('a mere tap', () => {
  async function tap() {
    const { phone } = await renderConversation();
    await press();
    await letGo();
    await screen.findByText(/^Hold the microphone/);
    return phone;
  }

  it('keeps no recording', async () => {
    const phone = await tap();
    expect(phone.device.files.paths).toEqual([]);
  });

  it('gets a hint that goes by itself', async () => {
    const phone = await tap();
    await phone.advance(5 * SECOND);
    expect(screen.queryByText(/^Hold the microphone/)).toBeNull();
  });
});

it.each<[string, (phone: TestPhone) => Promise<unknown>, RegExp]>([
  ['it reaches 5 minutes', (phone) => speak(phone, 300), /^That’s 5 minutes/],
  ['the app is left', (phone) => act(async () => phone.device.goToBackground()), /interrupted/],
  ['the system takes the touch', () => fireOn(MICROPHONE, 'responderTerminate'), /interrupted/],
  ['the system takes the microphone', (phone) => phone.advance(3 * SECOND), /interrupted/],
  ['a call starts', joinCall, /interrupted/],
])('keeps a recording for the member to send when %s', async (_, happen, notice) => {
  const phone = await recordTwoSeconds();

  await happen(phone);
  await screen.findByText(notice);
  expect(phone.entries).toEqual([]);

  await pressButton('Send');
  await screen.findByText('Pending');
  expect(phone.entries).toMatchObject([{ files: [{ type: 'voice' }] }]);
});

describe('a recording that a screen reader starts and stops', () => {
  async function recordHandsFree() {
    const { phone } = await renderConversation();
    await fireOn('Record a voice message', 'accessibilityAction', { actionName: 'activate' });
    await speak(phone, 2);
    await fireOn('Stop recording', 'accessibilityAction', { actionName: 'activate' });
    await screen.findByText(/^Your recording is ready/);
    return phone;
  }

  it('waits unsent', async () => {
    const phone = await recordHandsFree();
    expect(phone.device.files.paths).toHaveLength(1);
    expect(phone.entries).toEqual([]);
  });

  it('leaves nothing behind when it is discarded', async () => {
    const phone = await recordHandsFree();
    await pressButton('Discard recording');
    expect(phone.device.files.paths).toEqual([]);
    expect(screen.queryByText(/^Your recording is ready/)).toBeNull();
  });
});

it('explains a refused microphone, with a way to Settings', async () => {
  const { permissions } = (await renderConversation()).phone.device;
  permissions.denied.add('microphone');

  await press();
  await pressButton('Open Settings');

  expect(permissions.hasOpenedSettings).toBe(true);
});

it('does not start recording behind the permission prompt', async () => {
  const { permissions, recorder } = (await renderConversation()).phone.device;
  permissions.unasked.add('microphone');

  await press();

  expect(permissions.requested).toEqual(['microphone']);
  expect(recorder.hear).toBeNull();
});

it('says why it does not record during a call', async () => {
  const { phone } = await renderConversation();
  await joinCall(phone);

  await press();

  expect(screen.getByText(/can’t record while you’re in voice/)).toBeOnTheScreen();
  expect(phone.device.recorder.hear).toBeNull();
});
