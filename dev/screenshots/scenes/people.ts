import { buddyRow } from '../../../e2e/steps/buddies';
import { tab } from '../../../e2e/steps/navigation';
import { knock } from '../../testing/people';
import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, group, capture }) => {
  const { sam, maya } = group.people;
  const phone = await stage.phoneOf(sam);
  await tab(phone, 'Buddies').tap();
  await buddyRow(phone, 'Maya').waitFor();
  await capture(phone, 'buddies');

  await tab(phone, 'Rooms').tap();
  await knock(maya, sam).expect(201);
  await phone.text('Maya knocked').waitFor();
  await capture(phone, 'knock');
  await phone.button("I'm here").tap();
};
