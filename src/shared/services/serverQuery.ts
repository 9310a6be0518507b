import type { Server } from '@porchlight/contract';
import { useQuery } from '@tanstack/react-query';
import { savedKey, type Query } from './Cache';
import { useClient, type Client } from './client';

export function serverQuery({ api }: Client): Query<Server> {
  return { queryKey: savedKey('server'), queryFn: () => api.get('/server') };
}

export function useServer(): Server {
  const client = useClient();
  return useQuery(serverQuery(client)).data ?? client.server;
}
