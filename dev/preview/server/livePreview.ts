import { createServer } from 'node:http';
import express from 'express';
import { createConnectMiddleware, loadConfig, mergeConfig } from 'metro';
import { compileStylesheet, ENTRY_POINT, METRO_CONFIG, STATIC_FOLDERS } from './files';
import { listenOnLoopback } from './listen';
import { NewsFeed } from './NewsFeed';

/** Serves a preview that follows the source files until the process ends, and gives its address. */
export async function startLivePreview(port: number): Promise<string> {
  const app = express();
  const server = createServer(app);
  const news = new NewsFeed(server);

  const config = mergeConfig(await loadConfig({ config: METRO_CONFIG }), {
    reporter: news,
    server: { port, rewriteRequestUrl },
  });
  const metro = await createConnectMiddleware(config, { watch: true, waitForBundler: true });
  news.watchSource(metro.metroServer);

  app.use(STATIC_FOLDERS.map((folder) => express.static(folder)));
  app.get('/app.css', async (_request, response) => {
    response.type('css').send(await compileStylesheet());
  });
  app.use(metro.middleware);
  return (await listenOnLoopback(server, port)).url;
}

function rewriteRequestUrl(url: string): string {
  return url.replace(/\/app\.js$/, `/${ENTRY_POINT}.bundle?platform=web&dev=true`);
}
