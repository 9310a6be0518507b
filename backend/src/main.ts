import { join } from 'node:path';
import { formatInviteCode, systemClock, type Invite } from '@porchlight/contract';
import { readConfig } from './config/config';
import { createConsoleLogger } from './config/logger';
import { exitWith } from './exitWith';
import type { Program } from './Program';
import { RelayProcess } from './relay/RelayProcess';
import { startServer } from './server';

const logger = createConsoleLogger();

function printHostInvite({ link, code }: Invite, publicUrl: string): void {
  console.log(`\nOpen this invite on your phone to become the host:\n\n  ${link}\n`);
  console.log(`Or type the code ${formatInviteCode(code)} and the address ${publicUrl}\n`);
}

function builtProgram(path: string): Program {
  return { modulePath: join(__dirname, path), execArgv: [] };
}

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const program = builtProgram('relay/child.js');
  const relay = new RelayProcess({ program, config, clock: systemClock, logger });
  const server = await startServer({
    config,
    clock: systemClock,
    logger,
    relay,
    videoWorker: builtProgram('modules/attachments/cleaning/videoWorker.js'),
    onFatal: exitWith,
    onHostNeeded: (invite) => printHostInvite(invite, config.publicUrl),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.stop().catch(exitWith));
  }

  logger.info(`${config.serverName} is listening on ${config.bindAddress}:${config.port}.`);
  if (server.firstHostInvite) printHostInvite(server.firstHostInvite, config.publicUrl);
}

main().catch(exitWith);
