import { basename } from 'node:path';
import type { Response } from 'express';
import { Refusal } from '../../../errors';

export interface StoredFile {
  path: string;
  mime: string;
  /** Set for what a browser must save and never show. */
  downloadName: string | null;
}

type SendError = NodeJS.ErrnoException & { status?: number };

export function noSuchFile(): Refusal {
  return new Refusal('not_found', 'There is no such file.');
}

function explain(error: SendError): Error {
  if (error.status === 416) return new Refusal('bad_range', 'That range is outside the file.');
  return error.status === 404 ? noSuchFile() : error;
}

function describe(response: Response, { path, mime, downloadName }: StoredFile): void {
  if (downloadName) response.attachment(downloadName);
  response.setHeader('Content-Type', mime);
  response.set({
    // A key's bytes never change.
    'Cache-Control': 'private, max-age=31536000, immutable',
    ETag: `"${basename(path)}"`,
    'Content-Security-Policy': "default-src 'none'; sandbox",
  });
}

/** A refusal must not be cached or saved as if it were the file. */
function takeBackDescription(response: Response): void {
  for (const name of ['Content-Disposition', 'ETag', 'Last-Modified']) response.removeHeader(name);
  response.setHeader('Cache-Control', 'no-store');
}

/** Answers with the file, or with the part of it that `Range` asks for. */
export async function sendStoredFile(response: Response, file: StoredFile): Promise<void> {
  describe(response, file);
  // DATA_DIR may lie under a folder such as ~/.local, which Express would otherwise hide.
  const error = await new Promise<SendError | undefined>((resolve) =>
    response.sendFile(file.path, { dotfiles: 'allow' }, resolve),
  );
  // A player hangs up each time it seeks.
  if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') return;
  if (!response.headersSent) takeBackDescription(response);
  throw explain(error);
}
