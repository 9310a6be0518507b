import { appLink } from '@porchlight/contract';
import { TEST_PASSWORD } from '../dev/testing/server';
import { expectFont, expectNoBadges, expectShown, stageForEachJourney } from './harness';
import { createAccount, enterInvite } from './steps/joining';
import { tab } from './steps/navigation';

const stage = stageForEachJourney({ host: { username: 'theo', displayName: 'Theo' } });

test('acceptance check 1: a valid invite leads a fresh install to Home, with no badges', async () => {
  const { server } = stage;
  await server.host.createRoom('Trips');
  await server.host.send(server.general.id, 'The light is on');
  const phone = await stage.newPhone();
  await phone.launch();

  await enterInvite(phone, (await server.invite()).link);
  await createAccount(phone, 'sam_k', 'Sam');

  await expectShown(tab(phone, 'Rooms'));
  await expectFont(phone.text('General'), 'Inter-Regular');
  await expectFont(phone.text('Trips'), 'Inter-Regular');
  await expectNoBadges(phone);
});

test('acceptance check 2: an invite that is used up no longer works', async () => {
  const { code, link } = await stage.server.invite({ maxUses: 1 });
  const maya = { inviteCode: code, username: 'maya', displayName: 'Maya', password: TEST_PASSWORD };
  await stage.server.stranger.post('/accounts', maya).expect(201);
  const phone = await stage.newPhone();
  await phone.launch();

  await enterInvite(phone, link);

  await expectShown(phone.text('This invite no longer works — ask your friend for a new one.'));
});

test('a friend who joins from a link is still signed in after a restart', async () => {
  const { code } = await stage.server.invite();
  const phone = await stage.newPhone();
  await phone.openLink(appLink('join', stage.server.url, code));
  await createAccount(phone, 'maya', 'Maya');
  await expectShown(phone.text('General'));

  await phone.launch();

  await expectShown(phone.text('General'));
});
