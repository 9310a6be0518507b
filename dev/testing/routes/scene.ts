import type { User } from '@porchlight/contract';
import { onlyRow, openDatabase } from '../../../backend/src/db/database';
import { issueResetCode } from '../../../backend/src/modules/passwords/resetLinks';
import { drawPhoto, requestUpload, upload, type TestFile } from '../files';
import { DINNER } from '../pollFixtures';
import { bodyOf, type TestMember, type TestServer } from '../server';

/** One of everything that a request can name. What has an author is the actor's own. */
export interface Scene {
  friend: TestMember;
  roomId: string;
  messageId: string;
  pollId: string;
  uploadId: string;
  storageKey: string;
  avatarKey: string;
  inviteCode: string;
  resetCode: string;
  cursor: string;
  photo: TestFile;
}

export interface SceneServer extends Pick<TestServer, 'clock' | 'invite' | 'join'> {
  config: { databaseUrl: string };
  general: { id: string };
}

function resetCodeFor({ clock, config }: SceneServer, { id }: TestMember): Promise<string> {
  const database = openDatabase(config.databaseUrl);
  return issueResetCode(database, id, clock.now()).finally(() => database.$client.end());
}

export async function setScene(server: SceneServer, actor: TestMember): Promise<Scene> {
  const roomId = server.general.id;
  const friend = await server.join(`friend_of_${actor.user.username}`);
  const photo = await drawPhoto();
  const { id: uploadId, storageKey } = await upload(actor, photo);
  const { avatarUrl } = await bodyOf<User>(requestUpload(actor, photo, '/account/avatar'));
  return {
    friend,
    roomId,
    cursor: await actor.cursor(),
    messageId: (await actor.send(roomId, 'Pizza tonight')).id,
    pollId: (await actor.send(roomId, '', { poll: DINNER })).id,
    uploadId,
    storageKey,
    avatarKey: onlyRow(String(avatarUrl).split('/').slice(-1)),
    inviteCode: (await server.invite({ maxUses: 50 })).code,
    resetCode: await resetCodeFor(server, friend),
    photo,
  };
}
