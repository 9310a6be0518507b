import type { Browser, Page } from 'playwright-core';
import { pickKnownScreen } from '../../dev/testing/calls/callers';
import { TEST_PASSWORD } from '../../dev/testing/server';

/** The server's /share page on a computer. */
export async function openSharePage(
  browser: Browser,
  serverUrl: string,
  pickScreen: (page: Page) => Promise<void> = pickKnownScreen,
): Promise<Page> {
  // The permission lets Chromium reach a relay on the loopback address.
  const page = await browser.newPage({ permissions: ['microphone'] });
  await pickScreen(page);
  await page.goto(`${serverUrl}/share`);
  return page;
}

export async function signInToShare(
  page: Page,
  username: string,
  password = TEST_PASSWORD,
): Promise<void> {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function pickScreenFor(page: Page, conversation: string): Promise<void> {
  await page.getByRole('radio', { name: conversation }).check();
  await page.getByRole('button', { name: 'Choose a screen or window' }).click();
}

export async function shareIn(page: Page, conversation: string): Promise<void> {
  await pickScreenFor(page, conversation);
  await page.getByText(`Sharing in ${conversation}`).waitFor();
}
