import type { Server, Session } from '@porchlight/contract';
import { useStore } from 'zustand';
import type { Device } from '../device/Device';
import { createServiceContext } from '../utils/createServiceContext';
import { Api } from './Api';
import { Cache } from './Cache';
import { Socket } from './Socket';
import { Tokens, type SessionKeeper } from './Tokens';

/** One member's link to their server. It lasts from signing in to signing out. */
export interface Client {
  device: Device;
  /** As it was at sign-in. `useServer` has its current name and version. */
  server: Server;
  userId: string;
  tokens: Tokens;
  api: Api;
  socket: Socket;
  cache: Cache;
}

/** A feature's work outside its screens. Core starts each at sign-in and stops it at sign-out. */
export interface Service {
  start: () => void | Promise<void>;
  /** Once this resolves, the service writes nothing more to the phone. */
  stop: () => void | Promise<void>;
}

export function createClient(
  device: Device,
  server: Server,
  session: Session,
  keeper: SessionKeeper,
): Client {
  const tokens = new Tokens(server.baseUrl, session, keeper);
  const api = new Api(server.baseUrl, tokens);
  const socket = new Socket(server.realtimeUrl, tokens, device);
  return { device, server, userId: session.userId, tokens, api, socket, cache: new Cache(device) };
}

export const [ClientProvider, useClient] = createServiceContext<Client>('The client');

export function useIsOffline(): boolean {
  return useStore(useClient().socket.store, (state) => state.isOffline);
}
