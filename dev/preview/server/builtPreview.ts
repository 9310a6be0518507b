import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { STATIC_FOLDERS } from './files';
import { listenOnLoopback, type Preview } from './listen';

/** The running preview that `PREVIEW_URL` names, or else a production build, made and served now. */
export async function obtainPreview(): Promise<Preview> {
  const runningUrl = process.env.PREVIEW_URL;
  if (runningUrl) return { url: new URL(runningUrl).origin, stop: () => Promise.resolve() };

  const buildFolder = await mkdtemp(path.join(tmpdir(), 'porchlight-preview-'));
  await buildInto(buildFolder);
  const app = express().use(
    [buildFolder, ...STATIC_FOLDERS].map((folder) => express.static(folder)),
  );
  const { url, stop } = await listenOnLoopback(createServer(app), 0);
  return {
    url,
    stop: async () => {
      await stop();
      await rm(buildFolder, { recursive: true });
    },
  };
}

/** In a process of its own, because Jest's NODE_ENV and module hooks would change the bundle. */
async function buildInto(folder: string): Promise<void> {
  const script = path.join(__dirname, 'build.ts');
  await promisify(execFile)(process.execPath, ['--import', 'tsx', script, folder], {
    env: { ...process.env, NODE_ENV: 'production' },
  });
}
