import { z } from 'zod';

/** Every refusal's code, with the HTTP status that carries it. */
export const ERROR_STATUS = {
  unreadable: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  removed: 403,
  wrong_password: 403,
  not_found: 404,
  conflict: 409,
  taken: 409,
  read_only: 409,
  deleted: 409,
  too_late: 409,
  poll_closed: 409,
  already_counted: 409,
  too_many_reactions: 409,
  last_host: 409,
  call_full: 409,
  invite_gone: 410,
  link_gone: 410,
  cursor_gone: 410,
  too_large: 413,
  bad_range: 416,
  invalid: 422,
  attachment_missing: 422,
  too_often: 429,
  knocked_recently: 429,
  internal: 500,
  unavailable: 503,
  disk_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The code is any string, so that an app can still show a newer server's refusal. */
export const refusalSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
