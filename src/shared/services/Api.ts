import { isRefusal } from './RequestError';
import { sendRequest, type HttpRequest } from './http';
import type { Tokens } from './Tokens';

/** The server's API as the signed-in member. An expired token is refreshed silently. */
export class Api {
  constructor(
    readonly baseUrl: string,
    private readonly tokens: Tokens,
  ) {}

  get<Body>(path: string, query?: object, signal?: AbortSignal): Promise<Body> {
    return this.send({ method: 'GET', path, query, signal });
  }

  post<Body>(path: string, body?: object): Promise<Body> {
    return this.send({ method: 'POST', path, body });
  }

  put<Body>(path: string, body?: object): Promise<Body> {
    return this.send({ method: 'PUT', path, body });
  }

  patch<Body>(path: string, body: object): Promise<Body> {
    return this.send({ method: 'PATCH', path, body });
  }

  delete<Body>(path: string, body?: object): Promise<Body> {
    return this.send({ method: 'DELETE', path, body });
  }

  /** For transfers that the device makes. `call` rejects with a `RequestError`: see `readAnswer`. */
  async withToken<Result>(call: (accessToken: string) => Promise<Result>): Promise<Result> {
    const { accessToken } = this.tokens;
    try {
      return await call(accessToken);
    } catch (error) {
      if (isRefusal(error, 'removed')) this.tokens.reportRemoved();
      if (!isRefusal(error, 'unauthorized')) throw error;
      await this.tokens.renew(accessToken);
      return call(this.tokens.accessToken);
    }
  }

  private send<Body>(request: HttpRequest): Promise<Body> {
    return this.withToken((accessToken) => sendRequest(this.baseUrl, { ...request, accessToken }));
  }
}
