import { DAY } from '@porchlight/contract';
import { act, screen } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { renderConversation, sendMessage } from '../../../../../dev/testing/app/renderConversation';
import { aMessage, general, sam } from '../../../../../dev/testing/fixtures';

describe('a message that was pending for 24 hours', () => {
  async function letItFail() {
    const { phone } = await renderConversation();
    await phone.goOffline();
    await sendMessage('No signal');
    await screen.findByText('Pending');
    phone.device.clock.shift(DAY);
    await phone.goOnline();
    await screen.findByText('Not sent after 24 hours');
    return phone;
  }

  it('is sent by Retry', async () => {
    const phone = await letItFail();
    phone.server.answer('post', '/conversations/:id/messages', ({ body }) =>
      aMessage(body.body, { id: body.id, senderId: sam.id }),
    );
    await pressButton('Retry');
    await phone.untilSent();
    expect(phone.cachedTexts()).toEqual(['No signal']);
  });

  it('is dropped by Delete, which asks first', async () => {
    await letItFail();
    await pressButton('Delete');
    await screen.findByText(/It won’t be sent/);
    await pressButton('Delete');
    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });
});

describe('a change that the server refused', () => {
  const own = aMessage('At nine', { senderId: sam.id });
  const target = { conversationId: general.id, messageId: own.id };

  it('keeps an edit’s text, with the reason, until it is discarded', async () => {
    const { phone } = await renderConversation({ messages: [own] });
    phone.server.answer('patch', '/messages/:id', () => refuse('too_late', 'It is too late.'));
    await act(() => phone.services.outbox.add({ kind: 'edit', ...target, body: 'At ten' }));
    await screen.findByText('Edit not saved. It is too late.');
    expect(screen.getByText('At ten')).toBeOnTheScreen();
    await pressButton('Discard edit');
    expect(screen.getByText('At nine')).toBeOnTheScreen();
  });

  it('shows a message that was not deleted again, and lets the member keep it', async () => {
    const { phone } = await renderConversation({ messages: [own] });
    phone.server.answer('delete', '/messages/:id', () => refuse('forbidden', 'Not now.'));
    await act(() => phone.services.outbox.add({ kind: 'delete', ...target }));
    await screen.findByText('Not deleted. Not now.');
    await pressButton('Keep message');
    expect(screen.getByText('At nine')).toBeOnTheScreen();
    expect(phone.entries).toEqual([]);
  });
});
