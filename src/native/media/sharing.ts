import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { SharedFile, Sharing } from '../../shared/device/sharing';
import { addToPhotos } from './addToPhotos';
import { uriOf } from './paths';
import { unlessCancelled } from './unlessCancelled';

async function share({ path, mime }: SharedFile): Promise<void> {
  await Share.open({ url: uriOf(path), type: mime, failOnCancel: false });
}

function saveToPhotos({ path, mime }: SharedFile): Promise<void> {
  return addToPhotos(uriOf(path), mime.startsWith('video/') ? 'video' : 'photo');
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
