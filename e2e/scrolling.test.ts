import type { Route } from 'playwright-core';
import { expectGone, expectShown, stageForEachJourney } from './harness';
import { send } from './steps/messages';
import { openConversation } from './steps/navigation';
import { drag, expectInView, restingTop, scrollUntil } from './steps/scrolling';

const TO_NEWEST = 'Go to the newest message';

const stage = stageForEachJourney();

/** General with "Note 1" to "Note 3000" from Maya, then her reply to note 500, on Sam's phone. */
async function openLongConversation() {
  const { server } = stage;
  const maya = await server.join('maya');
  await server.halt();
  const notes = await server.query<{ id: string; body: string }>(
    `with counter as (update server_state set last_number = last_number + 3000 returning last_number - 3000 as base)
     insert into messages (id, conversation_id, sender_id, kind, body, search_text, created_at, seq, version)
     select gen_random_uuid(), $1, $2, 'text', 'Note ' || n, '', now(), base + n, base + n
     from counter, generate_series(1, 3000) n returning id, body`,
    [server.general.id, maya.id],
  );
  await server.resume();
  const quotedId = notes.find(({ body }) => body === 'Note 500')!.id;
  await maya.send(server.general.id, 'Remember this?', { replyToId: quotedId });

  const phone = await stage.phoneOf(server.host);
  await openConversation(phone, 'General');
  await expectInView(phone.text('Remember this?'));
  return { phone, quotedId, say: (body: string) => maya.send(server.general.id, body) };
}

it('jumps to a quote thousands back, pages both ways from it, and returns in one tap', async () => {
  const { phone, quotedId } = await openLongConversation();

  await phone.button('In reply to Maya: Note 500').tap();
  await expectShown(phone.page.getByTestId(`highlight-${quotedId}`));
  await expectInView(phone.text('Note 500'));

  await scrollUntil(phone, phone.text('Note 460'), -600);
  await scrollUntil(phone, phone.text('Note 540'), 600);

  await phone.button(TO_NEWEST).tap();
  await expectInView(phone.text('Remember this?'));
  await expectGone(phone.button(TO_NEWEST));
});

it('holds its place when an older page, a new message or the offline banner arrives', async () => {
  const { phone, say } = await openLongConversation();
  const olderPage = new Promise<Route>(
    (hold) => void phone.page.route(/before=/, hold, { times: 1 }),
  );
  const reading = phone.text('Note 2953');
  await scrollUntil(phone, reading, -5000);
  await expectInView(phone.labelled('Loading older messages'));
  const top = await restingTop(reading);

  await (await olderPage).continue();
  await expectShown(phone.text('Note 2950'));
  expect(await restingTop(reading)).toBe(top);

  const marked = phone.page.waitForRequest(/\/read$/);
  await say('Anyone there?');
  await marked;
  expect(await restingTop(reading)).toBe(top);

  await phone.setAirplaneMode(true);
  await expectShown(phone.text(/^Offline\. /));
  expect(await restingTop(reading)).toBe(top);
});

it('follows a burst of messages at the bottom, and returns there on sending', async () => {
  const { phone, say } = await openLongConversation();
  for (let count = 1; count <= 20; count += 1) await say(`Verse ${count}\nand\nits\nchorus`);
  await say('The end');
  await expectInView(phone.text('The end'));

  await drag(phone, phone.text(/^Verse 17/), { x: -60, y: 450 });
  await expectShown(phone.button(TO_NEWEST));
  await expectGone(phone.text('Replying to Maya'));

  await send(phone, 'Bravo');
  await expectInView(phone.text('Bravo'));
});
