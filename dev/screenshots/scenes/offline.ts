import { send } from '../../../e2e/steps/messages';
import { openConversation } from '../../../e2e/steps/navigation';
import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, group, capture }) => {
  const phone = await stage.phoneOf(group.people.sam);
  await openConversation(phone, 'Game night');
  await phone.text('one more round').waitFor();

  await phone.setAirplaneMode(true);
  await phone.text(/^Offline\./).waitFor();
  await send(phone, 'On the train, no signal past the bridge');
  await send(phone, 'Save me a seat tonight');
  await phone.text('Pending').last().waitFor();
  await capture(phone, 'offline');
};
