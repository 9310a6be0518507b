import type { Conversation } from '@porchlight/contract';
import { drawPhoto, requestUpload, share } from '../testing/files';
import { DINNER } from '../testing/pollFixtures';
import { bodyOf, type TestMember, type TestServer } from '../testing/server';
import { runHostCommand } from '../testing/server/hosting';
import { vote } from '../testing/server/polls';

export interface Group {
  maya: TestMember;
  trips: Conversation;
  resetCode: string;
}

async function chatInGeneral({ host, general }: TestServer, maya: TestMember): Promise<void> {
  const question = await maya.send(general.id, 'Café by the 湖?');
  await host.react(question.id, '🍕');
  const reply = await host.send(general.id, 'At 5', { replyToId: question.id });
  await bodyOf(host.patch(`/messages/${reply.id}`, { body: 'At six' }));
  await host.send(general.id, 'Wrong room');
  await vote(maya, await maya.send(general.id, '', { poll: DINNER }), [1]);
}

/** A small group with one of everything that a server keeps. */
export async function fillServer(server: TestServer): Promise<Group> {
  const { host } = server;
  const maya = await server.join('maya');
  const theo = await server.join('theo');
  await chatInGeneral(server, maya);

  const trips = await host.createRoom('Trips');
  await theo.send(trips.id, 'I have the tent');
  await bodyOf(host.delete(`/messages/${(await host.send(trips.id, 'Oops')).id}`));
  await bodyOf(host.delete(`/members/${theo.id}`));

  const dm = await maya.openDm(host);
  await share(maya, dm.id, [{ ...(await drawPhoto()), name: 'lake.jpg' }]);
  await share(maya, dm.id, [{ name: 'list.txt', data: Buffer.from('tent, stove') }]);

  await bodyOf(requestUpload(maya, await drawPhoto(), '/account/avatar'));
  await bodyOf(maya.put('/status', { mode: 'away', text: 'Baking', emoji: '🥐' }));
  await bodyOf(host.patch('/notification-prefs', { pollClosed: false }));
  await server.invite({ maxUses: 5 });
  const printed = await runHostCommand(server, 'reset-link', 'maya');
  return { maya, trips, resetCode: /\/reset\/(\S+)/.exec(printed)?.[1] ?? '' };
}
