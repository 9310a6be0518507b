import { pathsOf, type Files } from '../../../shared/device/files';
import type { Service } from '../../../shared/services';
import { filesOf, type Outbox } from '../../outbox';
import type { Drafts } from './Drafts';

/** Tidies up after an app that was killed. It starts after the outbox and the drafts. */
export class LeftoverFiles implements Service {
  constructor(
    private readonly files: Files,
    private readonly outbox: Outbox,
    private readonly drafts: Drafts,
  ) {}

  async start(): Promise<void> {
    const queued = this.outbox.store.getState().entries.flatMap(filesOf);
    const drafts = Object.entries(this.drafts.store.getState());
    // A draft that shares a file with a send is that send, cut off halfway through the handover.
    for (const [conversationId, { files }] of drafts) {
      const wasSent = files.some((file) => queued.some(({ id }) => id === file.id));
      if (wasSent) this.drafts.update(conversationId, { text: '', replyTo: null, files: [] });
    }

    const wanted = [...queued, ...drafts.flatMap(([, draft]) => draft.files)].flatMap(pathsOf);
    const present = await this.files.listOutgoing().catch(() => []);
    const unwanted = present.filter((path) => !wanted.includes(path));
    await Promise.allSettled(unwanted.map((path) => this.files.remove(path)));
  }

  stop(): void {
    // Its work ends with `start`.
  }
}
