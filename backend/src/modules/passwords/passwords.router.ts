import {
  appLink,
  RESET_GONE_MESSAGE,
  resetCodeSchema,
  resetPasswordSchema,
  type ResetCheck,
} from '@porchlight/contract';
import { Router, type RequestHandler } from 'express';
import { parse } from '../../middlewares/parse';
import { renderPage } from '../../pages/renderPage';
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
      const code = parse(resetCodeSchema, request.params.code);
      const owner = await passwords.findResetOwner(code);
      if (!owner) {
        const notice = { title: 'The light is off', text: RESET_GONE_MESSAGE };
        response.status(410).send(await renderPage('notice', server, notice));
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
