import { asJob } from '../backup/job';
import { makeBackup } from '../backup/makeBackup';
import type { Command } from './Command';

export const backup: Command = {
  name: 'backup',
  argument: 'FILE',
  summary: 'Save the database and its files in one new file. The server can go on running.',
  run: asJob(makeBackup),
};
