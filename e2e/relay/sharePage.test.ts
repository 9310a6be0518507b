import { CLOSE_CODES } from '@porchlight/contract';
import type { Page } from 'playwright-core';
import { pickBlankScreen } from '../../dev/testing/calls/callers';
import { callsSeenBy } from '../../dev/testing/calls/TestCall';
import { TestMember } from '../../dev/testing/server';
import { expectShown } from '../harness';
import { callsForEachTest } from './callsForEachTest';
import { openSharePage, pickScreenFor, shareIn, signInToShare } from './sharePage';

const calls = callsForEachTest();
let page: Page;

beforeEach(async () => {
  page = await openSharePage(calls.browser, calls.server.url, pickBlankScreen);
});

const expectNotice = (text: string, on = page) =>
  expectShown(on.getByRole('alert').getByText(text));

async function shareAsSam() {
  await signInToShare(page, 'sam_k');
  await shareIn(page, 'General');
}

test('a sharer is told who can watch', async () => {
  await shareAsSam();

  await calls.join('maya', null);

  await expectShown(page.getByText('Maya can watch.'));
});

test('sharing resumes by itself after the server restarts', async () => {
  await shareAsSam();

  await calls.server.halt();
  await expectShown(page.getByText('Reconnecting…'));
  await calls.server.resume();

  await expectShown(page.getByText('Sharing in General'));
});

test('leaving the page ends its session', async () => {
  const answer = page.waitForResponse('**/sessions');
  await shareAsSam();
  const sameSession = await new TestMember(await (await answer).json()).connect();

  // Sent by hand, as a busy browser may drop a page before it has run its handlers.
  await page.evaluate(() => window.dispatchEvent(new PageTransitionEvent('pagehide')));

  expect(await sameSession.closed).toBe(CLOSE_CODES.unauthorized);
  expect(await callsSeenBy(calls.server.host)).toEqual([]);
});

test("the call that the member's phone is in is already chosen", async () => {
  await calls.server.host.createRoom('Trips');
  await calls.join('maya', null);

  await signInToShare(page, ' Maya ');

  await expectShown(page.getByRole('radio', { name: 'General In voice: Maya', checked: true }));
});

test('the chosen conversation stays chosen while the server is away', async () => {
  await calls.server.host.createRoom('Trips');
  await signInToShare(page, 'sam_k');
  await page.getByRole('radio', { name: 'General', checked: false }).click();

  await calls.server.halt();
  await expectShown(page.getByText('The server is not answering.'));
  await calls.server.resume();

  expect(await page.getByRole('radio', { name: 'General' }).isChecked()).toBe(true);
});

test("a room's name stays text", async () => {
  await calls.server.host.createRoom('<b>Trips</b>');

  await signInToShare(page, 'sam_k');

  await expectShown(page.getByRole('radio', { name: '<b>Trips</b>' }));
});

test('a wrong password is explained', async () => {
  await signInToShare(page, 'sam_k', 'not my password');

  await expectNotice('password');
});

test('a second sharer is told that the screen is taken', async () => {
  await shareAsSam();
  await calls.server.join('maya');
  const second = await openSharePage(calls.browser, calls.server.url, pickBlankScreen);
  await signInToShare(second, 'maya');

  await pickScreenFor(second, 'General');

  await expectNotice('One screen is shared at a time.', second);
});

test('archiving the room stops the share, and says so', async () => {
  await shareAsSam();

  await calls.server.host.patch(`/conversations/${calls.server.general.id}`, { archived: true });

  await expectNotice('no longer open');
});

test('a sharer who is removed is signed out, and told why', async () => {
  const maya = await calls.server.join('maya');
  await signInToShare(page, 'maya');
  await shareIn(page, 'General');

  await calls.server.host.delete(`/members/${maya.id}`);

  await expectNotice('You were removed from this server.');
});

test('a browser that may not capture the screen gets advice', async () => {
  await signInToShare(page, 'sam_k');
  await page.evaluate(() => {
    navigator.mediaDevices.getDisplayMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });

  await pickScreenFor(page, 'General');

  await expectNotice('allow screen recording');
});

test("a phone's browser is told to use a computer", async () => {
  const phone = await calls.browser.newPage();
  await phone.addInitScript('delete MediaDevices.prototype.getDisplayMedia');

  await phone.goto(`${calls.server.url}/share`);

  await expectNotice('Open this page on a computer', phone);
});
