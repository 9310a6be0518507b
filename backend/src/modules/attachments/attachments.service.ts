import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { cleanFileName, toTime, type Attachment, type UploadFields } from '@porchlight/contract';
import { eq, or } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import { attachments } from '../../db/schema/attachments';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Viewer } from '../sessions/sessions.service';
import { STILL_MIME, type Cleaned } from './cleaning/Cleaned';
import type { Upload } from './http/receiveUpload';
import { noSuchFile, type StoredFile } from './http/sendStoredFile';
import { requireStillMember } from './requireStillMember';
import { withNewKey } from './store/FileStore';
import { unmarkLoose } from './store/looseFiles';
import { toAttachment } from './toAttachment';

type Row = typeof attachments.$inferSelect;
type NewRow = typeof attachments.$inferInsert;
type Description = Omit<Attachment, 'id' | 'messageId' | 'storageKey' | 'thumbnailKey'>;

interface Uploaded {
  attachment: Attachment;
  /** False when the member had uploaded this id before. */
  isNew: boolean;
}

async function describe(
  upload: Upload,
  fields: UploadFields,
  cleaned: Cleaned,
): Promise<Description> {
  const { type, mime, width, height } = cleaned;
  const voiceFields = type === 'voice' ? fields : {};
  const seconds = voiceFields.durationSec || cleaned.durationSec;
  return {
    type,
    mime,
    width,
    height,
    fileName: cleanFileName(fields.fileName || upload.partName),
    bytes: (await stat(cleaned.path)).size,
    durationSec: seconds === null ? null : Math.max(1, Math.round(seconds)),
    waveform: voiceFields.waveform ?? null,
  };
}

export class AttachmentsService {
  constructor(
    private readonly needs: Needs<
      | 'cleaner'
      | 'clock'
      | 'conversationDirectory'
      | 'database'
      | 'events'
      | 'fileStore'
      | 'memberDirectory'
    >,
  ) {}

  async add({ userId }: Viewer, upload: Upload, fields: UploadFields): Promise<Uploaded> {
    const { cleaner, clock, events, fileStore } = this.needs;
    const cleaned = await cleaner.clean(upload, { isVoice: fields.type === 'voice' });
    const file = withNewKey(cleaned.path);
    const thumbnail = cleaned.thumbnailPath ? withNewKey(cleaned.thumbnailPath) : null;
    const wanted: NewRow = {
      ...(await describe(upload, fields, cleaned)),
      id: fields.id ?? randomUUID(),
      uploaderId: userId,
      uploadedAt: toTime(clock.now()),
      storageKey: file.key,
      thumbnailKey: thumbnail?.key,
    };

    return fileStore.add(thumbnail ? [file, thumbnail] : [file], async (storageKeys) => {
      const uploaded = await this.record(wanted, storageKeys);
      if (!uploaded.isNew) await events.emit('filesReleased', { storageKeys });
      return uploaded;
    });
  }

  /** The file or thumbnail with this key, if this member may see it. */
  async fileSeenBy({ userId }: Viewer, key: string): Promise<StoredFile> {
    const [row] = await this.needs.database
      .select()
      .from(attachments)
      .where(or(eq(attachments.storageKey, key), eq(attachments.thumbnailKey, key)));
    if (!row || !this.maySee(userId, row)) throw noSuchFile();

    const path = this.needs.fileStore.pathOf(key);
    if (key === row.thumbnailKey) return { path, mime: STILL_MIME, downloadName: null };
    return { path, mime: row.mime, downloadName: row.type === 'file' ? row.fileName : null };
  }

  private maySee(userId: string, { conversationId, uploaderId }: Row): boolean {
    if (conversationId === null) return uploaderId === userId;
    return this.needs.conversationDirectory.audienceOf(conversationId)(userId);
  }

  /** A repeat keeps the earlier row and its files, and starts their wait for a message afresh. */
  private record(wanted: NewRow, storageKeys: string[]): Promise<Uploaded> {
    const { uploaderId, uploadedAt } = wanted;
    return inTransaction(this.needs.database, async (transaction) => {
      requireStillMember(this.needs.memberDirectory, uploaderId);
      const [row] = await transaction
        .insert(attachments)
        .values(wanted)
        .onConflictDoUpdate({
          target: attachments.id,
          set: { uploadedAt },
          setWhere: eq(attachments.uploaderId, uploaderId),
        })
        .returning();
      if (!row) throw new Refusal('taken', 'Another upload already has that id.', { field: 'id' });

      const isNew = row.storageKey === wanted.storageKey;
      if (isNew) await unmarkLoose(transaction, storageKeys);
      return { attachment: toAttachment(row), isNew };
    });
  }
}
