import { DAY, HOUR, toTime } from '@porchlight/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderConversation } from '../../../../../dev/testing/app/renderConversation';
import type { TestPhone } from '../../../../../dev/testing/app/TestPhone';
import { general } from '../../../../../dev/testing/fixtures';

const FILLED = { Question: ' Where in May? ', 'Option 1': 'Coast', 'Option 2': 'Hills' };

async function openComposer(fields: Record<string, string> = FILLED) {
  const { phone, navigation } = await renderConversation();
  await screen.findByText('Nothing here yet');
  act(() => navigation.navigate('PollComposer', { conversationId: general.id }));
  await fillIn(fields);
  return phone;
}

const untilGone = (text: string) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

async function chooseClosing(preset: RegExp) {
  await pressButton(/^Closes/);
  await pressButton(preset);
  await untilGone('When does it close?');
}

async function pickTime(time: number) {
  await pressButton(/^Closes/);
  await pressButton('Pick a date and time');
  fireEvent(screen.getByLabelText('Date and time'), 'change', new Date(time));
}

async function post() {
  await pressButton('Post poll');
  await untilGone('New poll');
}

const faultOn = (label: string) => screen.getByLabelText(label).props.accessibilityHint;

const pollsIn = ({ entries }: TestPhone) =>
  entries.filter((entry) => entry.kind === 'send').map(({ poll }) => poll);

it('posts what was typed through the outbox', async () => {
  const phone = await openComposer();

  await post();

  expect(pollsIn(phone)).toEqual([
    { question: 'Where in May?', options: ['Coast', 'Hills'], multi: false, closesAt: null },
  ]);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('closes the gap when an option is removed', async () => {
  const phone = await openComposer();
  await pressButton('Add an option');
  await fillIn({ 'Option 3': 'Home' });

  await pressButton('Remove Option 2');
  await post();

  expect(pollsIn(phone)).toMatchObject([{ options: ['Coast', 'Home'] }]);
});

it('can allow several choices', async () => {
  const phone = await openComposer();

  fireEvent.press(screen.getByRole('switch', { name: 'Allow several choices' }));
  await post();

  expect(pollsIn(phone)).toMatchObject([{ multi: true }]);
});

it('puts each fault on its field', async () => {
  const phone = await openComposer({ 'Option 2': 'a'.repeat(101) });

  await pressButton('Post poll');

  expect(['Question', 'Option 1', 'Option 2'].map(faultOn)).toEqual([
    'Enter a question.',
    'Enter an option.',
    'Use at most 100 characters.',
  ]);
  expect(pollsIn(phone)).toEqual([]);
});

it('clears the fault on a repeated option when the other one changes', async () => {
  await openComposer({ ...FILLED, 'Option 2': 'coast' });
  await pressButton('Post poll');
  expect(faultOn('Option 2')).toBe('This option is there already.');

  await fillIn({ 'Option 1': 'Hills' });

  expect(faultOn('Option 2')).toBeUndefined();
});

it('keeps at least 2 options', async () => {
  await openComposer();

  expect(screen.queryByLabelText(/^Remove/)).toBeNull();
});

it('takes at most 10 options', async () => {
  await openComposer();

  for (let added = 0; added < 8; added += 1) await pressButton('Add an option');

  expect(screen.getByText('A poll has at most 10 options.')).toBeOnTheScreen();
  expect(screen.queryByText('Add an option')).toBeNull();
});

it('takes a picked time', async () => {
  const phone = await openComposer();
  const tomorrow = phone.device.clock.now() + DAY;

  await pickTime(tomorrow);
  await pressButton('Set time');
  await screen.findByText(/^tomorrow/);
  await post();

  expect(pollsIn(phone)).toMatchObject([{ closesAt: toTime(tomorrow) }]);
});

it('takes no picked time in the past', async () => {
  const phone = await openComposer();

  await pickTime(phone.device.clock.now() - HOUR);

  expect(screen.getByRole('button', { name: 'Set time' })).toBeDisabled();
});

it('refuses a time that passed while the form was open', async () => {
  const phone = await openComposer();
  await chooseClosing(/^In an hour/);
  phone.device.clock.shift(HOUR);

  await pressButton('Post poll');

  expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
});

it('keeps what was typed if the member thinks better of closing', async () => {
  await openComposer();

  await pressButton('Close');
  await pressButton('Keep editing');
  await untilGone('Discard this poll?');

  expect(await screen.findByDisplayValue('Coast')).toBeOnTheScreen();
});

it('closes once the member agrees to lose what was typed', async () => {
  await openComposer();

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

it('reopens a poll whose time passed in the outbox, and posts it with a new one', async () => {
  const phone = await openComposer();
  const path = '/conversations/:id/messages';
  phone.server.answer('post', path, () => refuse('invalid', 'Its time has passed.'));
  await chooseClosing(/^In an hour/);
  await post();
  await screen.findByText('Not sent. Its time has passed.');
  phone.server.answerWithPage('post', path, 502);

  await pressButton('Edit poll');
  await chooseClosing(/^When you close it/);
  await post();

  expect(phone.entries.filter(({ kind }) => kind === 'send')).toMatchObject([
    {
      failure: null,
      poll: { question: 'Where in May?', options: ['Coast', 'Hills'], closesAt: null },
    },
  ]);
});
