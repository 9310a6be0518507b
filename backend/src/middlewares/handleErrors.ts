import { ERROR_STATUS, type RefusalBody } from '@porchlight/contract';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { z } from 'zod';
import { logFailure, type Logger } from '../config/logger';
import { isAccountGone, isDatabaseUnreachable, isDiskFull } from '../db/errors';
import { Refusal } from '../errors';

/** How Express and its body parser report a request that they cannot take. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499) });

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;

  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === 413) return new Refusal('too_large', 'That is too large for this server.');
  if (status) return new Refusal('unreadable', 'The request has a broken address or broken JSON.');

  if (isAccountGone(error)) return new Refusal('unauthorized', 'Your session has just ended.');
  if (isDiskFull(error)) return new Refusal('disk_full', "The server's disk is full.");
  if (isDatabaseUnreachable(error)) {
    return new Refusal('unavailable', 'The server cannot reach its database. Try again shortly.');
  }
  return new Refusal('internal', 'Something went wrong on the server. Try again shortly.');
}

export const refuseUnknownRoute: RequestHandler = () => {
  throw new Refusal('not_found', 'There is nothing at this address.');
};

export function handleErrors(logger: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const { code, message, details } = toRefusal(error);
    // The address is left out, because it can hold an invite code or a search.
    if (code === 'internal') logFailure(logger, `A ${request.method} request`, error);
    if (code === 'disk_full') logger.warn('A request was refused because the disk is full.');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    const body: RefusalBody = { error: { code, message, field: details.field } };
    response.status(ERROR_STATUS[code]).type('json').json(body);
  };
}
