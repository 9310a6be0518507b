import { NO_STATUS, toTime } from '@porchlight/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, pressButton } from '../../../../dev/testing/app/forms';
import { aPresence, pressTab, renderBuddies } from '../../../../dev/testing/app/people';
import type { TestPhone } from '../../../../dev/testing/app/TestPhone';
import { sam } from '../../../../dev/testing/fixtures';

let phone: TestPhone;

beforeEach(async () => {
  phone = await renderBuddies([
    aPresence(sam, { status: { ...NO_STATUS, emoji: '🍞', text: 'Baking' } }),
  ]);
  phone.server.answer('put', '/status', ({ body }) =>
    aPresence(sam, { status: { ...body, updatedAt: toTime(0) } }),
  );
  await pressButton('My status, 🍞 Baking');
});

const findCard = (name: string) => screen.findByRole('button', { name });

it('saves the mode and the text, and shows them at once', async () => {
  await pressTab('Away');
  await fillIn({ Status: ' Napping ' });
  await pressButton('Save');

  expect(await findCard('My status · Away, 🍞 Napping')).toBeVisible();
});

it('clears the text and the emoji', async () => {
  await pressButton('Clear');

  expect(await screen.findByText('Set a status')).toBeVisible();
});

it('keeps what was typed while the emoji is changed', async () => {
  await fillIn({ Status: 'Napping' });
  await pressButton('Change the emoji, 🍞');
  await pressButton('Remove 🍞');
  await pressButton('Save');

  expect(await findCard('My status, Napping')).toBeVisible();
});

it('keeps what was typed when the sheet is dismissed', async () => {
  await fillIn({ Status: 'Napping' });
  await pressButton('Dismiss');
  await waitFor(() => expect(screen.queryAllByLabelText('Status').length).toBe(0));

  await pressButton('My status, 🍞 Baking');

  expect(await screen.findByLabelText('Status')).toHaveDisplayValue('Napping');
});

it('refuses more than 80 characters beside the field', async () => {
  await fillIn({ Status: 'a'.repeat(81) });
  await pressButton('Save');

  expect(await screen.findByText('Use at most 80 characters.')).toBeVisible();
  expect(phone.server.bodiesSent('put', '/status')).toEqual([]);
});

it('shows why a save failed, and keeps the text', async () => {
  phone.server.answerWithPage('put', '/status', 502);
  await fillIn({ Status: 'Napping' });
  await pressButton('Save');

  expect(await screen.findByText(/^The server isn’t answering/)).toBeVisible();
  expect(screen.getByLabelText('Status')).toHaveDisplayValue('Napping');
});
