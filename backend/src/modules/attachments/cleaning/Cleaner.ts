import { TaskQueue } from '@porchlight/contract';
import { isDiskFull } from '../../../db/errors';
import type { Upload } from '../http/receiveUpload';
import type { Cleaned, StillPurpose } from './Cleaned';
import type { VideoThread } from './VideoThread';

const UNKNOWN_MIME = 'application/octet-stream';
const PICTURE_MIME = /^image\/(jpeg|png|webp|gif)$/;
const RECORDING_MIME = /^(video|audio)\//;

async function mimeOf(path: string): Promise<string> {
  const { fileTypeFromFile } = await import('file-type');
  const mime = (await fileTypeFromFile(path).catch(asUnreadable))?.mime;
  // XML may be SVG or XHTML, in which a browser runs scripts.
  return !mime || mime === 'application/xml' ? UNKNOWN_MIME : mime;
}

/** A decoder's failure is the file's fault, and no reason to refuse it. */
function asUnreadable(error: unknown): null {
  if (isDiskFull(error)) throw error;
  return null;
}

function asPlainFile(path: string, mime: string): Cleaned {
  const measures = { durationSec: null, width: null, height: null };
  return { type: 'file', mime, path, thumbnailPath: null, ...measures };
}

/**
 * Tells what an upload is from its bytes, and makes the copy that members get. The libraries are
 * large, so each is loaded by the first upload that needs it.
 */
export class Cleaner {
  /** One picture and one recording at a time, so that memory does not grow with the uploads. */
  private readonly pictureTurns = new TaskQueue();
  private readonly recordingTurns = new TaskQueue();

  constructor(private readonly videoThread: VideoThread) {}

  /** Whatever cannot be shown comes back as a plain file, untouched. */
  async clean(upload: Upload, { isVoice }: { isVoice: boolean }): Promise<Cleaned> {
    const { path } = upload;
    const mime = await mimeOf(path);
    const plainFile = asPlainFile(path, mime);
    if (PICTURE_MIME.test(mime)) return (await this.photo(path, mime)) ?? plainFile;
    if (!RECORDING_MIME.test(mime)) return plainFile;
    const voiceClip = isVoice ? await this.voiceClip(path) : null;
    return voiceClip ?? (await this.video(upload)) ?? plainFile;
  }

  /** Answers with the path of the small picture, or null if the source is no picture. */
  async still(source: string, purpose: StillPurpose): Promise<string | null> {
    if (!PICTURE_MIME.test(await mimeOf(source))) return null;
    const { writeStill } = await import('./pictures');
    return this.pictureTurns.run(() => writeStill(source, purpose)).catch(asUnreadable);
  }

  private async photo(path: string, mime: string): Promise<Cleaned | null> {
    const { cleanPhoto } = await import('./pictures');
    return this.pictureTurns.run(() => cleanPhoto(path, mime)).catch(asUnreadable);
  }

  private async voiceClip(path: string): Promise<Cleaned | null> {
    const { cleanVoiceClip } = await import('./recordings');
    return this.recordingTurns.run(() => cleanVoiceClip(path)).catch(asUnreadable);
  }

  private async video({ path, posterPath }: Upload): Promise<Cleaned | null> {
    const video = await this.recordingTurns
      .run(() => this.videoThread.clean(path))
      .catch(asUnreadable);
    if (!video || !posterPath) return video;
    return { ...video, thumbnailPath: await this.still(posterPath, 'thumbnail') };
  }
}
