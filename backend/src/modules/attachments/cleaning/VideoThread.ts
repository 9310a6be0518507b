import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Needs } from '../../../services';
import type { Cleaned } from './Cleaned';

/** Packets are short-lived, so a larger heap would only hold more garbage. */
const SMALL_HEAP = { maxYoungGenerationSizeMb: 1, maxOldGenerationSizeMb: 256 };

/** Copying a video keeps the garbage collector busy, so it has a thread whose pauses stop no chat. */
export class VideoThread {
  private worker: Worker | null = null;

  constructor(private readonly needs: Needs<'videoWorker'>) {}

  /** It takes one video at a time. */
  async clean(path: string): Promise<Cleaned | null> {
    this.worker ??= this.start();
    this.worker.postMessage(path);
    const answers: unknown[] = await once(this.worker, 'message');
    return answers[0] as Cleaned | null;
  }

  /** Call it once no video is under way, or that one would never be answered. */
  async stop(): Promise<void> {
    await this.worker?.terminate();
  }

  private start(): Worker {
    const { modulePath, execArgv } = this.needs.videoWorker;
    return new Worker(modulePath, { execArgv, resourceLimits: SMALL_HEAP }).on('error', () => {
      this.worker = null;
    });
  }
}
