import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import {
  loadConfig,
  mergeConfig,
  type Reporter,
  runServer,
  Terminal,
  TerminalReporter,
} from 'metro';
import type { Settings } from './settings';

/** Does what `react-native start` does, without its debugger download and its update check. */
export async function startPhoneMetro({ server, metroPort: port }: Settings): Promise<string> {
  const { hostname } = new URL(server.publicUrl);
  const url = `http://${hostname}:${port}`;
  const config = mergeConfig(await loadConfig({ port }), { reporter: createReporter() });
  const devMenu = createDevServerMiddleware({ host: hostname, port, watchFolders: [] });
  const devTools = createDevMiddleware({
    serverBaseUrl: url,
    unstable_experiments: { enableStandaloneFuseboxShell: false },
  });

  await runServer(config, {
    host: server.bindAddress,
    unstable_extraMiddleware: [devMenu.middleware, devTools.middleware],
    websocketEndpoints: { ...devMenu.websocketEndpoints, ...devTools.websocketEndpoints },
  });
  return url;
}

/** Metro's usual output, less the logo that would push our addresses off the screen. */
function createReporter(): Reporter {
  const terminal = new TerminalReporter(new Terminal(process.stdout));
  return {
    update: (event) => {
      if (!['initialize_started', 'dep_graph_loading'].includes(event.type)) terminal.update(event);
    },
  };
}
