import { createConsoleLogger, logFailure } from './config/logger';
import { HostError } from './errors';

/** Ends the server or a command that cannot go on. */
export function exitWith(error: unknown): never {
  if (error instanceof HostError) console.error(error.message);
  else logFailure(createConsoleLogger(), 'Porchlight', error);
  process.exit(1);
}
