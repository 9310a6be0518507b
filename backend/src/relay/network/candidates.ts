/** Type preferences (RFC 8445, section 5.1.2). TCP is used only where UDP does not get through. */
const UDP_PREFERENCE = 126;
const TCP_PREFERENCE = 90;

const CANDIDATE_LINES = /^a=(candidate:|end-of-candidates).*\r?\n?/gm;
const FIRST_MID_LINE = /^a=mid:.*\r\n/m;

type LookUp = (domain: string) => Promise<{ address: string }[]>;

/**
 * The hosts to offer, best first. The name is looked up for every offer, because a home's address
 * changes and some browsers ignore a name in a candidate. The name is offered too, because the
 * server's own resolver may know only its address inside the home, or may be down.
 */
export async function hostsOf(domain: string, lookUp: LookUp): Promise<string[]> {
  const found = await lookUp(domain).catch(() => []);
  return [...new Set([...found.map(({ address }) => address), domain])];
}

function priorityOf(typePreference: number, rank: number): number {
  return typePreference * 2 ** 24 + (0xffff - rank) * 2 ** 8 + 0xff;
}

export function withoutCandidates(sdp: string): string {
  return sdp.replace(CANDIDATE_LINES, '');
}

/** Replaces the machine's own addresses in an offer with those at which friends reach it. */
export function withCandidates(sdp: string, hosts: string[], port: number): string {
  const candidates = hosts.flatMap((host, rank) => [
    `u${rank} 1 udp ${priorityOf(UDP_PREFERENCE, rank)} ${host} ${port} typ host`,
    `t${rank} 1 tcp ${priorityOf(TCP_PREFERENCE, rank)} ${host} ${port} typ host tcptype passive`,
  ]);
  const lines = candidates.map((candidate) => `a=candidate:${candidate}\r\n`).join('');
  return withoutCandidates(sdp).replace(FIRST_MID_LINE, (midLine) => midLine + lines);
}
