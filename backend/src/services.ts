import type { Clock, Server } from '@porchlight/contract';
import type { RequestHandler } from 'express';
import type { Config } from './config/config';
import type { Logger } from './config/logger';
import type { Database } from './db/database';
import { Events } from './events';
import { AccountsService } from './modules/accounts/accounts.service';
import { createFileServices, type FileServices } from './modules/attachments/fileServices';
import { ConversationDirectory } from './modules/conversations/ConversationDirectory';
import { ConversationsService } from './modules/conversations/conversations.service';
import { DmsService } from './modules/conversations/dms.service';
import { RoomsService } from './modules/conversations/rooms.service';
import { InvitesService } from './modules/invites/invites.service';
import { KnocksService } from './modules/knocks/knocks.service';
import { MemberDirectory } from './modules/members/MemberDirectory';
import { MembersService } from './modules/members/members.service';
import { HistoryService } from './modules/messages/history.service';
import { MessagesService } from './modules/messages/messages.service';
import { SendingService } from './modules/messages/sending.service';
import { NotificationsService } from './modules/notifications/notifications.service';
import { Pusher } from './modules/notifications/Pusher';
import { PasswordsService } from './modules/passwords/passwords.service';
import { PollsService } from './modules/polls/polls.service';
import { PollTimer } from './modules/polls/PollTimer';
import { PresenceService } from './modules/presence/presence.service';
import { ReactionsService } from './modules/reactions/reactions.service';
import { keepSearchIndexTidy } from './modules/search/keepSearchIndexTidy';
import { SearchService } from './modules/search/search.service';
import { describeServer, loadServerState } from './modules/server/server.service';
import { SessionsService } from './modules/sessions/sessions.service';
import { VoiceService } from './modules/voice/voice.service';
import type { Program } from './Program';
import { Hub } from './realtime/Hub';
import type { Relay } from './relay/relay';
import { Writer } from './writer/Writer';

/** What the services get from outside. */
export interface Foundation {
  clock: Clock;
  config: Config;
  database: Database;
  logger: Logger;
  relay: Relay;
  videoWorker: Program;
  /** Runs before every route. Development uses it to let the browser preview in. */
  beforeRoutes?: RequestHandler;
}

interface Core extends Foundation {
  server: Server;
  events: Events;
  hub: Hub;
  conversationDirectory: ConversationDirectory;
  memberDirectory: MemberDirectory;
  writer: Writer;
}

export interface Services extends Core, FileServices {
  accounts: AccountsService;
  conversations: ConversationsService;
  dms: DmsService;
  history: HistoryService;
  invites: InvitesService;
  knocks: KnocksService;
  members: MembersService;
  messages: MessagesService;
  notifications: NotificationsService;
  passwords: PasswordsService;
  polls: PollsService;
  presence: PresenceService;
  reactions: ReactionsService;
  rooms: RoomsService;
  search: SearchService;
  sending: SendingService;
  sessions: SessionsService;
  voice: VoiceService;
}

/** A service or a router names what it depends on, and is handed just that. */
export type Needs<Name extends keyof Services> = Pick<Services, Name>;

async function createCore(foundation: Foundation): Promise<Core> {
  const { clock, config, database, logger } = foundation;
  const { id, epoch, lastNumber } = await loadServerState(database, clock);
  const server = describeServer(id, config);
  const events = new Events(logger);
  const hub = new Hub(events);
  const conversationDirectory = new ConversationDirectory({ database });
  const memberDirectory = new MemberDirectory({ database, hub, server });
  await Promise.all([conversationDirectory.load(), memberDirectory.load()]);

  const parts = { ...foundation, server, events, hub, conversationDirectory, memberDirectory };
  return { ...parts, writer: new Writer(parts, { epoch, number: lastNumber }) };
}

export async function createServices(foundation: Foundation): Promise<Services> {
  const core = await createCore(foundation);
  const sessions = new SessionsService(core);
  const invites = new InvitesService(core);
  const conversations = new ConversationsService(core);
  const rooms = new RoomsService({ ...core, conversations });
  const dms = new DmsService({ ...core, conversations });
  const messages = new MessagesService(core);
  const voice = new VoiceService({ ...core, dms });
  const notifications = new NotificationsService(core);
  new Pusher({ ...core, notifications }).listen();
  new PollTimer(core).listen();
  keepSearchIndexTidy(core);
  return {
    ...core,
    ...(await createFileServices(core)),
    accounts: new AccountsService({ ...core, invites, rooms, sessions }),
    conversations,
    dms,
    history: new HistoryService(core),
    invites,
    knocks: new KnocksService(core),
    members: new MembersService({ ...core, conversations, invites, sessions }),
    messages,
    notifications,
    passwords: new PasswordsService({ ...core, sessions }),
    polls: new PollsService({ ...core, messages }),
    presence: new PresenceService({ ...core, voice }),
    reactions: new ReactionsService({ ...core, messages }),
    rooms,
    search: new SearchService({ ...core, messages }),
    sending: new SendingService({ ...core, dms }),
    sessions,
    voice,
  };
}
