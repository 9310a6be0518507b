import type { Browser } from 'playwright-core';
import { startTestServer, type TestServerOptions } from '../../dev/testing/server';
import { launchBrowser } from './browser';
import { Phone } from './Phone';
import { Stage } from './Stage';

/** Gives each journey in the file the real server on a fresh database. A page error fails it. */
export function stageForEachJourney(serverOptions: TestServerOptions = {}): Stage {
  const previewUrl = process.env.PREVIEW_URL;
  if (!previewUrl) throw new Error('Run journeys with `npm run test:journeys`.');
  let browser: Browser;
  const stage = new Stage((options) => Phone.create(browser, previewUrl, options));

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  beforeEach(async () => {
    stage.server = await startTestServer({ allowedOrigins: [previewUrl], ...serverOptions });
  });
  afterEach(() => stage.closePhones().finally(() => stage.server.stop()));
  afterAll(() => browser.close());
  return stage;
}
