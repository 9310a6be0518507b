import { INVITE_GONE_MESSAGE, USERNAME_TAKEN_MESSAGE } from '@porchlight/contract';
import { act, screen } from '@testing-library/react-native';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import { sendRequest } from '../../../../shared/services';

const lena = { username: 'lena', displayName: 'Lena', password: 'a long password' };

async function openForm(maxUses = 1) {
  const { device, server } = await renderApp({ signedInAs: null });
  const invite = server.accounts.addInvite({ maxUses });
  act(() => device.openLink(invite.link));
  await screen.findByText('Join Elm Street');
  return { server, invite };
}

async function submit({ username, displayName, password } = lena) {
  await fillIn({ Username: username, 'Display name': displayName, Password: password });
  await pressButton('Create account');
}

function expectErrorOn(label: string, message: string) {
  expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', message);
}

it('shows the address that the password will go to', async () => {
  const { server } = await openForm();
  expect(screen.getByText(`lives on ${server.info.baseUrl}.`, { exact: false })).toBeVisible();
});

it('makes the account from a loosely typed username, and opens Home', async () => {
  const { server } = await openForm();
  await submit({ ...lena, username: ' @Lena ' });
  expect(await screen.findByText('General')).toBeVisible();
  expect(server.accounts.members.at(-1)).toMatchObject({ username: 'lena', displayName: 'Lena' });
});

it('puts each mistake on its own field', async () => {
  await openForm();
  await submit({ username: 'lena!', displayName: ' ', password: 'short' });
  await screen.findAllByRole('alert');
  expectErrorOn('Username', 'Use only the letters a–z, digits and _.');
  expectErrorOn('Display name', 'Enter a display name.');
  expectErrorOn('Password', 'Use at least 10 characters.');
});

it('reports a taken username on its field', async () => {
  await openForm();
  await submit({ ...lena, username: 'maya' });
  await screen.findByRole('alert');
  expectErrorOn('Username', USERNAME_TAKEN_MESSAGE);
});

it('says so when somebody else took the invite’s last use', async () => {
  const { invite } = await openForm();
  invite.uses = 1;
  await submit();
  expect(await screen.findByText(INVITE_GONE_MESSAGE)).toBeVisible();
});

it('says the same of a code that the server cannot read', async () => {
  const { server } = await openForm();
  server.answer('post', '/accounts', () => refuse('invalid', 'No.', { field: 'inviteCode' }));
  await submit();
  expect(await screen.findByText(INVITE_GONE_MESSAGE)).toBeVisible();
});

it('keeps what was typed when the server does not answer', async () => {
  const { server } = await openForm();
  await server.halt();
  await submit();
  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(lena.password);
});

it.each([1, 2])('signs in after a lost answer, with an invite for %i', async (maxUses) => {
  const { server, invite } = await openForm(maxUses);
  const body = { ...lena, inviteCode: invite.code };
  await sendRequest(server.info.baseUrl, { method: 'POST', path: '/accounts', body });

  await submit();

  expect(await screen.findByText('General')).toBeVisible();
  expect(invite.uses).toBe(1);
});
