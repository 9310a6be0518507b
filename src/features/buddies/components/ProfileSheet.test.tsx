import type { Knock } from '@porchlight/contract';
import { screen } from '@testing-library/react-native';
import { refuse } from '../../../../dev/standIns/server/refuse';
import { pressButton } from '../../../../dev/testing/app/forms';
import { aKnock, aPresence, renderBuddies } from '../../../../dev/testing/app/people';
import type { TestPhone } from '../../../../dev/testing/app/TestPhone';
import { aDm, general, maya, sam } from '../../../../dev/testing/fixtures';

let phone: TestPhone;

beforeEach(async () => {
  phone = await renderBuddies([aPresence(maya)], { conversations: [general, aDm([sam, maya])] });
  await pressButton('Maya, Around');
});

function acceptKnocks(fields: Partial<Knock> = {}) {
  phone.server.answer('post', '/knocks', ({ body }) => ({
    ...aKnock(sam, maya),
    ...body,
    ...fields,
  }));
}

it('knocks with one tap', async () => {
  acceptKnocks();
  await pressButton('Knock');

  expect(await screen.findByText('Knock sent. No answer yet.')).toBeVisible();
  expect(phone.server.bodiesSent('post', '/knocks')).toMatchObject([{ toId: maya.id }]);
});

it('gives a light haptic on knocking', async () => {
  acceptKnocks();
  await pressButton('Knock');

  await screen.findByText('Knock sent. No answer yet.');
  expect(phone.device.hapticCount()).toBe(1);
});

it('says that a knock is waiting for a buddy who is not connected', async () => {
  acceptKnocks({ hadToWait: true });
  await pressButton('Knock');

  expect(
    await screen.findByText(
      'Maya wasn’t connected, so your knock is waiting for up to 30 minutes.',
    ),
  ).toBeVisible();
});

it('shows the refusal of a second knock', async () => {
  phone.server.answer('post', '/knocks', () => refuse('knocked_recently', 'You knocked recently.'));
  await pressButton('Knock');

  expect(await screen.findByText('You knocked recently.')).toBeVisible();
});

it('still says that the first knock is waiting when a second is refused', async () => {
  acceptKnocks({ hadToWait: true });
  await pressButton('Knock');
  await screen.findByText(/your knock is waiting/);
  phone.server.answer('post', '/knocks', () => refuse('knocked_recently', 'You knocked recently.'));

  await pressButton('Knock');
  await screen.findByText('You knocked recently.');

  expect(screen.getByText(/your knock is waiting/)).toBeVisible();
});

it('repeats a knock whose answer was lost under the same id', async () => {
  phone.server.answerWithPage('post', '/knocks', 504);
  await pressButton('Knock');
  await screen.findByText(/^The server isn’t answering/);
  acceptKnocks();

  await pressButton('Knock');
  await screen.findByText('Knock sent. No answer yet.');

  const [first, second] = phone.server.bodiesSent('post', '/knocks');
  expect(second).toEqual(first);
});

it('disables Knock offline, and says so on the button', async () => {
  await phone.goOffline();

  expect(await screen.findByRole('button', { name: 'Offline' })).toBeDisabled();
});

it('opens a DM that the phone has without asking the server', async () => {
  await pressButton('Message');

  expect(await screen.findByText('Nothing here yet')).toBeVisible();
  expect(phone.server.bodiesSent('post', '/conversations')).toEqual([]);
});

it('offers nothing once the buddy has been removed', async () => {
  phone.server.socket.play({ type: 'member', member: { ...maya, removed: true } });

  expect(await screen.findByText('Maya is no longer on this server.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Knock' })).toBeNull();
});

it('offers to join the call that the buddy is in', async () => {
  const presence = aPresence(maya, { inVoice: true, inVoiceRoomId: general.id });
  phone.server.socket.play({ type: 'presence', presence });

  expect(await screen.findByRole('button', { name: 'Join voice in General' })).toBeEnabled();
});

it('offers no way into a call in someone else’s DM', async () => {
  phone.server.socket.play({ type: 'presence', presence: aPresence(maya, { inVoice: true }) });

  await screen.findByText('@maya · In voice');
  expect(screen.queryByRole('button', { name: /^Join voice/ })).toBeNull();
});
