import type { Cancel, Presence, PresenceList, StatusRequest } from '@porchlight/contract';
import { createStore } from 'zustand';
import { savedKey, type Client, type Service } from '../../../shared/services';
import { createServiceContext } from '../../../shared/utils/createServiceContext';

const SAVED_KEY = savedKey('presence');

export type PresenceByMember = Partial<Record<string, Presence>>;

interface PresencesState {
  byMember: PresenceByMember;
  /** False until the server has answered. What an earlier run saved is good only for statuses. */
  isLoaded: boolean;
  error: unknown;
}

function byMemberOf(presences: Presence[]): PresenceByMember {
  return Object.fromEntries(presences.map((presence) => [presence.userId, presence]));
}

/** Everyone's presence and status: fetched on each connection, then kept current by frames. */
export class Presences implements Service {
  readonly store = createStore<PresencesState>(() => ({
    byMember: {},
    isLoaded: false,
    error: null,
  }));
  /** What frames have said during the fetch under way, whose answer may be older. */
  private heardMeanwhile: Presence[] | null = null;
  private subscriptions: Cancel[] = [];

  constructor(private readonly client: Client) {}

  start(): void {
    const { cache, socket } = this.client;
    this.store.setState({
      byMember: cache.queries.getQueryData<PresenceByMember>(SAVED_KEY) ?? {},
    });
    this.subscriptions = [
      socket.on('ready', () => void this.load()),
      socket.on('catch-up', () => void this.load()),
      socket.on('presence', ({ presence }) => this.receive(presence)),
    ];
  }

  stop(): void {
    for (const cancel of this.subscriptions) cancel();
    this.heardMeanwhile = null;
  }

  /** Of several fetches under way, only the last one counts. */
  async load(): Promise<void> {
    const heard: Presence[] = [];
    this.heardMeanwhile = heard;
    this.store.setState({ error: null });
    try {
      const { presences } = await this.client.api.get<PresenceList>('/presence');
      if (heard !== this.heardMeanwhile) return;
      this.keep(byMemberOf([...presences, ...heard]));
      this.store.setState({ isLoaded: true });
    } catch (error) {
      if (heard !== this.heardMeanwhile) return;
      this.store.setState({ isLoaded: false, error });
    }
    this.heardMeanwhile = null;
  }

  async setStatus(request: StatusRequest): Promise<void> {
    const answer = await this.client.api.put<Presence>('/status', request);
    const known = this.store.getState().byMember[answer.userId];
    // The same news comes by frame, in its right order, unless the socket is down.
    if (known?.status.updatedAt !== answer.status.updatedAt) this.receive(answer);
  }

  private receive(presence: Presence): void {
    this.heardMeanwhile?.push(presence);
    this.keep({ ...this.store.getState().byMember, [presence.userId]: presence });
  }

  private keep(byMember: PresenceByMember): void {
    this.store.setState({ byMember });
    this.client.cache.queries.setQueryData(SAVED_KEY, byMember);
  }
}

export const [PresencesProvider, usePresences] = createServiceContext<Presences>('Presence');
