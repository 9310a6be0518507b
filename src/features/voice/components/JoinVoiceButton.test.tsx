import { CALL_CAPACITY } from '@porchlight/contract';
import { screen } from '@testing-library/react-native';
import { refuse } from '../../../../dev/standIns/server/refuse';
import {
  acceptConnection,
  announceCall,
  giveCallTokens,
  joinCall,
} from '../../../../dev/testing/app/calls';
import { pressButton } from '../../../../dev/testing/app/forms';
import { aPresence, renderBuddies } from '../../../../dev/testing/app/people';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { aMember, aRoom, general, maya } from '../../../../dev/testing/fixtures';

const FULL = 'This call is full. It holds 25 people.';
const trips = aRoom('Trips');

async function askToSwitch(peopleInTrips = [maya]) {
  const phone = await renderApp({ conversations: [general, trips] });
  const { peer } = await joinCall(phone);
  await announceCall(phone, peopleInTrips, { conversationId: trips.id });
  await pressButton('Join voice in Trips');
  return { phone, peer };
}

it('joins from the profile of a buddy who is in voice', async () => {
  const phone = await renderBuddies([
    aPresence(maya, { inVoice: true, inVoiceRoomId: general.id }),
  ]);
  giveCallTokens(phone);

  await pressButton(/^Maya, In voice/);
  await pressButton('Join voice in General');
  await acceptConnection(phone);

  expect(screen.getByRole('switch', { name: 'Speaker' })).toBeVisible();
});

it('says why a join was refused, and leaves the member where they were', async () => {
  const phone = await renderApp();
  phone.server.answer('post', '/conversations/:id/call-token', () => refuse('call_full'));
  await announceCall(phone, [maya]);

  await pressButton('Join voice in General');

  expect(await screen.findByText(FULL)).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Join voice in General' })).toBeVisible();
});

it('stays in the current call while it asks about leaving it', async () => {
  const { peer } = await askToSwitch();

  expect(await screen.findByText('Leave current voice?')).toBeVisible();
  expect(peer.connectionState).toBe('connected');
});

it('moves to the other call once the member agrees', async () => {
  const { phone, peer } = await askToSwitch();

  await pressButton('Leave and join');
  await acceptConnection(phone);

  expect(peer.connectionState).toBe('closed');
  expect(screen.getByRole('heading', { name: 'Trips' })).toBeVisible();
});

it('does not give up the current call for one that is full', async () => {
  const crowd = Array.from({ length: CALL_CAPACITY }, (_, index) => aMember(`Friend${index}`));

  const { peer } = await askToSwitch(crowd);

  expect(await screen.findByText(FULL)).toBeVisible();
  expect(peer.connectionState).toBe('connected');
});
