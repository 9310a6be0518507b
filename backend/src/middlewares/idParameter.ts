import { idSchema } from '@porchlight/contract';
import type { Request } from 'express';
import { Refusal } from '../errors';

/** The `:id` in the path. Nothing has a malformed id, so that is a 404 like any unknown one. */
export function idParameter(request: Request): string {
  const id = idSchema.safeParse(request.params.id).data;
  if (!id) throw new Refusal('not_found', 'There is nothing with that id.');
  return id;
}
