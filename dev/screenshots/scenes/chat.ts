import { openMessageActions } from '../../../e2e/steps/messages';
import { openConversation } from '../../../e2e/steps/navigation';
import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, group, capture }) => {
  const phone = await stage.phoneOf(group.people.sam);
  await phone.text('Trips').waitFor();
  await capture(phone, 'home');

  await openConversation(phone, 'General');
  await phone.text('Saturday at the lake, who’s in?').waitFor();
  await capture(phone, 'conversation');

  await openMessageActions(phone, 'I do. It’s even clean this time');
  await capture(phone, 'message-actions');
};
