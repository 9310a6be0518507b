import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { z } from 'zod';
import type { SharedFile, Sharing } from '../../shared/device/sharing';
import { uriOf } from './paths';
import { unlessCancelled } from './unlessCancelled';

/**
 * On iOS the library reads back what it has saved, which an app that may only add photos cannot.
 * It then rejects with no error of the system's behind it, though the photo is there.
 */
const savedButUnreadSchema = z.object({
  code: z.literal('E_UNABLE_TO_SAVE'),
  domain: z.literal('RCTErrorDomain'),
});

/** `failOnCancel` does not cover the sheet that saves to Files. */
const cancelledSchema = z.object({ code: z.literal('CANCELLED') });

/** For `catch`: false for the errors that the schema describes, and any other is thrown on. */
function allow(schema: z.ZodType): (error: unknown) => false {
  return (error) => {
    if (!schema.safeParse(error).success) throw error;
    return false;
  };
}

async function openShareSheet({ path, mime }: SharedFile, saveToFiles = false): Promise<boolean> {
  const options = { url: uriOf(path), type: mime, saveToFiles, failOnCancel: false };
  return (await Share.open(options)).success;
}

async function saveToPhotos({ path, mime }: SharedFile): Promise<void> {
  const type = mime.startsWith('video/') ? 'video' : 'photo';
  await CameraRoll.saveAsset(uriOf(path), { type }).catch(allow(savedButUnreadSchema));
}

async function saveToFiles(file: SharedFile): Promise<boolean> {
  if (Platform.OS === 'ios') return openShareSheet(file, true).catch(allow(cancelledSchema));
  const saved = await unlessCancelled(
    saveDocuments({
      sourceUris: [uriOf(file.path)],
      mimeType: file.mime,
      fileName: file.path.split('/').at(-1),
    }),
  );
  if (saved?.[0].error) throw new Error(saved[0].error);
  return saved !== null;
}

export const sharing: Sharing = {
  share: async (file) => {
    await openShareSheet(file);
  },
  saveToPhotos,
  saveToFiles,
};
