import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { TEST_PASSWORD } from '../dev/testing/server';
import { trySignIn, variablesOf } from '../dev/testing/server/hosting';
import { expectGone, expectShown, stageForEachJourney } from './harness';
import { expectNotStored, expectStored, openSetting } from './steps/admin';
import { reaction } from './steps/messages';
import { openConversation } from './steps/navigation';

const CLI = join(__dirname, '../backend/src/cli.ts');
const NEW_PASSWORD = 'a brand new one';

const stage = stageForEachJourney();

async function printResetLink(username: string) {
  const words = ['--require', require.resolve('tsx/cjs'), CLI, 'reset-link', username];
  const env = variablesOf(stage.server);
  const { stdout } = await promisify(execFile)(process.execPath, words, { env });
  return /http\S+/.exec(stdout)![0];
}

test('a forgotten password is reset with the link that the host’s command prints', async () => {
  const oldPhone = await stage.phoneOf(await stage.server.join('maya'));
  const phone = await stage.newPhone();

  await phone.page.goto(await printResetLink('maya'));
  await phone.openLink((await phone.text('Open in Porchlight').getAttribute('href'))!);
  await phone.labelled('New password').fill(NEW_PASSWORD);
  await phone.button('Save and sign in').tap();

  await expectShown(phone.text('General'));
  await expectShown(oldPhone.text(/^Your session on Elm Street has ended/));
  await trySignIn(stage.server, 'maya', NEW_PASSWORD).expect(201);
});

test('a reset link works on the phone that is still signed in', async () => {
  const phone = await stage.phoneOf(await stage.server.join('maya'));

  await phone.openLink(await printResetLink('maya'));
  await phone.labelled('New password').fill(NEW_PASSWORD);
  await phone.button('Save and sign in').tap();

  await openConversation(phone, 'General');
  await stage.server.host.send(stage.server.general.id, 'Welcome back');
  await expectShown(phone.text('Welcome back'));
});

test('a deleted account leaves its friends’ phones, also one that was offline', async () => {
  const { host, general } = stage.server;
  const member = await stage.server.join('maya');
  const { id: replyToId } = await member.send(general.id, 'My secret recipe');
  await member.react((await host.send(general.id, 'Delicious', { replyToId })).id, '🍕');
  const maya = await stage.phoneOf(member);
  const sam = await stage.phoneOf(host);
  const theo = await stage.phoneOf(await stage.server.join('theo'));
  for (const friend of [sam, theo]) {
    await openConversation(friend, 'General');
    await expectShown(reaction(friend, '🍕', 1));
    await expectStored(friend, 'My secret recipe');
  }
  await theo.setAirplaneMode(true);

  await openSetting(maya, 'Delete my account');
  await maya.labelled('Password').fill(TEST_PASSWORD);
  await maya.button('Delete my account').tap();
  await maya.button('Delete for good').tap();

  await expectShown(maya.labelled('Invite link or code'));
  await expectNotStored(maya, 'maya');
  await theo.setAirplaneMode(false);
  for (const friend of [sam, theo]) {
    await expectGone(friend.text(/Maya|My secret recipe/));
    await expectGone(reaction(friend, '🍕', 1));
    await expectShown(friend.text('Delicious'));
    await expectNotStored(friend, 'My secret recipe');
    await expectNotStored(friend, 'Maya');
  }
});
