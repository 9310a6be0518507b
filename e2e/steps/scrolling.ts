import type { Locator } from 'playwright-core';
import type { Phone } from '../harness/Phone';

const DRAG_STEPS = 10;
const FRAMES_AT_REST = 20;

/** Moves a finger from the middle of `target`, rests it, and lifts it. */
export async function drag(
  phone: Phone,
  target: Locator,
  by: { x: number; y: number },
): Promise<void> {
  await restingTop(target);
  const from = await target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const session = await phone.page.context().newCDPSession(phone.page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= DRAG_STEPS; step += 1) {
    const share = step / DRAG_STEPS;
    const touchPoints = [{ x: from.x + by.x * share, y: from.y + by.y * share }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  // A finger that lifts while moving starts a fling, and Chromium spends the next tap on ending it.
  await restingTop(phone.page.locator('body'));
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Where `target` is on the screen once it has stopped moving. */
export function restingTop(target: Locator): Promise<number> {
  return target.evaluate(async (element, framesAtRest) => {
    let top = NaN;
    for (let still = 0; still < framesAtRest; still += 1) {
      await new Promise(requestAnimationFrame);
      if (element.getBoundingClientRect().top !== top) still = 0;
      top = element.getBoundingClientRect().top;
    }
    return top;
  }, FRAMES_AT_REST);
}

/** Scrolls the messages in steps of `distance` until `target` is drawn. Below zero is upwards. */
export async function scrollUntil(phone: Phone, target: Locator, distance: number): Promise<void> {
  const list = phone.page.getByTestId('message-list');
  await list.hover();
  while ((await target.count()) === 0) {
    await phone.page.mouse.wheel(0, distance);
    await restingTop(list.locator('> div').first());
  }
}

/** A list also draws rows beyond its edges, so being shown does not mean being in view. */
export function expectInView(target: Locator): Promise<void> {
  return target.waitForFunction((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}
