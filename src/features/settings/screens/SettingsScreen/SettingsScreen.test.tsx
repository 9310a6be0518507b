import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import { queueMessage } from '../../../../../dev/testing/app/sessions';
import { aMessage, maya, sam } from '../../../../../dev/testing/fixtures';
import { deleteOf } from '../../../../../dev/testing/writes';

async function openSettings(signedInAs = sam) {
  const phone = await renderApp({ signedInAs });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  return phone;
}

it.each([
  ['@sam_k · Host', sam],
  ['@maya', maya],
])('shows the profile of %s', async (handle, member) => {
  await openSettings(member);
  expect(await screen.findByText(member.displayName)).toBeVisible();
  expect(screen.getByText(handle)).toBeVisible();
});

it('shows the server’s address and version', async () => {
  const { server } = await openSettings();
  expect(await screen.findByText(server.info.baseUrl)).toBeVisible();
  expect(screen.getByText(server.info.version)).toBeVisible();
});

it('shows Host Admin only once the member is a host', async () => {
  const { server } = await openSettings(maya);
  await screen.findByText('Change password');
  expect(screen.queryByText('Host Admin')).toBeNull();

  server.socket.play({ type: 'member', member: { ...maya, role: 'host' } });

  expect(await screen.findByText('Host Admin')).toBeVisible();
});

describe('signing out', () => {
  it('asks, then wipes the phone and returns to Welcome', async () => {
    const { device } = await openSettings();
    await pressButton('Sign out');
    await screen.findByText('Sign out of Elm Street?');
    await pressButton('Sign out');
    expect(await screen.findByLabelText('Invite link or code')).toBeVisible();
    await waitFor(async () => expect(await device.storage.keys()).toEqual([]));
  });

  it('names the address to come back to, which a friend who joined by link never typed', async () => {
    const { server } = await openSettings();
    await pressButton('Sign out');
    const address = `stay on ${server.info.baseUrl}`;
    expect(await screen.findByText(address, { exact: false })).toBeOnTheScreen();
  });

  it('warns about unsent messages', async () => {
    const phone = await openSettings();
    await queueMessage(phone, 'On my way');
    await queueMessage(phone, 'Ten minutes');
    await pressButton('Sign out');
    expect(await screen.findByText(/2 messages haven’t been sent yet/)).toBeOnTheScreen();
  });

  it('warns about a deletion that the server has not heard of', async () => {
    const phone = await openSettings();
    const message = aMessage('Oops', { senderId: sam.id });
    await act(() => phone.services.outbox.add(deleteOf(message)));
    await pressButton('Sign out');
    expect(await screen.findByText(/changes haven’t reached the server/)).toBeOnTheScreen();
  });

  it('loses nothing when it is cancelled', async () => {
    const phone = await openSettings();
    await queueMessage(phone, 'On my way');
    await pressButton('Sign out');
    await pressButton('Cancel');
    await waitFor(() => expect(screen.queryByText('Sign out anyway')).not.toBeOnTheScreen());
    expect(phone.entries).toHaveLength(1);
  });
});
