import type { Clock } from '@porchlight/contract';
import type { Config } from '../config/config';
import type { Database } from '../db/database';

/** The server may be running, so a command gets the database without its lock or a migration. */
export interface CommandTools {
  clock: Clock;
  config: Config;
  database: Database;
}

/** One of the host's commands. It throws a `HostError` for what the host can put right. */
export interface Command {
  name: string;
  /** How the usage text names its one argument, such as FILE. */
  argument: string;
  summary: string;
  /** Answers with the text to print. */
  run: (argument: string, tools: CommandTools) => Promise<string>;
}
