import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { joinCall } from '../../../../../dev/testing/app/calls';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { fireOn, hushZoomWarnings, serveMedia } from '../../../../../dev/testing/app/media';
import { renderConversation } from '../../../../../dev/testing/app/renderConversation';
import {
  aFile,
  aMessageWith,
  aPhoto,
  aVideo,
  deletedWithFiles,
} from '../../../../../dev/testing/mediaFixtures';

const message = aMessageWith([aFile('Tickets.pdf'), aPhoto('lake.jpg'), aVideo('ridge.mp4')]);
const video = () => screen.getByTestId('video');

beforeAll(hushZoomWarnings);

async function view(label: string) {
  const { phone } = await renderConversation({ messages: [message] });
  serveMedia(phone.server);
  await pressButton(label);
  await screen.findByText('General · Today');
  return phone;
}

it('shares the item that a screen reader has moved on to', async () => {
  const { device } = await view('Photo, lake.jpg');

  await fireOn('Photo, lake.jpg', 'accessibilityAction', { actionName: 'Next' });
  await pressButton('Share');

  const shared = { to: 'share sheet', path: expect.stringMatching(/\/ridge\.mp4$/) };
  await waitFor(() => expect(device.exported).toEqual([shared]));
});

it('saves a photo', async () => {
  const { device } = await view('Photo, lake.jpg');

  await pressButton('Save');

  await screen.findByText('Saved to your photos');
  expect(device.exported).toMatchObject([{ to: 'photos' }]);
});

it('hides its controls at a tap on a picture', async () => {
  await view('Video, ridge.mp4');

  fireEvent(video(), 'tap');

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('keeps its controls at a tap on a file', async () => {
  await view('File, Tickets.pdf, 240 KB');

  fireEvent(screen.getByText('Tickets.pdf'), 'tap');

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

it('still has its controls on the photo after a tapped file', async () => {
  await view('File, Tickets.pdf, 240 KB');
  fireEvent(screen.getByText('Tickets.pdf'), 'tap');

  await fireOn('File, Tickets.pdf, 240 KB', 'accessibilityAction', { actionName: 'Next' });

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

it('closes when what it shows is deleted', async () => {
  const { server } = await view('Photo, lake.jpg');

  server.announce(deletedWithFiles(message), 'message.deleted');

  await screen.findByText('That is no longer here.');
  expect(screen.getByText('Message deleted')).toBeOnTheScreen();
});

describe('a video', () => {
  it('starts by itself', async () => {
    await view('Video, ridge.mp4');

    expect(video()).toHaveProp('isPaused', false);
  });

  it('waits at its start once it has ended', async () => {
    await view('Video, ridge.mp4');

    fireEvent(video(), 'end');

    expect(video().props).toMatchObject({ isPaused: true, soughtTo: 0 });
  });

  it('goes on from where it broke off', async () => {
    await view('Video, ridge.mp4');
    fireEvent(video(), 'progress', 7);
    fireEvent(video(), 'error');

    await pressButton('Try again');
    fireEvent(video(), 'load');

    expect(video()).toHaveProp('soughtTo', 7);
  });

  it('gives way to a call, and says why', async () => {
    await joinCall(await view('Video, ridge.mp4'));

    expect(screen.queryByTestId('video')).toBeNull();
    expect(screen.getByText(/Videos can’t play while you’re in voice/)).toBeOnTheScreen();
  });
});
