import { DAY, type Conversation } from '@porchlight/contract';
import { act, screen } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import { queueMessage } from '../../../../../dev/testing/app/sessions';
import {
  aDm,
  aMessage,
  aRoom,
  general,
  maya,
  sam,
  theo,
} from '../../../../../dev/testing/fixtures';

const BOLD = { fontFamily: 'Inter-Bold' };
const REGULAR = { fontFamily: 'Inter-Regular' };
const trips = aRoom('Trips');

function endingWith(conversation: Conversation, body: string) {
  const lastMessage = aMessage(body, { conversationId: conversation.id });
  return { ...conversation, lastMessage, lastMessageAt: lastMessage.createdAt };
}

const topRoom = () => screen.getAllByText(/^(General|Trips)$/)[0];

describe('a friend’s message', () => {
  it('makes only its room bold', async () => {
    const { server } = await renderApp({ conversations: [general, trips] });
    server.announce(aMessage('Pizza?'));
    await screen.findByText('Maya: Pizza?');
    expect(screen.getByText('General')).toHaveStyle(BOLD);
    expect(screen.getByText('Trips')).toHaveStyle(REGULAR);
  });

  it('is told to a screen reader, which cannot see bold', async () => {
    await renderApp({ conversations: [endingWith(general, 'Pizza?')] });
    expect(screen.getByRole('button', { name: /^General, New messages/ })).toBeVisible();
  });

  it('moves its room to the top', async () => {
    const { server } = await renderApp({ conversations: [endingWith(general, 'Hi'), trips] });
    server.announce(aMessage('Coast?', { conversationId: trips.id }));
    await screen.findByText('Maya: Coast?');
    expect(topRoom()).toHaveTextContent('Trips');
  });
});

describe('an unsent message', () => {
  it('moves its room to the top without making it bold', async () => {
    const phone = await renderApp({ conversations: [endingWith(general, 'Hi'), trips] });
    await queueMessage(phone, 'Hills', trips.id);
    expect(topRoom()).toHaveTextContent('Trips');
    expect(topRoom()).toHaveStyle(REGULAR);
  });

  it('shows as not sent once the server has refused it', async () => {
    const phone = await renderApp();
    phone.server.answer('post', '/conversations/:id/messages', () => refuse('read_only'));
    await queueMessage(phone, 'On my way');
    expect(await screen.findByLabelText('General, Not sent, You: On my way')).toBeVisible();
  });

  it('shows as waiting', async () => {
    await queueMessage(await renderApp(), 'On my way');
    expect(screen.getByLabelText('General, Waiting, You: On my way')).toBeVisible();
  });
});

describe('a preview', () => {
  it('names its sender in a DM with several buddies', async () => {
    await renderApp({ conversations: [endingWith(aDm([theo, sam, maya]), 'Lunch?')] });
    expect(screen.getByLabelText(/^Maya, Theo, .+, Maya: Lunch\?$/)).toBeVisible();
  });

  it.each([
    ['one buddy', aDm([sam, maya])],
    ['one buddy who was removed', { ...aDm([sam]), formerMemberIds: [maya.id] }],
  ])('names no sender in a DM with %s', async (_, dm) => {
    await renderApp({ conversations: [endingWith(dm, 'Found it')] });
    expect(screen.getByText('Found it')).toBeVisible();
  });

  it('says that a new room has no messages', async () => {
    await renderApp();
    expect(screen.getByLabelText('General, No messages yet')).toBeVisible();
  });
});

it('turns a time into Yesterday while it is open', async () => {
  const phone = await renderApp({ conversations: [endingWith(general, 'Hi')] });
  phone.device.clock.shift(DAY);
  await phone.advance(60_000);
  expect(await screen.findByText('Yesterday')).toBeVisible();
});

it('keeps its rooms under an Offline pill', async () => {
  const phone = await renderApp();
  await phone.goOffline();
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('General')).toBeVisible();
});

it('drops that pill when the server is back', async () => {
  const phone = await renderApp();
  await phone.goOffline();
  await phone.goOnline();
  expect(screen.queryByText('Offline')).toBeNull();
});

it('says so when no room is open', async () => {
  await renderApp({ conversations: [{ ...general, archived: true }] });
  expect(screen.getByText('No open rooms')).toBeVisible();
  expect(screen.getByText('Archived')).toBeVisible();
});

describe('the first load', () => {
  it('shows a skeleton', async () => {
    const { runtime, server } = await renderApp({ signedInAs: null });
    server.answer('get', '/conversations', () => new Promise(() => undefined));
    await act(() => runtime.auth.signIn(server.accounts.signIn(sam)));
    expect(await screen.findByRole('progressbar')).toBeVisible();
  });

  it('says why it failed, and can be tried again', async () => {
    const { runtime, server } = await renderApp({ signedInAs: null });
    await server.halt();
    await act(() => runtime.auth.signIn(server.accounts.signIn(sam)));
    expect(await screen.findByText(/Can’t reach the server/)).toBeVisible();

    await server.resume();
    await pressButton('Try again');

    expect(await screen.findByText('General')).toBeVisible();
  });
});
