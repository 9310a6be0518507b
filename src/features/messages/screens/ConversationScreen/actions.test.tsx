import { LIMITS } from '@porchlight/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { fireOn, serveMedia } from '../../../../../dev/testing/app/media';
import {
  holdMessage,
  renderConversation,
  sendMessage,
} from '../../../../../dev/testing/app/renderConversation';
import { aMessage, deleted, general, sam, theo } from '../../../../../dev/testing/fixtures';
import { aClip, aMessageWith } from '../../../../../dev/testing/mediaFixtures';

const mayas = aMessage('Lake?', { reactions: [{ emoji: '🌊', userIds: [theo.id] }] });
const own = aMessage('Yes', { senderId: sam.id });
const messages = [mayas, own];

const offered = () =>
  ['More emoji', 'Reply', 'Copy text', 'Who reacted', 'Edit', 'Delete'].filter((name) =>
    screen.queryByRole('button', { name }),
  );

describe('a long press offers', () => {
  it('no edit or delete on a friend’s message', async () => {
    await renderConversation({ messages });
    await holdMessage('Lake?');
    expect(offered()).toEqual(['More emoji', 'Reply', 'Copy text', 'Who reacted']);
  });

  it('no reply or reaction on a pending message', async () => {
    await renderConversation();
    await sendMessage('Soon');
    await holdMessage('Soon');
    expect(offered()).toEqual(['Copy text', 'Edit', 'Delete']);
  });

  it('only copying and deleting in an archived room', async () => {
    await renderConversation({ messages, conversations: [{ ...general, archived: true }] });
    await holdMessage('Yes');
    expect(offered()).toEqual(['Copy text', 'Delete']);
  });

  it('nothing more once the message is deleted under the open sheet', async () => {
    const { phone } = await renderConversation({ messages });
    await holdMessage('Lake?');
    phone.server.announce({ ...deleted(mayas), reactions: [] }, 'message.deleted');
    await waitFor(() => expect(screen.queryAllByText('Lake?')).toHaveLength(0));
    expect(offered()).toEqual([]);
  });
});

it('copies a message’s text', async () => {
  const { phone } = await renderConversation({ messages });
  await holdMessage('Lake?');
  await pressButton('Copy text');
  expect(phone.device.copiedTexts).toEqual(['Lake?']);
});

it('deletes a message only after asking', async () => {
  const { phone } = await renderConversation({ messages });
  await holdMessage('Yes');
  await pressButton('Delete');
  await screen.findByText('Delete this message?');
  expect(phone.entries).toEqual([]);
  await pressButton('Delete');
  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
});

async function deleteMessageWithButton(label: string) {
  await fireOn(label, 'longPress');
  await pressButton('Delete');
  await screen.findByText('Delete this message?');
  await pressButton('Delete');
  await screen.findByText('Message deleted');
}

it('silences a voice message as it is deleted, without waiting for the server', async () => {
  const { phone } = await renderConversation({
    messages: [aMessageWith([aClip()], { kind: 'voice', senderId: sam.id })],
    prepare: (server) => serveMedia(server),
  });
  await pressButton('Play voice message');
  await screen.findByRole('button', { name: 'Pause', busy: false });
  await deleteMessageWithButton('Pause');
  expect(phone.device.player.isPlaying).toBe(false);
});

it('lets a voice message play on while another is deleted', async () => {
  const { phone } = await renderConversation({
    messages: [
      aMessageWith([aClip()], { kind: 'voice', senderId: sam.id }),
      aMessageWith([aClip()], { kind: 'voice' }),
    ],
    prepare: (server) => serveMedia(server),
  });
  await pressButton('Play voice message');
  await screen.findByRole('button', { name: 'Pause', busy: false });
  await deleteMessageWithButton('Play voice message');
  expect(phone.device.player.isPlaying).toBe(true);
});

describe('a screen reader', () => {
  const perform = async (actionName: string) =>
    fireEvent(await screen.findByLabelText(/^Maya, .*: Lake\?/), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

  it('replies without a swipe', async () => {
    const { phone } = await renderConversation({ messages });
    await perform('Reply');
    await sendMessage('Which one?');
    expect(phone.entries).toMatchObject([{ body: 'Which one?', replyTo: { id: mayas.id } }]);
  });

  it('opens the sheet without a long press', async () => {
    await renderConversation({ messages });
    await perform('Reactions and more');
    expect(await screen.findByRole('button', { name: 'Copy text' })).toBeOnTheScreen();
  });
});

describe('a reaction', () => {
  it('is added by tapping its chip', async () => {
    await renderConversation({ messages });
    await pressButton('🌊, 1 person');
    expect(screen.getByRole('button', { name: '🌊, 2 people' })).toBeSelected();
  });

  it('is taken back by a second tap', async () => {
    await renderConversation({ messages });
    await pressButton('🌊, 1 person');
    await pressButton('🌊, 2 people');
    expect(screen.getByRole('button', { name: '🌊, 1 person' })).not.toBeSelected();
  });

  it('can be any emoji of the full picker', async () => {
    const { phone } = await renderConversation({ messages });
    await holdMessage('Lake?');
    await pressButton('More emoji');
    await pressButton('grinning face');
    expect(phone.entries).toMatchObject([{ kind: 'react', emoji: '😀', isOn: true }]);
  });

  it('gives a haptic, as does the long press before it', async () => {
    const { phone } = await renderConversation({ messages });
    await holdMessage('Lake?');
    await pressButton('React with 👍');
    expect(phone.device.hapticCount()).toBe(2);
  });

  it('is listed with its member under Who reacted', async () => {
    await renderConversation({ messages });
    await holdMessage('Lake?');
    await pressButton('Who reacted');
    expect(screen.getByText('Theo')).toBeOnTheScreen();
  });

  it('is refused at once when the message holds all that it can', async () => {
    const reactions = Array.from({ length: LIMITS.reactionsPerMessage }, (_, index) => ({
      emoji: String.fromCodePoint('🍅'.codePointAt(0)! + index),
      userIds: [theo.id],
    }));
    const { phone } = await renderConversation({ messages: [aMessage('Fruit?', { reactions })] });
    await holdMessage('Fruit?');
    await pressButton('React with 👍');
    expect(await screen.findByText(/20 different reactions at most/)).toBeOnTheScreen();
    expect(phone.entries).toEqual([]);
  });
});
