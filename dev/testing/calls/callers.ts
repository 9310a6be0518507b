import { join } from 'node:path';
import type { SignedIn } from '@porchlight/contract';
import type { Browser, JSHandle, Page } from 'playwright-core';
import { bundleForBrowser } from '../../fromSource';
import type { Caller } from './page/Caller';
import type { Route } from './page/route';

export type CallerHandle = JSHandle<Caller>;

async function addCallTools(page: Page): Promise<void> {
  await page.addInitScript(await bundleForBrowser(join(__dirname, 'page/index.ts')));
}

/** A page on the server's own origin, which can hold any number of callers. */
export async function openCallPage(browser: Browser, serverUrl: string): Promise<Page> {
  // With the microphone allowed, Chromium treats addresses as a phone's WebRTC does.
  const page = await browser.newPage({ permissions: ['microphone'] });
  await addCallTools(page);
  await page.goto(`${serverUrl}/server`);
  return page;
}

export function addCaller(
  page: Page,
  { signedIn }: { signedIn: SignedIn },
  conversationId: string,
  route: Route = {},
): Promise<CallerHandle> {
  const { baseUrl } = signedIn.server;
  const options = { baseUrl, accessToken: signedIn.session.accessToken, conversationId, ...route };
  return page.evaluateHandle((given) => window.callTools.createCaller(given), options);
}

/** Resolves once the caller is connected. They sing this tone, or with null only listen. */
export async function joinVoice(
  page: Page,
  caller: CallerHandle,
  tone: number | null,
): Promise<void> {
  await caller.evaluate((self, frequency) => self.join(frequency), tone);
  await page.waitForFunction((self) => self.states.voice?.status === 'connected', caller);
}

/** From its next load, this page's screen picker gives the known picture: 1080p of small text. */
export async function pickKnownScreen(page: Page): Promise<void> {
  await addCallTools(page);
  await page.addInitScript(() => {
    navigator.mediaDevices.getDisplayMedia = () =>
      Promise.resolve(new MediaStream([window.callTools.createScreenTrack()]));
  });
}

/** The same, with a screen that costs nothing to encode, for tests in which nobody looks at it. */
export async function pickBlankScreen(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getDisplayMedia = () =>
      Promise.resolve(document.createElement('canvas').captureStream());
  });
}
