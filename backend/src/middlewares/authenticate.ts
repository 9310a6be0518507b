import type { RequestHandler } from 'express';
import { Refusal } from '../errors';
import type { SessionsService, Viewer } from '../modules/sessions/sessions.service';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set on every route that comes after `authenticate`. */
    viewer: Viewer;
  }
}

export function authenticate(sessions: SessionsService): RequestHandler {
  return async (request, _response, next) => {
    const accessToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!accessToken) throw new Refusal('unauthorized', 'Sign in first.');
    request.viewer = await sessions.authenticate(accessToken);
    next();
  };
}

export function requireHost({ role }: Viewer): void {
  if (role !== 'host') throw new Refusal('forbidden', 'Only a host can do that.');
}
