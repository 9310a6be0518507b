import { appLink, REMOVED_MESSAGE } from '@porchlight/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fillIn, pressButton } from '../../dev/testing/app/forms';
import { renderApp } from '../../dev/testing/app/renderApp';
import { removeMember } from '../../dev/testing/app/sessions';
import { startPhone, type TestPhone } from '../../dev/testing/app/TestPhone';
import { aRoom, general } from '../../dev/testing/fixtures';
import { App } from './App';

function inviteTo({ server }: TestPhone, path = '') {
  return appLink('join', server.info.baseUrl + path, server.accounts.addInvite().code);
}

describe('starting', () => {
  it('continues the launch screen, then opens Home without the server', async () => {
    const phone = await startPhone();
    await phone.services.client.cache.save();
    await phone.server.halt();
    void phone.restart();

    render(<App runtime={phone.runtime} />);

    expect(screen.getByLabelText('Loading')).toBeVisible();
    expect(await screen.findByText('General')).toBeVisible();
  });

  async function startWithBrokenKeychain() {
    const phone = await startPhone();
    const session = await phone.device.secureStore.read();
    await phone.device.secureStore.write('unreadable');
    await phone.restart();
    render(<App runtime={phone.runtime} />);
    return { mend: () => phone.device.secureStore.write(session!) };
  }

  it('can be tried again after it failed', async () => {
    const keychain = await startWithBrokenKeychain();
    await keychain.mend();
    await pressButton('Try again');
    expect(await screen.findByText('General')).toBeVisible();
  });

  it('can start over if it keeps failing', async () => {
    await startWithBrokenKeychain();
    await pressButton('Start over');
    await pressButton('Erase and start over');
    expect(await screen.findByLabelText('Invite link or code')).toBeVisible();
  });
});

describe('the link that launched the app', () => {
  it('is read again when new screens mount in a running app', async () => {
    const phone = await renderApp({ signedInAs: null });
    screen.unmount();
    jest.spyOn(phone.device.links, 'initial').mockResolvedValue(inviteTo(phone));
    render(<App runtime={phone.runtime} />);
    expect(await screen.findByText('Join Elm Street')).toBeVisible();
  });

  it('is not acted on again after a sign-out', async () => {
    const phone = await startPhone({ signedInAs: null });
    await phone.restart({ initialLink: inviteTo(phone) });
    render(<App runtime={phone.runtime} />);
    await fillIn({ Username: 'lena', 'Display name': 'Lena', Password: 'a long password' });
    await pressButton('Create account');
    await screen.findByText('General');

    await act(() => phone.runtime.auth.signOut());
    screen.unmount();
    render(<App runtime={phone.runtime} />);
    await act(() => phone.device.links.initial());

    expect(screen.getByLabelText('Invite link or code')).toHaveDisplayValue('');
  });
});

describe('an invite opened while signed in', () => {
  it('is not needed for the same server', async () => {
    const phone = await renderApp();
    act(() => phone.device.openLink(inviteTo(phone)));
    expect(await screen.findByText(/You don’t need this invite/)).toBeOnTheScreen();
  });

  it('needs a sign-out for another server, also when it launched the app', async () => {
    const phone = await startPhone();
    void phone.restart({ initialLink: inviteTo(phone, '/other') });
    render(<App runtime={phone.runtime} />);
    expect(await screen.findByText(/sign out in Settings first/)).toBeOnTheScreen();
  });
});

it('gives a conversation that is opened from another a fresh screen', async () => {
  await renderApp({ conversations: [general, aRoom('Trips')] });
  const tripsRow = screen.getByRole('button', { name: /^Trips/ });
  await pressButton(/^General/);
  await fillIn({ Message: 'Meant for General' });

  fireEvent.press(tripsRow);

  expect(await screen.findByRole('heading', { name: 'Trips' })).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('leaves no open sheet over the news that a member was removed', async () => {
  const phone = await renderApp();
  act(() => phone.device.openLink(inviteTo(phone)));
  await screen.findByText('You’re already in Elm Street');

  await removeMember(phone);

  expect(screen.getByText(REMOVED_MESSAGE)).toBeVisible();
  expect(screen.queryByText('You’re already in Elm Street')).toBeNull();
});
