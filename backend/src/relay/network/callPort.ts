import { lookup } from 'node:dns/promises';
import { IceUdpMuxListener, PeerConnection } from 'node-datachannel';
import type { RelayAddress } from '../relay';
import { hostsOf, withCandidates } from './candidates';
import { LOOPBACK, startTcpBridge } from './tcpBridge';

/** The one port, for UDP and TCP, that all connections share. */
export interface CallPort {
  /** Keeps the UDP port bound between connections, for as long as it is referenced. */
  readonly holder: IceUdpMuxListener;
  createPeerConnection: () => PeerConnection;
  /** Puts the port's public addresses into an offer. */
  advertiseIn: (offer: string) => Promise<string>;
}

/** Rejects if the port is taken. */
export async function openCallPort({ domain, port }: RelayAddress): Promise<CallPort> {
  // A server that only this machine can name is not opened to the network.
  const isLocal = domain === 'localhost' || domain === LOOPBACK;
  const bindAddress = isLocal ? LOOPBACK : undefined;
  const host = bindAddress ?? domain;

  await startTcpBridge(port, bindAddress);
  return {
    holder: new IceUdpMuxListener(port, bindAddress),
    createPeerConnection: () =>
      new PeerConnection('relay', {
        iceServers: [],
        enableIceUdpMux: true,
        disableAutoNegotiation: true,
        bindAddress,
        portRangeBegin: port,
        portRangeEnd: port,
      }),
    advertiseIn: async (offer) => {
      const hosts = await hostsOf(host, (name) => lookup(name, { all: true }));
      return withCandidates(offer, hosts, port);
    },
  };
}
