import type { CreateAccountRequest, Server, SignedIn, SignInRequest } from '@porchlight/contract';
import { isRefusal, refusalOf, sendRequest } from '../../../shared/services';

// Each `server` here comes from `findServer`, and takes the place of the one in the answer.

export async function checkInvite(server: Server, code: string): Promise<void> {
  await sendRequest(server.baseUrl, { method: 'GET', path: `/invites/${code}` });
}

export function isInviteGone(error: unknown): boolean {
  const isAboutInvite = (refusalOf(error)?.field ?? 'inviteCode') === 'inviteCode';
  return isRefusal(error, 'invite_gone') || (isRefusal(error, 'invalid') && isAboutInvite);
}

export async function enter(server: Server, path: string, body: object): Promise<SignedIn> {
  const answer = await sendRequest<SignedIn>(server.baseUrl, { method: 'POST', path, body });
  return { ...answer, server };
}

export function createSession(
  server: Server,
  { username, password }: SignInRequest,
): Promise<SignedIn> {
  return enter(server, '/sessions', { username, password });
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
    return await enter(server, '/accounts', request);
  } catch (refusal) {
    if (!isRefusal(refusal, 'taken', 'invite_gone')) throw refusal;
    return signInOrRefuse(server, request, refusal);
  }
}
