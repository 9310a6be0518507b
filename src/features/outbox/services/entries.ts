import type { NewPoll, Quote } from '@porchlight/contract';
import type { LocalFile } from '../../../shared/device/files';

/** The message that a write is about. */
export interface Target {
  conversationId: string;
  messageId: string;
}

export type Send = Target & {
  kind: 'send';
  body: string;
  replyTo: Quote | null;
  poll: NewPoll | null;
  /** The outbox takes them over, and removes them from the phone when it is done. */
  files?: LocalFile[];
};

/** Each of these is safe to repeat, which is what lets the outbox retry without asking. */
export type Write =
  | Send
  | (Target & { kind: 'edit'; body: string })
  | (Target & { kind: 'delete' })
  | (Target & { kind: 'react'; emoji: string; isOn: boolean })
  | (Target & { kind: 'vote'; optionIndexes: number[] })
  | (Target & { kind: 'read'; readAt: string });

export type Failure =
  | { cause: 'expired' }
  /** A proxy turned it away, so the server gave no reason. */
  | { cause: 'tooLarge' }
  | { cause: 'fileGone' }
  | { cause: 'refused'; reason: string };

/** Entries are saved as they are, so a change to this shape needs a migration. */
export type Entry = Write & {
  /** Its place in the queue, and the end of its storage key. */
  number: number;
  queuedAt: number;
  /** Once true, the server may have it, even if no answer came. */
  isAttempted: boolean;
  /** Those of a send's files that the server has. */
  uploadedIds?: string[];
  failure: Failure | null;
};

export function filesOf(write: Write): LocalFile[] {
  return (write.kind === 'send' && write.files) || [];
}

export function filesToUpload(entry: Entry): LocalFile[] {
  return filesOf(entry).filter(({ id }) => !entry.uploadedIds?.includes(id));
}
