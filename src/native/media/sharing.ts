import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { saveDocuments } from '@react-native-documents/picker';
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

async function share({ path, mime }: SharedFile): Promise<void> {
  await Share.open({ url: uriOf(path), type: mime, failOnCancel: false });
}

async function saveToPhotos({ path, mime }: SharedFile): Promise<void> {
  const type = mime.startsWith('video/') ? 'video' : 'photo';
  try {
    await CameraRoll.saveAsset(uriOf(path), { type });
  } catch (error) {
    if (!savedButUnreadSchema.safeParse(error).success) throw error;
  }
}

async function saveToFiles({ path, mime }: SharedFile): Promise<boolean> {
  const saved = await unlessCancelled(
    saveDocuments({
      sourceUris: [uriOf(path)],
      mimeType: mime,
      fileName: path.split('/').at(-1),
      // Otherwise iOS moves the file.
      copy: true,
    }),
  );
  if (saved?.[0].error) throw new Error(saved[0].error);
  return saved !== null;
}

export const sharing: Sharing = { share, saveToPhotos, saveToFiles };
