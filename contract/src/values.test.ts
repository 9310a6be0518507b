import type { z } from 'zod';
import { lineSchema, textSchema, timeSchema } from './values';

const faultOf = (schema: z.ZodType, input: unknown) =>
  schema.safeParse(input).error?.issues[0]?.message;

describe('text', () => {
  const schema = textSchema('a note', { min: 1, max: 3 });

  test('is trimmed, and then measured in code points', () => {
    expect(schema.parse(' 🍕🍕🍕\n')).toBe('🍕🍕🍕');
  });

  test('is asked for when blank', () => {
    expect(faultOf(schema, ' \n')).toBe('Enter a note.');
  });

  test('is told its limit', () => {
    expect(faultOf(schema, 'abcd')).toBe('Use at most 3 characters.');
  });

  test.each(['a\0', 'a\uD83C', '\uDF55a'])('cannot be %j', (text) => {
    expect(faultOf(schema, text)).toContain('cannot be saved');
  });
});

describe('a line', () => {
  const schema = lineSchema('a name', { min: 1, max: 40 });

  test.each(['Book\r\nclub', 'Book\tclub', 'Book\u2028club'])('makes one line of %j', (text) => {
    expect(schema.parse(text)).toBe('Book club');
  });

  test.each([
    ['zero-width spaces', '\u200B \u200B'],
    ['a Hangul filler', '\u3164'],
    ['an empty Braille cell', '\u2800'],
    ['a control character', '\u0007'],
  ])('is blank with only %s', (_name, text) => {
    expect(faultOf(schema, text)).toBe('Enter a name.');
  });

  test('cannot turn round the text after it', () => {
    expect(schema.parse('Maya\u202E')).toBe('Maya');
  });

  test.each(['👩‍👩‍👧 ❤️', 'علی\u200Cرضا', '山田\u3000花子'])(
    'keeps the joiners and spaces of %s',
    (text) => {
      expect(schema.parse(text)).toBe(text);
    },
  );
});

describe('a time', () => {
  test('is turned into UTC', () => {
    expect(timeSchema.parse('2027-01-08T00:00:00+23:00')).toBe('2027-01-07T01:00:00.000Z');
  });

  test.each([
    'tomorrow',
    '2027-01-08T00:00:00',
    '2027-02-30T00:00:00Z',
    '9999-12-31T23:00:00-05:00',
  ])('cannot be %s', (text) => {
    expect(faultOf(timeSchema, text)).toBe('That is not a valid time.');
  });
});
