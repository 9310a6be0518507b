import type { Browser, Page } from 'playwright-core';
import {
  addCaller,
  joinVoice,
  openCallPage,
  type CallerHandle,
} from '../../dev/testing/calls/callers';
import type { Route } from '../../dev/testing/calls/page/route';
import { callsSeenBy } from '../../dev/testing/calls/TestCall';
import { startTestServer, until, type TestMember, type TestServer } from '../../dev/testing/server';
import { launchBrowser } from '../harness/browser';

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
    const member = await this.server.join(username);
    const caller = await this.callerOf(member, route);
    await joinVoice(await this.openPage(), caller, tone);
    // The server may learn of the connection after the browser, and lets nobody watch until then.
    await until(async () =>
      (await callsSeenBy(member)).some(({ participantIds }) => participantIds.includes(member.id)),
    );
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
    await page.waitForFunction((self) => self.seesKnownScreen(), caller, {
      polling: 500,
      timeout: 90_000,
    });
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
