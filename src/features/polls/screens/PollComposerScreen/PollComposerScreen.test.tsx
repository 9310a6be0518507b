import { DAY, HOUR, toTime } from '@porchlight/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderConversation } from '../../../../../dev/testing/app/renderConversation';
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

async function post() {
  await pressButton('Post poll');
  await untilGone('New poll');
}

const faultOn = (label: string) => screen.getByLabelText(label).props.accessibilityHint;

it('posts through the outbox, and returns to the conversation', async () => {
  const phone = await openComposer();
  await pressButton('Add an option');
  await fillIn({ 'Option 3': 'Home' });
  await pressButton('Remove Option 2');
  fireEvent.press(screen.getByRole('switch', { name: 'Allow several choices' }));

  await post();

  const poll = {
    question: 'Where in May?',
    options: ['Coast', 'Home'],
    multi: true,
    closesAt: null,
  };
  expect(phone.entries).toMatchObject([{ kind: 'send', poll }]);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('puts each fault on its field', async () => {
  const phone = await openComposer({ 'Option 2': 'a'.repeat(101) });

  await pressButton('Post poll');

  expect(['Question', 'Option 1', 'Option 2'].map(faultOn)).toEqual([
    'Enter a question.',
    'Enter an option.',
    'Use at most 100 characters.',
  ]);
  expect(phone.entries).toEqual([]);
});

it('clears the fault on a repeated option when the other one changes', async () => {
  await openComposer({ ...FILLED, 'Option 2': 'coast' });
  await pressButton('Post poll');
  expect(faultOn('Option 2')).toBe('This option is there already.');

  await fillIn({ 'Option 1': 'Hills' });

  expect(faultOn('Option 2')).toBeUndefined();
});

it('keeps between 2 and 10 options', async () => {
  await openComposer();
  expect(screen.queryByLabelText(/^Remove/)).toBeNull();

  for (let added = 0; added < 8; added += 1) await pressButton('Add an option');

  expect(screen.getByText('A poll has at most 10 options.')).toBeOnTheScreen();
  expect(screen.queryByText('Add an option')).toBeNull();
});

it('takes a picked time only if it is in the future', async () => {
  const phone = await openComposer();
  const now = phone.device.clock.now();
  await pressButton(/^Closes/);
  await pressButton('Pick a date and time');

  fireEvent(screen.getByLabelText('Date and time'), 'change', new Date(now - HOUR));
  expect(screen.getByRole('button', { name: 'Set time' })).toBeDisabled();

  fireEvent(screen.getByLabelText('Date and time'), 'change', new Date(now + DAY));
  await pressButton('Set time');
  await screen.findByText(/^tomorrow/);
  await post();
  expect(phone.entries).toMatchObject([{ poll: { closesAt: toTime(now + DAY) } }]);
});

it('refuses a time that passed while the form was open', async () => {
  const phone = await openComposer();
  await chooseClosing(/^In an hour/);
  phone.device.clock.shift(HOUR);

  await pressButton('Post poll');

  expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
});

it('asks before it drops what was typed', async () => {
  await openComposer();

  await pressButton('Close');
  await pressButton('Keep editing');
  await untilGone('Discard this poll?');
  expect(await screen.findByDisplayValue('Coast')).toBeOnTheScreen();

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
