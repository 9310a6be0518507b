import { resolve } from 'node:path';
import { MEGABYTE, SECOND } from '@porchlight/contract';
import { z } from 'zod';
import type { Command, CommandTools } from '../commands/Command';
import { HostError } from '../errors';

const PROGRESS_INTERVAL = 2 * SECOND;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Work that may take long. */
export interface Job extends CommandTools {
  /** The host wants it to stop. It clears up after itself first. */
  signal: AbortSignal;
  /** Says what is being done now. */
  report: (progress: string) => void;
}

export function formatSize(bytes: number): string {
  return `${(bytes / MEGABYTE).toFixed(1)} MB`;
}

const fileErrorSchema = z.object({
  code: z.enum(['EACCES', 'EPERM', 'EROFS', 'ENOSPC', 'EDQUOT', 'EFBIG', 'EIO', 'ENOTDIR']),
  message: z.string(),
});

function explain(error: unknown, signal: AbortSignal): unknown {
  if (signal.aborted) return new HostError('Stopped, and nothing was changed.');
  const reason = fileErrorSchema.safeParse(error).data?.message;
  return reason ? new HostError(`The disk refused, and nothing was changed: ${reason}.`) : error;
}

/** Runs the work on the file that the host named, with progress lines and a clean Ctrl-C. */
export function asJob(work: (path: string, job: Job) => Promise<string>): Command['run'] {
  return async (typedPath, tools) => {
    // npm runs a script in the project's folder, and keeps the host's own in INIT_CWD.
    const path = resolve(process.env.INIT_CWD ?? '', typedPath);
    const stopper = new AbortController();
    const stop = (): void => stopper.abort();
    let progress = 'Starting';
    const report = (text: string): void => {
      progress = text;
    };
    const stopPrinting = tools.clock.every(PROGRESS_INTERVAL, () => {
      process.stdout.write(`${progress}…\n`);
    });
    for (const name of STOP_SIGNALS) process.on(name, stop);
    try {
      return await work(path, { ...tools, signal: stopper.signal, report });
    } catch (error) {
      throw explain(error, stopper.signal);
    } finally {
      stopPrinting();
      for (const name of STOP_SIGNALS) process.off(name, stop);
    }
  };
}
