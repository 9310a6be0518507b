import { act, fireEvent, screen } from '@testing-library/react-native';
import { FaultyDisk } from '../../../../dev/standIns/FaultyDisk';
import { fillIn, pressButton } from '../../../../dev/testing/app/forms';
import {
  holdMessage,
  renderConversation,
  sendMessage,
} from '../../../../dev/testing/app/renderConversation';
import { aDm, aMessage, general, sam } from '../../../../dev/testing/fixtures';

const input = () => screen.getByLabelText('Message');

async function tapThreeTimes(name: string) {
  const button = screen.getByRole('button', { name });
  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(button)));
}

describe('Send', () => {
  it('sends once when it is tapped three times', async () => {
    const { phone } = await renderConversation();
    await fillIn({ Message: ' Hello \n' });
    await tapThreeTimes('Send');
    expect(phone.entries).toMatchObject([{ kind: 'send', body: 'Hello' }]);
    expect(input()).toHaveDisplayValue('');
  });

  it.each([
    ['white space', ' \n '],
    ['an invisible character', '\u200B'],
  ])('is off while there is only %s', async (_, text) => {
    await renderConversation();
    await fillIn({ Message: text });
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps the text, and says why, when the phone cannot save it', async () => {
    const { phone } = await renderConversation();
    new FaultyDisk(phone.device).isFull = true;
    await sendMessage('Hello');
    expect(await screen.findByText(/Check that it has free space/)).toBeOnTheScreen();
    expect(input()).toHaveDisplayValue('Hello');
  });
});

describe('a long text', () => {
  it('has its last characters counted down, an emoji being one', async () => {
    await renderConversation();
    await fillIn({ Message: '🌊'.repeat(3990) });
    expect(screen.getByText('10 characters left')).toBeOnTheScreen();
  });

  it('is kept whole past the limit, and refused', async () => {
    await renderConversation();
    await fillIn({ Message: 'a'.repeat(5200) });
    expect(screen.getByRole('alert')).toHaveTextContent(/1,200 characters too long/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(input()).toHaveDisplayValue('a'.repeat(5200));
  });
});

it('completes a mention from the suggestions', async () => {
  await renderConversation();
  await fillIn({ Message: 'Ask @th' });
  await pressButton('Mention Theo, @theo');
  expect(input()).toHaveProp('value', 'Ask @theo ');
});

describe('an edit begun over a draft', () => {
  async function editOverDraft() {
    const messages = [aMessage('When?'), aMessage('At nine', { senderId: sam.id })];
    const { phone } = await renderConversation({ messages });
    await fillIn({ Message: 'Half a thought' });
    await holdMessage('At nine');
    await pressButton('Edit');
    await screen.findByDisplayValue('At nine');
    await fillIn({ Message: 'At ten' });
    return phone;
  }

  it('gives the draft back when it is cancelled', async () => {
    await editOverDraft();
    await pressButton('Cancel edit');
    expect(input()).toHaveDisplayValue('Half a thought');
  });

  it('gives the draft back unsent, however often Save is tapped', async () => {
    const phone = await editOverDraft();
    await tapThreeTimes('Save edit');
    expect(phone.entries).toMatchObject([{ kind: 'edit', body: 'At ten' }]);
    expect(input()).toHaveDisplayValue('Half a thought');
  });

  it('is not dropped for a reply without asking', async () => {
    await editOverDraft();
    await holdMessage('When?');
    await pressButton('Reply');
    expect(await screen.findByText('Discard your edit?')).toBeOnTheScreen();
  });
});

it.each([
  ['an archived room', { ...general, archived: true }, /This room is archived/],
  ['a DM that the others have left', aDm([sam]), /Everyone else has left/],
])('gives way to the reason in %s', async (_, conversation, reason) => {
  await renderConversation({ conversations: [conversation] });
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
