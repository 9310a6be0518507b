import {
  refusalSchema,
  type Session,
  type SignedIn,
  type SignInRequest,
} from '@porchlight/contract';
import { WORDING } from './wording';

const REQUEST_TIMEOUT = 15_000;

/** Its message is fit to show. The code is null unless the server itself refused. */
class RequestError extends Error {
  constructor(
    message: string,
    readonly code: string | null,
  ) {
    super(message);
  }
}

export function isSessionRefusal(error: unknown): error is RequestError {
  return (
    error instanceof RequestError && (error.code === 'unauthorized' || error.code === 'removed')
  );
}

async function send<Body>(url: string, request: RequestInit): Promise<Body> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT);
  const response = await fetch(url, { ...request, signal }).catch(() => null);
  const body: unknown = await response?.json().catch(() => null);
  if (response?.ok && body) return body as Body;
  const refusal = refusalSchema.safeParse(body).data?.error;
  throw new RequestError(refusal?.message ?? WORDING.unreachable, refusal?.code ?? null);
}

function post<Body>(url: string, body: object): Promise<Body> {
  const headers = { 'Content-Type': 'application/json' };
  return send(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

/** The server's routes, for one session. Its tokens are never stored, so they go with the page. */
export class Api {
  private refreshing: Promise<void> | null = null;

  private constructor(
    readonly baseUrl: string,
    public session: Session,
  ) {}

  static async signIn(baseUrl: string, credentials: SignInRequest): Promise<Api> {
    const { session } = await post<SignedIn>(`${baseUrl}/sessions`, credentials);
    return new Api(baseUrl, session);
  }

  async request<Body>(method: 'GET' | 'POST', path: string): Promise<Body> {
    try {
      return await send(this.baseUrl + path, this.signed(method));
    } catch (error) {
      if (!isSessionRefusal(error)) throw error;
      await this.refresh();
      return send(this.baseUrl + path, this.signed(method));
    }
  }

  refresh(): Promise<void> {
    this.refreshing ??= this.renewSession().finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  /** The request outlives a page that is closing. If it fails, the tokens are gone all the same. */
  signOut(): void {
    const request = { ...this.signed('DELETE'), keepalive: true };
    fetch(`${this.baseUrl}/sessions/current`, request).catch(() => undefined);
  }

  private async renewSession(): Promise<void> {
    const { refreshToken } = this.session;
    const url = `${this.baseUrl}/sessions/refresh`;
    this.session = (await post<{ session: Session }>(url, { refreshToken })).session;
  }

  private signed(method: string): RequestInit {
    return { method, headers: { Authorization: `Bearer ${this.session.accessToken}` } };
  }
}
