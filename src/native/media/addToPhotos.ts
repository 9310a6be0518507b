import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { z } from 'zod';

/**
 * On iOS the library reads back what it has saved, which an app that may only add photos cannot.
 * It then rejects with no error of the system's behind it, though the photo is there.
 */
const savedButUnreadSchema = z.object({
  code: z.literal('E_UNABLE_TO_SAVE'),
  domain: z.literal('RCTErrorDomain'),
});

/** Needs the `addToPhotos` permission. */
export async function addToPhotos(uri: string, type: 'photo' | 'video'): Promise<void> {
  try {
    await CameraRoll.saveAsset(uri, { type });
  } catch (error) {
    if (!savedButUnreadSchema.safeParse(error).success) throw error;
  }
}
