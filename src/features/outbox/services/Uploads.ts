import { toFormFields, type Cancel } from '@porchlight/contract';
import { createStore } from 'zustand';
import { removeLocalFiles, type LocalFile } from '../../../shared/device/files';
import { uploadFile } from '../../../shared/services';
import { filesOf, filesToUpload, type Entry } from './entries';
import type { LaneNeeds } from './Lane';
import { setUploaded } from './queue';

function fieldsOf({
  id,
  type,
  fileName,
  durationSec,
  waveform,
}: LocalFile): Record<string, string> {
  const voice = { durationSec: durationSec ?? undefined, waveform: waveform ?? undefined };
  return toFormFields({ id, type, fileName, ...(type === 'voice' && voice) });
}

function totalBytes(files: LocalFile[]): number {
  return files.reduce((sum, { bytes }) => sum + bytes, 0);
}

/** Uploads the files of queued sends, and removes the phone's copies once a send has left. */
export class Uploads {
  /** How much of a message's files has gone up, by its id, while one of them is on its way. */
  readonly percents = createStore<Record<string, number | undefined>>(() => ({}));
  private readonly underWay = new Map<number, AbortController>();
  private stopWatching: Cancel | undefined;

  constructor(private readonly needs: LaneNeeds) {}

  start(): void {
    this.stopWatching = this.needs.entries.store.subscribe(({ entries }, before) => {
      for (const entry of before.entries.filter((earlier) => filesOf(earlier).length > 0)) {
        if (!entries.some(({ number }) => number === entry.number)) this.release(entry);
      }
    });
  }

  stop(): void {
    this.stopWatching?.();
    for (const upload of this.underWay.values()) upload.abort();
  }

  /** Uploads the send's next file. */
  async advance(entry: Entry): Promise<void> {
    const { client, entries, giveUp } = this.needs;
    const [file] = filesToUpload(entry);
    if (!file) return;

    const upload = new AbortController();
    this.underWay.set(entry.number, upload);
    try {
      if (!(await client.device.files.exists(file.path))) {
        return await giveUp(entry, { cause: 'fileGone' });
      }
      await this.upload(entry, file, upload.signal);
      const uploadedIds = [...(entry.uploadedIds ?? []), file.id];
      await entries.change((all) => setUploaded(all, entry.number, uploadedIds));
    } catch (error) {
      if (!upload.signal.aborted) throw error;
    } finally {
      this.underWay.delete(entry.number);
      this.percents.setState({ [entry.messageId]: undefined });
    }
  }

  private async upload(entry: Entry, file: LocalFile, signal: AbortSignal): Promise<void> {
    const total = totalBytes(filesOf(entry));
    const done = total - totalBytes(filesToUpload(entry));
    const onProgress = (fraction: number): void => {
      const percent = Math.floor((100 * (done + fraction * file.bytes)) / Math.max(total, 1));
      this.percents.setState({ [entry.messageId]: percent });
    };
    const upload = { file, fields: fieldsOf(file), onProgress, signal };
    await uploadFile(this.needs.client, '/attachments', upload);
  }

  private release(entry: Entry): void {
    this.underWay.get(entry.number)?.abort();
    removeLocalFiles(this.needs.client.device.files, filesOf(entry));
  }
}
