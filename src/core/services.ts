import { Heartbeat, Presences } from '../features/buddies';
import { Drafts, LeftoverFiles } from '../features/composer';
import { History, Sync } from '../features/history';
import { Knocks } from '../features/knocks';
import { Media } from '../features/media';
import { Notifications } from '../features/notifications';
import { Outbox } from '../features/outbox';
import { Voice } from '../features/voice';
import type { Client, Service } from '../shared/services';
import { i18n } from './i18n';

/** Everything that runs for a signed-in member. Signing out drops it whole. */
export interface Services {
  client: Client;
  history: History;
  sync: Sync;
  outbox: Outbox;
  drafts: Drafts;
  leftoverFiles: LeftoverFiles;
  media: Media;
  heartbeat: Heartbeat;
  presences: Presences;
  knocks: Knocks;
  notifications: Notifications;
  voice: Voice;
}

export function createServices(client: Client): Services {
  const history = new History(client);
  const sync = new Sync(client, history);
  const outbox = new Outbox(client, history);
  const drafts = new Drafts(client, history);
  const leftoverFiles = new LeftoverFiles(client.device.files, outbox, drafts);
  const media = new Media(client, history);
  const heartbeat = new Heartbeat(client);
  const presences = new Presences(client);
  const knocks = new Knocks(client);
  const notifications = new Notifications(client, knocks, i18n.t);
  const voice = new Voice(client, i18n.t);
  return {
    client,
    history,
    sync,
    outbox,
    drafts,
    leftoverFiles,
    media,
    heartbeat,
    presences,
    knocks,
    notifications,
    voice,
  };
}

/** The cache is read before anything uses it, and the socket opens once everyone is listening. */
function inStartOrder(services: Services): Service[] {
  return [
    services.client.cache,
    services.sync,
    services.outbox,
    services.drafts,
    services.leftoverFiles,
    services.media,
    services.heartbeat,
    services.presences,
    services.knocks,
    services.notifications,
    services.voice,
    services.client.socket,
  ];
}

export async function startServices(services: Services): Promise<void> {
  for (const service of inStartOrder(services)) await service.start();
}

export async function stopServices(services: Services): Promise<void> {
  for (const service of inStartOrder(services).reverse()) await service.stop();
}
