import { systemClock } from '@porchlight/contract';
import { runCommand } from './commands/runCommand';
import { exitWith } from './exitWith';

runCommand(process.argv.slice(2), process.env, systemClock).then(console.log, exitWith);
