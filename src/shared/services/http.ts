import { SECOND } from '@porchlight/contract';
import axios, { type AxiosError } from 'axios';
import { RequestError, readAnswer } from './RequestError';

/** Android would otherwise wait for ever. */
const TIMEOUT = 20 * SECOND;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  accessToken?: string;
  signal?: AbortSignal;
}

/** One request to a server. It rejects with a `RequestError`, whatever goes wrong. */
export async function sendRequest<Body>(baseUrl: string, request: HttpRequest): Promise<Body> {
  const response = await axios<string>(baseUrl + request.path, {
    method: request.method,
    params: request.query,
    data: request.body,
    headers: request.accessToken ? { Authorization: `Bearer ${request.accessToken}` } : {},
    signal: request.signal,
    timeout: TIMEOUT,
    responseType: 'text',
    validateStatus: () => true,
  }).catch((error: AxiosError) => {
    // React Native leaves the system's description of a failure where the answer would be.
    const sent = error.request as { responseText?: string } | undefined;
    throw new RequestError(null, null, 0, sent?.responseText || error.message);
  });
  const retryAfterSeconds = Number(response.headers['retry-after']);
  return readAnswer({ status: response.status, text: response.data, retryAfterSeconds });
}
