import {
  appLink,
  createInviteSchema,
  formatInviteCode,
  INVITE_GONE_MESSAGE,
  inviteCodeSchema,
} from '@porchlight/contract';
import { Router, type RequestHandler } from 'express';
import { requireHost } from '../../middlewares/authenticate';
import { parse } from '../../middlewares/parse';
import { renderPage } from '../../pages/renderPage';
import type { Needs } from '../../services';

export function openInvitesRouter(
  { config, invites, server }: Needs<'config' | 'invites' | 'server'>,
  failureLimit: RequestHandler,
): Router {
  return Router()
    .get('/invites/:code', failureLimit, async (request, response) => {
      await invites.requireOpen(parse(inviteCodeSchema, request.params.code));
      response.json({ server });
    })
    .get('/join/:code', failureLimit, async (request, response) => {
      const invite = await invites.findOpen(parse(inviteCodeSchema, request.params.code));
      if (!invite) {
        const notice = { title: 'The light is off', text: INVITE_GONE_MESSAGE };
        response.status(410).send(await renderPage('notice', server, notice));
        return;
      }
      const page = await renderPage('invite', server, {
        title: `Join ${server.name}`,
        code: formatInviteCode(invite.code),
        appLink: appLink('join', server.baseUrl, invite.code),
        downloadUrl: config.appDownloadUrl,
      });
      response.send(page);
    });
}

export function invitesRouter({ invites }: Needs<'invites'>): Router {
  return Router()
    .get('/invites', async (request, response) => {
      requireHost(request.viewer);
      response.json({ invites: await invites.list() });
    })
    .post('/invites', async (request, response) => {
      requireHost(request.viewer);
      const wanted = parse(createInviteSchema, request.body);
      response.status(201).json(await invites.create(request.viewer, wanted));
    })
    .delete('/invites/:code', async (request, response) => {
      requireHost(request.viewer);
      await invites.revoke(parse(inviteCodeSchema, request.params.code));
      response.sendStatus(204);
    });
}
