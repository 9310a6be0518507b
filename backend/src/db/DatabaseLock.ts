import { randomUUID } from 'node:crypto';
import { SECOND, type Cancel, type Clock } from '@porchlight/contract';
import { Client } from 'pg';
import type { Logger } from '../config/logger';
import { HostError } from '../errors';
import { connectionOptions } from './database';
import { errorCodeOf } from './errors';

const TAKE_LOCK = "select pg_advisory_lock(hashtext('porchlight'))";
const LOCK_NOT_AVAILABLE = '55P03';
// After a break in the network, PostgreSQL may not know that our last connection is dead.
const END_EARLIER_CONNECTION = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where application_name = $1 and pid <> pg_backend_pid()`;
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
  private readonly name = `porchlight ${randomUUID()}`;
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
    const client = new Client({
      ...connectionOptions(this.options.databaseUrl),
      application_name: this.name,
      // Long enough for a connection that has just ended to let go.
      lock_timeout: 2 * SECOND,
    });
    // An error is followed by 'end', which is where it is dealt with.
    client.on('error', () => undefined);
    await client.connect();
    try {
      await client.query(END_EARLIER_CONNECTION, [this.name]);
      await client.query(TAKE_LOCK);
    } catch (error) {
      await client.end();
      if (errorCodeOf(error) === LOCK_NOT_AVAILABLE) return false;
      throw error;
    }
    if (this.isReleased) await client.end();
    else this.holder = client.once('end', () => this.onDisconnect());
    return true;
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
      else if (!this.isReleased) this.options.onLost(new HostError(IN_USE));
    } catch {
      this.retakeSoon();
    }
  }
}
