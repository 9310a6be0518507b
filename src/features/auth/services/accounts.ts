import {
  INVITE_GONE_MESSAGE,
  type CreateAccountRequest,
  type Server,
  type SignedIn,
  type SignInRequest,
} from '@porchlight/contract';
import { RequestError, isRefusal, refusalOf, sendRequest } from '../../../shared/services';

/** To the member, a code that the server cannot read is an invite that no longer works. */
function inviteGone(): RequestError {
  return new RequestError(410, { code: 'invite_gone', message: INVITE_GONE_MESSAGE });
}

export async function checkInvite(server: Server, code: string): Promise<void> {
  try {
    await sendRequest(server.baseUrl, { method: 'GET', path: `/invites/${code}` });
  } catch (error) {
    throw isRefusal(error, 'invalid') ? inviteGone() : error;
  }
}

/** `server` comes from `findServer`, and takes the place of the one in the answer. */
export async function requestSession(
  server: Server,
  path: string,
  body: object,
): Promise<SignedIn> {
  const answer = await sendRequest<SignedIn>(server.baseUrl, { method: 'POST', path, body });
  return { ...answer, server };
}

export function createSession(
  server: Server,
  { username, password }: SignInRequest,
): Promise<SignedIn> {
  return requestSession(server, '/sessions', { username, password });
}

/** Signs in after a refusal that a lost answer could explain. Otherwise the refusal stands. */
export function signInOrRefuse(
  server: Server,
  credentials: SignInRequest,
  refusal: unknown,
): Promise<SignedIn> {
  return createSession(server, credentials).catch((error: unknown) => {
    throw isRefusal(error, 'wrong_credentials', 'too_often', 'removed') ? refusal : error;
  });
}

/**
 * An earlier try may have made the account and lost its answer. The username is then taken, or the
 * invite spent, by this very member, and signing in shows whether that is so.
 */
export async function createAccount(
  server: Server,
  request: CreateAccountRequest,
): Promise<SignedIn> {
  try {
    return await requestSession(server, '/accounts', request);
  } catch (refusal) {
    if (refusalOf(refusal)?.field === 'inviteCode') throw inviteGone();
    if (!isRefusal(refusal, 'taken', 'invite_gone')) throw refusal;
    return signInOrRefuse(server, request, refusal);
  }
}
