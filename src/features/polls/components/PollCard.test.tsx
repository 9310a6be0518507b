import type { Poll } from '@porchlight/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../dev/standIns/server/refuse';
import { pressButton } from '../../../../dev/testing/app/forms';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { aMessage, changed, general, maya, sam, theo } from '../../../../dev/testing/fixtures';
import { aPoll } from '../../../../dev/testing/pollFixtures';

const votes = [
  { userId: sam.id, optionIndexes: [0] },
  { userId: theo.id, optionIndexes: [1] },
];

async function press(text: string) {
  const target = await screen.findByText(text);
  await act(() => Promise.resolve(void fireEvent.press(target)));
}

async function showPoll(fields: Partial<Poll> = {}, { signedInAs = sam, isOffline = false } = {}) {
  const message = aMessage('', { kind: 'poll', poll: aPoll(fields) });
  const conversations = [{ ...general, lastReadAt: message.createdAt }];
  const phone = await renderApp({ conversations, messages: [message], signedInAs });
  await phone.untilLoaded();
  if (isOffline) await phone.goOffline();
  await press('General');
  await screen.findByText('Pizza or tacos?');
  return { phone, message };
}

async function tap(option: string, thenLabelled: string) {
  await press(option);
  await screen.findByLabelText(thenLabelled);
}

async function closePoll() {
  await pressButton('Close poll');
  await screen.findByText('Close this poll?');
  await pressButton('Close poll');
}

it('shows a changed vote at once while offline', async () => {
  await showPoll({ votes }, { isOffline: true });

  await tap('Salad', 'Salad, chosen by You');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Salad/);
});

it('sends only the last of the votes cast while offline', async () => {
  const { phone, message } = await showPoll({}, { isOffline: true });
  phone.server.answer('put', '/messages/:id/vote', () => message);
  await tap('Pizza', 'Pizza, chosen by You');
  await tap('Salad', 'Salad, chosen by You');

  await phone.goOnline();
  await phone.untilSent();

  expect(phone.server.bodiesSent('put', '/vote')).toEqual([{ optionIndexes: [2] }]);
});

it('adds to a vote where several choices are allowed', async () => {
  await showPoll({ multi: true, votes });

  await tap('Salad', 'Salad, chosen by You');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

it('takes back only the choice that is tapped again', async () => {
  const both = [{ userId: sam.id, optionIndexes: [0, 2] }];
  const { phone } = await showPoll({ multi: true, votes: both });

  await tap('Pizza', 'Pizza');

  expect(phone.entries.at(-1)).toMatchObject({ kind: 'vote', optionIndexes: [2] });
});

it('shows friends’ votes as they come, and their names on request', async () => {
  const { phone, message } = await showPoll();
  const forTacos = [maya, theo].map(({ id }) => ({ userId: id, optionIndexes: [1] }));

  phone.server.announce(changed(message, { poll: aPoll({ votes: forTacos }) }), 'vote');
  await pressButton('Who voted');

  expect(screen.getByText('Maya, Theo')).toBeOnTheScreen();
});

it('says that a vote came too late, and takes it off', async () => {
  const { phone } = await showPoll();
  phone.server.answer('put', '/messages/:id/vote', () =>
    refuse('poll_closed', 'The poll has closed.'),
  );

  await press('Pizza');

  await screen.findByText('Your vote wasn’t counted. The poll has closed.');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('does not call a vote late that was counted before the poll closed', async () => {
  const { phone } = await showPoll({}, { isOffline: true });
  await tap('Pizza', 'Pizza, chosen by You');
  phone.server.answer('put', '/messages/:id/vote', () =>
    refuse('already_counted', 'The poll has closed.'),
  );

  await phone.goOnline();
  await phone.untilSent();

  expect(screen.queryByText(/wasn’t counted/)).toBeNull();
});

it('lets a host close it', async () => {
  const { phone, message } = await showPoll({ votes });
  phone.server.answer('post', '/messages/:id/close-poll', () =>
    changed(message, { poll: aPoll({ votes, closed: true }) }),
  );

  await closePoll();

  expect(await screen.findByText('Closed · 2 voters')).toBeOnTheScreen();
});

it('shows each share in place of the choices once it is closed', async () => {
  await showPoll({ votes, closed: true });

  expect(screen.getByLabelText('Tacos, chosen by Theo: 50%')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('says why a poll could not be closed', async () => {
  await showPoll({}, { isOffline: true });

  await closePoll();

  expect(await screen.findByText(/^The poll wasn’t closed\. \w/)).toBeOnTheScreen();
});

it('offers no Close to a member who did not post it', async () => {
  await showPoll({}, { signedInAs: theo });

  expect(screen.queryByText('Close poll')).toBeNull();
});

it('takes no vote in an archived room', async () => {
  const { phone } = await showPoll();

  phone.server.socket.play({ type: 'conversation', conversation: { ...general, archived: true } });

  await waitFor(() => expect(screen.getByRole('radio', { name: 'Pizza' })).toBeDisabled());
});
