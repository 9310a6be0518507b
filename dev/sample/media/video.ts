import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TestFile } from '../../testing/files';
import { landscape } from './landscape';

/** Made by `makeVideo.ts`, and kept in the repository so that nobody needs ffmpeg. */
export const VIDEO_PATH = path.join(__dirname, 'ridge.mp4');

export async function drawStill(): Promise<Buffer> {
  return (await landscape('still.jpg', 'noon')).data;
}

export async function video(name: string): Promise<TestFile> {
  return { name, data: await readFile(VIDEO_PATH), poster: await drawStill() };
}
