import { fireEvent, screen } from '@testing-library/react-native';
import {
  acceptConnection,
  announceCall,
  deliver,
  enterVoiceRoom,
} from '../../../../../dev/testing/app/calls';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import type { TestPhone } from '../../../../../dev/testing/app/TestPhone';
import { general, maya, sam, theo } from '../../../../../dev/testing/fixtures';

let phone: TestPhone;

beforeEach(async () => {
  phone = await renderApp();
});

it('shows who is speaking and who is muted', async () => {
  await enterVoiceRoom(phone, [maya, theo]);

  await announceCall(phone, [maya, theo, sam], { mutedIds: [maya.id] });
  await deliver(phone, {
    type: 'voice.speaking',
    conversationId: general.id,
    speakingIds: [theo.id],
  });

  expect(screen.getByLabelText('Theo, Speaking')).toBeVisible();
  expect(screen.getByLabelText('Maya, Muted')).toBeVisible();
});

it('shows the member as muted before the server says so', async () => {
  await enterVoiceRoom(phone, [maya]);

  await pressButton('Mute');

  expect(screen.getByLabelText('You, Muted')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Unmute' })).toBeEnabled();
});

it('moves the sound to the speaker', async () => {
  await enterVoiceRoom(phone, [maya]);

  fireEvent.press(screen.getByRole('switch', { name: 'Speaker' }));

  expect(phone.device.calls.output).toBe('speaker');
  expect(screen.getByRole('switch', { name: 'Speaker' })).toBeChecked();
});

it('says Reconnecting until a lost connection has healed', async () => {
  const { connectionId } = await enterVoiceRoom(phone, [maya]);

  await deliver(phone, { type: 'call.closed', connectionId, reason: 'lost' });
  expect(screen.getByText('Reconnecting…')).toBeVisible();

  await acceptConnection(phone);
  expect(screen.queryByText('Reconnecting…')).toBeNull();
});

it('keeps the call going behind the conversation', async () => {
  const { peer } = await enterVoiceRoom(phone, [maya]);

  await pressButton('Open the conversation');

  expect(await screen.findByText('Nothing here yet')).toBeVisible();
  expect(peer.connectionState).toBe('connected');
});

it('closes on leaving', async () => {
  await enterVoiceRoom(phone, [maya]);

  await pressButton('Leave');

  expect(await screen.findByRole('button', { name: 'Join voice in General' })).toBeVisible();
});

it('leads to Settings when the microphone is denied', async () => {
  phone.device.permissions.denied.add('microphone');
  await enterVoiceRoom(phone, [maya]);

  await pressButton('Enable microphone in Settings');

  expect(phone.device.permissions.hasOpenedSettings).toBe(true);
  expect(screen.getByRole('button', { name: 'Unmute' })).toBeDisabled();
});

it('offers another try when the microphone does not start', async () => {
  phone.device.calls.isMicrophoneBroken = true;
  await enterVoiceRoom(phone, [maya]);
  phone.device.calls.isMicrophoneBroken = false;

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Unmute', disabled: false })).toBeVisible();
});

it('gives the address for sharing from a computer', async () => {
  await enterVoiceRoom(phone, [maya]);

  await pressButton('Share from a computer');
  await pressButton('Copy address');

  expect(phone.device.copiedTexts).toEqual([`${phone.server.info.baseUrl}/share`]);
});
