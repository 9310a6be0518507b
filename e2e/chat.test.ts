import { expectFont, expectNoBadges, expectShown, stageForEachJourney } from './harness';
import { goBack, openConversation } from './steps/navigation';

const stage = stageForEachJourney();

test('acceptance check 3: a room with new messages is bold, with no number, until opened', async () => {
  const { server } = stage;
  const maya = await server.join('maya');
  const phone = await stage.phoneOf(server.host);
  await expectFont(phone.text('General'), 'Inter-Regular');

  await maya.send(server.general.id, 'Saturday at the lake?');
  await maya.send(server.general.id, 'I can drive');
  await maya.send(server.general.id, 'Bring towels');

  await expectShown(phone.text('Maya: Bring towels'));
  await expectFont(phone.text('General'), 'Inter-Bold');
  await expectNoBadges(phone);

  await openConversation(phone, 'General');
  await expectShown(phone.text('Bring towels'));
  await goBack(phone);

  await expectFont(phone.text('General'), 'Inter-Regular');
});
