import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import { Radio } from './Radio';

type Wording = string | RegExp;

/** The app on one phone: a browser context with its own storage and network. */
export class Phone {
  private readonly errors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly radio: Radio,
    private readonly address: string,
  ) {
    page.on('pageerror', (error) => this.errors.push(error));
  }

  /** A phone with the app freshly installed and not yet started. */
  static async create(
    browser: Browser,
    previewUrl: string,
    options: BrowserContextOptions = {},
  ): Promise<Phone> {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
      permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
      ...options,
    });
    // Its notifications need no setting up, so no offer of that covers Home.
    await context.addInitScript('window.notificationSystem ??= {}');
    const radio = await Radio.attach(context, previewUrl);
    return new Phone(await context.newPage(), radio, `${previewUrl}/phone.html`);
  }

  /** Starts the app. If it is running, it is killed first. */
  async launch(): Promise<void> {
    await this.page.goto(this.address);
  }

  /** Opens a link in the app, and starts the app with it if it is not running. */
  async openLink(link: string): Promise<void> {
    await this.page.goto(`${this.address}#link=${encodeURIComponent(link)}`);
  }

  setAirplaneMode(isOn: boolean): Promise<void> {
    return isOn ? this.radio.turnOff() : this.radio.turnOn();
  }

  text(wording: Wording): Locator {
    return this.page.getByText(wording, { exact: true }).filter({ visible: true });
  }

  button(name: Wording): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A field, or anything else by its accessibility label. */
  labelled(label: Wording): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Presses `target` until `outcome` shows, as a person does, then lets go. */
  async longPress(target: Locator, outcome: Locator): Promise<void> {
    await target.hover();
    await this.page.mouse.down();
    await outcome.waitFor();
    await this.page.mouse.up();
  }

  /** Rejects if the app threw an error at any time. */
  async close(): Promise<void> {
    await this.page.context().close();
    const reports = this.errors.map((error) => error.stack || error.message);
    if (reports.length > 0) throw new Error(`The app threw:\n${reports.join('\n\n')}`);
  }
}
