import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { announceCall } from '../../../../dev/testing/app/calls';
import { renderConversation } from '../../../../dev/testing/app/renderConversation';
import { aRoom, maya, theo } from '../../../../dev/testing/fixtures';
import { AvatarStack } from '../../../shared/components';
import { VoiceBar } from './VoiceBar';

afterEach(() => void jest.restoreAllMocks());

it('names who is in this conversation’s call', async () => {
  const { phone } = await renderConversation();

  await announceCall(phone, [theo, maya]);

  expect(screen.getByText('Theo and Maya are in voice')).toBeVisible();
});

it.each([
  [1, 1],
  [2, 0],
])(
  'with text at %i times its size on a small phone, has %i rows of faces',
  async (fontScale, rows) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 568, scale: 2, fontScale });
    const { phone } = await renderConversation();

    await announceCall(phone, [theo, maya]);

    expect(screen.UNSAFE_getByType(VoiceBar).findAllByType(AvatarStack)).toHaveLength(rows);
  },
);

it('takes no notice of a call elsewhere', async () => {
  const { phone } = await renderConversation();

  await announceCall(phone, [theo], { conversationId: aRoom('Trips').id });

  expect(screen.getByText('Nobody is in voice')).toBeVisible();
});

it('disables Join offline, and says so on the button', async () => {
  const { phone } = await renderConversation();

  await phone.goOffline();

  const button = screen.getByRole('button', { name: 'Voice is offline' });
  expect(button).toBeDisabled();
  expect(button).toHaveTextContent('Offline');
});

it('offers no voice in an archived room', async () => {
  await renderConversation({ conversations: [aRoom('Moving day', { archived: true })] });

  await screen.findByRole('heading', { name: 'Moving day' });
  expect(screen.queryByText('Join')).toBeNull();
});
