import { fireEvent, screen } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import type { Scene } from '../../../../../dev/testing/app/TestPhone';
import { aDm, aMember, general, maya, sam, theo } from '../../../../../dev/testing/fixtures';

async function renderNewDm(scene?: Scene) {
  const phone = await renderApp(scene);
  await pressButton('New message');
  return phone;
}

const choice = (name: string) => screen.getByRole('checkbox', { name: new RegExp(`^${name},`) });

function pick(...names: string[]) {
  for (const name of names) fireEvent.press(choice(name));
}

it('opens a DM with the buddies who were picked', async () => {
  const { server } = await renderNewDm();
  server.answer('post', '/conversations', () => aDm([sam, maya, theo]));

  pick('Maya', 'Theo');
  await pressButton('Message Maya and Theo');

  expect(await screen.findByRole('heading', { name: 'Maya, Theo' })).toBeVisible();
  expect(server.bodiesSent('post', '/conversations')).toEqual([
    { kind: 'dm', memberIds: [maya.id, theo.id] },
  ]);
});

it('offers neither the member nor anyone who was removed', async () => {
  await renderNewDm({ members: [sam, { ...maya, removed: true }] });
  expect(screen.getByText('Just you so far')).toBeVisible();
});

it('leads a host who is alone to the invites', async () => {
  const { server } = await renderNewDm({ members: [sam] });
  server.answer('get', '/invites', () => ({ invites: [] }));

  await pressButton('Invite a friend');

  expect(await screen.findByRole('button', { name: 'New invite' })).toBeVisible();
});

it('keeps a long name off the button', async () => {
  const name = 'Alexandria Wolfeschlegelsteinhausen';
  await renderNewDm({ members: [sam, aMember(name)] });

  pick(name);

  expect(screen.getByRole('button', { name: 'Message 1 buddy' })).toBeEnabled();
});

it('takes a buddy out again by their chip', async () => {
  await renderNewDm();
  pick('Maya');

  await pressButton('Remove Maya');

  expect(choice('Maya')).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Pick a buddy' })).toBeDisabled();
});

it('keeps who was picked through a search that finds nobody', async () => {
  await renderNewDm();
  pick('Maya');

  await fillIn({ 'Find a buddy': 'zed' });

  expect(screen.getByText('Nobody by that name')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Message Maya' })).toBeEnabled();
});

it('says why a ninth buddy cannot be picked', async () => {
  const names = Array.from('ABCDEFGHI');
  await renderNewDm({ members: [sam, ...names.map((name) => aMember(name))] });

  pick(...names);

  expect(screen.getByText('A DM holds you and up to 8 buddies.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Message 8 buddies' })).toBeEnabled();
});

it('shows a refusal, and keeps who was picked', async () => {
  const { server } = await renderNewDm();
  server.answer('post', '/conversations', () => refuse('invalid', 'Maya has left.'));
  pick('Maya');

  await pressButton('Message Maya');

  expect(await screen.findByText('Maya has left.')).toBeVisible();
  expect(choice('Maya')).toBeChecked();
});

describe('offline', () => {
  beforeEach(async () => {
    const phone = await renderNewDm({ conversations: [general, aDm([sam, maya])] });
    await phone.untilLoaded();
    await phone.goOffline();
  });

  it('opens a DM that the phone already has', async () => {
    pick('Maya');
    await pressButton('Message Maya');
    expect(await screen.findByRole('heading', { name: 'Maya' })).toBeVisible();
  });

  it('cannot start a new one, and says so', () => {
    pick('Theo');
    expect(screen.getByRole('button', { name: 'Message Theo' })).toBeDisabled();
    expect(screen.getByText('Offline. Only existing DMs open.')).toBeVisible();
  });
});
