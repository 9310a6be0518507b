import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '../../../../../dev/standIns/server/FakeAccounts';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import { endSession } from '../../../../../dev/testing/app/sessions';

async function openFilledForm() {
  const { server } = await renderApp({ signedInAs: null });
  await pressButton('I already have an account');
  await fillIn({
    'Server address': server.info.baseUrl,
    Username: '@Maya ',
    Password: FAKE_PASSWORD,
  });
  return server;
}

it('signs in from the keyboard’s Go key', async () => {
  await openFilledForm();
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  expect(await screen.findByText('General')).toBeVisible();
});

it('says that a password is not right', async () => {
  await openFilledForm();
  await fillIn({ Password: 'porch light off' });
  await pressButton('Sign in');
  expect(await screen.findByText('That username or password is not right.')).toBeVisible();
});

it('reduces a pasted invite to its server’s address', async () => {
  const server = await openFilledForm();
  await fillIn({ 'Server address': `Join us at ${server.accounts.addInvite().link}!` });
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(server.info.baseUrl);
});

it('says what an address looks like', async () => {
  await openFilledForm();
  await fillIn({ 'Server address': 'Elm Street' });
  await pressButton('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a server address/);
});

it('sends no password to a server that is not Porchlight', async () => {
  const server = await openFilledForm();
  server.answer('get', '/server', () => ({ product: 'Something else' }));
  await pressButton('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a Porchlight server/);
  expect(server.requests.map(({ path }) => path)).toEqual(['/server']);
});

describe('after a forced sign-out', () => {
  it('says why, with the server and username filled in', async () => {
    const phone = await renderApp();
    await endSession(phone);
    expect(screen.getByText(/Your session on Elm Street has ended/)).toBeVisible();
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(phone.server.info.baseUrl);
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('sam_k');
  });

  it('needs only the password', async () => {
    await endSession(await renderApp());
    await fillIn({ Password: FAKE_PASSWORD });
    await pressButton('Sign in');
    expect(await screen.findByText('General')).toBeVisible();
  });

  it('asks before another account erases what is waiting', async () => {
    await endSession(await renderApp());
    await fillIn({ Username: 'maya', Password: FAKE_PASSWORD });
    await pressButton('Sign in');
    expect(await screen.findByText(/anything that @sam_k hasn’t sent yet/)).toBeOnTheScreen();

    await pressButton('Erase and continue');

    expect(await screen.findByText('General')).toBeVisible();
  });
});
