import type { Attachment, Cancel, Message } from '@porchlight/contract';
import { downloadFile, type Client, type Service } from '../../../shared/services';
import type { History } from '../../history';
import { routeOf } from './attachments';
import { nameOnPhone } from './nameOnPhone';

const KEY_PREFIX = 'fetched/';

/**
 * The phone's copies of the server's files. A deleted message no longer names its files, so each
 * is noted under its message when it is fetched, and goes when that message does.
 */
export class CachedFiles implements Service {
  private readonly keysByMessage = new Map<string, Set<string>>();
  private readonly downloads = new Map<string, Promise<string>>();
  private subscriptions: Cancel[] = [];
  private isStopped = false;

  constructor(
    private readonly client: Client,
    private readonly history: History,
  ) {}

  async start(): Promise<void> {
    const storageKeys = await this.client.device.storage.keys();
    for (const storageKey of storageKeys.filter((key) => key.startsWith(KEY_PREFIX))) {
      const [, messageId = '', key = ''] = storageKey.split('/');
      this.keysOf(messageId).add(key);
    }
    this.subscriptions = [
      this.history.onReceive((messages) => this.forgetDeleted(messages)),
      // Any of them may have been deleted unheard.
      this.history.onReset(() => void this.forget([...this.keysByMessage.keys()])),
    ];
  }

  stop(): void {
    this.isStopped = true;
    for (const cancel of this.subscriptions) cancel();
  }

  note(messageId: string, key: string): void {
    if (this.isStopped || this.keysOf(messageId).has(key)) return;
    this.keysOf(messageId).add(key);
    // A phone too full for the note is too full for the file.
    this.client.device.storage.write(`${KEY_PREFIX}${messageId}/${key}`, '').catch(() => undefined);
  }

  /** The attachment's path on the phone. It is downloaded unless it is there already. */
  fetch(attachment: Attachment): Promise<string> {
    const { id } = attachment;
    const download =
      this.downloads.get(id) ?? this.download(attachment).finally(() => this.downloads.delete(id));
    this.downloads.set(id, download);
    return download;
  }

  private async download(attachment: Attachment): Promise<string> {
    const { files } = this.client.device;
    const { messageId, storageKey } = attachment;
    const path = `downloads/${storageKey}/${nameOnPhone(attachment)}`;
    if (messageId) this.note(messageId, storageKey);
    if (!(await files.exists(path))) await downloadFile(this.client, routeOf(storageKey), path);
    return path;
  }

  private forgetDeleted(messages: Message[]): void {
    const held = messages.filter(({ id, deleted }) => deleted && this.keysByMessage.has(id));
    void this.forget(held.map(({ id }) => id));
  }

  private async forget(messageIds: string[]): Promise<void> {
    for (const messageId of messageIds) {
      const keys = [...this.keysOf(messageId)];
      this.keysByMessage.delete(messageId);
      await Promise.allSettled(keys.map((key) => this.remove(messageId, key)));
    }
  }

  private async remove(messageId: string, key: string): Promise<void> {
    const { api, device } = this.client;
    await device.files.remove(`downloads/${key}`);
    await device.imageCache.remove(api.baseUrl + routeOf(key));
    await device.storage.remove(`${KEY_PREFIX}${messageId}/${key}`);
  }

  private keysOf(messageId: string): Set<string> {
    const keys = this.keysByMessage.get(messageId) ?? new Set();
    this.keysByMessage.set(messageId, keys);
    return keys;
  }
}
