import { join } from 'node:path';
import { formatInviteCode, systemClock } from '@porchlight/contract';
import { readConfig } from './config/config';
import { createConsoleLogger, logFailure } from './config/logger';
import { HostError } from './errors';
import { RelayProcess } from './relay/RelayProcess';
import { startServer } from './server';

const logger = createConsoleLogger();

function exitWith(error: unknown): never {
  if (error instanceof HostError) console.error(error.message);
  else logFailure(logger, 'The server', error);
  process.exit(1);
}

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const program = { modulePath: join(__dirname, 'relay/child.js'), execArgv: [] };
  const relay = new RelayProcess({ program, config, clock: systemClock, logger });
  const server = await startServer({
    config,
    clock: systemClock,
    logger,
    relay,
    onFatal: exitWith,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.stop().catch(exitWith));
  }

  logger.info(`${config.serverName} is listening on ${config.bindAddress}:${config.port}.`);
  if (server.firstHostInvite) {
    const { link, code } = server.firstHostInvite;
    console.log(`\nOpen this invite on your phone to become the host:\n\n  ${link}\n`);
    console.log(`Or type the code ${formatInviteCode(code)} and the address ${config.publicUrl}\n`);
  }
}

main().catch(exitWith);
