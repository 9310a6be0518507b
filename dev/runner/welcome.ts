import type { Invite, SignedIn } from '@porchlight/contract';
import { FRIENDS, HOST_USERNAME } from '../sample/people';
import { bodyOf, TEST_PASSWORD, TestCaller, TestMember } from '../testing/server';

interface Addresses {
  previewUrl: string;
  serverUrl: string;
  metroUrl: string;
}

export async function printWelcome({ previewUrl, serverUrl, metroUrl }: Addresses): Promise<void> {
  console.log(`
Porchlight is running. Ctrl-C stops it.

  Preview    ${previewUrl}  (each tab is its own phone)
  Server     ${serverUrl}
  Metro      ${metroUrl}  (for npm run android and npm run ios)

  Invite     ${await createInviteLink(serverUrl)}
  Usernames  ${HOST_USERNAME} (the host), ${FRIENDS.join(', ')}
  Password   ${TEST_PASSWORD}

Your changes to the sample group are kept. Delete data/dev to start over.
`);
}

async function createInviteLink(serverUrl: string): Promise<string> {
  const login = { username: HOST_USERNAME, password: TEST_PASSWORD };
  const answer = await new TestCaller(serverUrl).post('/sessions', login);
  // Trying the app out may have changed Sam's password or role, or deleted the account.
  const sam = answer.ok ? new TestMember(answer.body as SignedIn) : null;
  if (sam?.user.role !== 'host') return `none, as ${HOST_USERNAME} can no longer sign in as a host`;

  const { link } = await bodyOf<Invite>(sam.post('/invites', { expiresInDays: 7, maxUses: 10 }));
  await bodyOf(sam.delete('/sessions/current'));
  return link;
}
