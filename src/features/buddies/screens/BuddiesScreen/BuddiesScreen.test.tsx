import { NO_STATUS } from '@porchlight/contract';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { heldAnswer } from '../../../../../dev/testing/app/heldAnswer';
import { aPresence, renderBuddies } from '../../../../../dev/testing/app/people';
import { aMember, general, maya, sam, theo } from '../../../../../dev/testing/fixtures';

const freeMaya = aPresence(maya, { status: { ...NO_STATUS, emoji: '☕', text: 'Free' } });
const findRow = (name: string) => screen.findByRole('button', { name });

it('lists buddies as In voice, Around, Away, then Offline', async () => {
  const [kofi, lena] = [aMember('Kofi'), aMember('Lena')];
  await renderBuddies(
    [
      aPresence(kofi, { state: 'away' }),
      freeMaya,
      aPresence(theo, { state: 'away', inVoice: true, inVoiceRoomId: general.id }),
    ],
    { members: [sam, lena, kofi, maya, theo] },
  );
  await findRow('Theo, In voice, General');

  const texts = screen.getAllByText(/^(In voice|Around|Away|Offline|Theo|Maya|Kofi|Lena)$/);
  expect(texts.map(({ props }) => props.children).join()).toBe(
    'In voice,Theo,Around,Maya,Away,Kofi,Offline,Lena',
  );
});

it('moves a buddy as their presence changes', async () => {
  const { server } = await renderBuddies([freeMaya]);
  await findRow('Maya, Around, ☕ Free');

  server.socket.play({ type: 'presence', presence: { ...freeMaya, inVoice: true } });

  expect(await findRow('Maya, In voice, ☕ Free')).toBeVisible();
  expect(screen.queryByText('Around')).toBeNull();
});

it('keeps statuses offline, and stops saying who is around', async () => {
  const phone = await renderBuddies([freeMaya]);
  await findRow('Maya, Around, ☕ Free');

  await phone.goOffline();

  expect(await findRow('Maya, ☕ Free')).toBeVisible();
  expect(screen.getByText('Offline. Can’t tell who is around.')).toBeVisible();
});

it('shows a skeleton until presence has loaded', async () => {
  await renderBuddies([], {
    prepare: (server) => server.answer('get', '/presence', heldAnswer().respond),
  });
  expect(screen.getByLabelText('Loading')).toBeVisible();
});

it('offers to try again when presence does not load', async () => {
  const phone = await renderBuddies([], {
    prepare: (server) => server.answerWithPage('get', '/presence', 502),
  });
  await screen.findByText(/^The server isn’t answering/);
  phone.server.answer('get', '/presence', () => ({ presences: [freeMaya] }));

  await pressButton('Try again');

  expect(await findRow('Maya, Around, ☕ Free')).toBeVisible();
});

it('says how friends arrive while the member is alone', async () => {
  await renderBuddies([], { members: [sam] });
  expect(await screen.findByText('Just you so far')).toBeVisible();
});
