import { DAY, MINUTE } from '@porchlight/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import type { FakeServer } from '../../../../../dev/standIns/server/FakeServer';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { renderConversation, sendMessage } from '../../../../../dev/testing/app/renderConversation';
import { aDm, aMessage, maya, sam } from '../../../../../dev/testing/fixtures';

const PAGES = '/conversations/:id/messages';

it('opens a link in the browser', async () => {
  const { phone } = await renderConversation({ messages: [aMessage('See example.org/lake')] });
  fireEvent.press(screen.getByText('example.org/lake'));
  expect(phone.device.openedUrls).toEqual(['https://example.org/lake']);
});

it('marks a mention only if it names a member', async () => {
  await renderConversation({ messages: [aMessage('Ask @Theo or @nobody')] });
  expect(screen.getByText('@Theo')).toHaveStyle({ fontFamily: 'Inter-Medium' });
  expect(screen.queryByText('@nobody')).toBeNull();
});

it('holds a mention together among right-to-left words', async () => {
  await renderConversation({ messages: [aMessage('שלום @theo')] });
  expect(screen.getByText('\u200E@theo')).toBeOnTheScreen();
});

it('keeps a system line left to right when it starts with a right-to-left name', async () => {
  await renderConversation({ messages: [aMessage('ليلى joined', { kind: 'system' })] });
  expect(screen.getByText('\u200Eليلى joined')).toBeOnTheScreen();
});

it('turns Today into Yesterday while it is open', async () => {
  const { phone } = await renderConversation({ messages: [aMessage('Hi')] });
  expect(screen.getByText('Today')).toBeOnTheScreen();
  phone.device.clock.shift(DAY);
  await phone.advance(MINUTE);
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

describe('with no messages', () => {
  it('says who can read a room', async () => {
    await renderConversation();
    expect(screen.getByText(/Everyone in Elm Street can read this room/)).toBeOnTheScreen();
  });

  it('says who can read a DM', async () => {
    await renderConversation({ conversations: [aDm([sam, maya])] });
    expect(screen.getByText(/just between you and Maya/)).toBeOnTheScreen();
  });
});

describe('when the messages did not load', () => {
  const prepare = (server: FakeServer) =>
    server.answer('get', PAGES, () => refuse('unavailable', 'The database is away.'));
  const recover = (server: FakeServer) =>
    server.answer('get', PAGES, () => ({
      messages: [aMessage('Hi')],
      hasOlder: false,
      hasNewer: false,
    }));

  it('gives the cause and a way to try again', async () => {
    const { phone } = await renderConversation({ prepare });
    await screen.findByText('The database is away.');
    recover(phone.server);
    await pressButton('Try again');
    expect(await screen.findByText('Hi')).toBeOnTheScreen();
  });

  it('says so offline, and loads them on reconnecting', async () => {
    const { phone } = await renderConversation({ prepare });
    await phone.goOffline();
    await screen.findByText('Not on this phone yet');
    recover(phone.server);
    await phone.goOnline();
    expect(await screen.findByText('Hi')).toBeOnTheScreen();
  });

  it('still shows what the member sends', async () => {
    await renderConversation({ prepare });
    await sendMessage('Anyone?');
    expect(screen.getByText('Anyone?')).toBeOnTheScreen();
  });
});
