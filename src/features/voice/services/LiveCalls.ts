import type { CallList, Cancel, VoiceSession } from '@porchlight/contract';
import { createStore } from 'zustand';
import type { Client, Service } from '../../../shared/services';

function withSession(sessions: VoiceSession[], session: VoiceSession): VoiceSession[] {
  const others = sessions.filter(({ conversationId }) => conversationId !== session.conversationId);
  if (session.participantIds.length === 0) return others;
  return [...others, session].sort((first, second) =>
    first.startedAt.localeCompare(second.startedAt),
  );
}

/** The calls that the member can see, oldest first: fetched on connecting, then kept by frames. */
export class LiveCalls implements Service {
  readonly store = createStore<{ sessions: VoiceSession[] }>(() => ({ sessions: [] }));
  /** The frames that came during the latest fetch. They are laid over its answer. */
  private newerThanFetch: VoiceSession[] | null = null;
  private subscriptions: Cancel[] = [];

  constructor(private readonly client: Client) {}

  start(): void {
    const { socket } = this.client;
    this.subscriptions = [
      socket.on('ready', () => void this.load()),
      socket.on('voice.session', ({ session }) => {
        this.newerThanFetch?.push(session);
        this.store.setState(({ sessions }) => ({ sessions: withSession(sessions, session) }));
      }),
    ];
  }

  stop(): void {
    for (const cancel of this.subscriptions) cancel();
    this.newerThanFetch = null;
  }

  sessionIn(conversationId: string): VoiceSession | undefined {
    const { sessions } = this.store.getState();
    return sessions.find((session) => session.conversationId === conversationId);
  }

  private async load(): Promise<void> {
    const newer: VoiceSession[] = [];
    this.newerThanFetch = newer;
    // Without an answer, each call appears with its next change.
    const answer = await this.client.api.get<CallList>('/calls').catch(() => null);
    if (newer !== this.newerThanFetch) return;
    this.newerThanFetch = null;
    if (answer) this.store.setState({ sessions: newer.reduce(withSession, answer.calls) });
  }
}
