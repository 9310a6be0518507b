import { LIMITS, MINUTE, SECOND, signInSchema, type Clock } from '@porchlight/contract';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type Options, type RateLimitInfo } from 'express-rate-limit';
import { Refusal } from '../errors';
import { HitCounter } from './HitCounter';

declare module 'express-serve-static-core' {
  interface Request {
    rateLimit?: RateLimitInfo;
  }
}

interface Rule extends Partial<Options> {
  windowMs: number;
  limit: number;
  message: string;
}

const WRONG_PASSWORDS: Rule = {
  windowMs: 15 * MINUTE,
  limit: 10,
  message: 'Too many wrong passwords. Wait up to 15 minutes and try again.',
  skipSuccessfulRequests: true,
};

function limit(clock: Clock, rule: Rule): RequestHandler {
  const store = new HitCounter(clock, rule.windowMs);
  return rateLimit({
    ...rule,
    store,
    legacyHeaders: false,
    // Its checks print stack traces about `trust proxy`, which is the host's setting.
    validate: false,
    handler: (request, _response, next) => {
      const wait = store.timeLeft(request.rateLimit?.key ?? '');
      const retryAfterSeconds = Math.max(1, Math.ceil(wait / SECOND));
      next(new Refusal('too_often', rule.message, { retryAfterSeconds }));
    },
  });
}

function addressOf(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/** Cut short, because it is kept in memory and a stranger chooses it. */
function usernameOf(request: Request): string {
  return signInSchema.safeParse(request.body).data?.username.slice(0, LIMITS.username.max) ?? '';
}

/** For routes that need no token. Only failures count, so friends on one Wi-Fi can all join. */
export function limitFailures(clock: Clock): RequestHandler {
  return limit(clock, {
    windowMs: MINUTE,
    limit: 100,
    message: 'Too many failed tries from your network. Wait a minute and try again.',
    keyGenerator: addressOf,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, { statusCode }) =>
      statusCode < 400 || statusCode === 429 || statusCode >= 500,
  });
}

/** Counts by username and address together, so that a stranger cannot lock a member out. */
export function limitWrongSignIns(clock: Clock): RequestHandler {
  return limit(clock, {
    ...WRONG_PASSWORDS,
    keyGenerator: (request) => `${addressOf(request)} ${usernameOf(request)}`,
    requestWasSuccessful: (_request, { statusCode }) => statusCode !== 401,
  });
}

/** Counts by session, so that whoever holds a lost phone cannot lock the member out. */
export function limitWrongPasswords(clock: Clock): RequestHandler {
  return limit(clock, {
    ...WRONG_PASSWORDS,
    keyGenerator: (request) => request.viewer.sessionId,
    requestWasSuccessful: (_request, { statusCode }) => statusCode !== 403,
  });
}

export function limitWrites(clock: Clock, writesPerMinute: number): RequestHandler {
  return limit(clock, {
    windowMs: MINUTE,
    limit: writesPerMinute,
    message: 'That is a lot at once. Wait a minute and try again.',
    keyGenerator: (request) => request.viewer.userId,
    skip: ({ method }) => method === 'GET' || method === 'HEAD',
  });
}
