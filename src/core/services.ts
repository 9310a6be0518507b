import { Drafts } from '../features/composer';
import { History, Sync } from '../features/history';
import { Outbox } from '../features/outbox';
import type { Client, Service } from '../shared/services';

/** Everything that runs for a signed-in member. Signing out drops it whole. */
export interface Services {
  client: Client;
  history: History;
  sync: Sync;
  outbox: Outbox;
  drafts: Drafts;
}

export function createServices(client: Client): Services {
  const history = new History(client);
  const sync = new Sync(client, history);
  const outbox = new Outbox(client, history);
  const drafts = new Drafts(client, history);
  return { client, history, sync, outbox, drafts };
}

/** The cache is read before anything uses it, and the socket opens once everyone is listening. */
function inStartOrder(services: Services): Service[] {
  return [
    services.client.cache,
    services.sync,
    services.outbox,
    services.drafts,
    services.client.socket,
  ];
}

export async function startServices(services: Services): Promise<void> {
  for (const service of inStartOrder(services)) await service.start();
}

export async function stopServices(services: Services): Promise<void> {
  for (const service of inStartOrder(services).reverse()) await service.stop();
}
