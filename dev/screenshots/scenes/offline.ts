import { send } from '../../../e2e/steps/messages';
import { openConversation } from '../../../e2e/steps/navigation';
import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, group, capture }) => {
  const phone = await stage.phoneOf(group.people.sam);
  await openConversation(phone, 'Trips');
  await phone.text('Two hours, then a short walk').waitFor();

  await phone.setAirplaneMode(true);
  await phone.text(/^Offline\./).waitFor();
  await send(phone, 'Trying the walk now. It is not short');
  await send(phone, 'The view is ridiculous');
  await phone.text('Pending').last().waitFor();
  await capture(phone, 'offline');
};
