import { TaskQueue, type Cancel } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import { createStore } from 'zustand';
import type { StayConnected } from '../../../shared/device/notifications';
import type { Client, Service } from '../../../shared/services';
import type { Preferences } from './Preferences';

const STORAGE_KEY = 'notificationSetup';

interface SavedSetup {
  wasOffered: boolean;
  /** Android reports a permission that was never asked for just as it does a refused one. */
  hasSystemAnswered: boolean;
  staysConnected: boolean;
}

interface SetupState extends SavedSetup {
  /** The system lets the app show notifications. */
  isAllowed: boolean;
  hasFailedToStay: boolean;
}

/** What is set on this phone alone: the system's permission, and Stay connected. */
export class PhoneSetup implements Service {
  readonly store = createStore<SetupState>(() => ({
    wasOffered: false,
    hasSystemAnswered: false,
    staysConnected: false,
    isAllowed: false,
    hasFailedToStay: false,
  }));
  private readonly steps = new TaskQueue();
  private subscriptions: Cancel[] = [];
  private isStarted = false;

  constructor(
    private readonly client: Client,
    private readonly preferences: Preferences,
    private readonly t: TFunction,
  ) {}

  async start(): Promise<void> {
    const { lifecycle, storage } = this.client.device;
    const saved = await storage.read(STORAGE_KEY);
    if (saved !== null) this.store.setState(JSON.parse(saved) as SavedSetup);
    this.isStarted = true;
    this.subscriptions = [
      // The member may be back from the phone's settings.
      lifecycle.onChange((isForeground) => {
        if (isForeground) void this.refresh();
      }),
      this.preferences.store.subscribe(({ confirmed }, before) => {
        if (confirmed?.allOff !== before.confirmed?.allOff) void this.refresh();
      }),
    ];
    await this.refresh();
  }

  stop(): Promise<void> {
    this.isStarted = false;
    for (const cancel of this.subscriptions) cancel();
    return this.steps.run(() => this.updateConnection());
  }

  markOffered(): Promise<void> {
    return this.save({ wasOffered: true });
  }

  async askPermission(): Promise<void> {
    // Whatever came of asking, the next step reads the answer from the system.
    await this.client.device.notifier.requestPermission().catch(() => undefined);
    await this.keep({ hasSystemAnswered: true });
  }

  async setStaysConnected(staysConnected: boolean): Promise<void> {
    await this.keep({ staysConnected });
    if (staysConnected && !this.store.getState().isAllowed) await this.askPermission();
  }

  private async keep(change: Partial<SavedSetup>): Promise<void> {
    await Promise.all([this.save(change), this.refresh()]);
  }

  private async save(change: Partial<SavedSetup>): Promise<void> {
    if (!this.isStarted) return;
    this.store.setState(change);
    const { wasOffered, hasSystemAnswered, staysConnected } = this.store.getState();
    const text = JSON.stringify({ wasOffered, hasSystemAnswered, staysConnected });
    // On a full phone the choice still holds until the app is ended.
    await this.client.device.storage.write(STORAGE_KEY, text).catch(() => undefined);
  }

  private refresh(): Promise<void> {
    return this.steps.run(async () => {
      const isAllowed = await this.client.device.notifier.isAllowed().catch(() => false);
      this.store.setState({ isAllowed });
      if (isAllowed && !this.store.getState().hasSystemAnswered) {
        void this.save({ hasSystemAnswered: true });
      }
      await this.updateConnection();
    });
  }

  private async updateConnection(): Promise<void> {
    const { stayConnected } = this.client.device;
    if (!stayConnected) return;
    try {
      await (this.shouldStay() ? this.stay(stayConnected) : stayConnected.stop());
      this.store.setState({ hasFailedToStay: false });
    } catch {
      this.store.setState({ hasFailedToStay: true });
    }
  }

  /** It rests while no notification could show, to spare the battery. */
  private shouldStay(): boolean {
    const { staysConnected, isAllowed } = this.store.getState();
    const { confirmed } = this.preferences.store.getState();
    return this.isStarted && staysConnected && isAllowed && !confirmed?.allOff;
  }

  private async stay(stayConnected: StayConnected): Promise<void> {
    const { device, server } = this.client;
    if (!device.lifecycle.isForeground()) return;
    const title = this.t('notifications.stayConnected.title');
    const body = this.t('notifications.stayConnected.running', { server: server.name });
    await stayConnected.start({ channelName: title, title, body });
  }
}
