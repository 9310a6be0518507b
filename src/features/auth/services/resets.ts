import type { ResetCheck, SignedIn } from '@porchlight/contract';
import type { StackRoutes } from '../../../shared/navigation/routes';
import { isRefusal, sendRequest } from '../../../shared/services';
import type { ServerLink } from '../parsing/links';
import { requestSession, signInOrRefuse } from './accounts';
import { findServer } from './findServer';

type Reset = StackRoutes['NewPassword'];

export async function checkResetLink(
  { address, code }: ServerLink,
  allowsPlainHttp: boolean,
): Promise<Reset> {
  const server = await findServer(address, allowsPlainHttp);
  const request = { method: 'GET', path: `/password-resets/${code}` } as const;
  const { username } = await sendRequest<ResetCheck>(server.baseUrl, request);
  return { server, code, username };
}

/** An earlier try may have set the password, spent the link and lost its answer. */
export async function resetPassword(
  { server, code, username }: Reset,
  password: string,
): Promise<SignedIn> {
  try {
    return await requestSession(server, `/password-resets/${code}`, { password });
  } catch (refusal) {
    if (!isRefusal(refusal, 'link_gone')) throw refusal;
    return signInOrRefuse(server, { username, password }, refusal);
  }
}
