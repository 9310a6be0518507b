import express, { type Express } from 'express';
import helmet from 'helmet';
import { authenticate } from './middlewares/authenticate';
import { handleErrors, refuseUnknownRoute } from './middlewares/handleErrors';
import { limitFailures, limitWrites } from './middlewares/rateLimits';
import { accountsRouter, openAccountsRouter } from './modules/accounts/accounts.router';
import { attachmentsRouter } from './modules/attachments/attachments.router';
import { avatarsRouter } from './modules/avatars/avatars.router';
import { conversationsRouter } from './modules/conversations/conversations.router';
import { invitesRouter, openInvitesRouter } from './modules/invites/invites.router';
import { knocksRouter } from './modules/knocks/knocks.router';
import { mediaRouter } from './modules/media/media.router';
import { membersRouter } from './modules/members/members.router';
import { messagesRouter } from './modules/messages/messages.router';
import { notificationsRouter } from './modules/notifications/notifications.router';
import { openPasswordsRouter } from './modules/passwords/passwords.router';
import { pollsRouter } from './modules/polls/polls.router';
import { presenceRouter } from './modules/presence/presence.router';
import { reactionsRouter } from './modules/reactions/reactions.router';
import { searchRouter } from './modules/search/search.router';
import { openServerRouter } from './modules/server/server.router';
import { openSessionsRouter, sessionsRouter } from './modules/sessions/sessions.router';
import { openShareRouter } from './modules/share/share.router';
import { voiceRouter } from './modules/voice/voice.router';
import { STATIC_FOLDER } from './paths';
import type { Services } from './services';

export function createApp(services: Services): Express {
  const { clock, config, logger, sessions } = services;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  // Pages link to their own files by path, so they are as secure as the page and need no upgrade.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  if (services.beforeRoutes) app.use(services.beforeRoutes);
  app.use('/static', express.static(STATIC_FOLDER));
  app.use((_request, response, next) => {
    // A phone's HTTP cache would otherwise keep messages after they are deleted.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json());

  const failureLimit = limitFailures(clock);
  app.use(openServerRouter(services));
  app.use(openShareRouter(services));
  app.use(openInvitesRouter(services, failureLimit));
  app.use(openAccountsRouter(services, failureLimit));
  app.use(openSessionsRouter(services, failureLimit));
  app.use(openPasswordsRouter(services, failureLimit));

  // Every route below needs a member's token.
  app.use(authenticate(sessions), limitWrites(clock, config.writesPerMinute));
  app.use(messagesRouter(services));
  app.use(reactionsRouter(services));
  app.use(pollsRouter(services));
  app.use(searchRouter(services));
  app.use(conversationsRouter(services));
  app.use(attachmentsRouter(services));
  app.use(mediaRouter(services));
  app.use(avatarsRouter(services));
  app.use(accountsRouter(services));
  app.use(membersRouter(services));
  app.use(presenceRouter(services));
  app.use(knocksRouter(services));
  app.use(notificationsRouter(services));
  app.use(invitesRouter(services));
  app.use(sessionsRouter(services));
  app.use(voiceRouter(services));

  app.use(refuseUnknownRoute, handleErrors(logger));
  return app;
}
