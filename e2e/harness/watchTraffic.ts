import type { Phone } from './Phone';

/** Each is a host with its port, named once. */
export interface Traffic {
  requests: Set<string>;
  sockets: Set<string>;
  /** The STUN and TURN servers that calls were given. */
  iceServers: Set<string>;
  /** Where calls were told to send their sound. */
  callPeers: Set<string>;
}

declare global {
  interface Window {
    reportCall: (iceServers: string[], remoteDescription: string) => Promise<void>;
  }
}

const CANDIDATE = /^a=candidate:(?:\S+ ){4}(\S+) (\d+)/gm;

/** Runs in the page. */
function reportCalls(): void {
  window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
    construct(Peer, [configuration]: [RTCConfiguration?]) {
      const peer = new Peer(configuration);
      peer.addEventListener('connectionstatechange', () => {
        const iceServers = (peer.getConfiguration().iceServers ?? []).flatMap(({ urls }) => urls);
        void window.reportCall(iceServers, peer.remoteDescription?.sdp ?? '');
      });
      return peer;
    },
  });
}

/** Notes whom the app turns to from its next start. Loading the app itself does not count. */
export async function watchTraffic({ page }: Phone, previewUrl: string): Promise<Traffic> {
  const traffic: Traffic = {
    requests: new Set(),
    sockets: new Set(),
    iceServers: new Set(),
    callPeers: new Set(),
  };
  page.context().on('request', (request) => {
    const { host, origin } = new URL(request.url());
    // A blob: or data: address has no host.
    if (host && origin !== previewUrl) traffic.requests.add(host);
  });
  page.on('websocket', (socket) => traffic.sockets.add(new URL(socket.url()).host));
  await page.exposeFunction('reportCall', (iceServers: string[], description: string) => {
    for (const url of iceServers) traffic.iceServers.add(url);
    for (const [, host, port] of description.matchAll(CANDIDATE)) {
      traffic.callPeers.add(`${host}:${port}`);
    }
  });
  await page.addInitScript(reportCalls);
  return traffic;
}
