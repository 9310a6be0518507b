import { WORDING } from './wording';

/** Enough for small text, and no more than a phone decodes with ease. */
const LIMITS = { width: { max: 1920 }, height: { max: 1920 }, frameRate: { max: 15 } };

/** Why this browser cannot share a screen, or null if it can. */
export function obstacleToSharing(): string | null {
  if (!window.isSecureContext) return WORDING.insecure;
  const canCapture = 'mediaDevices' in navigator && 'getDisplayMedia' in navigator.mediaDevices;
  return canCapture && 'RTCPeerConnection' in window ? null : WORDING.unsupported;
}

/** Opens the browser's own picker. It rejects with a message that is fit to show. */
export async function captureScreen(): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices
    .getDisplayMedia({ video: LIMITS, audio: false })
    .catch((cause: unknown) => {
      const isRefusal = cause instanceof DOMException && cause.name === 'NotAllowedError';
      throw new Error(isRefusal ? WORDING.notAllowed : WORDING.captureFailed, { cause });
    });
  const [track] = stream.getVideoTracks();
  if (!track) throw new Error(WORDING.captureFailed);
  // On a slow link, this gives up frames and keeps the text sharp.
  track.contentHint = 'text';
  return track;
}
