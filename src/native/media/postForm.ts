import type { Remote, Upload } from '../../shared/device/files';
import type { Answer } from '../../shared/services';

/** By XHR, because `fetch` reports no progress. */
export function postForm(
  { url, headers }: Remote,
  form: FormData,
  { onProgress, signal }: Upload,
): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () =>
      resolve({
        status: request.status,
        text: request.responseText,
        retryAfterSeconds: Number(request.getResponseHeader('Retry-After')),
      });
    request.onerror = () => reject(new Error('The upload got no answer.'));
    request.onabort = () => reject(new Error('The upload was stopped.'));
    // iOS gives up on a silent connection by itself, and reports that as a timeout.
    request.ontimeout = request.onerror;
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
