import type { Message } from '@porchlight/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../dev/standIns/server/refuse';
import { joinCall } from '../../../../dev/testing/app/calls';
import { pressButton } from '../../../../dev/testing/app/forms';
import { fireOn, serveMedia } from '../../../../dev/testing/app/media';
import { renderConversation } from '../../../../dev/testing/app/renderConversation';
import { aMessage, aReplyTo, maya, sam } from '../../../../dev/testing/fixtures';
import {
  aClip,
  aFile,
  aMessageWith,
  aPhoto,
  deletedWithFiles,
} from '../../../../dev/testing/mediaFixtures';

async function show(...messages: Message[]) {
  const { phone } = await renderConversation({ messages, prepare: (server) => serveMedia(server) });
  return phone;
}

describe('a picture', () => {
  const picture = () => screen.getByTestId('picture', { includeHiddenElements: true });

  it('loads again with a new token when its own has expired', async () => {
    const phone = await show(aMessageWith([aPhoto('lake.jpg')]));
    const expired = picture().props.source.headers.Authorization;
    phone.server.answer('get', '/media', ({ headers }) =>
      headers.authorization === expired ? refuse('unauthorized') : {},
    );

    fireEvent(picture(), 'error');

    await waitFor(() => expect(picture().props.source.headers.Authorization).not.toBe(expired));
  });

  it('of a member comes from the address that the phone signed in at', async () => {
    const members = [sam, { ...maya, avatarUrl: 'https://elsewhere.example/avatars/abc' }];
    const { phone } = await renderConversation({ members, messages: [aMessage('Hi')] });

    expect(picture().props.source.url).toBe(`${phone.server.info.baseUrl}/avatars/abc`);
  });

  it('is named in a reply to it', async () => {
    const message = aMessageWith([aPhoto('lake.jpg')]);
    await show(message, aReplyTo(message, 'Lovely'));

    expect(await screen.findByLabelText('In reply to Maya: Photo')).toBeOnTheScreen();
  });
});

describe('Save', () => {
  it('puts photos in the library, and files where the member says', async () => {
    const phone = await show(aMessageWith([aPhoto('lake.jpg'), aFile('Tickets.pdf')]));

    await fireOn('File, Tickets.pdf, 240 KB', 'longPress');
    await pressButton('Save all 2');

    await screen.findByText('Saved');
    expect(phone.device.exported).toEqual([
      { to: 'photos', path: expect.stringMatching(/\/lake\.jpg$/) },
      { to: 'files', path: expect.stringMatching(/\/Tickets\.pdf$/) },
    ]);
  });

  it('leads to Settings when adding to photos is refused', async () => {
    const { device } = await show(aMessageWith([aPhoto('lake.jpg')]));
    device.permissions.denied.add('addToPhotos');

    await fireOn('Photo, lake.jpg', 'longPress');
    await pressButton('Save');
    await pressButton('Open Settings');

    expect([device.permissions.hasOpenedSettings, device.exported]).toEqual([true, []]);
  });
});

describe('a voice message', () => {
  const message = aMessageWith([aClip(40)]);

  async function play() {
    await pressButton('Play voice message');
    await screen.findByRole('button', { name: 'Pause', busy: false });
  }

  it('pauses where it is', async () => {
    const { player } = (await show(message)).device;
    await play();
    act(() => player.listener!.onProgress(12));

    await pressButton('Pause');

    expect(player.isPlaying).toBe(false);
    expect(screen.getByText('0:12')).toBeOnTheScreen();
  });

  it('plays from where its waveform is tapped', async () => {
    const { player } = (await show(message)).device;

    await fireOn('Position', 'layout', { layout: { width: 200 } });
    await fireOn('Position', 'pressIn', { locationX: 150 });
    await fireOn('Position', 'press');

    await screen.findByText('0:30');
    expect(player).toMatchObject({ isPlaying: true, seconds: 30 });
  });

  it('stops when another starts', async () => {
    const { player } = (await show(message, aMessageWith([aClip()]))).device;
    await play();

    await play();

    expect(screen.getAllByRole('button', { name: 'Pause' })).toHaveLength(1);
    expect(player.path).toContain(message.attachments[0]!.storageKey);
  });

  it('stops when it is deleted', async () => {
    const phone = await show(message);
    await play();

    phone.server.announce(deletedWithFiles(message), 'message.deleted');

    await screen.findByText('Message deleted');
    expect(phone.device.player.isPlaying).toBe(false);
  });

  it('stops for a call', async () => {
    const phone = await show(message);
    await play();

    await joinCall(phone);

    await waitFor(() => expect(phone.device.player.isPlaying).toBe(false));
  });

  it('says why it will not play during a call', async () => {
    const phone = await show(message);
    await joinCall(phone);

    await pressButton('Play voice message');

    expect(screen.getByText(/can’t play while you’re in voice/)).toBeOnTheScreen();
    expect(phone.device.player.isPlaying).toBe(false);
  });

  it('says why it cannot be fetched offline', async () => {
    await (await show(message)).goOffline();

    await pressButton('Play voice message');

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  });
});
