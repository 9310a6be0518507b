import { cleanFileName, MEDIA_LIMITS } from '@porchlight/contract';
import { keepLocalCopy, pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type MediaType,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PickedFile, Pickers } from '../../shared/device/pickers';
import { permissions } from '../permissions';
import { addToPhotos } from './addToPhotos';
import { keepFile } from './keepFile';
import { extensionOf } from './paths';
import { unlessCancelled } from './unlessCancelled';

const UNKNOWN_MIME = 'application/octet-stream';
/** Sixty characters of any script fit in the 255 bytes that a phone allows. */
const LONGEST_COPY_NAME = 60;
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

function optionsFor(mediaType: MediaType): OptionsCommon {
  return {
    mediaType,
    maxWidth: MEDIA_LIMITS.photoEdge,
    maxHeight: MEDIA_LIMITS.photoEdge,
    // On Android a quality under 1 re-encodes every picture, and freezes GIFs.
    quality: Platform.OS === 'ios' ? 0.8 : 1,
    // JPEG and H.264 in place of HEIC and HEVC, which not every friend's phone can show.
    assetRepresentationMode: 'compatible',
  };
}

/** The picker names a new shot, and any photo on iOS, with a UUID, which searches would match. */
function nameOf(kind: 'photo' | 'video', given: string): string {
  if (given && !UUID.test(given)) return given;
  return `${kind === 'photo' ? 'IMG' : 'VID'}${extensionOf(given)}`;
}

function keepAsset({ uri = '', fileName, type, duration, ...size }: Asset): Promise<PickedFile> {
  // The MIME type can be wrong, but only a video has a duration.
  const kind = duration === undefined ? 'photo' : 'video';
  return keepFile(uri, {
    type: kind,
    fileName: nameOf(kind, fileName ?? ''),
    mime: type ?? UNKNOWN_MIME,
    width: size.width ?? null,
    height: size.height ?? null,
    durationSec: duration ?? null,
  });
}

function keepAssets(response: ImagePickerResponse): Promise<PickedFile[]> {
  const { assets = [], errorCode, errorMessage } = response;
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  return Promise.all(assets.map(keepAsset));
}

async function saveVideo(uri: string): Promise<boolean> {
  if (!(await permissions.request('addToPhotos'))) return false;
  await addToPhotos(uri, 'video');
  return true;
}

/**
 * A video that is too large to send is saved to the phone's photos, as it has no other copy. The
 * picker cannot limit a video's size, and its lower qualities are blurred.
 */
async function keepShot(response: ImagePickerResponse): Promise<PickedFile[]> {
  const { uri = '', fileSize = 0 } = response.assets?.[0] ?? {};
  if (fileSize <= MEDIA_LIMITS.fileBytes) return keepAssets(response);
  const isSavedToPhotos = await saveVideo(uri).catch(() => false);
  const refused = await keepAssets(response);
  return refused.map((video) => ({ ...video, isSavedToPhotos }));
}

async function keepDocument(picked: DocumentPickerResponse): Promise<PickedFile> {
  const fileName = picked.name ?? 'file';
  // Before copying, which for a huge file is slow and could fill the phone.
  if ((picked.size ?? 0) > MEDIA_LIMITS.fileBytes) return { fileName, refusal: 'tooLarge' };

  const [copy] = await keepLocalCopy({
    // A cloud drive's name can hold a slash, or be too long for the phone's disk.
    files: [{ uri: picked.uri, fileName: cleanFileName(fileName, LONGEST_COPY_NAME) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') return { fileName, refusal: 'unreadable' };
  const mime = picked.type ?? UNKNOWN_MIME;
  // The server shows a video as one however it was picked. Android sends it without a poster:
  // nothing has checked this file, and there the poster's maker crashes on one it cannot open.
  const type = Platform.OS === 'ios' && mime.startsWith('video/') ? 'video' : 'file';
  return keepFile(copy.localUri, { type, fileName, mime });
}

export const pickers: Pickers = {
  fromLibrary: ({ limit, photosOnly }) => {
    const options = optionsFor(photosOnly ? 'photo' : 'mixed');
    return launchImageLibrary({ ...options, selectionLimit: limit }).then(keepAssets);
  },
  fromCamera: (type) =>
    launchCamera({
      ...optionsFor(type),
      // The picker's default is a sheet, where a swipe down throws the shot away.
      presentationStyle: 'fullScreen',
    }).then(keepShot),
  fromFiles: async () => {
    const documents = await unlessCancelled(pick({ allowMultiSelection: true }));
    return Promise.all((documents ?? []).map(keepDocument));
  },
};
