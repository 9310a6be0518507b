import { RESET_GONE_MESSAGE, type User } from '@porchlight/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FAKE_PASSWORD } from '../../../../../dev/standIns/server/FakeAccounts';
import { refuse } from '../../../../../dev/standIns/server/refuse';
import { fillIn, pressButton } from '../../../../../dev/testing/app/forms';
import { renderApp } from '../../../../../dev/testing/app/renderApp';
import { queueMessage } from '../../../../../dev/testing/app/sessions';
import { maya, sam } from '../../../../../dev/testing/fixtures';

const CODE = 'ab'.repeat(20);
const ROUTE = `/password-resets/${CODE}`;
const refuseAsGone = () => refuse('link_gone', RESET_GONE_MESSAGE);

async function startWithMayasLink(signedInAs: User | null = null) {
  const phone = await renderApp({ signedInAs });
  const { server } = phone;
  server.answer('get', ROUTE, () => ({ username: 'maya' }));
  server.answer('post', ROUTE, () => server.accounts.signIn(maya));
  const link = `${server.info.baseUrl}/reset/${CODE}`;
  return { phone, link, open: () => act(() => phone.device.openLink(link)) };
}

async function choosePassword(password = 'a brand new one') {
  await fillIn({ 'New password': password });
  await pressButton('Save and sign in');
}

async function askForHelp() {
  await pressButton('I already have an account');
  await pressButton('Forgot your password?');
}

it('sets the password and signs in', async () => {
  const { phone, open } = await startWithMayasLink();
  open();
  await choosePassword();

  expect(await screen.findByText('General')).toBeVisible();
  expect(phone.server.bodiesSent('post', ROUTE)).toEqual([{ password: 'a brand new one' }]);
});

it('signs in when an earlier try spent the link and lost its answer', async () => {
  const { phone, open } = await startWithMayasLink();
  phone.server.answer('post', ROUTE, refuseAsGone);
  open();
  await choosePassword(FAKE_PASSWORD);

  expect(await screen.findByText('General')).toBeVisible();
});

it('says when the link ended while the screen was open', async () => {
  const { phone, open } = await startWithMayasLink();
  phone.server.answer('post', ROUTE, refuseAsGone);
  open();
  await choosePassword();

  expect(await screen.findByText(RESET_GONE_MESSAGE)).toBeVisible();
});

it.each([
  ['signed out', null],
  ['signed in', maya],
])('says that a link opened while %s no longer works', async (_state, signedInAs) => {
  const { phone, open } = await startWithMayasLink(signedInAs);
  phone.server.answer('get', ROUTE, refuseAsGone);
  open();

  expect(await screen.findByText(RESET_GONE_MESSAGE)).toBeOnTheScreen();
});

describe('while signed in', () => {
  it('keeps the same member’s unsent messages', async () => {
    const { phone, open } = await startWithMayasLink(maya);
    await queueMessage(phone, 'On my way');
    open();
    await choosePassword();

    await screen.findByText('Your password was changed.');
    expect(phone.entries).toMatchObject([{ body: 'On my way' }]);
  });

  it('asks before it takes another member’s place', async () => {
    const { open } = await startWithMayasLink(sam);
    open();
    await choosePassword();

    expect(await screen.findByText('Use another account?')).toBeOnTheScreen();
  });
});

describe('the help on Sign in', () => {
  it('takes a pasted link, and closes', async () => {
    const { phone, link } = await startWithMayasLink();
    phone.device.clipboard.write(`Here you go: ${link}`);
    await askForHelp();
    await pressButton('Paste reset link');

    expect(await screen.findByText(/^For @maya on/)).toBeVisible();
    await waitFor(() => expect(screen.queryByText('Paste reset link')).not.toBeOnTheScreen());
  });

  it('says when there is no link to paste', async () => {
    await startWithMayasLink();
    await askForHelp();
    await pressButton('Paste reset link');

    expect(await screen.findByText(/^There’s no reset link to paste/)).toBeOnTheScreen();
  });
});
