import { mkdirSync, writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runHostCommand } from './hosting';
import type { ClockedServer } from './serverForEachTest';

/** The host at the server's command line, with a folder for backups. */
class HostShell {
  private root = '';

  constructor(private readonly server: ClockedServer) {
    const { PATH } = process.env;
    beforeEach(async () => {
      this.root = await mkdtemp(join(tmpdir(), 'porchlight-shell-'));
      mkdirSync(this.folder);
    });
    afterEach(async () => {
      process.env.PATH = PATH;
      jest.restoreAllMocks();
      await rm(this.root, { recursive: true });
    });
  }

  get folder(): string {
    return join(this.root, 'my backups');
  }

  get file(): string {
    return join(this.folder, 'elm street.tar');
  }

  run(command: 'backup' | 'restore', file = this.file): Promise<string> {
    return runHostCommand(this.server, command, file);
  }

  /** Puts a shell script in the place of one of PostgreSQL's programs. */
  replaceProgram(name: string, script: string): void {
    writeFileSync(join(this.root, name), `#!/bin/sh\n${script}\n`, { mode: 0o700 });
    process.env.PATH = `${this.root}:${process.env.PATH}`;
  }

  /** Leaves a stopped server, an empty database and no files. */
  async moveToNewMachine(): Promise<void> {
    await this.server.stop();
    await this.server.dropTables();
  }
}

export function shellForEachTest(server: ClockedServer): HostShell {
  return new HostShell(server);
}
