import type { Locator } from 'playwright-core';
import type { TestFile } from '../../dev/testing/files';
import type { Phone } from '../harness/Phone';
import { expectGlimpseAfterTap } from './glimpses';

/** Adds a photo to the draft, through the browser's own file chooser. */
export async function attachPhoto(phone: Phone, { name, data }: TestFile): Promise<void> {
  await phone.button('Attach').tap();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Photo library').tap();
  await (await chooser).setFiles({ name, mimeType: 'image/jpeg', buffer: data });
  await phone.button(`Remove ${name}`).waitFor();
}

/** For at least this long. It is still held afterwards: `phone.page.mouse.up()` lets go. */
export async function holdMicrophone(phone: Phone, seconds: number): Promise<void> {
  await phone.button('Record a voice message').hover();
  await phone.page.mouse.down();
  const bar = phone.text('Slide to cancel').locator('../..');
  await bar.getByText(new RegExp(`^0:(0[${seconds}-9]|[1-5][0-9])$`)).waitFor();
}

/** Resolves once a picture inside the control has loaded. */
export async function expectPictureIn(control: Locator): Promise<void> {
  await control
    .locator('img')
    .last()
    .waitForFunction((image: HTMLImageElement) => image.naturalWidth > 0);
}

/** Resolves once it has played for a second. */
export function playVoiceMessage(phone: Phone): Promise<void> {
  const pastTheStart = '[role="slider"]:not([aria-valuetext^="0:00"])';
  return expectGlimpseAfterTap(phone.button('Play voice message'), pastTheStart);
}

/** Drags the viewer's picture off to the left, which brings the next one. */
export async function swipeToNext({ page }: Phone): Promise<void> {
  await page.mouse.move(370, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 10 });
  await page.mouse.up();
}
