import { fork, type ChildProcess } from 'node:child_process';
import { SECOND, type Cancel, type Clock } from '@porchlight/contract';
import type { Config } from '../config/config';
import type { Program } from '../Program';
import { PORT_UNAVAILABLE, type Relay, type RelayCommand, type RelayEvent } from './relay';

export const IDLE_LIFETIME = 30 * SECOND;
export const REPLY_TIMEOUT = 20 * SECOND;

/** Packets are short-lived, so a larger young generation would only hold more garbage. */
const SMALL_HEAP = '--max-semi-space-size=2';

export interface RelayProcessOptions {
  program: Program;
  config: Pick<Config, 'callDomain' | 'callPort'>;
  clock: Clock;
  logger: { warn: (message: string) => void };
}

function causeOfExit(code: number | null, signal: string | null): string {
  if (code === PORT_UNAVAILABLE) return 'it cannot open its port: free it, or change CALL_PORT';
  return signal ?? `exit code ${code}`;
}

/**
 * Runs the relay in a child process, since its native library aborts on some errors and keeps
 * memory. The child starts with the first connection, and ends a while after the last.
 */
export class RelayProcess implements Relay {
  private readonly connectionIds = new Set<string>();
  private listener: ((event: RelayEvent) => void) | null = null;
  private child: ChildProcess | null = null;
  private cancelIdleTimer: Cancel | null = null;
  private cancelReplyTimer: Cancel | null = null;

  constructor(private readonly options: RelayProcessOptions) {}

  get pid(): number | null {
    return this.child?.pid ?? null;
  }

  listen(listener: (event: RelayEvent) => void): void {
    this.listener = listener;
  }

  send(command: RelayCommand): void {
    if (command.type === 'open') this.admit(command.connectionId);
    if (!this.connectionIds.has(command.connectionId)) return;
    this.child?.send(command);
    if (command.type === 'close') this.forget(command.connectionId);
  }

  async stop(): Promise<void> {
    const { child } = this;
    this.endChild();
    if (child) await new Promise((resolve) => child.once('close', resolve));
  }

  private admit(connectionId: string): void {
    this.cancelIdleTimer?.();
    this.connectionIds.add(connectionId);
    const child = (this.child ??= this.startChild());
    this.cancelReplyTimer ??= this.options.clock.after(REPLY_TIMEOUT, () =>
      this.abandon(child, 'it did not answer'),
    );
  }

  private forget(connectionId: string): void {
    this.connectionIds.delete(connectionId);
    if (this.connectionIds.size > 0) return;
    this.cancelIdleTimer = this.options.clock.after(IDLE_LIFETIME, () => this.endChild());
  }

  private startChild(): ChildProcess {
    const { program, config } = this.options;
    const child = fork(program.modulePath, [config.callDomain, String(config.callPort)], {
      execArgv: [...program.execArgv, SMALL_HEAP],
    });
    child.on('message', (event: RelayEvent) => this.receive(event));
    child.on('error', (error) => this.abandon(child, error.message));
    child.on('exit', (code, signal) => this.abandon(child, causeOfExit(code, signal)));
    return child;
  }

  private receive(event: RelayEvent): void {
    this.clearReplyTimer();
    if (!this.connectionIds.has(event.connectionId)) return;
    if (event.type === 'lost') this.forget(event.connectionId);
    this.listener?.(event);
  }

  private abandon(child: ChildProcess, cause: string): void {
    if (child !== this.child) return;
    this.options.logger.warn(
      `The call relay stopped (${cause}). It starts again when someone joins.`,
    );
    const lostIds = [...this.connectionIds];
    this.endChild();
    for (const connectionId of lostIds) this.listener?.({ type: 'lost', connectionId });
  }

  private endChild(): void {
    this.cancelIdleTimer?.();
    this.clearReplyTimer();
    this.connectionIds.clear();
    this.child?.kill('SIGKILL');
    this.child = null;
  }

  private clearReplyTimer(): void {
    this.cancelReplyTimer?.();
    this.cancelReplyTimer = null;
  }
}
