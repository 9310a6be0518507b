import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Commands } from './serverMain';

type ResultOf<Name extends keyof Commands> = Awaited<ReturnType<Commands[Name]>>;

/** The real server, in a process of its own because the phones' process imitates React Native. */
export class ServerProcess {
  private readonly child = fork(join(__dirname, 'serverMain.ts'), {
    execArgv: ['--import', 'tsx'],
  });

  /** One command at a time. */
  async run<Name extends keyof Commands>(name: Name): Promise<ResultOf<Name>> {
    this.child.send(name);
    const [{ result, failure }] = (await once(this.child, 'message')) as [
      { result: ResultOf<Name>; failure?: string },
    ];
    if (failure) throw new Error(`The server could not ${name}: ${failure}`);
    return result;
  }

  /** Drops its database too. */
  async end(): Promise<void> {
    this.child.disconnect();
    await once(this.child, 'exit');
  }
}
