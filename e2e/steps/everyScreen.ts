import { REMOVED_MESSAGE } from '@porchlight/contract';
import { drawPhoto } from '../../dev/testing/files';
import { DINNER } from '../../dev/testing/pollFixtures';
import { bodyOf, TEST_PASSWORD, type TestMember, type TestServer } from '../../dev/testing/server';
import { runHostCommand } from '../../dev/testing/server/hosting';
import type { StackRoutes, TabRoutes } from '../../src/shared/navigation/routes';
import { expectGone, expectShown } from '../harness/expectations';
import type { Phone } from '../harness/Phone';
import { openSharePage, shareIn, signInToShare } from '../relay/sharePage';
import { openHostAdmin, openSetting } from './admin';
import { buddyRow, pickBuddies } from './buddies';
import { enterInvite, signIn } from './joining';
import { attachPhoto, expectPictureIn } from './media';
import { send } from './messages';
import { goBack, openConversation, tab } from './navigation';
import { openNotifications } from './notifications';
import { composePoll } from './polls';
import { searchFor } from './search';
import { browserOf, untilInCall } from './voice';

interface Tour {
  phone: Phone;
  server: TestServer;
  maya: TestMember;
}

/** Sam's way from a fresh install through every route. Each visit begins where the last one ends. */
export const VISITS: Record<keyof StackRoutes | keyof TabRoutes, (tour: Tour) => Promise<void>> = {
  async Welcome({ phone }) {
    await phone.launch();
    await expectShown(phone.labelled('Invite link or code'));
  },
  async CreateAccount({ phone, server }) {
    await enterInvite(phone, (await server.invite()).link);
    await expectShown(phone.button('Create account'));
    await goBack(phone);
  },
  SignIn: ({ phone, server }) => signIn(phone, server.url, 'sam_k'),
  Tabs: ({ phone }) => expectShown(tab(phone, 'Settings')),
  Rooms: ({ phone }) => expectShown(phone.text('General')),
  async Archived({ phone }) {
    await phone.button(/^Archived/).tap();
    await expectShown(phone.text('These rooms can still be read'));
    await goBack(phone);
  },
  async NewDm({ phone }) {
    await pickBuddies(phone, 'Maya');
    await phone.button('Close').tap();
  },
  async Conversation({ phone }) {
    await openConversation(phone, 'General');
    await attachPhoto(phone, { ...(await drawPhoto()), name: 'lake.jpg' });
    await send(phone, 'The lake');
    await expectPictureIn(phone.button('Photo, lake.jpg'));
    await expectGone(phone.button('Cancel upload'));
  },
  async PollComposer({ phone }) {
    await composePoll(phone, DINNER);
    await phone.button('Post poll').tap();
  },
  async ConversationSearch({ phone }) {
    await phone.button('Search this conversation').tap();
    await expectShown(phone.text('Find something'));
    await goBack(phone);
  },
  async VoiceRoom({ phone }) {
    await phone.button('Join voice in General').tap();
    await untilInCall(phone);
  },
  async ScreenViewer({ phone, server }) {
    const computer = await openSharePage(browserOf(phone), server.url);
    await signInToShare(computer, 'maya');
    await shareIn(computer, 'General');
    await phone.button('Maya is sharing a screen, Watch').tap();
    const picture = phone.labelled('Maya’s screen').locator('video');
    await picture.waitForFunction((video: HTMLVideoElement) => video.videoWidth > 0);
    await phone.button('Close').tap();
    await phone.button('Leave').tap();
    await computer.close();
    await goBack(phone);
  },
  async Buddies({ phone }) {
    await tab(phone, 'Buddies').tap();
    await expectPictureIn(buddyRow(phone, 'Maya'));
  },
  async Media({ phone }) {
    await tab(phone, 'Media').tap();
    await expectPictureIn(phone.button('Photo, lake.jpg, You'));
  },
  async MediaViewer({ phone }) {
    await phone.button('Photo, lake.jpg, You').tap();
    await expectShown(phone.button('Open in conversation'));
    await phone.button('Close').tap();
  },
  async Search({ phone }) {
    await searchFor(phone, 'menu');
    await expectShown(phone.button(/^Maya in General, /));
  },
  async Settings({ phone }) {
    await tab(phone, 'Settings').tap();
    await expectShown(phone.button('Sign out'));
  },
  async EditProfile({ phone }) {
    await phone.button(/Edit profile/).tap();
    await expectShown(phone.button('Choose photo'));
    await goBack(phone);
  },
  async Notifications({ phone }) {
    await openNotifications(phone);
    await goBack(phone);
  },
  async ChangePassword({ phone }) {
    await openSetting(phone, 'Change password');
    await expectShown(phone.labelled('Current password'));
    await goBack(phone);
  },
  async DeleteAccount({ phone }) {
    await openSetting(phone, 'Delete my account');
    await expectShown(phone.text('Your account and profile'));
    await goBack(phone);
  },
  async HostAdmin({ phone }) {
    await openHostAdmin(phone, 'Invites');
    await phone.button('New invite').tap();
    await phone.button('Create invite').tap();
    await phone.button('Copy').tap();
    for (const segment of ['Rooms', 'Members']) await tab(phone, segment).tap();
    await goBack(phone);
  },
  async NewPassword({ phone, server }) {
    const printed = await runHostCommand(server, 'reset-link', 'sam_k');
    await phone.openLink(/http\S+/.exec(printed)?.[0] ?? '');
    await phone.labelled('New password').fill(TEST_PASSWORD);
    await phone.button('Save and sign in').tap();
    await expectShown(phone.text('General'));
  },
  async Removed({ phone, server, maya }) {
    await bodyOf(maya.delete(`/members/${server.host.id}`));
    await expectShown(phone.text(REMOVED_MESSAGE));
  },
};
