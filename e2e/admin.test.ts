import { REMOVED_MESSAGE } from '@porchlight/contract';
import { expectGone, expectShown, stageForEachJourney } from './harness';
import { chooseAction, expectNotStored, expectStored, openHostAdmin } from './steps/admin';
import { createAccount, enterInvite } from './steps/joining';
import { goBack, tab } from './steps/navigation';
import { expectTones, joinVoiceIn } from './steps/voice';

const SAMS_TONE = 400;
const MAYAS_TONE = 900;

const stage = stageForEachJourney();

test('a host invites a friend, and later removes them in the middle of a call', async () => {
  const sam = await stage.phoneOf(stage.server.host);
  await openHostAdmin(sam, 'Invites');
  await sam.button('New invite').tap();
  await sam.button('Create invite').tap();
  await sam.button('Copy').tap();
  const link = await sam.page.evaluate(() => navigator.clipboard.readText());
  await goBack(sam);
  await tab(sam, 'Rooms').tap();

  const maya = await stage.newPhone();
  await maya.launch();
  await enterInvite(maya, link);
  await createAccount(maya, 'maya', 'Maya');
  await joinVoiceIn(maya, 'General', MAYAS_TONE);
  await joinVoiceIn(sam, 'General', SAMS_TONE);
  await expectTones(sam, [MAYAS_TONE]);
  await expectTones(maya, [SAMS_TONE]);
  await expectStored(maya, 'General');

  await sam.button('Minimize').tap();
  await goBack(sam);
  await openHostAdmin(sam, 'Members');
  await chooseAction(sam, 'Maya', 'Remove');
  await sam.button('Remove Maya').tap();

  await expectShown(maya.text(REMOVED_MESSAGE));
  await expectTones(sam, []);
  await expectTones(maya, []);
  await expectNotStored(maya, 'General');
});

test('a member who was removed while offline is told on their return', async () => {
  const member = await stage.server.join('maya');
  const maya = await stage.phoneOf(member);
  await expectStored(maya, 'General');
  await maya.setAirplaneMode(true);

  await stage.server.host.delete(`/members/${member.id}`).expect(204);
  await maya.setAirplaneMode(false);

  await expectShown(maya.text(REMOVED_MESSAGE));
  await expectNotStored(maya, 'General');
});

test('a room is created, renamed, archived and brought back, live on a friend’s phone', async () => {
  const maya = await stage.phoneOf(await stage.server.join('maya'));
  const sam = await stage.phoneOf(stage.server.host);
  await openHostAdmin(sam, 'Rooms');

  await sam.button('New room').tap();
  await sam.labelled('Room name').fill('Trips');
  await sam.button('Create room').tap();
  await expectShown(maya.text('Trips'));

  await chooseAction(sam, 'Trips', 'Rename');
  await sam.labelled('Room name').fill('Hikes');
  await sam.button('Save').tap();
  await expectShown(maya.text('Hikes'));

  await chooseAction(sam, 'Hikes', 'Archive');
  await sam.button('Archive room').tap();
  await expectGone(maya.text('Hikes'));

  await chooseAction(sam, 'Hikes', 'Bring back');
  await expectShown(maya.text('Hikes'));
});
