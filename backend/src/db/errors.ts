import { DrizzleQueryError } from 'drizzle-orm';
import { z } from 'zod';

/** Drizzle wraps the driver's error in one that spells out the query and its values. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

const codedErrorSchema = z.object({ code: z.string(), syscall: z.string().optional() });

/** Node's code, such as ENOSPC, or PostgreSQL's five characters. */
export function errorCodeOf(error: unknown): string | undefined {
  return codedErrorSchema.safeParse(withoutQuery(error)).data?.code;
}

const NETWORK_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// Connection trouble, a refused role, no such database, too many clients, closed, shutting down.
const REFUSING_CODE = /^(08|28|3D000|53300|55000|57P)/;
// The driver gives these no code.
const UNREACHABLE_MESSAGE =
  /Connection terminated|is not queryable|timeout exceeded when trying|after calling end/;

export function isDatabaseUnreachable(error: unknown): boolean {
  const cause = withoutQuery(error);
  const coded = codedErrorSchema.safeParse(cause).data;
  if (!coded) return UNREACHABLE_MESSAGE.test(String(cause));
  return (
    coded.syscall === 'connect' || NETWORK_CODE.test(coded.code) || REFUSING_CODE.test(coded.code)
  );
}

const missingAccountSchema = z.object({
  code: z.literal('23503'),
  constraint: z.string().regex(/_(users|sessions)_id_fk$/),
});

/** A row could not be stored, because its user or session went while the request was under way. */
export function isAccountGone(error: unknown): boolean {
  return missingAccountSchema.safeParse(withoutQuery(error)).success;
}

/** The file system's code, then PostgreSQL's. */
export function isDiskFull(error: unknown): boolean {
  const code = errorCodeOf(error);
  return code === 'ENOSPC' || code === '53100';
}
