import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { URL } from 'node:url';
import type { Server } from '@porchlight/contract';
import { FaultySockets } from './FaultySockets';
import type { Traffic } from './Traffic';

/** Asked for in place of the default 50, so that a dozen messages have pages and gaps. */
const PAGE_SIZE = 4;

export const MISHAPS = ['dropped', 'answerLost', 'badGateway', 'answerHeld'] as const;
type Mishap = (typeof MISHAPS)[number];

interface Answer {
  head: IncomingMessage;
  body: Buffer;
}

/** One phone's network: a proxy on loopback that goes wrong when it is told to. */
export class FaultyProxy {
  readonly sockets: FaultySockets;
  /** What becomes of the next requests, one each. */
  readonly mishaps: Mishap[] = [];
  private readonly heldAnswers: (() => void)[] = [];
  private readonly http = createServer((incoming, response) => {
    this.relay(incoming, response).catch(() => response.destroy());
  });
  private isOnline = true;

  constructor(
    private readonly port: number,
    private readonly target: Server,
    private readonly traffic: Traffic,
  ) {
    this.sockets = new FaultySockets(this.http, target.realtimeUrl, traffic, () => this.isOnline);
  }

  /** The server as the phone knows it. */
  get server(): Server {
    const address = `127.0.0.1:${this.port}`;
    return { ...this.target, baseUrl: `http://${address}`, realtimeUrl: `ws://${address}` };
  }

  async open(): Promise<void> {
    await once(this.http.listen(this.port, '127.0.0.1'), 'listening');
  }

  async close(): Promise<void> {
    const closed = once(this.http.close(), 'close');
    this.sockets.drop();
    this.http.closeAllConnections();
    await closed;
  }

  goOffline(): void {
    this.isOnline = false;
    this.sockets.drop();
  }

  /** Ends every fault but a half-open socket, which the phone has to notice for itself. */
  heal(): void {
    this.isOnline = true;
    this.mishaps.length = 0;
    this.sockets.releaseFrames();
    for (const release of this.heldAnswers.splice(0)) release();
  }

  private async relay(incoming: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const mishap = this.isOnline ? this.mishaps.shift() : 'dropped';
    if (mishap === 'dropped') return response.destroy();

    const { head, body } = await this.traffic.track(this.askServer(incoming));
    if (mishap === 'answerHeld') await new Promise<void>((done) => this.heldAnswers.push(done));
    if (mishap === 'answerLost' || !this.isOnline) return response.destroy();
    if (mishap === 'badGateway') return response.writeHead(502).end('<h1>Bad Gateway</h1>');
    return response.writeHead(Number(head.statusCode), head.headers).end(body);
  }

  private async askServer(incoming: IncomingMessage): Promise<Answer> {
    const url = new URL(this.target.baseUrl + String(incoming.url));
    if (url.pathname.endsWith('/messages') && !url.searchParams.has('limit')) {
      url.searchParams.set('limit', String(PAGE_SIZE));
    }
    const body = await buffer(incoming);
    const headers = { ...incoming.headers, connection: 'close' };
    const outgoing = request(url, { method: incoming.method, headers }).end(body);
    // A server that answers before it has read the whole body may reset the connection afterwards.
    outgoing.on('error', () => undefined);
    const [head] = (await once(outgoing, 'response')) as [IncomingMessage];
    return { head, body: await buffer(head) };
  }
}
