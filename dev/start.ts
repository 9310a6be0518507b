// `npm run dev`. Everything runs in this one process, so nothing outlives it.
import { systemClock } from '@porchlight/contract';
import { createConsoleLogger } from '../backend/src/config/logger';
import { exitWith } from '../backend/src/exitWith';
import { startServer } from '../backend/src/server';
import { developmentRoutes, relayFromSource, videoWorker } from './fromSource';
import { startLivePreview } from './preview/server/livePreview';
import { startPhoneMetro } from './runner/phoneMetro';
import { ensureSampleData } from './runner/sampleData';
import { readSettings } from './runner/settings';
import { printWelcome } from './runner/welcome';

async function start(): Promise<void> {
  const settings = await readSettings(process.env);
  await ensureSampleData(settings.server.dataDirectory);

  const previewOrigins = ['localhost', '127.0.0.1'].map(
    (host) => `http://${host}:${settings.previewPort}`,
  );
  const basics = { config: settings.server, clock: systemClock, logger: createConsoleLogger() };
  const server = await startServer({
    ...basics,
    relay: relayFromSource(basics),
    videoWorker,
    beforeRoutes: developmentRoutes(previewOrigins),
    onFatal: exitWith,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.stop().then(() => process.exit(0), exitWith));
  }

  await printWelcome({
    serverUrl: settings.server.publicUrl,
    previewUrl: await startLivePreview(settings.previewPort),
    metroUrl: await startPhoneMetro(settings),
  });
}

start().catch(exitWith);
