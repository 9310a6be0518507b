import { openConversation } from '../../../e2e/steps/navigation';
import { composePoll } from '../../../e2e/steps/polls';
import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, group, capture }) => {
  const phone = await stage.phoneOf(group.people.sam);
  await openConversation(phone, 'Trips');
  await phone.text('Where in May?').waitFor();
  await capture(phone, 'polls');

  await composePoll(phone, {
    question: 'How do we get there?',
    options: ['By train', 'In two cars', 'On bikes'],
  });
  await capture(phone, 'poll-composer');
};
