import { MINUTE, SECOND } from '@porchlight/contract';

/** How long to wait after this many failures in a row: 2, 4, 8 … up to 60 seconds. */
export function retryDelay(failures: number): number {
  return Math.min(2 ** failures * SECOND, MINUTE);
}
