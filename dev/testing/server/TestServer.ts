import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import type { Clock, Conversation, Invite, SignedIn } from '@porchlight/contract';
import { Client, type QueryResultRow } from 'pg';
import { createLogger, format, transports, type Logger } from 'winston';
import { readConfig, type Config } from '../../../backend/src/config/config';
import { onlyRow } from '../../../backend/src/db/database';
import type { RelayProcess } from '../../../backend/src/relay/RelayProcess';
import { startServer, type RunningServer, type ServerOptions } from '../../../backend/src/server';
import { databaseUrl } from '../../database';
import { developmentRoutes, relayFromSource, videoWorker } from '../../fromSource';
import { freePort } from '../freePort';
import { bodyOf, TestCaller, TestMember } from './TestMember';

export const TEST_PASSWORD = 'porch light on';

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'config'>> {
  /** The server's variables, over the defaults for tests. */
  variables?: Record<string, string>;
  /** Where the browser preview runs. */
  allowedOrigins?: string[];
  /** Somebody other than Sam. */
  host?: { username: string; displayName: string };
}

/** The real server, in this process, with its host Sam (`sam_k`) signed in. */
export class TestServer<ServerClock extends Clock = Clock> {
  // `open` sets these, which lets a test file hold its server before the first test begins.
  clock!: ServerClock;
  config!: Config;
  host!: TestMember;
  general!: Conversation;
  stranger!: TestCaller;
  /** The real relay, used unless the options name another. It starts with the first call. */
  relayProcess!: RelayProcess;
  /** Every session made through `join` or `signIn`. */
  members: TestMember[] = [];
  logLines: string[] = [];
  private running: RunningServer | null = null;

  constructor(
    readonly databaseName: string,
    private readonly options: TestServerOptions,
  ) {}

  get url(): string {
    return `http://127.0.0.1:${this.config.port}`;
  }

  async open(clock: ServerClock): Promise<void> {
    this.clock = clock;
    this.members = [];
    this.logLines = [];
    this.config = await this.createConfig();
    this.stranger = new TestCaller(this.url);
    const { firstHostInvite } = await this.resume();
    const { username = 'sam_k', displayName = 'Sam' } = this.options.host ?? {};
    this.host = await this.createAccount(firstHostInvite?.code, username, displayName);
    this.general = onlyRow(await this.host.conversations());
  }

  /** Stops the process and keeps its data, port and clock for `resume`. */
  async halt(): Promise<void> {
    await this.running?.stop();
  }

  async resume(): Promise<RunningServer> {
    const logger = this.createLogger();
    this.relayProcess = relayFromSource({ config: this.config, clock: this.clock, logger });
    this.running = await startServer({
      config: this.config,
      logger,
      relay: this.relayProcess,
      videoWorker,
      beforeRoutes: developmentRoutes(this.options.allowedOrigins),
      onFatal: (error) => this.logLines.push(error.message),
      ...this.options,
      clock: this.clock,
    });
    return this.running;
  }

  async restart(): Promise<void> {
    await this.halt();
    await this.resume();
  }

  async stop(): Promise<void> {
    await this.halt();
    await rm(this.config.dataDirectory, { recursive: true, force: true });
  }

  invite({ expiresInDays = 7, maxUses = 1 } = {}): Promise<Invite> {
    return bodyOf(this.host.post('/invites', { expiresInDays, maxUses }));
  }

  /** `join('maya')` makes the member Maya. */
  async join(username: string, displayName?: string): Promise<TestMember> {
    const capitalized = username.charAt(0).toUpperCase() + username.slice(1);
    return this.createAccount((await this.invite()).code, username, displayName ?? capitalized);
  }

  /** The same member on another phone, or again after their token has expired. */
  signIn({ user }: TestMember): Promise<TestMember> {
    return this.admit('/sessions', { username: user.username });
  }

  async query<Row extends QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]> {
    const client = new Client(this.config.databaseUrl);
    await client.connect();
    const result = await client.query<Row>(text, values).finally(() => client.end());
    return result.rows;
  }

  /** Leaves the database as it was before any server had started on it. */
  async dropTables(): Promise<void> {
    await this.query('drop schema public, drizzle cascade; create schema public');
  }

  private createAccount(
    inviteCode: string | undefined,
    username: string,
    displayName: string,
  ): Promise<TestMember> {
    return this.admit('/accounts', { inviteCode, username, displayName });
  }

  private async admit(path: string, fields: object): Promise<TestMember> {
    const request = this.stranger.post(path, { ...fields, password: TEST_PASSWORD });
    const member = new TestMember(await bodyOf<SignedIn>(request), this.url);
    this.members.push(member);
    return member;
  }

  private async createConfig(): Promise<Config> {
    const port = await freePort();
    return readConfig({
      DATABASE_URL: databaseUrl(this.databaseName),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      PORT: String(port),
      CALL_PORT: String(await freePort()),
      DATA_DIR: join(tmpdir(), `porchlight-${randomUUID()}`),
      SERVER_NAME: 'Elm Street',
      ...this.options.variables,
    });
  }

  private createLogger(): Logger {
    const stream = new Writable({
      write: (line: Buffer, _encoding, done) => {
        this.logLines.push(String(line));
        done();
      },
    });
    const outputs = [new transports.Stream({ stream }), new transports.Console({ level: 'error' })];
    return createLogger({ format: format.simple(), transports: outputs });
  }
}
