/** How a caller reaches the relay. */
export interface Route {
  /** Leaves only this protocol's candidates, as a network that blocks the other does in effect. */
  protocol?: 'udp' | 'tcp';
  /** In place of the address that the relay offers. */
  via?: { host: string; port: number };
}

const CANDIDATES = /^a=candidate:\S+ 1 (\w+) \d+ (\S+ \d+) .*\r\n/gm;

export function reroute(offer: string, { protocol, via }: Route): string {
  return offer.replace(CANDIDATES, (line, offeredProtocol: string, address: string) => {
    if (protocol && protocol !== offeredProtocol) return '';
    return via ? line.replace(address, `${via.host} ${via.port}`) : line;
  });
}
