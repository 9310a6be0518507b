import type { Session } from '@porchlight/contract';
import { createStore, type StoreApi } from 'zustand';
import { isRefusal } from './RequestError';
import { sendRequest } from './http';

export type SessionEnd = 'expired' | 'removed' | 'deleted';

export interface SessionKeeper {
  save: (session: Session) => Promise<void>;
  end: (reason: SessionEnd) => void;
}

/** One session's tokens, and their renewal. Only the server's own refusal ends a session. */
export class Tokens {
  readonly store: StoreApi<Session>;
  private renewal: Promise<void> | null = null;

  constructor(
    private readonly baseUrl: string,
    session: Session,
    private readonly keeper: SessionKeeper,
  ) {
    this.store = createStore(() => session);
  }

  get accessToken(): string {
    return this.store.getState().accessToken;
  }

  /** Replaces a token that the server refused. Everyone who held it shares one refresh. */
  async renew(refusedToken: string): Promise<void> {
    if (refusedToken !== this.accessToken) return;
    this.renewal ??= this.refresh().finally(() => {
      this.renewal = null;
    });
    await this.renewal;
  }

  reportRemoved(): void {
    this.keeper.end('removed');
  }

  reportDeleted(): void {
    this.keeper.end('deleted');
  }

  private async refresh(): Promise<void> {
    try {
      const { session } = await sendRequest<{ session: Session }>(this.baseUrl, {
        method: 'POST',
        path: '/sessions/refresh',
        body: { refreshToken: this.store.getState().refreshToken },
      });
      // Using a new token retires the old refresh token, so the new ones are saved first.
      await this.keeper.save(session);
      this.store.setState(session);
    } catch (error) {
      if (isRefusal(error, 'unauthorized')) this.keeper.end('expired');
      if (isRefusal(error, 'removed')) this.reportRemoved();
      throw error;
    }
  }
}
