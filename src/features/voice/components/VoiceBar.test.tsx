import { screen } from '@testing-library/react-native';
import { announceCall } from '../../../../dev/testing/app/calls';
import { renderConversation } from '../../../../dev/testing/app/renderConversation';
import { aRoom, maya, theo } from '../../../../dev/testing/fixtures';

it('names who is in this conversation’s call', async () => {
  const { phone } = await renderConversation();

  await announceCall(phone, [theo, maya]);

  expect(screen.getByText('Theo and Maya are in voice')).toBeVisible();
});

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
