import {
  appLink,
  createInviteSchema,
  formatInviteCode,
  INVITE_CODE_LENGTH,
  INVITE_GONE_MESSAGE,
  inviteCodeSchema,
} from '@porchlight/contract';
import { Router, type RequestHandler } from 'express';
import { requireHost } from '../../middlewares/authenticate';
import { parse } from '../../middlewares/parse';
import { renderGonePage, renderPage } from '../../pages/renderPage';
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
      // A messenger may take the full stop or bracket after a link to be part of it.
      const code = parse(inviteCodeSchema, request.params.code).slice(0, INVITE_CODE_LENGTH);
      const invite = await invites.findOpen(code);
      if (!invite) {
        response.status(410).send(await renderGonePage(server, INVITE_GONE_MESSAGE));
        return;
      }
      const page = await renderPage('invite', server, {
        title: `Join ${server.name}`,
        code: formatInviteCode(code),
        appLink: appLink('join', server.baseUrl, code),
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
