import type { Clock } from '@porchlight/contract';
import { readConfig } from '../config/config';
import { openDatabase } from '../db/database';
import { errorCodeOf, isDatabaseUnreachable, withoutQuery } from '../db/errors';
import { HostError } from '../errors';
import { backup } from './backup';
import type { Command } from './Command';
import { resetLink } from './resetLink';
import { restore } from './restore';

const COMMANDS: Command[] = [backup, restore, resetLink];

const USAGE = [
  'Usage:',
  ...COMMANDS.map(
    ({ name, argument, summary }) => `  npm run host -- ${name} ${argument}\n      ${summary}`,
  ),
].join('\n');

const UNDEFINED_TABLE = '42P01';

function explain(error: unknown): unknown {
  const code = errorCodeOf(error);
  if (code === UNDEFINED_TABLE) {
    return new HostError(
      'The database at DATABASE_URL is not set up: start the server once first.',
    );
  }
  const cause = withoutQuery(error);
  if (!(cause instanceof Error) || !isDatabaseUnreachable(cause)) return error;
  const reason = cause.message || code;
  return new HostError(`Cannot open the PostgreSQL database at DATABASE_URL: ${reason}.`);
}

/** Runs the command that these words name, and answers with the text to print. */
export async function runCommand(
  words: string[],
  environment: NodeJS.ProcessEnv,
  clock: Clock,
): Promise<string> {
  const [name, argument, ...extra] = words;
  if (name === 'help' || words.includes('--help')) return USAGE;
  const command = COMMANDS.find((known) => known.name === name);
  if (!command || !argument || extra.length > 0) throw new HostError(USAGE);

  const config = readConfig(environment);
  const database = openDatabase(config.databaseUrl);
  try {
    return await command.run(argument, { clock, config, database });
  } catch (error) {
    throw explain(error);
  } finally {
    await database.$client.end();
  }
}
