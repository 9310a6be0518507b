import { expectFont, expectNoBadges, expectShown, stageForEachJourney } from './harness';
import { react, reaction, send } from './steps/messages';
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

test("two friends see each other's messages and reactions live", async () => {
  const sam = await stage.phoneOf(stage.server.host);
  const maya = await stage.phoneOf(await stage.server.join('maya'));
  await openConversation(sam, 'General');
  await openConversation(maya, 'General');

  await send(maya, 'Saturday at the lake?');
  await expectShown(sam.text('Saturday at the lake?'));
  await send(sam, 'I can drive');
  await expectShown(maya.text('I can drive'));

  await react(sam, 'Saturday at the lake?', '🙌');
  await reaction(maya, '🙌', 1).tap();
  await expectShown(reaction(maya, '🙌', 2));
  await expectShown(reaction(sam, '🙌', 2));

  await reaction(sam, '🙌', 2).tap();
  await expectShown(reaction(maya, '🙌', 1));
});
