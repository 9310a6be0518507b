import { SECOND } from '@porchlight/contract';
import { acceptConnection, announceCall, joinCall } from '../../../../dev/testing/app/calls';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';
import { maya, sam } from '../../../../dev/testing/fixtures';
import type { ScreenWatch } from './ScreenWatch';

let phone: TestPhone;
let watch: ScreenWatch;

beforeEach(async () => {
  phone = await startPhone();
  await joinCall(phone);
  watch = phone.services.voice.call!.screen;
});

const startSharing = () => announceCall(phone, [sam, maya], { sharerId: maya.id });

async function startWatching() {
  await startSharing();
  const release = watch.hold();
  return { release, ...(await acceptConnection(phone, 'watch')) };
}

it('asks for no video while nothing shows it', async () => {
  const post = jest.spyOn(phone.services.client.api, 'post');

  await startSharing();

  expect(post).not.toHaveBeenCalledWith(expect.stringContaining('call-token'));
});

it('stops the video a moment after its last view has gone', async () => {
  const { release, peer } = await startWatching();

  release();
  await phone.advance(SECOND);

  expect(peer.connectionState).toBe('closed');
  expect(watch.store.getState().track).toBeNull();
});

it('keeps its connection when one view takes over from another', async () => {
  const { release, peer } = await startWatching();

  release();
  watch.hold();
  await phone.advance(SECOND);

  expect(peer.connectionState).toBe('connected');
});

it('stops the video when the phone is locked', async () => {
  const { peer } = await startWatching();

  phone.device.goToBackground();

  expect(peer.connectionState).toBe('closed');
});

it('stops the video on leaving the call', async () => {
  const { peer } = await startWatching();

  phone.services.voice.call!.leave();

  expect(peer.connectionState).toBe('closed');
});

it('watches again once a broken call has healed', async () => {
  await startWatching();

  phone.device.calls.peers[0]!.become('failed');
  await acceptConnection(phone, 'voice');
  await acceptConnection(phone, 'watch');

  expect(watch.store.getState().track).not.toBeNull();
});

it('tries again when it is turned away though the screen is still shared', async () => {
  const { close } = await startWatching();

  await close('sharing_ended');
  await phone.advance(2 * SECOND);
  await acceptConnection(phone, 'watch');

  expect(watch.store.getState().track).not.toBeNull();
});
