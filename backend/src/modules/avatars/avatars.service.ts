import type { User } from '@porchlight/contract';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../db/database';
import { users } from '../../db/schema/users';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import { STILL_MIME } from '../attachments/cleaning/Cleaned';
import type { Upload } from '../attachments/http/receiveUpload';
import { noSuchFile, type StoredFile } from '../attachments/http/sendStoredFile';
import { requireStillMember } from '../attachments/requireStillMember';
import { withNewKey } from '../attachments/store/FileStore';
import { markLoose, unmarkLoose } from '../attachments/store/looseFiles';
import type { Viewer } from '../sessions/sessions.service';

export class AvatarsService {
  constructor(
    private readonly needs: Needs<
      'cleaner' | 'database' | 'events' | 'fileStore' | 'memberDirectory' | 'writer'
    >,
  ) {}

  async set({ userId }: Viewer, upload: Upload): Promise<User> {
    const path = await this.needs.cleaner.still(upload.path, 'avatar');
    if (!path) {
      const message = 'That picture cannot be read. Choose a JPEG, PNG, WebP or GIF.';
      throw new Refusal('invalid', message, { field: 'file' });
    }
    const file = withNewKey(path);
    return this.needs.fileStore.add([file], () => this.change(userId, file.key));
  }

  remove({ userId }: Viewer): Promise<User> {
    return this.change(userId, null);
  }

  /** Attachments share the store, so the key must be that of somebody's avatar. */
  async file(key: string): Promise<StoredFile> {
    const { database, fileStore } = this.needs;
    if ((await database.$count(users, eq(users.avatarKey, key))) === 0) throw noSuchFile();
    return { path: fileStore.pathOf(key), mime: STILL_MIME, downloadName: null };
  }

  private async change(userId: string, avatarKey: string | null): Promise<User> {
    const { events, memberDirectory, writer } = this.needs;
    const isMember = eq(users.id, userId);
    const { member, storageKeys } = await writer.transact(async (write) => {
      const { transaction } = write;
      requireStillMember(memberDirectory, userId);
      const before = onlyRow(await transaction.select().from(users).where(isMember));
      const storageKeys = before.avatarKey ? [before.avatarKey] : [];
      await markLoose(transaction, storageKeys);
      if (avatarKey) await unmarkLoose(transaction, [avatarKey]);

      const rows = await transaction.update(users).set({ avatarKey }).where(isMember).returning();
      return { member: memberDirectory.publish(write, onlyRow(rows)), storageKeys };
    });
    await events.emit('filesReleased', { storageKeys });
    return member;
  }
}
