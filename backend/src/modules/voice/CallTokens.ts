import { randomUUID } from 'node:crypto';
import { MINUTE, toTime, type CallToken, type Clock } from '@porchlight/contract';

export const CALL_TOKEN_LIFETIME = MINUTE;

interface Grant {
  sessionId: string;
  conversationId: string;
  expiresAt: number;
}

/** Kept in memory only: after a restart, a client asks for another. */
export class CallTokens {
  private readonly grants = new Map<string, Grant>();

  constructor(private readonly clock: Clock) {}

  issue(sessionId: string, conversationId: string): CallToken {
    this.dropExpired();
    const token = randomUUID();
    const expiresAt = this.clock.now() + CALL_TOKEN_LIFETIME;
    this.grants.set(token, { sessionId, conversationId, expiresAt });
    return { token, expiresAt: toTime(expiresAt) };
  }

  /** Spends the token and gives its conversation's id, or null if it is no good to this session. */
  redeem(token: string, sessionId: string): string | null {
    this.dropExpired();
    const grant = this.grants.get(token);
    if (grant?.sessionId !== sessionId) return null;
    this.grants.delete(token);
    return grant.conversationId;
  }

  private dropExpired(): void {
    for (const [token, { expiresAt }] of this.grants) {
      if (expiresAt <= this.clock.now()) this.grants.delete(token);
    }
  }
}
