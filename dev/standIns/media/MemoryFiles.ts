import { randomUUID } from 'node:crypto';
import axios, { type AxiosRequestConfig } from 'axios';
import {
  NO_DETAILS,
  type Files,
  type LocalFile,
  type Remote,
  type Upload,
} from '../../../src/shared/device/files';
import type { Answer } from '../../../src/shared/services/RequestError';
import type { AppProcess } from '../appProcess';

const BOUNDARY = 'porchlight-memory-device';

function formPart(disposition: string, content: Buffer | string): Buffer {
  const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  return Buffer.concat([head, content, '\r\n'].map((piece) => Buffer.from(piece)));
}

async function request(config: AxiosRequestConfig): Promise<Answer & { data: Buffer }> {
  const { status, data } = await axios<Buffer>({
    ...config,
    responseType: 'arraybuffer',
    validateStatus: () => true,
  });
  return { status, data, text: data.toString() };
}

/** Files in a map that outlives the process. Transfers are real requests. */
export class MemoryFiles implements Files {
  /** Every upload that the app began, oldest first. A test may report progress on one. */
  readonly uploads: Upload[] = [];

  constructor(
    private readonly contents: Map<string, Buffer>,
    private readonly process: AppProcess,
  ) {}

  get paths(): string[] {
    return [...this.contents.keys()];
  }

  /** Puts a file in `outgoing`, as a picker does. It is a photo unless told otherwise. */
  add(fileName: string, details: Partial<LocalFile> = {}, data?: Buffer): LocalFile {
    const id = randomUUID();
    const path = `outgoing/${id}`;
    const content = data ?? Buffer.from(fileName);
    this.contents.set(path, content);
    const photo = { type: 'photo', mime: 'image/jpeg', bytes: content.length } as const;
    return { ...NO_DETAILS, ...photo, id, path, fileName, ...details };
  }

  listOutgoing(): Promise<string[]> {
    return Promise.resolve(this.paths.filter((path) => path.startsWith('outgoing/')));
  }

  exists(path: string): Promise<boolean> {
    return Promise.resolve(this.contents.has(path));
  }

  remove(removed: string): Promise<void> {
    const removeOne = this.process.whileAlive((path: string) => this.contents.delete(path));
    for (const path of this.paths) if (path.startsWith(removed)) removeOne(path);
    return Promise.resolve();
  }

  async upload({ url, headers }: Remote, upload: Upload): Promise<Answer> {
    const { fields, file, signal } = upload;
    this.uploads.push(upload);
    const data = Buffer.concat([
      ...Object.entries(fields).map(([name, value]) => formPart(`name="${name}"`, value)),
      ...(file.posterPath ? [this.filePart('poster', file.posterPath)] : []),
      this.filePart('file', file.path),
      Buffer.from(`--${BOUNDARY}--\r\n`),
    ]);
    const type = { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` };
    return request({ method: 'POST', url, headers: { ...headers, ...type }, data, signal });
  }

  async download(from: Remote, path: string): Promise<Answer> {
    const { data, ...answer } = await request(from);
    if (answer.status === 200) this.process.whileAlive(() => this.contents.set(path, data))();
    return answer;
  }

  private filePart(name: string, path: string): Buffer {
    const content = this.contents.get(path);
    if (!content) throw new Error(`There is no file at ${path}.`);
    return formPart(`name="${name}"; filename="${name}"`, content);
  }
}
