import { randomUUID } from 'node:crypto';
import type {
  Changes,
  Conversation,
  ConversationList,
  Message,
  MessagePage,
  SendMessageRequest,
  Session,
  SignedIn,
  User,
} from '@porchlight/contract';
import supertest, { type Test } from 'supertest';
import { onlyRow } from '../../../backend/src/db/database';
import { TestSocket } from './TestSocket';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The body of an answer that must have succeeded. */
export async function bodyOf<Body>(request: Test): Promise<Body> {
  const response = await request;
  if (!response.ok) throw new Error(`${request.method} ${request.url}: ${response.text}`);
  return response.body as Body;
}

/** Calls the API, with a token or as a stranger. */
export class TestCaller {
  constructor(
    private readonly baseUrl: string,
    private readonly accessToken?: string,
  ) {}

  request(method: Method, path: string, body?: object): Test {
    const request = supertest(this.baseUrl)[method](path);
    const signed = this.accessToken ? request.auth(this.accessToken, { type: 'bearer' }) : request;
    return body ? signed.send(body) : signed;
  }

  get = (path: string): Test => this.request('get', path);
  post = (path: string, body?: object): Test => this.request('post', path, body);
  put = (path: string, body?: object): Test => this.request('put', path, body);
  patch = (path: string, body?: object): Test => this.request('patch', path, body);
  delete = (path: string, body?: object): Test => this.request('delete', path, body);
}

/** One member's session, with shortcuts for setting a scene. The shortcuts throw on a refusal. */
export class TestMember extends TestCaller {
  readonly id: string;
  readonly user: User;
  readonly session: Session;
  readonly sockets: TestSocket[] = [];

  constructor(
    readonly signedIn: SignedIn,
    baseUrl = signedIn.server.baseUrl,
  ) {
    super(baseUrl, signedIn.session.accessToken);
    this.id = signedIn.user.id;
    this.user = signedIn.user;
    this.session = signedIn.session;
  }

  send(conversationId: string, body: string, more?: Partial<SendMessageRequest>): Promise<Message> {
    const message = { id: randomUUID(), body, ...more };
    return bodyOf(this.post(`/conversations/${conversationId}/messages`, message));
  }

  react(messageId: string, emoji: string): Promise<Message> {
    return bodyOf(this.put(`/messages/${messageId}/reactions/${encodeURIComponent(emoji)}`));
  }

  createRoom(name: string): Promise<Conversation> {
    return bodyOf(this.post('/conversations', { kind: 'room', name }));
  }

  openDm(...buddies: TestMember[]): Promise<Conversation> {
    const memberIds = buddies.map((buddy) => buddy.id);
    return bodyOf(this.post('/conversations', { kind: 'dm', memberIds }));
  }

  async conversations(): Promise<Conversation[]> {
    return (await bodyOf<ConversationList>(this.get('/conversations'))).conversations;
  }

  page(conversationId: string, query: object = {}): Promise<MessagePage> {
    return bodyOf(this.get(`/conversations/${conversationId}/messages`).query(query));
  }

  changes(since: string): Promise<Changes> {
    return bodyOf(this.get('/changes').query({ since }));
  }

  /** The cursor that `/changes` takes to list what happens from now on. */
  async cursor(): Promise<string> {
    const socket = await this.connect();
    await socket.close();
    return onlyRow(await socket.received('ready')).cursor;
  }

  /** A socket that has said hello and is ready. */
  async connect(): Promise<TestSocket> {
    const socket = await TestSocket.open(this.signedIn.server.realtimeUrl);
    this.sockets.push(socket);
    socket.send({ type: 'hello', accessToken: this.session.accessToken });
    await socket.next('ready');
    return socket;
  }
}
