import type { Message } from '@porchlight/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { hushZoomWarnings, serveMedia } from '../../../../../dev/testing/app/media';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import { aRoom, general } from '../../../../../dev/testing/fixtures';
import {
  aClip,
  aMessageWith,
  aPhoto,
  deletedWithFiles,
} from '../../../../../dev/testing/mediaFixtures';

const trips = aRoom('Trips');
const dunes = aMessageWith([aPhoto('dunes.jpg')], {
  conversationId: trips.id,
  createdAt: '2026-12-20T12:00:00.000Z',
});
const clip = aMessageWith([aClip()]);
const DUNES = 'Photo, dunes.jpg, Maya';
const CLIP = 'Voice message, 0:42, Maya';

beforeAll(hushZoomWarnings);

async function openMedia(messages: Message[] | 'unanswered' = [dunes, clip]) {
  const phone = await renderApp({
    conversations: [general, trips],
    messages: [dunes],
    prepare: (server) => {
      if (messages !== 'unanswered') serveMedia(server, messages);
    },
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Media' }));
  return phone;
}

async function expectTiles(...labels: string[]) {
  const tiles = () => screen.queryAllByLabelText(/^(Photo|Voice message), .*, Maya$/);
  await waitFor(() => expect(tiles().map(({ props }) => props.accessibilityLabel)).toEqual(labels));
}

it('shows everything under its month, newest first', async () => {
  await openMedia();

  await expectTiles(CLIP, DUNES);
  expect(screen.getByText('January')).toBeOnTheScreen();
  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

it('filters by conversation', async () => {
  await openMedia();

  await pressButton('Show media from: Everywhere');
  fireEvent.press(await screen.findByRole('radio', { name: /Trips/ }));

  await expectTiles(DUNES);
});

it('filters by type', async () => {
  await openMedia();

  await pressButton('Voice');

  await expectTiles(CLIP);
});

it('offers a way out of a filter that finds nothing', async () => {
  await openMedia();
  await pressButton('Videos');
  await screen.findByText('No videos yet');

  await pressButton('Show everything');

  await expectTiles(CLIP, DUNES);
});

it('puts an arrival first', async () => {
  const { server } = await openMedia();
  await expectTiles(CLIP, DUNES);

  server.announce(aMessageWith([aPhoto('new.jpg')]));

  await expectTiles('Photo, new.jpg, Maya', CLIP, DUNES);
});

it('drops what is deleted', async () => {
  const { server } = await openMedia();
  await expectTiles(CLIP, DUNES);

  server.announce(deletedWithFiles(clip), 'message.deleted');

  await expectTiles(DUNES);
});

it('filters what the phone has while offline', async () => {
  const phone = await openMedia();
  await expectTiles(CLIP, DUNES);
  await phone.goOffline();

  await pressButton('Photos');

  await expectTiles(DUNES);
  expect(screen.getByText(/^Offline\. This is what/)).toBeOnTheScreen();
});

it('knows offline that a filter finds nothing, if the phone has the whole list', async () => {
  const phone = await openMedia();
  await expectTiles(CLIP, DUNES);
  await phone.goOffline();

  await pressButton('Videos');

  expect(screen.getByText('No videos yet')).toBeOnTheScreen();
});

it('says why it did not load, and tries again', async () => {
  const { server } = await openMedia('unanswered');
  await screen.findByText('That didn’t load');

  serveMedia(server, [clip]);
  await pressButton('Try again');

  await expectTiles(CLIP);
});

it('leads through the viewer to an item’s conversation', async () => {
  await openMedia();

  await pressButton(DUNES);
  await pressButton('Open in conversation');

  expect(await screen.findByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});
