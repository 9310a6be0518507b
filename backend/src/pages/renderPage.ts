import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { displayAddress, type Server } from '@porchlight/contract';
import Mustache from 'mustache';
import { TEMPLATES_FOLDER } from '../paths';

function readTemplate(name: string): Promise<string> {
  return readFile(join(TEMPLATES_FOLDER, `${name}.mustache`), 'utf8');
}

/** One of the server's few web pages, inside their common layout. Mustache escapes each value. */
export async function renderPage(
  template: string,
  server: Server,
  values: { title: string } & Record<string, unknown>,
): Promise<string> {
  const view = {
    serverName: server.name,
    address: displayAddress(server.baseUrl),
    // Behind a proxy, the server may live under a path.
    basePath: new URL(server.baseUrl).pathname.replace(/\/$/, ''),
    ...values,
  };
  const [layout, content] = await Promise.all([readTemplate('layout'), readTemplate(template)]);
  return Mustache.render(layout, view, { content });
}

/** For a link that no longer works. */
export function renderGonePage(server: Server, text: string): Promise<string> {
  return renderPage('notice', server, { title: 'The light is off', text });
}
