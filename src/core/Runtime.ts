import { createStore } from 'zustand';
import { Auth } from '../features/auth';
import type { Device } from '../shared/device/Device';
import { FOLDERS } from '../shared/device/files';
import type { NotificationPress } from '../shared/device/notifications';
import type { Client } from '../shared/services';
import { createServices, startServices, stopServices, type Services } from './services';

interface RuntimeState {
  services: Services | null;
  /** The phone's storage or keychain could not be read. */
  hasFailedToStart: boolean;
}

/**
 * The app without its screens. It lives outside React because a call, and the socket that brings
 * notifications, go on after Android has destroyed the screens.
 */
export class Runtime {
  readonly store = createStore<RuntimeState>(() => ({ services: null, hasFailedToStart: false }));
  readonly auth: Auth;
  /** Resolves once what the phone has saved is loaded. */
  readonly started: Promise<void>;

  constructor(readonly device: Device) {
    this.auth = new Auth(device, {
      open: (client) => this.open(client),
      close: () => this.close(),
      wipe: () => this.wipe(),
    });
    this.started = this.start();
    device.notifier.onPress((press) => this.handlePress(press));
  }

  async start(): Promise<void> {
    this.store.setState({ hasFailedToStart: false });
    await this.auth.restore().catch(() => this.store.setState({ hasFailedToStart: true }));
  }

  /** Stops the member's services and saves what they hold. It signs nobody out. */
  async close(): Promise<void> {
    const { services } = this.store.getState();
    this.store.setState({ services: null });
    if (services) await stopServices(services);
  }

  /** The press may be what started the app. */
  private async handlePress(press: NotificationPress): Promise<void> {
    await this.started;
    await this.store.getState().services?.notifications.handlePress(press);
  }

  private async open(client: Client): Promise<void> {
    const services = createServices(client);
    try {
      await startServices(services);
    } catch (error) {
      await stopServices(services);
      throw error;
    }
    this.store.setState({ services });
  }

  private async wipe(): Promise<void> {
    const { files, imageCache, storage } = this.device;
    await storage.clear();
    for (const folder of FOLDERS) await files.remove(folder);
    await imageCache.clear();
  }
}
