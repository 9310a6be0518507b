import { readdir } from 'node:fs/promises';
import { request, type ClientRequest } from 'node:http';
import { join } from 'node:path';
import type { TestServer } from '../server';
import { until } from '../server/until';
import { formLength, MULTIPART } from './multipart';

/** An upload that has begun, and goes on only as the test says. */
export class UnfinishedUpload {
  /** Null if the connection ends with no answer. */
  readonly status: Promise<number | null>;
  private readonly request: ClientRequest;

  /** With no `fileBytes`, it states no length. */
  constructor(
    private readonly server: TestServer,
    fileBytes?: number,
  ) {
    const authorization = `Bearer ${server.host.session.accessToken}`;
    const headers = { authorization, 'content-type': MULTIPART.type };
    this.request = request(`${server.url}/attachments`, { method: 'POST', headers });
    if (fileBytes) this.request.setHeader('content-length', formLength(fileBytes));
    this.status = new Promise((resolve) => {
      this.request.on('error', () => resolve(null));
      this.request.on('response', ({ statusCode = null }) => {
        resolve(statusCode);
        this.request.destroy();
      });
    });
    this.request.write(MULTIPART.start);
  }

  send(bytes: number): void {
    this.request.write(Buffer.alloc(bytes));
  }

  /** Resolves once the server is taking it in. It must be the only upload under way. */
  async accepted(): Promise<void> {
    await this.untilServerHolds(1);
  }

  /** Hangs up, and resolves once the server has let go of it. */
  async cutOff(): Promise<void> {
    this.request.destroy();
    await this.untilServerHolds(0);
  }

  private async untilServerHolds(uploads: number): Promise<void> {
    const folder = join(this.server.config.dataDirectory, 'incoming');
    await until(async () => (await readdir(folder)).length === uploads);
  }
}
