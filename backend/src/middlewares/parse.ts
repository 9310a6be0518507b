import type { z } from 'zod';
import { Refusal } from '../errors';

/** Checks a request's body, query or parameters, and refuses with the first fault and its field. */
export function parse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  if (input === undefined) {
    throw new Refusal('unreadable', 'Send a JSON body, with Content-Type: application/json.');
  }
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || undefined;
  throw new Refusal('invalid', issue?.message ?? 'That is not valid.', { field });
}
