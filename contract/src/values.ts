import { z } from 'zod';

/** PostgreSQL answers with lower-case ids, and ids are compared as strings. */
export const idSchema = z.guid('That is not a valid id.').toLowerCase();

export const timeSchema = z.iso.datetime({ offset: true, error: 'That is not a valid time.' });

export function textLength(text: string): number {
  return Array.from(text).length;
}

// With the u flag, this range matches only a surrogate that has lost its other half.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** Text that PostgreSQL stores and gives back unchanged. */
export const storableTextSchema = z
  .string('This must be text.')
  .refine(
    (text) => !text.includes('\0') && !LONE_SURROGATE.test(text),
    'This has a broken or hidden character that cannot be saved. Try typing it again.',
  );

export interface Range {
  min: number;
  max: number;
}

/** Text as people type it: trimmed, then measured. `name` completes "Enter …", as in "a name". */
export function textSchema(name: string, { min, max }: Range): z.ZodString {
  return storableTextSchema
    .trim()
    .refine((text) => textLength(text) >= min, `Enter ${name}.`)
    .refine(
      (text) => textLength(text) <= max,
      `Use at most ${max.toLocaleString('en')} characters.`,
    );
}

export function wholeNumberSchema({ min, max }: Range): z.ZodInt {
  const message = `Choose a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}
