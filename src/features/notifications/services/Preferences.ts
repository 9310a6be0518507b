import {
  TaskQueue,
  type Cancel,
  type ChangeNotificationPrefsRequest,
  type NotificationChoices,
  type NotificationPrefs,
} from '@porchlight/contract';
import { createStore } from 'zustand';
import type { PushGateway } from '../../../shared/device/notifications';
import { savedKey, type Client, type Service } from '../../../shared/services';

const PATH = '/notification-prefs';
const SAVED_KEY = savedKey('notificationChoices');

type Change = Partial<NotificationChoices>;

interface PreferencesState {
  /** As the server last gave them. Null until it has. */
  confirmed: NotificationChoices | null;
  /** On their way to the server, oldest first. */
  changes: Change[];
  error: unknown;
}

/** The member's choices as the server has them. It also sees that the server has the push token. */
export class Preferences implements Service {
  readonly store = createStore<PreferencesState>(() => ({
    confirmed: null,
    changes: [],
    error: null,
  }));
  /** One at a time, so that the last tap on a switch is the one that stands. */
  private readonly requests = new TaskQueue();
  private subscriptions: Cancel[] = [];
  private pushToken: string | null = null;

  constructor(
    private readonly client: Client,
    private readonly gateway: PushGateway,
  ) {}

  async start(): Promise<void> {
    const { cache, socket } = this.client;
    const confirmed = cache.queries.getQueryData<NotificationChoices>(SAVED_KEY) ?? null;
    this.store.setState({ confirmed });
    this.pushToken = await this.gateway.register();
    this.subscriptions = [
      socket.on('ready', () => void this.load()),
      socket.on('notification.choices', ({ choices }) => this.keep(choices)),
      // A socket may stay up for days, and no push comes until the server has the token.
      socket.on('keepalive', () => {
        if (this.store.getState().error) void this.load();
      }),
    ];
  }

  async stop(): Promise<void> {
    for (const cancel of this.subscriptions) cancel();
    // The token ends with its session on the server, whether or not the phone can forget it.
    await this.gateway.unregister().catch(() => undefined);
  }

  async load(): Promise<void> {
    const { pushToken } = this;
    this.store.setState({ error: null });
    try {
      await this.requests.run(async () => {
        const prefs = await this.client.api.get<NotificationPrefs>(PATH);
        this.keep(prefs);
        if (prefs.pushToken !== pushToken) await this.send({ pushToken });
      });
    } catch (error) {
      this.store.setState({ error });
    }
  }

  async change(change: Change): Promise<void> {
    this.store.setState(({ changes }) => ({ changes: [...changes, change] }));
    try {
      await this.requests.run(() => this.send(change));
    } finally {
      this.store.setState(({ changes }) => ({
        changes: changes.filter((other) => other !== change),
      }));
    }
  }

  private async send(request: ChangeNotificationPrefsRequest): Promise<void> {
    this.keep(await this.client.api.patch<NotificationPrefs>(PATH, request));
  }

  private keep(confirmed: NotificationChoices): void {
    this.store.setState({ confirmed });
    this.client.cache.queries.setQueryData(SAVED_KEY, confirmed);
  }
}
