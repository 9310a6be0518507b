import { z } from 'zod';
import { toTime } from './clock';

/** PostgreSQL answers with lower-case ids, and ids are compared as strings. */
export const idSchema = z.guid('That is not a valid id.').toLowerCase();

const INVALID_TIME = 'That is not a valid time.';

/** Turned into UTC, because ISO 8601 allows offsets that PostgreSQL refuses. */
export const timeSchema = z.iso
  .datetime({ offset: true, error: INVALID_TIME })
  .transform((time) => toTime(Date.parse(time)))
  .pipe(z.iso.datetime(INVALID_TIME));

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

function trimmedAndMeasured(schema: z.ZodString, name: string, { min, max }: Range): z.ZodString {
  return schema
    .trim()
    .refine((text) => textLength(text) >= min, `Enter ${name}.`)
    .refine(
      (text) => textLength(text) <= max,
      `Use at most ${max.toLocaleString('en')} characters.`,
    );
}

/** Text as people type it: trimmed, then measured. `name` completes "Enter …", as in "a name". */
export function textSchema(name: string, range: Range): z.ZodString {
  return trimmedAndMeasured(storableTextSchema, name, range);
}

// Zero-width spaces, joiners, fillers and the empty Braille cell.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
const BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/gu;
// These would also turn round the sentence that the text is put into.
const DIRECTION_OVERRIDES = /[\u202A-\u202E\u2066-\u2069]/g;

/** What is left of the text to the eye: without invisible characters, and with single spaces. */
export function visibleText(text: string): string {
  return text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
}

function toOneLine(text: string): string {
  const line = text.replace(BREAKS_AND_CONTROLS, ' ').replace(DIRECTION_OVERRIDES, '');
  return visibleText(line) === '' ? '' : line;
}

/** For names and labels: a pasted line break becomes a space, and what looks blank is empty. */
export function lineSchema(name: string, range: Range): z.ZodString {
  return trimmedAndMeasured(storableTextSchema.overwrite(toOneLine), name, range);
}

export function wholeNumberSchema({ min, max }: Range): z.ZodInt {
  const message = `Choose a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}
