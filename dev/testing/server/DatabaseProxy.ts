import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Client } from 'pg';

interface Link {
  toServer: Socket;
  toDatabase: Socket;
}

/** Stands between a server and PostgreSQL, so that a test can break the link without stopping either. */
export class DatabaseProxy {
  private readonly listener = createServer((socket) => this.accept(socket));
  private readonly links: Link[] = [];
  /** Never connected: it only reads the address the way the driver does. */
  private readonly target: Client;
  private isCut = false;
  private doomedText: string | null = null;

  constructor(databaseUrl: string) {
    this.target = new Client(databaseUrl);
  }

  /** Answers with the address to give the server. */
  async listen(): Promise<string> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    const { port } = this.listener.address() as AddressInfo;
    const { user, password, database } = this.target;
    const login = [user, password].map((part) => encodeURIComponent(part ?? '')).join(':');
    return `postgres://${login}@127.0.0.1:${port}/${database}`;
  }

  /** Both sides see every connection end, as when PostgreSQL restarts. */
  cut(): void {
    this.cutUnnoticedByDatabase();
    for (const { toDatabase } of this.links) toDatabase.destroy();
  }

  /** PostgreSQL goes on believing in its connections, as when the network drops. */
  cutUnnoticedByDatabase(): void {
    this.isCut = true;
    for (const { toServer } of this.links) toServer.destroy();
  }

  mend(): void {
    this.isCut = false;
  }

  /** The next query that holds this text runs, but its connection ends in place of its answer. */
  loseAnswerTo(text: string): void {
    this.doomedText = text;
  }

  async close(): Promise<void> {
    this.cut();
    await once(this.listener.close(), 'close');
  }

  private accept(toServer: Socket): void {
    if (this.isCut) {
      toServer.destroy();
      return;
    }
    const { host, port } = this.target;
    const toDatabase = connect(
      host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
    );
    this.links.push({ toServer, toDatabase });
    toServer.on('error', () => toDatabase.destroy());
    toDatabase.on('error', () => toServer.destroy());
    toServer.setNoDelay().pipe(toDatabase).pipe(toServer);
    toServer.on('data', (query: Buffer) => {
      if (this.doomedText === null || !query.includes(this.doomedText)) return;
      this.doomedText = null;
      toDatabase
        .unpipe()
        .once('data', () => toServer.destroy())
        .resume();
    });
  }
}
