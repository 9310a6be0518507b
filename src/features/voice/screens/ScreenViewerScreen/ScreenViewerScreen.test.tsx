import { SECOND } from '@porchlight/contract';
import { screen } from '@testing-library/react-native';
import {
  acceptConnection,
  announceCall,
  enterVoiceRoom,
  type TestConnection,
} from '../../../../../dev/testing/app/calls';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import type { TestPhone } from '../../../../../dev/testing/app/TestPhone';
import { maya, sam } from '../../../../../dev/testing/fixtures';

let phone: TestPhone;
let connection: TestConnection;

const viewer = () => screen.queryByRole('heading', { name: 'Maya’s screen' });

beforeEach(async () => {
  phone = await renderApp();
  connection = await enterVoiceRoom(phone, [maya]);
  await announceCall(phone, [maya, sam], { sharerId: maya.id });
  await acceptConnection(phone, 'watch');
  await pressButton('Maya is sharing a screen, Watch');
});

it('keeps the display on while it is open', async () => {
  expect(phone.device.calls.isDisplayKeptOn).toBe(true);

  await pressButton('Close');

  expect(phone.device.calls.isDisplayKeptOn).toBe(false);
});

it('closes with "Sharing ended." when the sharer stops', async () => {
  await announceCall(phone, [maya, sam]);

  expect(screen.getByText('Sharing ended.')).toBeVisible();
  expect(viewer()).toBeNull();
  expect(screen.getByRole('switch', { name: 'Speaker' })).toBeVisible();
});

it('gives the sharer ten seconds to come back after a restart of the server', async () => {
  await connection.close('lost');
  await announceCall(phone, [sam]);
  await acceptConnection(phone);

  await phone.advance(9 * SECOND);
  expect(viewer()).toBeVisible();

  await phone.advance(SECOND);
  expect(viewer()).toBeNull();
});

it('closes together with Voice Room when the call ends', async () => {
  await connection.close('ended');

  expect(await screen.findByRole('tab', { name: 'Rooms' })).toBeVisible();
});
