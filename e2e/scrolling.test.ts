import type { Route } from 'playwright-core';
import { buryHistory, search } from '../dev/testing/server/search';
import { expectGone, expectShown, stageForEachJourney } from './harness';
import { send } from './steps/messages';
import { openConversation } from './steps/navigation';
import { drag, expectInView, restingTop, scrollUntil } from './steps/scrolling';
import { expectHighlightAfterTap } from './steps/search';

const TO_NEWEST = 'Go to the newest message';

const stage = stageForEachJourney();

/** General with "Note 1" to "Note 3000" from Sam, then his reply to one of them, on Maya's phone. */
async function openLongConversation(quotedNote = '1000') {
  const { server } = stage;
  const maya = await server.join('maya');
  await buryHistory(server, 3000);
  const quotedId = (await search(server.host, { q: quotedNote })).messages[0]!.id;
  await server.host.send(server.general.id, 'Remember this?', { replyToId: quotedId });

  const phone = await stage.phoneOf(maya);
  await openConversation(phone, 'General');
  await expectInView(phone.text('Remember this?'));
  return { phone, quotedId, say: (body: string) => server.host.send(server.general.id, body) };
}

describe('after a jump to a quote thousands of messages back', () => {
  async function jump() {
    const { phone, quotedId } = await openLongConversation();
    await expectHighlightAfterTap(phone.button('In reply to Sam: Note 1000'), quotedId);
    await expectInView(phone.text('Note 1000'));
    return phone;
  }

  it('the list pages both ways', async () => {
    const phone = await jump();
    await scrollUntil(phone, phone.text('Note 960'), -600);
    await scrollUntil(phone, phone.text('Note 1040'), 600);
    await expectShown(phone.text('Note 1040'));
  });

  it('one tap returns to the newest', async () => {
    const phone = await jump();
    await phone.button(TO_NEWEST).tap();
    await expectInView(phone.text('Remember this?'));
    await expectGone(phone.button(TO_NEWEST));
  });
});

it('keeps a quoted message in view when the jump to it brings an older page', async () => {
  const { phone } = await openLongConversation('2955');
  const olderPage = phone.page.waitForResponse(/before=/);
  await phone.button('In reply to Sam: Note 2955').tap();
  await olderPage;
  await restingTop(phone.page.getByTestId('message-list').locator('> div').first());
  await expectInView(phone.text('Note 2956'));
});

describe('a message that is being read near the top', () => {
  async function scrollToTop() {
    const { phone, say } = await openLongConversation();
    const request = new Promise<Route>(
      (hold) => void phone.page.route(/before=/, hold, { times: 1 }),
    );
    const reading = phone.text('Note 2953');
    await scrollUntil(phone, reading, -5000);
    await expectShown(phone.labelled('Loading older messages'));
    await expectInView(reading);
    return { phone, say, reading, olderPage: await request, top: await restingTop(reading) };
  }

  it('stays put when an older page arrives', async () => {
    const { phone, reading, olderPage, top } = await scrollToTop();
    await olderPage.continue();
    await expectShown(phone.text('Note 2950'));
    expect(await restingTop(reading)).toBe(top);
  });

  it('stays put, and uncovered, when an older page fails', async () => {
    const { phone, reading, olderPage, top } = await scrollToTop();
    await olderPage.abort();
    await expectShown(phone.text('Older messages didn’t load.'));
    expect(await restingTop(reading)).toBe(top);
    await expectInView(reading);
  });

  it('stays put when a new message arrives', async () => {
    const { phone, say, reading, top } = await scrollToTop();
    await Promise.all([phone.page.waitForRequest(/\/read$/), say('Anyone there?')]);
    expect(await restingTop(reading)).toBe(top);
  });

  it('stays put when the offline banner appears', async () => {
    const { phone, reading, top } = await scrollToTop();
    await phone.setAirplaneMode(true);
    await expectShown(phone.text(/^Offline\. /));
    expect(await restingTop(reading)).toBe(top);
  });
});

it('follows a burst of messages at the bottom', async () => {
  const { phone, say } = await openLongConversation();
  for (let count = 1; count <= 20; count += 1) await say(`Verse ${count}\nand\nits\nchorus`);
  await say('The end');
  await expectInView(phone.text('The end'));
});

describe('after a slanting drag on a message', () => {
  async function dragDown() {
    const { phone } = await openLongConversation();
    await drag(phone, phone.text('Note 2993'), { x: -60, y: 450 });
    await expectShown(phone.button(TO_NEWEST));
    return phone;
  }

  it('no reply has begun', async () => {
    const phone = await dragDown();
    expect(await phone.text('Replying to Sam').count()).toBe(0);
  });

  it('sending returns to the bottom', async () => {
    const phone = await dragDown();
    await send(phone, 'Bravo');
    await expectInView(phone.text('Bravo'));
  });
});
