import { serverSchema, type Server } from '@porchlight/contract';
import { URL } from 'react-native-url-polyfill';
import { sendRequest, type RequestError } from '../../../shared/services';
import { toBaseUrl } from '../parsing/addresses';

type ConnectionProblem = 'noServer' | 'notPorchlight' | 'notSecure';

/** React Native passes on no error code, only the sentence that iOS or Android wrote. */
const SECURITY_FAILURE =
  /ssl|tls|certificate|secure|handshake|trust anchor|chain validation|not verified/i;

export class ConnectionError extends Error {
  constructor(
    readonly problem: ConnectionProblem,
    readonly baseUrl: string,
  ) {
    super(`Could not connect to ${baseUrl}: ${problem}`);
  }
}

export function isSecurityFailure(networkFailure: string, baseUrl: string): boolean {
  // The sentence may quote the host, and a host may be called secure.example.
  return SECURITY_FAILURE.test(networkFailure.replaceAll(new URL(baseUrl).hostname, ''));
}

function explain(error: RequestError, address: string, baseUrl: string): Error {
  if (error.status === null) {
    const wasUpgraded = address.startsWith('http://') && baseUrl !== address;
    const isNotSecure = wasUpgraded || isSecurityFailure(error.networkFailure, baseUrl);
    return new ConnectionError(isNotSecure ? 'notSecure' : 'noServer', baseUrl);
  }
  // A proxy answers like this for a server that is down or busy, so the address may be right.
  if (error.status >= 500 || error.status === 429) return error;
  return new ConnectionError('notPorchlight', baseUrl);
}

/**
 * Checks that a Porchlight server answers at the address, before any code or password goes there.
 * The result keeps to that address, whatever the server says of itself: its own word could be
 * plain HTTP, or a place that the member never saw.
 */
export async function findServer(address: string, allowsPlainHttp: boolean): Promise<Server> {
  const baseUrl = toBaseUrl(address, allowsPlainHttp);
  const answer = await sendRequest(baseUrl, { method: 'GET', path: '/server' }).catch(
    (error: RequestError) => {
      throw explain(error, address, baseUrl);
    },
  );
  const server = serverSchema.safeParse(answer).data;
  if (!server) throw new ConnectionError('notPorchlight', baseUrl);
  return { ...server, baseUrl, realtimeUrl: `${baseUrl.replace(/^http/, 'ws')}/realtime` };
}
