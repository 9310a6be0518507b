import { SECOND } from '@porchlight/contract';
import { expectGone, expectShown, stageForEachJourney, type Phone } from './harness';
import { openSharePage, shareIn, signInToShare } from './relay/sharePage';
import { buddyRow, openProfile } from './steps/buddies';
import { goBack, tab } from './steps/navigation';
import {
  browserOf,
  expectKnownScreen,
  expectTones,
  joinVoiceIn,
  lock,
  participant,
  singInto,
} from './steps/voice';

const SAMS_TONE = 400;
const MAYAS_TONE = 900;

const stage = stageForEachJourney();

async function twoPhones(): Promise<[Phone, Phone]> {
  const maya = await stage.server.join('maya');
  return Promise.all([stage.phoneOf(stage.server.host), stage.phoneOf(maya)]);
}

test('acceptance check 4: joining voice moves a member to In voice within 5 s', async () => {
  const [sam, maya] = await twoPhones();
  await tab(maya, 'Buddies').tap();
  await expectShown(buddyRow(maya, 'Sam', 'Around'));

  await joinVoiceIn(sam, 'General');

  await buddyRow(maya, 'Sam', 'In voice').waitFor({ timeout: 5 * SECOND });
});

test('two friends in a call hear each other until one mutes', async () => {
  const [sam, maya] = await twoPhones();
  await joinVoiceIn(sam, 'General', SAMS_TONE);

  await singInto(maya, MAYAS_TONE);
  await openProfile(maya, 'Sam');
  await maya.button('Join voice in General').tap();
  await expectTones(maya, [SAMS_TONE]);
  await expectTones(sam, [MAYAS_TONE]);
  await expectShown(participant(sam, 'Maya, Speaking'));

  await sam.button('Mute').tap();
  await expectTones(maya, []);
  await expectShown(participant(maya, 'Sam, Muted'));
});

test('acceptance check 5: an app in the background is still heard, and stays In voice', async () => {
  const [sam, maya] = await twoPhones();
  await joinVoiceIn(sam, 'General', SAMS_TONE);

  await lock(sam);

  await joinVoiceIn(maya, 'General', MAYAS_TONE);
  await maya.button('Minimize').tap();
  await goBack(maya);
  await tab(maya, 'Buddies').tap();
  await expectShown(buddyRow(maya, 'Sam', 'In voice'));
  await expectTones(maya, [SAMS_TONE]);
});

test('acceptance check 6: a shared screen shows in the viewer, which closes when sharing ends', async () => {
  await stage.server.join('maya');
  const sam = await stage.phoneOf(stage.server.host);
  await joinVoiceIn(sam, 'General');
  const computer = await openSharePage(browserOf(sam), stage.server.url);
  await signInToShare(computer, 'maya');
  await shareIn(computer, 'General');

  await sam.button('Maya is sharing a screen, Watch').tap();
  await expectKnownScreen(sam.labelled('Maya’s screen'));

  // The notice soon goes, so the watch for it begins before the click.
  await Promise.all([
    expectShown(sam.text('Sharing ended.')),
    computer.getByRole('button', { name: 'Stop sharing' }).click(),
  ]);
  await expectGone(sam.labelled('Maya’s screen'));
  await expectShown(sam.button('Leave'));
  await computer.close();
});

test('a call heals by itself after the server restarts, on a locked phone too', async () => {
  const [sam, maya] = await twoPhones();
  await joinVoiceIn(sam, 'General', SAMS_TONE);
  await joinVoiceIn(maya, 'General', MAYAS_TONE);
  await expectTones(maya, [SAMS_TONE]);
  await lock(sam);

  await stage.server.halt();
  await expectShown(maya.text('Reconnecting…'));
  await expectTones(maya, []);
  await stage.server.resume();

  await expectTones(maya, [SAMS_TONE]);
  await expectTones(sam, [MAYAS_TONE]);
  await expectGone(maya.text('Reconnecting…'));
});
