import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchBrowser(moreArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH || findOnPath(),
    args: [
      // A microphone that beeps, for calls and voice messages.
      '--use-fake-device-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      // Calls reach the test server on a machine with no other network.
      '--allow-loopback-in-peer-connection',
      '--disable-gpu',
      // Letters are spaced as on a phone.
      '--font-render-hinting=none',
      ...moreArguments,
    ],
  });
}

function findOnPath(): string {
  const found = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => PROGRAM_NAMES.map((name) => path.join(folder, name)))
    .find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return found;
}
