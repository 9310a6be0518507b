import { TaskQueue, type Server, type Session, type SignedIn } from '@porchlight/contract';
import { createStore } from 'zustand';
import type { Device } from '../../../shared/device/Device';
import { createClient, type Client, type SessionEnd } from '../../../shared/services';
import { createServiceContext } from '../../../shared/utils/createServiceContext';
import { OpenedLinks } from './OpenedLinks';

const ACCOUNT_KEY = 'account';
const REMOVED_KEY = 'removed';

/** Whose messages and outbox are on this phone. It outlasts a session that the server ended. */
export interface Account {
  server: Server;
  userId: string;
  username: string;
}

export type AuthState =
  | { status: 'loading' | 'signedIn' | 'signedOut' | 'removed' }
  | { status: 'expired'; account: Account };

/** What signing in and out does to the rest of the app. */
export interface AuthHooks {
  open: (client: Client) => Promise<void>;
  close: () => Promise<void>;
  /** Erases everything that the app has put on this phone. */
  wipe: () => Promise<void>;
}

/** Who is signed in. Each step waits for the one before, so a wipe never meets a sign-in. */
export class Auth {
  readonly store = createStore<AuthState>(() => ({ status: 'loading' }));
  readonly links: OpenedLinks;
  private readonly steps = new TaskQueue();
  private client: Client | null = null;
  private account: Account | null = null;

  constructor(
    private readonly device: Device,
    private readonly hooks: AuthHooks,
  ) {
    this.links = new OpenedLinks(device.links);
  }

  /** Whose copy is on this phone, signed in or not. */
  get owner(): Account | null {
    return this.account;
  }

  /** Picks up where the app left off, without the network. */
  restore(): Promise<void> {
    return this.steps.run(async () => {
      if (this.store.getState().status !== 'loading') return;
      const { secureStore, storage } = this.device;
      const savedAccount = await storage.read(ACCOUNT_KEY);
      if (savedAccount === null) {
        // iOS keeps the keychain across a reinstall.
        await secureStore.clear();
        return this.show({ status: (await storage.read(REMOVED_KEY)) ? 'removed' : 'signedOut' });
      }
      const account = JSON.parse(savedAccount) as Account;
      this.account = account;
      const savedSession = await secureStore.read();
      if (savedSession === null) return this.show({ status: 'expired', account });
      return this.open(account, JSON.parse(savedSession) as Session);
    });
  }

  signIn({ server, session, user }: SignedIn): Promise<void> {
    return this.steps.run(async () => {
      const { owner } = this;
      this.endSessionOnServer();
      // An outbox waits for its own member, and must never go out under another's name.
      await this.close({ wipe: owner?.userId !== user.id || owner.server.id !== server.id });

      const account = { server, userId: user.id, username: user.username };
      await this.device.secureStore.write(JSON.stringify(session));
      await this.device.storage.write(ACCOUNT_KEY, JSON.stringify(account));
      this.account = account;
      await this.open(account, session);
    });
  }

  /** By choice. It works offline too, where the server cannot be told. */
  signOut(): Promise<void> {
    return this.steps.run(async () => {
      this.endSessionOnServer();
      this.show({ status: 'signedOut' });
      await this.close({ wipe: true });
    });
  }

  /** The member has read why they are signed out. If this fails, they read it once more. */
  acknowledgeRemoval(): void {
    this.steps.run(() => this.device.storage.remove(REMOVED_KEY)).catch(() => undefined);
  }

  private endSessionOnServer(): void {
    this.client?.api.delete('/sessions/current').catch(() => undefined);
  }

  private async open(account: Account, session: Session): Promise<void> {
    // A request of an earlier session may be answered late, and must not touch this one.
    const whileCurrent = (step: () => Promise<void>): Promise<void> =>
      this.steps.run(async () => {
        if (this.client === client) await step();
      });
    const client = createClient(this.device, account.server, session, {
      save: (renewed) => whileCurrent(() => this.device.secureStore.write(JSON.stringify(renewed))),
      end: (reason) => void whileCurrent(() => this.onSessionEnded(reason, account)),
    });
    this.client = client;
    await this.hooks.open(client);
    this.show({ status: 'signedIn' });
  }

  private async onSessionEnded(reason: SessionEnd, account: Account): Promise<void> {
    if (reason === 'expired') this.show({ status: 'expired', account });
    else this.show({ status: reason === 'removed' ? 'removed' : 'signedOut' });
    await this.close({ wipe: reason !== 'expired' });
    // The app may be in the background, and be ended before the member has read why.
    if (reason === 'removed') await this.device.storage.write(REMOVED_KEY, 'true');
  }

  private async close({ wipe }: { wipe: boolean }): Promise<void> {
    this.client = null;
    if (wipe) this.account = null;
    this.links.retireLaunchLink();
    try {
      await this.hooks.close();
      if (wipe) await this.hooks.wipe();
    } finally {
      // Last, because the next start finishes this step if the app is ended before it.
      await this.device.secureStore.clear();
    }
  }

  private show(state: AuthState): void {
    this.store.setState(state, true);
  }
}

export const [AuthProvider, useAuth] = createServiceContext<Auth>('Auth');
