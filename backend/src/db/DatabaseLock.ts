import { SECOND, type Cancel, type Clock } from '@porchlight/contract';
import { Client } from 'pg';
import type { Logger } from '../config/logger';
import { HostError } from '../errors';
import { connectionOptions, onlyRow } from './database';

const TRY_LOCK = "select pg_try_advisory_lock(hashtext('porchlight')) as taken";
const IN_USE = 'Another Porchlight server is already using the database at DATABASE_URL.';

interface Options {
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
  /** Another server took the database while PostgreSQL was away, so this one has to stop. */
  onLost: (error: HostError) => void;
}

/**
 * Makes this process the database's only server. The writer's ordering, and everything that the
 * server keeps in memory, rest on that.
 */
export class DatabaseLock {
  private holder: Client | null = null;
  private cancelRetry: Cancel | null = null;
  private isReleased = false;

  constructor(private readonly options: Options) {}

  async take(): Promise<void> {
    const isTaken = await this.tryTaking().catch((error: NodeJS.ErrnoException) => {
      const reason = error.message || error.code;
      throw new HostError(`Cannot open the PostgreSQL database at DATABASE_URL: ${reason}.`);
    });
    if (!isTaken) throw new HostError(IN_USE);
  }

  async release(): Promise<void> {
    this.isReleased = true;
    this.cancelRetry?.();
    await this.holder?.end();
  }

  private async tryTaking(): Promise<boolean> {
    const client = new Client(connectionOptions(this.options.databaseUrl));
    // An error is followed by 'end', which is where it is dealt with.
    client.on('error', () => undefined);
    await client.connect();
    const { taken } = onlyRow((await client.query<{ taken: boolean }>(TRY_LOCK)).rows);
    if (taken && !this.isReleased) this.holder = client.once('end', () => this.onDisconnect());
    else await client.end();
    return taken;
  }

  private onDisconnect(): void {
    if (this.isReleased) return;
    this.options.logger.warn('PostgreSQL has gone away. Waiting for it to return.');
    this.retakeSoon();
  }

  private retakeSoon(): void {
    if (this.isReleased) return;
    this.cancelRetry = this.options.clock.after(SECOND, () => void this.retake());
  }

  private async retake(): Promise<void> {
    try {
      if (await this.tryTaking()) this.options.logger.info('PostgreSQL is back.');
      else this.options.onLost(new HostError(IN_USE));
    } catch {
      this.retakeSoon();
    }
  }
}
