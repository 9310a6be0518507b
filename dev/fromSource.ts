// What the server's build would have made, for a server that runs from its source.
import { join } from 'node:path';
import cors from 'cors';
import { build } from 'esbuild';
import { Router } from 'express';
import type { Program } from '../backend/src/Program';
import { RelayProcess, type RelayProcessOptions } from '../backend/src/relay/RelayProcess';

const BACKEND = join(__dirname, '../backend');

function programFromSource(path: string): Program {
  return { modulePath: join(BACKEND, path), execArgv: ['--require', require.resolve('tsx/cjs')] };
}

export const videoWorker = programFromSource('src/modules/attachments/cleaning/videoWorker.ts');

export function relayFromSource(options: Omit<RelayProcessOptions, 'program'>): RelayProcess {
  return new RelayProcess({ ...options, program: programFromSource('src/relay/child.ts') });
}

export async function bundleForBrowser(entryPoint: string): Promise<string> {
  const { outputFiles } = await build({ entryPoints: [entryPoint], bundle: true, write: false });
  return outputFiles.map((file) => file.text).join('');
}

/** Serves the share page's script, and lets in the browser preview from these origins. */
export function developmentRoutes(previewOrigins?: string[]): Router {
  const router = Router();
  if (previewOrigins) {
    router.use(cors({ origin: previewOrigins, exposedHeaders: ['Retry-After'], maxAge: 600 }));
  }
  return router.get('/static/share.js', async (_request, response) => {
    response.type('js').send(await bundleForBrowser(join(BACKEND, 'browser/share/main.ts')));
  });
}
