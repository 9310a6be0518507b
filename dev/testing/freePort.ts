import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

// These lie below the ports that outgoing connections are given, and each Jest worker has a block
// of its own. So a port stays free until it is used, and while its server is halted.
const FIRST_PORT = 16_000;
const BLOCKS = 32;
const BLOCK_SIZE = 500;
const block = Number(process.env.JEST_WORKER_ID ?? randomInt(BLOCKS)) % BLOCKS;

let place = randomInt(BLOCK_SIZE);

export function isFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, '127.0.0.1', () => probe.close(() => resolve(true)));
  });
}

/** Ports are handed out in turn, so that two asked for together always differ. */
export async function freePort(): Promise<number> {
  place = (place + 1) % BLOCK_SIZE;
  const port = FIRST_PORT + block * BLOCK_SIZE + place;
  return (await isFree(port)) ? port : freePort();
}
