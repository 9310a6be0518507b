import { REMOVED_MESSAGE } from '@porchlight/contract';
import { expectGone, expectShown, stageForEachJourney, type Phone } from './harness';
import { chooseAction, expectNotStored, expectStored, openHostAdmin } from './steps/admin';
import { createAccount, enterInvite } from './steps/joining';
import { goBack } from './steps/navigation';
import { expectTones, joinVoiceIn } from './steps/voice';

const SAMS_TONE = 400;
const MAYAS_TONE = 900;

const stage = stageForEachJourney();

test('a friend joins by the invite that a host copied', async () => {
  const sam = await stage.phoneOf(stage.server.host);
  await openHostAdmin(sam, 'Invites');
  await sam.button('New invite').tap();
  await sam.button('Create invite').tap();
  await sam.button('Copy').tap();
  const link = await sam.page.evaluate(() => navigator.clipboard.readText());

  const maya = await stage.newPhone();
  await maya.launch();
  await enterInvite(maya, link);
  await createAccount(maya, 'maya', 'Maya');

  await expectShown(maya.text('General'));
});

test('a member who is removed in the middle of a call is cut off at once', async () => {
  const sam = await stage.phoneOf(stage.server.host);
  const maya = await stage.phoneOf(await stage.server.join('maya'));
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

describe('a friend’s Home follows at once when a host', () => {
  let sam: Phone;
  let maya: Phone;

  async function archiveTrips() {
    await chooseAction(sam, 'Trips', 'Archive');
    await sam.button('Archive room').tap();
  }

  beforeEach(async () => {
    await stage.server.host.createRoom('Trips');
    maya = await stage.phoneOf(await stage.server.join('maya'));
    await maya.text('Trips').waitFor();
    sam = await stage.phoneOf(stage.server.host);
    await openHostAdmin(sam, 'Rooms');
  });

  test('creates a room', async () => {
    await sam.button('New room').tap();
    await sam.labelled('Room name').fill('Games');
    await sam.button('Create room').tap();

    await expectShown(maya.text('Games'));
  });

  test('renames a room', async () => {
    await chooseAction(sam, 'Trips', 'Rename');
    await sam.labelled('Room name').fill('Hikes');
    await sam.button('Save').tap();

    await expectShown(maya.text('Hikes'));
  });

  test('archives a room', async () => {
    await archiveTrips();

    await expectGone(maya.text('Trips'));
  });

  test('brings a room back', async () => {
    await archiveTrips();
    await maya.text('Trips').waitFor({ state: 'hidden' });

    await chooseAction(sam, 'Trips', 'Bring back');

    await expectShown(maya.text('Trips'));
  });
});
