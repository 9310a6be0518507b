import { buryHistory } from '../dev/testing/server/search';
import { stageForEachJourney } from './harness';
import { goBack } from './steps/navigation';
import { expectInView } from './steps/scrolling';
import { expectHighlightAfterTap, searchFor } from './steps/search';

const stage = stageForEachJourney();

it('acceptance check 10: "pizza" is found in a room and a DM, and opens thousands of messages back', async () => {
  const { server } = stage;
  const maya = await server.join('maya');
  await buryHistory(server, 200);
  const inRoom = await maya.send(server.general.id, 'Is the Pizza place open in winter?');
  await buryHistory(server, 6000);
  const inDm = await maya.send((await maya.openDm(server.host)).id, 'I left pizza in your fridge');
  const phone = await stage.phoneOf(server.host);

  await searchFor(phone, 'pizza');

  for (const [place, { id, body }] of [
    ['in General', inRoom],
    ['to you', inDm],
  ] as const) {
    const result = phone.button(new RegExp(`^Maya ${place}, `)).filter({ hasText: body });
    await expectHighlightAfterTap(result, id);
    await expectInView(phone.page.getByTestId('message-list').getByText(body));
    await goBack(phone);
  }
});
