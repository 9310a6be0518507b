import type { Browser, Page } from 'playwright-core';
import {
  addCaller,
  joinVoice,
  openCallPage,
  type CallerHandle,
} from '../../dev/testing/calls/callers';
import type { Route } from '../../dev/testing/calls/page/route';
import { startTestServer, type TestMember, type TestServer } from '../../dev/testing/server';
import { launchBrowser } from '../harness/browser';

const READABLE = 0.9;

/** The real server and relay, and friends who call in General from a real browser. */
export class Calls {
  // Set before each test.
  browser!: Browser;
  server!: TestServer;
  private page: Page | null = null;

  async callerOf(member: TestMember, route?: Route): Promise<CallerHandle> {
    return addCaller(await this.openPage(), member, this.server.general.id, route);
  }

  /** A new member, once they are in the call. They sing this tone, or with null only listen. */
  async join(username: string, tone: number | null, route?: Route): Promise<CallerHandle> {
    const caller = await this.callerOf(await this.server.join(username), route);
    await joinVoice(await this.openPage(), caller, tone);
    return caller;
  }

  /** Waits until the caller hears exactly these tones, lowest first. */
  async expectTones(caller: CallerHandle, tones: number[]): Promise<void> {
    const page = await this.openPage();
    await page.waitForFunction(({ self, wanted }) => self.tones().join() === wanted.join(), {
      self: caller,
      wanted: tones,
    });
  }

  /** Waits until the caller sees the known screen at full size, with its small text intact. */
  async expectReadableScreen(caller: CallerHandle): Promise<void> {
    const page = await this.openPage();
    await page.waitForFunction(
      ({ self, readable }) => {
        const { width, height, textLikeness } = self.picture();
        return width === 1920 && height === 1080 && textLikeness > readable;
      },
      { self: caller, readable: READABLE },
      { polling: 500, timeout: 90_000 },
    );
  }

  killRelay(): void {
    const { pid } = this.server.relayProcess;
    if (pid === null) throw new Error('The relay is not running.');
    process.kill(pid, 'SIGKILL');
  }

  /** A test's callers share one page, which opens with the first of them. */
  private async openPage(): Promise<Page> {
    if (!this.page || this.page.isClosed())
      this.page = await openCallPage(this.browser, this.server.url);
    return this.page;
  }
}

export function callsForEachTest(): Calls {
  const calls = new Calls();
  beforeAll(async () => {
    calls.browser = await launchBrowser();
  });
  beforeEach(async () => {
    calls.server = await startTestServer();
  });
  afterEach(async () => {
    await Promise.all(calls.browser.contexts().map((context) => context.close()));
    await calls.server.stop();
  });
  afterAll(() => calls.browser.close());
  return calls;
}
