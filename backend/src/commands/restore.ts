import { asJob } from '../backup/job';
import { restoreBackup } from '../backup/restoreBackup';
import type { Command } from './Command';

export const restore: Command = {
  name: 'restore',
  argument: 'FILE',
  summary: 'Bring a backup back into an empty database, with the server stopped.',
  run: asJob(restoreBackup),
};
