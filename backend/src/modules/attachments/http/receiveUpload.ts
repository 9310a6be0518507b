import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { addAbortSignal } from 'node:stream';
import { MEDIA_LIMITS, MEGABYTE } from '@porchlight/contract';
import type { Request, RequestHandler, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';
import { Refusal } from '../../../errors';
import type { UploadArea } from '../store/UploadArea';
import { writeSteadily } from '../store/writeSteadily';

/** The largest file, with room for the fields and a poster, which an iPhone makes at full size. */
const LARGEST_REQUEST = MEDIA_LIMITS.fileBytes + 16 * MEGABYTE;

/** An upload on disk. Whatever is left beside it goes when the request ends. */
export interface Upload {
  path: string;
  partName: string;
  posterPath: string | null;
  fields: unknown;
}

function tooLarge(): Refusal {
  const message = `A file can be at most ${MEDIA_LIMITS.fileBytes / MEGABYTE} MB.`;
  return new Refusal('too_large', message, { field: 'file' });
}

function notOneFile(): Refusal {
  return new Refusal('invalid', 'Send one file, in the field "file".', { field: 'file' });
}

function unreadable(): Refusal {
  return new Refusal('unreadable', 'Send the upload as whole, well-formed multipart/form-data.');
}

function explain(error: unknown): Error {
  const code = error instanceof MulterError ? error.code : null;
  if (code === 'LIMIT_FILE_SIZE') return tooLarge();
  if (code === 'LIMIT_UNEXPECTED_FILE') return notOneFile();
  const isFromOurDisk = error instanceof Error && 'syscall' in error;
  return isFromOurDisk ? error : unreadable();
}

function storageIn(folder: string, signal: AbortSignal): StorageEngine {
  return {
    _handleFile: (_request, { stream }, done) => {
      const path = join(folder, randomUUID());
      addAbortSignal(signal, stream);
      // If a failed write destroyed the stream, multer would report that and not the disk's error.
      const chunks: AsyncIterable<Buffer> = stream.iterator({ destroyOnReturn: false });
      writeSteadily(path, async (write) => {
        for await (const chunk of chunks) await write(chunk);
      }).then(() => done(null, { path }), done);
    },
    // The whole folder goes when the request ends.
    _removeFile: (_request, _file, done) => done(null),
  };
}

function formReader(folder: string, signal: AbortSignal): RequestHandler {
  return multer({
    storage: storageIn(folder, signal),
    defParamCharset: 'utf8',
    limits: { fileSize: MEDIA_LIMITS.fileBytes, parts: 20, fieldSize: 64 * 1024 },
  }).fields([
    { name: 'file', maxCount: 1 },
    { name: 'poster', maxCount: 1 },
  ]);
}

async function readForm(request: Request, response: Response, folder: string): Promise<Upload> {
  // multer would wait for ever on a request that was cut off before it began to listen.
  if (request.destroyed) throw unreadable();
  const overflow = new AbortController();
  await new Promise<void>((resolve, reject) => {
    void formReader(folder, overflow.signal)(request, response, (error?: unknown) =>
      error ? reject(explain(error)) : resolve(),
    );
    // multer reads a refused request to its end, and one with no stated length may have none.
    let receivedBytes = 0;
    request.on('data', (chunk: Buffer) => {
      receivedBytes += chunk.length;
      if (receivedBytes <= LARGEST_REQUEST) return;
      reject(tooLarge());
      overflow.abort();
    });
  });

  const parts = Array.isArray(request.files) ? undefined : request.files;
  const file = parts?.file?.[0];
  if (!file) throw notOneFile();
  const posterPath = parts.poster?.[0]?.path ?? null;
  return { path: file.path, partName: file.originalname, posterPath, fields: request.body };
}

/** Streams a multipart request to disk, and hands it to `keep`. */
export function receiveUpload<Result>(
  uploadArea: UploadArea,
  request: Request,
  response: Response,
  keep: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (!request.is('multipart/form-data')) throw unreadable();
  const bytes = Number(request.headers['content-length'] ?? LARGEST_REQUEST);
  if (bytes > LARGEST_REQUEST) throw tooLarge();
  return uploadArea.withFolder(bytes, async (folder) =>
    keep(await readForm(request, response, folder)),
  );
}
