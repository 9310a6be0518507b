import { MEDIA_LIMITS } from '@porchlight/contract';
import type { LocalFile } from '../../../../src/shared/device/files';
import type { PickedFile, Pickers } from '../../../../src/shared/device/pickers';
import { keepBlob } from './files';

function drawAsJpeg(source: CanvasImageSource, width: number, height: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

async function keepPhoto(file: File): Promise<LocalFile> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, MEDIA_LIMITS.photoEdge / Math.max(picture.width, picture.height));
  const width = Math.round(picture.width * scale);
  const height = Math.round(picture.height * scale);
  const blob = scale < 1 ? await drawAsJpeg(picture, width, height) : file;
  return keepBlob(blob, { type: 'photo', fileName: file.name, width, height });
}

async function keepVideo(file: File): Promise<LocalFile> {
  const video = document.createElement('video');
  await new Promise((onseeked, onerror) =>
    Object.assign(video, { onseeked, onerror, src: URL.createObjectURL(file), currentTime: 0.01 }),
  );
  const { videoWidth: width, videoHeight: height, duration } = video;
  const still = await drawAsJpeg(video, width, height);
  URL.revokeObjectURL(video.src);
  const { path: posterPath } = await keepBlob(still, { type: 'photo', fileName: 'poster.jpg' });
  const durationSec = Number.isFinite(duration) ? duration : null;
  const details = { width, height, durationSec, posterPath };
  return keepBlob(file, { type: 'video', fileName: file.name, ...details });
}

async function keep(file: File): Promise<PickedFile> {
  if (file.size > MEDIA_LIMITS.fileBytes) return { fileName: file.name, refusal: 'tooLarge' };
  const keepAsFile = (): Promise<LocalFile> =>
    keepBlob(file, { type: 'file', fileName: file.name });
  if (file.type.startsWith('image/')) return keepPhoto(file).catch(keepAsFile);
  if (file.type.startsWith('video/')) return keepVideo(file).catch(keepAsFile);
  return keepAsFile();
}

type Choice = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>;

async function choose(options: Choice): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, options);
  await new Promise((done) => Object.assign(input, { onchange: done, oncancel: done }).click());
  return Promise.all(Array.from(input.files ?? [], keep));
}

export const pickers: Pickers = {
  fromLibrary: ({ limit, photosOnly }) =>
    choose({ accept: photosOnly ? 'image/*' : 'image/*,video/*', multiple: limit > 1 }),
  fromCamera: (type) =>
    choose({ accept: type === 'photo' ? 'image/*' : 'video/*', capture: 'environment' }),
  fromFiles: () => choose({ multiple: true }),
};
