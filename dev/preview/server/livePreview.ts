import { createServer } from 'node:http';
import express from 'express';
import { createConnectMiddleware, loadConfig, mergeConfig } from 'metro';
import { compileStylesheet, ENTRY_POINT, METRO_CONFIG, STATIC_FOLDERS } from './files';
import { listenOnLoopback } from './listen';
import { createProgressFeed } from './progress';

/** Serves a preview that follows the source files until the process ends, and gives its address. */
export async function startLivePreview(port: number): Promise<string> {
  const { reporter, subscribe } = createProgressFeed();
  const config = mergeConfig(await loadConfig({ config: METRO_CONFIG }), {
    reporter,
    server: { port, rewriteRequestUrl },
  });
  const metro = await createConnectMiddleware(config, { watch: true });

  const app = express();
  app.use(STATIC_FOLDERS.map((folder) => express.static(folder)));
  app.get('/app.css', async (_request, response) => {
    response.type('css').send(await compileStylesheet());
  });
  app.get('/progress', subscribe);
  app.use(metro.middleware);

  const server = createServer(app);
  metro.attachHmrServer(server);
  return (await listenOnLoopback(server, port)).url;
}

function rewriteRequestUrl(url: string): string {
  return url.replace(/\/app\.js$/, `/${ENTRY_POINT}.bundle?platform=web&dev=true`);
}
