import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderSetting } from '../../../../../dev/testing/app/settings';
import { aRoom, general, maya, sam } from '../../../../../dev/testing/fixtures';

async function openSegment(name: string) {
  const phone = await renderSetting('Host Admin');
  fireEvent.press(screen.getByRole('tab', { name }));
  return phone;
}

it('closes its doors to a host who is made a member', async () => {
  const { server } = await openSegment('Members');
  server.socket.play({ type: 'member', member: { ...sam, role: 'member' } });
  expect(await screen.findByText('You’re no longer a host')).toBeVisible();
});

describe('rooms', () => {
  it('creates one, and closes the sheet', async () => {
    const { server } = await openSegment('Rooms');
    server.answer('post', '/conversations', () => aRoom('Trips'));
    await pressButton('New room');
    await fillIn({ 'Room name': ' Trips ' });
    await pressButton('Create room');

    await waitFor(() => expect(screen.queryByText('Create room')).not.toBeOnTheScreen());
    expect(await screen.findByLabelText('Actions for Trips')).toBeVisible();
    expect(server.bodiesSent('post', '/conversations')).toEqual([{ kind: 'room', name: 'Trips' }]);
  });

  it('keeps a name that clashes, and says so', async () => {
    const { server } = await openSegment('Rooms');
    server.answer('patch', '/conversations/:id', () =>
      refuse('taken', 'Taken.', { field: 'name' }),
    );
    await pressButton('Actions for General');
    await pressButton('Rename');
    await fillIn({ 'Room name': 'Trips' });
    await pressButton('Save');

    expect(await screen.findByText('Taken.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Trips');
  });

  it('archives one after asking', async () => {
    const { server } = await openSegment('Rooms');
    server.answer('patch', '/conversations/:id', () => ({ ...general, archived: true }));
    await pressButton('Actions for General');
    await pressButton('Archive');
    await pressButton('Archive room');

    expect(await screen.findByRole('heading', { name: 'Archived' })).toBeVisible();
    expect(server.bodiesSent('patch', general.id)).toEqual([{ archived: true }]);
  });
});

describe('members', () => {
  async function chooseForMaya(action: string) {
    const phone = await openSegment('Members');
    await pressButton('Actions for Maya, @maya');
    await pressButton(action);
    return phone;
  }

  it('makes a host after asking', async () => {
    const { server } = await chooseForMaya('Make host');
    server.answer('patch', '/members/:id', () => ({ ...maya, role: 'host' }));
    await screen.findByText('Make Maya a host?');
    await pressButton('Make host');

    expect(await screen.findByText('@maya · Host')).toBeVisible();
    expect(server.bodiesSent('patch', maya.id)).toEqual([{ role: 'host' }]);
  });

  it('removes one after asking', async () => {
    const { server } = await chooseForMaya('Remove');
    server.answer('delete', `/members/${maya.id}`, () => undefined);
    await pressButton('Remove Maya');

    expect(await screen.findByRole('heading', { name: 'Removed' })).toBeVisible();
    expect(screen.queryByLabelText('Actions for Maya, @maya')).toBeNull();
  });

  it('removes nobody when the question is cancelled', async () => {
    const { server } = await chooseForMaya('Remove');
    await pressButton('Cancel');

    await waitFor(() => expect(screen.queryByText('Remove Maya?')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Actions for Maya, @maya')).toBeEnabled();
    expect(server.bodiesSent('delete', maya.id)).toHaveLength(0);
  });

  it('says when a removal fails', async () => {
    const { server } = await chooseForMaya('Remove');
    server.answerWithPage('delete', '/members/:id', 502);
    await pressButton('Remove Maya');

    expect(await screen.findByText(/^The server isn’t answering/)).toBeOnTheScreen();
  });

  it('lists them with no actions while offline', async () => {
    const phone = await openSegment('Members');
    await phone.goOffline();

    expect(screen.getByText('@maya')).toBeVisible();
    expect(screen.queryByLabelText(/^Actions for/)).toBeNull();
  });
});
