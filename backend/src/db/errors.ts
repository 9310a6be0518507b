import { DrizzleQueryError } from 'drizzle-orm';
import { z } from 'zod';

/** Drizzle wraps the driver's error in one that spells out the query and its values. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

const codedErrorSchema = z.object({ code: z.string(), syscall: z.string().optional() });

// Node's network errors, then PostgreSQL's: connection trouble, shutting down, too many clients.
const UNREACHABLE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08|57P|53300)/;
// The driver gives these no code.
const UNREACHABLE_MESSAGE = /Connection terminated|is not queryable|timeout exceeded when trying/;

export function isDatabaseUnreachable(error: unknown): boolean {
  const cause = withoutQuery(error);
  const coded = codedErrorSchema.safeParse(cause).data;
  if (!coded) return UNREACHABLE_MESSAGE.test(String(cause));
  return coded.syscall === 'connect' || UNREACHABLE_CODE.test(coded.code);
}

/** The file system's code, then PostgreSQL's. */
export function isDiskFull(error: unknown): boolean {
  const code = codedErrorSchema.safeParse(withoutQuery(error)).data?.code;
  return code === 'ENOSPC' || code === '53100';
}
