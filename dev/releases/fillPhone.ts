import { expectGone, expectShown } from '../../e2e/harness/expectations';
import type { Phone } from '../../e2e/harness/Phone';
import { expectStored } from '../../e2e/steps/admin';
import { openMyStatus } from '../../e2e/steps/buddies';
import { signIn } from '../../e2e/steps/joining';
import { attachPhoto } from '../../e2e/steps/media';
import { openMessageActions, react, send } from '../../e2e/steps/messages';
import { goBack, openConversation, tab } from '../../e2e/steps/navigation';
import { setForeground, setNotificationSystem } from '../../e2e/steps/notifications';
import { composePoll, pollOption } from '../../e2e/steps/polls';
import { drawPhoto } from '../testing/files';
import { knock } from '../testing/people';
import { bodyOf, type TestServer } from '../testing/server';
import type { Group } from './fillServer';

async function visitTabs(phone: Phone): Promise<void> {
  await openMyStatus(phone);
  await phone.button('Choose an emoji').tap();
  await phone.page.getByRole('textbox').fill('canoe');
  await phone.button('canoe').tap();
  await phone.button('Save').tap();
  await tab(phone, 'Media').tap();
  await expectShown(phone.button('Photo, lake.jpg, Maya'));
  await tab(phone, 'Rooms').tap();
}

async function downloadFile(phone: Phone): Promise<void> {
  await openConversation(phone, 'Maya');
  await phone.longPress(phone.text('list.txt'), phone.button('Save'));
  await Promise.all([phone.page.waitForEvent('download'), phone.button('Save').tap()]);
  await goBack(phone);
}

async function failToSend(phone: Phone, { host }: TestServer, { trips }: Group): Promise<void> {
  await openConversation(phone, 'Trips');
  await phone.setAirplaneMode(true);
  await send(phone, 'Too late');
  await bodyOf(host.patch(`/conversations/${trips.id}`, { archived: true }));
  await phone.setAirplaneMode(false);
  await expectShown(phone.text(/^Not sent\./));
  await goBack(phone);
}

async function queueChanges(phone: Phone): Promise<void> {
  await react(phone, 'At six', '🙌');
  await expectGone(phone.button('Copy text'));
  await openMessageActions(phone, 'At six');
  await phone.button('Edit').tap();
  await expectShown(phone.text('Editing your message'));
  await phone.labelled('Message').fill('At seven');
  await phone.button('Save edit').tap();
  await openMessageActions(phone, 'Wrong room');
  await phone.button('Delete').tap();
  await expectShown(phone.text('Delete this message?'));
  await phone.button('Delete').tap();
  await pollOption(phone, 'Pizza').tap();
}

async function replyTo(phone: Phone, body: string): Promise<void> {
  await openMessageActions(phone, body);
  await phone.button('Reply').tap();
  await expectShown(phone.text(/^Replying to/));
}

async function queueMessagesAndDraft(phone: Phone): Promise<void> {
  const photo = await drawPhoto();
  await replyTo(phone, 'Who drives?');
  await send(phone, 'I do');
  await composePoll(phone, { question: 'Which day?', options: ['Friday', 'Sunday'] });
  await phone.button('Post poll').tap();
  await attachPhoto(phone, { ...photo, name: 'summit.jpg' });
  await send(phone, 'No signal up here');

  await replyTo(phone, 'Bring snacks');
  await attachPhoto(phone, { ...photo, name: 'map.jpg' });
  await phone.labelled('Message').fill('Half a thought');
}

/** Leaves Sam's phone offline, with one of everything that the app saves. */
export async function fillPhone(phone: Phone, server: TestServer, group: Group): Promise<void> {
  await setNotificationSystem(phone, { permission: 'unasked', canStayConnected: true });
  await phone.launch();
  await signIn(phone, server.url, server.host.user.username);
  await phone.button('Stay connected').tap();
  await downloadFile(phone);
  await visitTabs(phone);
  await failToSend(phone, server, group);

  await group.maya.send(server.general.id, 'Who drives?');
  await group.maya.send(server.general.id, 'Bring snacks');
  await expectStored(phone, 'Bring snacks');
  await bodyOf(knock(group.maya, server.host));
  await expectShown(phone.text('Maya knocked'));

  await phone.setAirplaneMode(true);
  await phone.button("I'm here").tap();
  await openConversation(phone, 'General');
  await queueChanges(phone);
  await queueMessagesAndDraft(phone);
  await setForeground(phone, false);
  await expectStored(phone, 'Half a thought');
}
