import type { Message } from '@porchlight/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import type { TestPhone } from '../../../../../dev/testing/app/TestPhone';
import { aDm, aMessage, deleted, general, maya, sam } from '../../../../../dev/testing/fixtures';
import { TYPING_PAUSE } from '../../services/Searcher';

const dm = aDm([sam, maya]);
const inRoom = aMessage('Pizza tonight?');
let phone: TestPhone;

beforeEach(async () => {
  phone = await renderApp({ conversations: [general, dm], messages: [inRoom] });
});

const lastQuery = () =>
  phone.server.requests.filter(({ path }) => path === '/search').at(-1)?.query;

function answerWith(...messages: Message[]) {
  phone.server.answer('get', '/search', () => ({ messages, hasMore: false }));
}

async function type(query: string) {
  await fillIn({ 'Search messages': query });
  await phone.advance(TYPING_PAUSE);
}

async function searchInTab(query: string) {
  fireEvent.press(await screen.findByRole('tab', { name: 'Search' }));
  await type(query);
}

it('says who wrote each result, and where', async () => {
  const conversationId = dm.id;
  answerWith(
    aMessage('My pizza', { conversationId, senderId: sam.id }),
    aMessage('Your pizza', { conversationId }),
    inRoom,
  );

  await searchInTab('pizza');

  expect(await screen.findByLabelText(/^You to Maya, .*: My pizza$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Maya to you, .*: Your pizza$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Maya in General, .*: Pizza tonight\?$/)).toBeOnTheScreen();
});

it('takes a result away when its message is deleted', async () => {
  answerWith(inRoom);
  await searchInTab('pizza');
  await screen.findByText('Pizza tonight?');

  phone.server.announce(deleted(inRoom), 'message.deleted');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it.each([
  ['one character', ' p ', /at least 2 characters/],
  ['201 characters', 'p'.repeat(201), /at most 200 characters/],
])('explains why it does not search for %s', async (_, query, explanation) => {
  await searchInTab(query);

  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

it('opens from a conversation with that filter, and adds the others', async () => {
  answerWith();
  fireEvent.press(await screen.findByText('General'));
  await pressButton('Search this conversation');
  await pressButton('Has file');
  await pressButton('Sent by: Anyone');
  fireEvent.press(await screen.findByRole('radio', { name: /^Maya/ }));
  await screen.findByLabelText('Sent by: Maya');

  await type('pizza');

  await screen.findByText('Nothing matches with these filters.');
  expect(lastQuery()).toEqual({
    q: 'pizza',
    conversationId: general.id,
    senderId: maya.id,
    hasAttachment: 'true',
  });
});

describe('while offline', () => {
  beforeEach(async () => {
    answerWith(inRoom);
    await searchInTab('pizza');
    await screen.findByText('Pizza tonight?');
    await phone.goOffline();
  });

  it('is disabled', () => {
    expect(screen.getByRole('heading', { name: 'Offline' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Search messages')).toBeDisabled();
  });

  it('searches again once back', async () => {
    await phone.goOnline();
    await phone.advance(TYPING_PAUSE);

    expect(await screen.findByText('Pizza tonight?')).toBeOnTheScreen();
  });
});

it('offers another try when a search fails', async () => {
  await searchInTab('pizza');
  await screen.findByText('That search didn’t work');
  answerWith(inRoom);

  await pressButton('Try again');

  expect(await screen.findByText('Pizza tonight?')).toBeOnTheScreen();
});
