import { createHash } from 'node:crypto';
import { isIPv4 } from 'node:net';
import path from 'node:path';
import { type Config, readConfig } from '../../backend/src/config/config';
import { HostError } from '../../backend/src/errors';
import { databaseUrl } from '../database';
import { isFree } from '../testing/freePort';

const DATA_FOLDER = path.join(__dirname, '../../data/dev');

/** Each checkout has its own files, so it needs its own database to go with them. */
export const DATABASE_NAME = `porchlight_dev_${createHash('sha256').update(DATA_FOLDER).digest('hex').slice(0, 8)}`;

export interface Settings {
  server: Config;
  metroPort: number;
  previewPort: number;
}

/** Refuses a wrong setting or a taken port before anything has started. */
export async function readSettings(variables: NodeJS.ProcessEnv): Promise<Settings> {
  const lanAddress = variables.LAN_ADDRESS?.trim();
  if (lanAddress && !isIPv4(lanAddress)) {
    throw new HostError("LAN_ADDRESS must be this computer's address, such as 192.168.1.20.");
  }
  const port = await readPort(variables, 'PORT', 4000);

  return {
    metroPort: await readPort(variables, 'RCT_METRO_PORT', 8081),
    previewPort: await readPort(variables, 'PREVIEW_PORT', 8082),
    server: readConfig({
      DATABASE_URL: databaseUrl(DATABASE_NAME),
      DATA_DIR: DATA_FOLDER,
      SERVER_NAME: 'Elm Street',
      PUBLIC_URL: `http://${lanAddress || 'localhost'}:${port}`,
      // The test logins are public, so the network gets in only when it is asked to.
      BIND_ADDRESS: lanAddress ? '0.0.0.0' : '127.0.0.1',
      PORT: String(port),
      CALL_PORT: variables.CALL_PORT,
    }),
  };
}

async function readPort(
  variables: NodeJS.ProcessEnv,
  name: string,
  usual: number,
): Promise<number> {
  const port = Number(variables[name] || usual);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new HostError(`${name} must be a port number from 1 to 65535.`);
  }
  if (!(await isFree(port))) {
    throw new HostError(
      `Port ${port} is taken: stop the program that has it, or set ${name} to another.`,
    );
  }
  return port;
}
