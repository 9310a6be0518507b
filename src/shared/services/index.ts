export { RequestError, isRefusal, refusalOf, type Answer } from './RequestError';
export { savedKey, type Query } from './Cache';
export {
  ClientProvider,
  createClient,
  useClient,
  useIsOffline,
  type Client,
  type Service,
} from './client';
export { describeError } from './describeError';
export { sendRequest } from './http';
export { serverQuery, useServer } from './serverQuery';
export type { SessionEnd } from './Tokens';
export { downloadFile, remoteOf, uploadFile } from './transfers';
