import type { MediaPage, Message } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { heldAnswer } from '../../../../dev/testing/app/heldAnswer';
import { serveMedia } from '../../../../dev/testing/app/media';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';
import { changed } from '../../../../dev/testing/fixtures';
import {
  aFile,
  aMessageWith,
  aPhoto,
  deletedWithFiles,
} from '../../../../dev/testing/mediaFixtures';
import { itemsOf, type MediaFilter } from './mediaList';

const many = Array.from({ length: 130 }, (_, index) => aMessageWith([aPhoto(`${index}`)]));
const newestFirst = many.map((_, index) => `${129 - index}`);

function open({ services }: TestPhone, filter: MediaFilter = {}) {
  return services.client.cache.queries.query(services.media.gallery.query(filter));
}

function namesIn({ services }: TestPhone, filter: MediaFilter = {}) {
  const { queryKey } = services.media.gallery.query(filter);
  const list = services.client.cache.queries.getQueryData<MediaPage>(queryKey);
  return list?.items.map(({ fileName }) => fileName);
}

async function startWith(messages: Message[]) {
  const phone = await startPhone({ prepare: (server) => serveMedia(server, messages) });
  await open(phone);
  return phone;
}

test('the first page is fetched before Media is opened, so that it is there offline', async () => {
  const messages = [aMessageWith([aPhoto('lake')])];

  const phone = await startPhone({ prepare: (server) => serveMedia(server, messages) });

  await waitFor(() => expect(namesIn(phone)).toEqual(['lake']));
});

test('an arrival leads each list that it matches, once and in its own order', async () => {
  const phone = await startWith([aMessageWith([aPhoto('old')])]);
  await open(phone, { type: 'file' });
  const arrival = aMessageWith([aPhoto('new'), aFile('tickets')]);

  phone.services.history.receive([arrival, arrival]);

  expect(namesIn(phone)).toEqual(['new', 'tickets', 'old']);
  expect(namesIn(phone, { type: 'file' })).toEqual(['tickets']);
});

test('a change to a message past the end of the list leaves no gap', async () => {
  const phone = await startWith(many);

  phone.services.history.receive([changed(many[0]!, { body: 'Edited' })]);
  await phone.services.media.gallery.loadMore({});

  expect(namesIn(phone)).toEqual(newestFirst.slice(0, 120));
});

test('a page that was on its way does not bring back what was deleted meanwhile', async () => {
  const phone = await startPhone();
  const message = aMessageWith([aPhoto('oops')]);
  const page = heldAnswer();
  phone.server.answer('get', '/media', page.respond);
  const opening = open(phone, { type: 'photo' });

  phone.services.history.receive([deletedWithFiles(message)]);
  page.release({ items: itemsOf(message), nextCursor: null });
  await opening;

  expect(namesIn(phone, { type: 'photo' })).toEqual([]);
});

test('the first page outlasts a restart, and paging goes on from it', async () => {
  const phone = await startWith(many);
  await phone.services.media.gallery.loadMore({});
  await phone.services.client.cache.save();

  await phone.restart();
  expect(namesIn(phone)).toEqual(newestFirst.slice(0, 60));

  await phone.services.media.gallery.loadMore({});
  expect(namesIn(phone)).toEqual(newestFirst.slice(0, 120));
});
