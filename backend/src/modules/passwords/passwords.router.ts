import {
  appLink,
  RESET_CODE_LENGTH,
  RESET_GONE_MESSAGE,
  resetCodeSchema,
  resetPasswordSchema,
  type ResetCheck,
} from '@porchlight/contract';
import { Router, type RequestHandler } from 'express';
import { parse } from '../../middlewares/parse';
import { renderGonePage, renderPage } from '../../pages/renderPage';
import type { Needs } from '../../services';

export function openPasswordsRouter(
  { config, passwords, server }: Needs<'config' | 'passwords' | 'server'>,
  failureLimit: RequestHandler,
): Router {
  return Router()
    .get('/password-resets/:code', failureLimit, async (request, response) => {
      const code = parse(resetCodeSchema, request.params.code);
      const { username } = await passwords.requireResetOwner(code);
      response.json({ username } satisfies ResetCheck);
    })
    .post('/password-resets/:code', failureLimit, async (request, response) => {
      const code = parse(resetCodeSchema, request.params.code);
      const { password } = parse(resetPasswordSchema, request.body);
      response.status(201).json(await passwords.reset(code, password));
    })
    .get('/reset/:code', failureLimit, async (request, response) => {
      const code = parse(resetCodeSchema, request.params.code).slice(0, RESET_CODE_LENGTH);
      const owner = await passwords.findResetOwner(code);
      if (!owner) {
        response.status(410).send(await renderGonePage(server, RESET_GONE_MESSAGE));
        return;
      }
      const page = await renderPage('reset', server, {
        title: 'Choose a new password',
        username: owner.username,
        appLink: appLink('reset', server.baseUrl, code),
        downloadUrl: config.appDownloadUrl,
      });
      response.send(page);
    });
}
