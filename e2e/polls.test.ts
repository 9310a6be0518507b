import { DINNER } from '../dev/testing/pollFixtures';
import { expectShown, stageForEachJourney } from './harness';
import { openConversation } from './steps/navigation';
import { composePoll, pollOption } from './steps/polls';

const stage = stageForEachJourney();

it('acceptance check 11: a poll of three options, closed after two votes, shows 50/50/0', async () => {
  const sam = await stage.phoneOf(stage.server.host);
  const maya = await stage.phoneOf(await stage.server.join('maya'));
  for (const phone of [sam, maya]) await openConversation(phone, 'General');

  await composePoll(sam, DINNER);
  await sam.button('Post poll').tap();
  await pollOption(sam, 'Pizza').tap();
  await pollOption(maya, 'Tacos').tap();
  await expectShown(pollOption(maya, 'Pizza, chosen by Sam'));
  await expectShown(pollOption(sam, 'Tacos, chosen by Maya'));

  await sam.button('Close poll').tap();
  await expectShown(sam.text('Close this poll?'));
  await sam.button('Close poll').last().tap();

  for (const phone of [sam, maya]) {
    await expectShown(phone.text('Closed · 2 voters'));
    expect(await phone.text(/^\d+%$/).allTextContents()).toEqual(['50%', '50%', '0%']);
  }
});
