import type { BrowserContextOptions } from 'playwright-core';
import type { TestMember, TestServer } from '../../dev/testing/server';
import { signIn } from '../steps/joining';
import type { Phone } from './Phone';

/** One server, and the phones that use it. */
export class Stage {
  // Set before each journey, which lets a file hold its stage before the first one begins.
  server!: TestServer;
  private readonly phones: Phone[] = [];

  constructor(private readonly createPhone: (options?: BrowserContextOptions) => Promise<Phone>) {}

  /** The app is freshly installed on it, and not yet started. */
  async newPhone(options?: BrowserContextOptions): Promise<Phone> {
    const phone = await this.createPhone(options);
    this.phones.push(phone);
    return phone;
  }

  /** A new phone on which this member has signed in, showing Home. */
  async phoneOf({ user }: TestMember, options?: BrowserContextOptions): Promise<Phone> {
    const phone = await this.newPhone(options);
    await phone.launch();
    await signIn(phone, this.server.url, user.username);
    return phone;
  }

  /** Rejects if the app threw an error on any of them. */
  async closePhones(): Promise<void> {
    await Promise.all(this.phones.splice(0).map((phone) => phone.close()));
  }
}
