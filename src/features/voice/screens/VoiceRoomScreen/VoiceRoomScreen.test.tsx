import { fireEvent, screen } from '@testing-library/react-native';
import {
  acceptConnection,
  announceCall,
  announceSpeakers,
  enterVoiceRoom,
  type TestConnection,
} from '../../../../../dev/testing/app/calls';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import type { TestPhone } from '../../../../../dev/testing/app/TestPhone';
import { maya, sam, theo } from '../../../../../dev/testing/fixtures';

let phone: TestPhone;

beforeEach(async () => {
  phone = await renderApp();
});

describe('in a call with friends', () => {
  let connection: TestConnection;

  beforeEach(async () => {
    connection = await enterVoiceRoom(phone, [maya, theo]);
  });

  it('shows who is speaking', async () => {
    await announceSpeakers(phone, [theo]);

    expect(screen.getByLabelText('Theo, Speaking')).toBeVisible();
  });

  it('shows who is muted', async () => {
    await announceCall(phone, [maya, theo, sam], { mutedIds: [maya.id] });

    expect(screen.getByLabelText('Maya, Muted')).toBeVisible();
  });

  it('shows the member as muted before the server says so', async () => {
    await pressButton('Mute');

    expect(screen.getByLabelText('You, Muted')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Unmute' })).toBeEnabled();
  });

  it('moves the sound to the speaker', () => {
    fireEvent.press(screen.getByRole('switch', { name: 'Speaker' }));

    expect(phone.device.calls.output).toBe('speaker');
    expect(screen.getByRole('switch', { name: 'Speaker' })).toBeChecked();
  });

  it('says Reconnecting until a lost connection has healed', async () => {
    await connection.close('lost');
    expect(screen.getByText('Reconnecting…')).toBeVisible();

    await acceptConnection(phone);
    expect(screen.queryByText('Reconnecting…')).toBeNull();
  });

  it('keeps the call going behind the conversation', async () => {
    await pressButton('Open the conversation');

    expect(await screen.findByText('Nothing here yet')).toBeVisible();
    expect(connection.peer.connectionState).toBe('connected');
  });

  it('closes on leaving', async () => {
    await pressButton('Leave');

    expect(await screen.findByRole('button', { name: 'Join voice in General' })).toBeVisible();
  });

  it('gives the address for sharing from a computer', async () => {
    await pressButton('Share from a computer');
    await pressButton('Copy address');

    expect(phone.device.copiedTexts).toEqual([`${phone.server.info.baseUrl}/share`]);
  });
});

describe('with the microphone denied', () => {
  beforeEach(async () => {
    phone.device.permissions.denied.add('microphone');
    await enterVoiceRoom(phone, [maya]);
  });

  it('leads to Settings', async () => {
    await pressButton('Enable microphone in Settings');

    expect(phone.device.permissions.hasOpenedSettings).toBe(true);
  });

  it('disables Unmute', () => {
    expect(screen.getByRole('button', { name: 'Unmute' })).toBeDisabled();
  });
});

it('offers another try when the microphone does not start', async () => {
  phone.device.calls.isMicrophoneBroken = true;
  await enterVoiceRoom(phone, [maya]);
  phone.device.calls.isMicrophoneBroken = false;

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Unmute', disabled: false })).toBeVisible();
});
