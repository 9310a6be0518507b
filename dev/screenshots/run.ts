// `npm run screenshots` plays every scene, and `npm run screenshots -- chat` only scenes/chat.ts.
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { launchBrowser } from '../../e2e/harness/browser';
import { Phone } from '../../e2e/harness/Phone';
import { Stage } from '../../e2e/harness/Stage';
import { obtainPreview } from '../preview/server/builtPreview';
import { createSampleGroup } from '../sample';
import { startTestServer } from '../testing/server';
import { capture } from './capture';
import type { Scene } from './scene';

/** The time that the preview's status bar shows. */
const NOW = new Date(2027, 0, 7, 9, 41).getTime();

async function play(name: string, browser: Browser, previewUrl: string): Promise<void> {
  const { scene } = (await import(`./scenes/${name}.ts`)) as { scene: Scene };
  const { server, group } = await createSampleGroup(
    (clock) => startTestServer({ clock, allowedOrigins: [previewUrl] }),
    NOW,
  );
  const stage = new Stage(async (options) => {
    const phone = await Phone.create(browser, previewUrl, { deviceScaleFactor: 2, ...options });
    await phone.page.clock.setSystemTime(group.clock.now());
    return phone;
  });
  stage.server = server;
  try {
    await scene({ stage, group, capture });
  } finally {
    await stage.closePhones().finally(() => server.stop());
  }
}

async function run(chosen: string[]): Promise<void> {
  const files = await readdir(path.join(__dirname, 'scenes'));
  const names = chosen.length > 0 ? chosen : files.map((file) => path.parse(file).name);
  const preview = await obtainPreview();
  const browser = await launchBrowser();
  try {
    for (const name of names) await play(name, browser, preview.url);
  } finally {
    await browser.close();
    await preview.stop();
  }
}

void run(process.argv.slice(2));
