import { knock } from '../dev/testing/people';
import { expectGone, expectNoBadges, expectShown, stageForEachJourney } from './harness';
import { buddyRow, openMyStatus, openProfile, pickBuddies } from './steps/buddies';
import { send } from './steps/messages';
import { goBack, openConversation, tab } from './steps/navigation';

const stage = stageForEachJourney();

async function phonesOfSamAndMaya() {
  const maya = await stage.server.join('maya');
  return Promise.all([stage.phoneOf(stage.server.host), stage.phoneOf(maya)]);
}

test('acceptance check 7: a knock arrives with its replies, and a second one is refused', async () => {
  const [sam, maya] = await phonesOfSamAndMaya();
  await openProfile(sam, 'Maya');

  await sam.button('Knock').tap();
  await expectShown(maya.text('Sam knocked'));
  await expectShown(maya.button("I'm here"));
  await expectShown(maya.button('Not now'));

  await sam.button('Knock').tap();
  await expectShown(sam.text('You knocked recently.'));

  await maya.button("I'm here").tap();
  await expectShown(sam.text('Maya is here').first());
  await expectGone(maya.text('Sam knocked'));
  expect(await stage.server.host.conversations()).toMatchObject([{ name: 'General' }]);
});

test('a knock waits for a friend to return, and can be answered over an open sheet', async () => {
  const { host } = stage.server;
  const maya = await stage.server.join('maya');
  await knock(maya, host).expect(201);
  const mayaSocket = await maya.connect();
  const sam = await stage.phoneOf(host);
  await openProfile(sam, 'Maya');

  await sam.button('Not now').tap();

  expect((await mayaSocket.next('knock')).knock.reply).toBe('not_now');
});

test('three friends talk in a DM that the host never learns of', async () => {
  const { server } = stage;
  const phoneOf = async (username: string) => stage.phoneOf(await server.join(username));
  const [maya, theo, lena] = await Promise.all([phoneOf('maya'), phoneOf('theo'), phoneOf('lena')]);

  await pickBuddies(maya, 'Theo', 'Lena');
  await maya.button('Message Theo and Lena').tap();
  await send(maya, 'A cake for Sam?');
  await openConversation(theo, 'Lena, Maya');
  await send(theo, 'Lemon, surely');
  await openConversation(lena, 'Maya, Theo');

  await expectShown(lena.text('A cake for Sam?'));
  await expectShown(lena.text('Lemon, surely'));
  await goBack(maya);
  await expectShown(maya.text('Theo: Lemon, surely'));
  expect(await server.host.conversations()).toMatchObject([{ name: 'General' }]);
});

test('an avatar in a room leads to a profile, and on to a DM', async () => {
  const { host, general } = stage.server;
  const maya = await stage.server.join('maya');
  await maya.send(general.id, 'Anyone have a ladder?');
  const sam = await stage.phoneOf(host);
  await openConversation(sam, 'General');

  await sam.button('Maya’s profile').tap();
  await sam.button('Message').tap();

  await expectShown(sam.text('Nothing here yet'));
  expect(await host.conversations()).toContainEqual(expect.objectContaining({ kind: 'dm' }));
});

test('a status change shows in a friend’s Buddies as it is saved', async () => {
  const [sam, maya] = await phonesOfSamAndMaya();
  await tab(maya, 'Buddies').tap();
  await expectShown(buddyRow(maya, 'Sam', 'Around'));

  await openMyStatus(sam);
  await tab(sam, 'Away').tap();
  await sam.labelled('Status').fill('Baking until noon');
  await sam.button('Choose an emoji').tap();
  await sam.labelled('Search emoji').fill('croissant');
  await sam.button('croissant').tap();
  await sam.button('Save').tap();

  await expectShown(maya.button('Sam, Away, 🥐 Baking until noon'));
  await expectShown(sam.text('🥐 Baking until noon'));
  await expectNoBadges(maya);
});
