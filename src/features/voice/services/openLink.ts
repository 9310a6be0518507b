import { CallLink, type CallLinkOptions, type CallToken } from '@porchlight/contract';
import { v4 as createId } from 'uuid';
import type { MediaTrack } from '../../../shared/device/calls';
import type { Client } from '../../../shared/services';

export type Link = CallLink<MediaTrack>;

type LinkRequest = Pick<CallLinkOptions<MediaTrack>, 'role' | 'track' | 'onState' | 'onTracks'>;

/** Starts a link to the relay, and feeds it the socket's and the network's news until it ends. */
export function openLink(client: Client, conversationId: string, request: LinkRequest): Link {
  const { api, device, socket } = client;
  const link: Link = new CallLink({
    ...request,
    clock: device.clock,
    newId: createId,
    createPeer: device.calls.createPeer,
    requestToken: () => api.post<CallToken>(`/conversations/${conversationId}/call-token`),
    send: (frame) => socket.send(frame),
    onState: (state) => {
      if (state.status === 'ended') for (const cancel of subscriptions) cancel();
      request.onState(state);
    },
  });
  const subscriptions = [
    socket.on('call.offer', (frame) => link.receive(frame)),
    socket.on('call.closed', (frame) => link.receive(frame)),
    socket.on('ready', () => link.socketReady()),
    device.connectivity.onChange(() => link.networkChanged()),
  ];
  link.start();
  return link;
}
