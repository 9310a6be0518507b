import { expectGone, expectShown, stageForEachJourney } from './harness';
import { openMessageActions, send } from './steps/messages';
import { openConversation } from './steps/navigation';
import { drag } from './steps/scrolling';

const stage = stageForEachJourney();

it('shows a friend a reply, then its edit, then that it was deleted', async () => {
  const maya = await stage.server.join('maya');
  await maya.send(stage.server.general.id, 'Who has the cooler?');
  const samsPhone = await stage.phoneOf(stage.server.host);
  const mayasPhone = await stage.phoneOf(maya);
  await openConversation(samsPhone, 'General');
  await openConversation(mayasPhone, 'General');

  await drag(samsPhone, samsPhone.text('Who has the cooler?'), { x: -100, y: 0 });
  await expectShown(samsPhone.text('Replying to Maya'));
  await send(samsPhone, 'I do');
  await expectShown(mayasPhone.button('In reply to You: Who has the cooler?'));

  await openMessageActions(samsPhone, 'I do');
  await samsPhone.button('Edit').tap();
  await expectShown(samsPhone.text('Editing your message'));
  await samsPhone.labelled('Message').fill('Theo does');
  await samsPhone.button('Save edit').tap();
  await expectShown(mayasPhone.text('Theo does'));
  await expectShown(mayasPhone.text('edited'));

  await openMessageActions(samsPhone, 'Theo does');
  await samsPhone.button('Delete').tap();
  await expectShown(samsPhone.text('Delete this message?'));
  await samsPhone.button('Delete').tap();
  await expectShown(mayasPhone.text('Message deleted'));
  await expectGone(mayasPhone.text('Theo does'));
});
