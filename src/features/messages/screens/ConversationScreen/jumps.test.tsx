import type { Message } from '@porchlight/contract';
import { act, screen } from '@testing-library/react-native';
import type { FakeServer } from '../../../../../dev/standIns/server/FakeServer';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { renderConversation, sendMessage } from '../../../../../dev/testing/app/renderConversation';
import { aMessage, aReplyTo, general } from '../../../../../dev/testing/fixtures';
import { HIGHLIGHT_MILLISECONDS } from '../../services/Jumps';

const PAGES = '/conversations/:id/messages';
const QUOTE = 'In reply to Maya: Long ago';

const old = aMessage('Long ago');
const oldPage = { messages: [old, aMessage('Soon after')], hasOlder: false, hasNewer: true };
const recent = [aMessage('Lately'), aReplyTo(old, 'Remember?')] as const;
const newestPage = { messages: recent, hasOlder: true, hasNewer: false };

/** The pages between the two never load. */
function prepare(server: FakeServer) {
  server.answer('get', PAGES, ({ query }) => {
    if (query.before || query.after) refuse('unavailable');
    return query.around ? oldPage : newestPage;
  });
}

const highlightOf = ({ id }: Message) => `highlight-${id}`;

describe('tapping a quote', () => {
  it('shows its message among its neighbours', async () => {
    await renderConversation({ prepare });
    await pressButton(QUOTE);
    expect(await screen.findByText('Soon after')).toBeOnTheScreen();
  });

  it('highlights its message for a while', async () => {
    const { phone } = await renderConversation({ prepare });
    await pressButton(QUOTE);
    await screen.findByTestId(highlightOf(old));
    await phone.advance(HIGHLIGHT_MILLISECONDS);
    expect(screen.queryByTestId(highlightOf(old))).toBeNull();
  });

  it('says why it cannot go there offline', async () => {
    const { phone } = await renderConversation({ prepare });
    await phone.goOffline();
    await pressButton(QUOTE);
    expect(await screen.findByText(/That message isn’t on this phone/)).toBeOnTheScreen();
  });

  it('gives way to a message that is sent before the page arrives', async () => {
    const { phone } = await renderConversation({ prepare });
    const asked = new Promise<(page: object) => void>((hold) =>
      phone.server.answer('get', PAGES, ({ query }) =>
        query.around ? new Promise(hold) : refuse('unavailable'),
      ),
    );
    await pressButton(QUOTE);
    await sendMessage('Never mind');
    await act(async () => (await asked)(oldPage));
    await phone.untilLoaded();
    expect(screen.getByText('Never mind')).toBeOnTheScreen();
  });
});

describe('the route’s message', () => {
  it('is where the screen opens', async () => {
    await renderConversation({ prepare }, old.id);
    expect(await screen.findByTestId(highlightOf(old))).toBeOnTheScreen();
  });

  it('is left for the newest when the member sends one', async () => {
    await renderConversation({ prepare }, old.id);
    await screen.findByTestId(highlightOf(old));
    await sendMessage('Good times');
    expect(await screen.findByText('Remember?')).toBeOnTheScreen();
  });

  it('is followed on an open screen, offline too if the phone has it', async () => {
    const { navigation, phone } = await renderConversation({ prepare });
    await phone.goOffline();
    const params = { conversationId: general.id, messageId: recent[1].id };
    await act(async () => navigation.navigate('Conversation', params));
    expect(await screen.findByTestId(highlightOf(recent[1]))).toBeOnTheScreen();
  });

  it('gives way to the newest, with a word, if it is gone', async () => {
    await renderConversation({ prepare }, aMessage('Erased').id);
    expect(await screen.findByText('That message is no longer here.')).toBeOnTheScreen();
    expect(await screen.findByText('Remember?')).toBeOnTheScreen();
  });
});

describe('an older page that failed', () => {
  async function failThenRecover() {
    const { phone } = await renderConversation({ prepare });
    await screen.findByText('Older messages didn’t load.');
    phone.server.answer('get', PAGES, () => oldPage);
    return phone;
  }

  it('loads on Try again', async () => {
    await failThenRecover();
    await pressButton('Try again');
    expect(await screen.findByText('Soon after')).toBeOnTheScreen();
  });

  it('loads by itself on reconnecting', async () => {
    const phone = await failThenRecover();
    await phone.goOffline();
    await phone.goOnline();
    expect(await screen.findByText('Soon after')).toBeOnTheScreen();
  });
});
