import { once } from 'node:events';
import { createServer } from 'node:http';
import {
  ERROR_STATUS,
  type Clock,
  type Conversation,
  type Message,
  type MessageFrameType,
  type Server,
  type User,
} from '@porchlight/contract';
import express, {
  Router,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
} from 'express';
import { Refusal } from '../../../backend/src/errors';
import { freePort } from '../../testing/freePort';
import { FakeAccounts } from './FakeAccounts';
import { FAKE_CURSOR, ScriptedSocket } from './ScriptedSocket';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface FakeGroup {
  members: User[];
  conversations: Conversation[];
  messages: Message[];
}

export interface SeenRequest {
  method: string;
  path: string;
  query: object;
  body: unknown;
}

const sendRefusal: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof Refusal)) return next(error);
  const { code, message, details } = error;
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  response.status(ERROR_STATUS[code]).json({ error: { code, message, field: details.field } });
};

/**
 * What screen tests talk to: the accounts fake, the scripted socket and a fixed group to read.
 * It has no rules of its own. Any other route answers 503 until a test gives it an `answer`.
 */
export class FakeServer {
  /** What the app has asked, oldest first. */
  readonly requests: SeenRequest[] = [];
  readonly info: Server;
  readonly accounts: FakeAccounts;
  readonly socket: ScriptedSocket;
  private readonly http = createServer();
  private answers = Router();

  private constructor(
    private readonly port: number,
    clock: Clock,
    group: FakeGroup,
  ) {
    const address = `127.0.0.1:${port}`;
    const urls = { baseUrl: `http://${address}`, realtimeUrl: `ws://${address}/realtime` };
    this.info = {
      id: address,
      name: 'Elm Street',
      version: '1.0.0',
      callDomain: '127.0.0.1',
      ...urls,
    };
    this.accounts = new FakeAccounts(this.info, clock, group.members);
    this.socket = new ScriptedSocket(this.http);
    this.http.on('request', this.createApp());
    this.serve(group);
  }

  static async start(clock: Clock, group: FakeGroup): Promise<FakeServer> {
    const server = new FakeServer(await freePort(), clock, group);
    await server.resume();
    return server;
  }

  /** `respond` gives the body, or nothing for a 204, or throws a `Refusal`. The latest one wins. */
  answer(method: Method, path: string, respond: (request: Request) => unknown): void {
    const handler: RequestHandler = async (request, response) => {
      const body = await respond(request);
      if (body === undefined) response.sendStatus(204);
      else response.json(body);
    };
    this.answers = Router()[method](path, handler).use(this.answers);
  }

  /** Answers with a web page, as a proxy or a captive portal does. */
  answerWithPage(method: Method, path: string, status: number): void {
    const handler: RequestHandler = (_request, response) => {
      response.status(status).send('<h1>This is not Porchlight</h1>');
    };
    this.answers = Router()[method](path, handler).use(this.answers);
  }

  /** The bodies of the requests made with this method to paths with this ending, oldest first. */
  bodiesSent(method: Method, pathEnd: string): unknown[] {
    return this.requests
      .filter((seen) => seen.method === method.toUpperCase() && seen.path.endsWith(pathEnd))
      .map((seen) => seen.body);
  }

  announce(message: Message, type: MessageFrameType = 'message.created'): void {
    this.socket.play({ type, message, cursor: FAKE_CURSOR });
  }

  /** Stops answering, until `resume`. */
  async halt(): Promise<void> {
    if (!this.http.listening) return;
    const closed = once(this.http.close(), 'close');
    this.socket.drop();
    this.http.closeAllConnections();
    await closed;
  }

  async resume(): Promise<void> {
    await once(this.http.listen(this.port, '127.0.0.1'), 'listening');
  }

  private serve({ conversations, messages }: FakeGroup): void {
    this.answer('get', '/server', () => this.info);
    this.answer('get', '/members', () => ({ members: this.accounts.members }));
    this.answer('get', '/conversations', () => ({ conversations }));
    this.answer('get', '/changes', () => ({ messages: [], cursor: FAKE_CURSOR, hasMore: false }));
    this.answer('get', '/conversations/:id/messages', ({ params }) => ({
      messages: messages.filter((message) => message.conversationId === params.id),
      hasOlder: false,
      hasNewer: false,
    }));
  }

  private createApp(): express.Express {
    return express()
      .use(express.json())
      .use((request, response, next) => {
        const { method, path, query } = request;
        this.requests.push({
          method,
          path: decodeURIComponent(path),
          query: { ...query },
          body: request.body,
        });
        this.answers(request, response, next);
      })
      .use(this.accounts.router())
      .use(() => {
        throw new Refusal('unavailable', 'The test has given this route no answer.');
      })
      .use(sendRefusal);
  }
}
