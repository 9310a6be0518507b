import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Commands } from './serverMain';

type ResultOf<Name extends keyof Commands> = Awaited<ReturnType<Commands[Name]>>;

interface Reply {
  result?: unknown;
  failure?: string;
}

/** The real server, in a process of its own because the phones' process imitates React Native. */
export class ServerProcess {
  private readonly child = fork(join(__dirname, 'serverMain.ts'), {
    execArgv: ['--import', 'tsx'],
  });

  private readonly exited = new Promise<[Reply]>((resolve) => {
    this.child.once('exit', () => resolve([{ failure: 'Its process has ended.' }]));
  });

  /** One command at a time. */
  async run<Name extends keyof Commands>(name: Name): Promise<ResultOf<Name>> {
    this.child.send(name);
    const replied = once(this.child, 'message') as Promise<[Reply]>;
    const [{ result, failure }] = await Promise.race([replied, this.exited]);
    if (failure) throw new Error(`The server could not ${name}: ${failure}`);
    return result as ResultOf<Name>;
  }

  /** Drops its database too. */
  async end(): Promise<void> {
    if (this.child.connected) this.child.disconnect();
    await this.exited;
  }
}
