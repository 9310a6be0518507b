import { MINUTE } from '@porchlight/contract';
import type { Remote, Upload } from '../device/files';
import { RequestError, readAnswer } from './RequestError';
import type { Client } from './client';

/** It covers the time that the server takes over a large video, after the last byte. */
const LONGEST_STALL = 2 * MINUTE;

export function remoteOf({ api }: Client, route: string, accessToken: string): Remote {
  return { url: api.baseUrl + route, headers: { Authorization: `Bearer ${accessToken}` } };
}

function throwNoAnswer(): never {
  throw new RequestError(null);
}

/** Posts a file as the member. It may take any time, as long as it keeps moving. */
export function uploadFile<Body>(
  client: Client,
  route: string,
  { file, fields = {}, onProgress, signal }: Pick<Upload, 'file'> & Partial<Upload>,
): Promise<Body> {
  const { clock, files } = client.device;
  return client.api.withToken(async (accessToken) => {
    if (signal?.aborted) throwNoAnswer();
    const request = new AbortController();
    const abort = (): void => request.abort();
    signal?.addEventListener('abort', abort);
    let cancelDeadline = clock.after(LONGEST_STALL, abort);

    function noteProgress(fraction: number): void {
      cancelDeadline();
      cancelDeadline = clock.after(LONGEST_STALL, abort);
      onProgress?.(fraction);
    }

    const upload = { file, fields, onProgress: noteProgress, signal: request.signal };
    const answer = await files
      .upload(remoteOf(client, route, accessToken), upload)
      .catch(throwNoAnswer)
      .finally(() => cancelDeadline());
    return readAnswer<Body>(answer);
  });
}

export function downloadFile(client: Client, route: string, path: string): Promise<void> {
  return client.api.withToken(async (accessToken) => {
    const from = remoteOf(client, route, accessToken);
    const answer = await client.device.files.download(from, path).catch(throwNoAnswer);
    if (answer.status !== 200) readAnswer(answer);
  });
}
