import { appLink, INVITE_GONE_MESSAGE } from '@porchlight/contract';
import { act, screen } from '@testing-library/react-native';
import { useKeyboardState, type IKeyboardState } from 'react-native-keyboard-controller';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';

async function openWelcome() {
  const { server, device } = await renderApp({ signedInAs: null });
  return { server, device, invite: server.accounts.addInvite(), address: server.info.baseUrl };
}

async function enter(text: string) {
  await fillIn({ 'Invite link or code': text });
  await pressButton('Continue');
}

it('leads from a pasted message to Create Account', async () => {
  const { device, invite } = await openWelcome();
  device.clipboard.write(`Come in!\n${invite.link}.`);
  await pressButton('Paste');
  await pressButton('Continue');
  expect(await screen.findByText('Join Elm Street')).toBeVisible();
});

it('says so when there is nothing to paste', async () => {
  await openWelcome();
  await pressButton('Paste');
  expect(await screen.findByRole('alert')).toHaveTextContent(/nothing to paste/);
});

it('asks no server about text with no invite in it', async () => {
  const { server } = await openWelcome();
  await enter('See you on Saturday');
  expect(await screen.findByRole('alert')).toHaveTextContent(/no invite in that/);
  expect(server.requests).toEqual([]);
});

it('says that a used invite no longer works', async () => {
  const { server } = await openWelcome();
  await enter(server.accounts.addInvite({ uses: 1 }).link);
  expect(await screen.findByText(INVITE_GONE_MESSAGE)).toBeVisible();
});

it('says the same of a code that the server cannot read', async () => {
  const { server, invite } = await openWelcome();
  server.answer('get', '/invites/:code', () => refuse('invalid'));
  await enter(invite.link);
  expect(await screen.findByText(INVITE_GONE_MESSAGE)).toBeVisible();
});

it('puts only Continue on top of the keyboard', async () => {
  const keyboard = { isVisible: true } as IKeyboardState;
  await jest.mocked(useKeyboardState).withImplementation(
    (select) => select?.(keyboard),
    async () => {
      await openWelcome();
      expect(screen.getByText('Continue')).toBeVisible();
      expect(screen.queryByText('I already have an account')).toBeNull();
    },
  );
});

it('says that a plain HTTP server cannot be reached securely, in a release build', async () => {
  const { server } = await renderApp({ signedInAs: null, allowsPlainHttp: false });
  await enter(server.accounts.addInvite().link);
  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be reached securely/);
});

describe('a bare code', () => {
  it('needs an address', async () => {
    const { invite } = await openWelcome();
    expect(screen.queryByLabelText('Server address')).toBeNull();
    await enter(invite.code);
    expect(await screen.findByText('Enter the server’s address.')).toBeVisible();
  });

  it('works with an address typed loosely', async () => {
    const { address } = await openWelcome();
    await fillIn({
      'Invite link or code': 'k7qm 4xrd 9htw',
      'Server address': `${address.replace('http://', '')}/`,
    });
    await pressButton('Continue');
    expect(await screen.findByText('Join Elm Street')).toBeVisible();
  });

  it('takes the address from the same message', async () => {
    const { address, invite } = await openWelcome();
    await fillIn({ 'Invite link or code': `Use ${invite.code} on ${address}` });
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(address);
  });
});

describe('an opened link', () => {
  it('leads to Create Account, even from Sign In', async () => {
    const { address, device, invite } = await openWelcome();
    await pressButton('I already have an account');
    act(() => device.openLink(appLink('join', address, invite.code)));
    expect(await screen.findByText('Join Elm Street')).toBeVisible();
  });

  it('can be tried again after no server answered', async () => {
    const { address, device, invite, server } = await openWelcome();
    await server.halt();
    act(() => device.openLink(appLink('join', address, invite.code)));
    expect(await screen.findByRole('alert')).toHaveTextContent(/No server answers at/);

    await server.resume();
    await pressButton('Continue');

    expect(await screen.findByText('Join Elm Street')).toBeVisible();
  });
});
