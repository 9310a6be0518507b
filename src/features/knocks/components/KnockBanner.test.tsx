import { KNOCK_LIFETIME, SECOND } from '@porchlight/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { deliver, expectSentFrame } from '../../../../dev/testing/app/calls';
import { pressButton } from '../../../../dev/testing/app/forms';
import { aKnock, knockFrame } from '../../../../dev/testing/app/people';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import { maya, sam, theo } from '../../../../dev/testing/fixtures';

const fromMaya = aKnock(maya, sam);

async function renderKnockFromMaya(age = 0) {
  const phone = await renderApp();
  await deliver(phone, knockFrame(fromMaya, age));
  await screen.findByText('Maya knocked');
  return phone;
}

it.each([
  ["I'm here", 'here'],
  ['Not now', 'not_now'],
])('sends the answer "%s"', async (label, reply) => {
  const phone = await renderKnockFromMaya();

  await pressButton(label);

  await expectSentFrame(phone, { type: 'knock.reply', id: fromMaya.id, reply });
});

it('goes as soon as it is answered', async () => {
  await renderKnockFromMaya();

  await pressButton('Not now');

  expect(screen.queryByText('Maya knocked')).toBeNull();
});

it('gives a second knock its turn once the first is answered', async () => {
  const phone = await renderKnockFromMaya();
  const fromTheo = aKnock(theo, sam);
  await deliver(phone, knockFrame(fromTheo));

  await pressButton("I'm here");
  expect(screen.getByText('Theo knocked')).toBeVisible();
  await pressButton('Not now');

  await expectSentFrame(phone, { type: 'knock.reply', id: fromTheo.id, reply: 'not_now' });
});

it('disables the replies after 30 minutes', async () => {
  const phone = await renderKnockFromMaya(KNOCK_LIFETIME - SECOND);

  await phone.advance(SECOND);

  expect(screen.getByRole('button', { name: "I'm here" })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Not now' })).toBeDisabled();
});

it('can be closed once it has expired', async () => {
  const phone = await renderKnockFromMaya(KNOCK_LIFETIME - SECOND);
  await phone.advance(SECOND);

  await pressButton('Close');

  expect(screen.queryByText('Maya knocked')).toBeNull();
});

it('says that an answer given offline will wait', async () => {
  const phone = await renderKnockFromMaya();
  await phone.goOffline();

  await pressButton("I'm here");

  expect(screen.getByText('Your answer will be sent when you’re back online.')).toBeVisible();
});

it('goes when the knocker is removed from the server', async () => {
  const { server } = await renderKnockFromMaya();

  server.socket.play({ type: 'member', member: { ...maya, removed: true } });

  await waitFor(() => expect(screen.queryAllByText('Maya knocked').length).toBe(0));
});

it('shows the knocker an answer for a while', async () => {
  const phone = await renderApp();
  await deliver(phone, knockFrame({ ...aKnock(sam, maya), reply: 'not_now' }));
  await screen.findByText('Maya said not now');

  await phone.advance(10 * SECOND);

  expect(screen.queryByText('Maya said not now')).toBeNull();
});
