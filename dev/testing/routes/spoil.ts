import fc, { type Arbitrary } from 'fast-check';
import type { Scene } from './scene';

/** `BAD_INPUT_SEED=7 BAD_INPUT_RUNS=500 npx jest everyRoute` searches further than CI does. */
export const SEARCH = {
  seed: Number(process.env.BAD_INPUT_SEED ?? 1),
  numRuns: Number(process.env.BAD_INPUT_RUNS ?? 50),
  // A request changes the server, so a shrunk one would not meet the same state.
  endOnFailure: true,
};

const AWKWARD_VALUES: unknown[] = [
  ...[undefined, null, true, [], {}, [null], [[]], { toString: 1 }],
  ...[0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, 1e308, '9'.repeat(15), '9'.repeat(30)],
  ...['', ' ', 'a\u0000b', 'a\ud800b', '\u200b\u200b', '\u0301\u0301', "'\\", '%_', 'a\r\nb'],
  ...['constructor', '__proto__', 'x'.repeat(4001), '\ufdfa'.repeat(200), '👍'.repeat(50)],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z'],
  '00000000-0000-0000-0000-000000000000',
];

/** Wrong types, edges, random data, and real ids of the wrong kind of thing. */
export function wrongValues({
  friend,
  roomId,
  messageId,
  pollId,
  uploadId,
}: Scene): Arbitrary<unknown> {
  const ids = fc.constantFrom(friend.id, roomId, messageId, pollId, uploadId, roomId.toUpperCase());
  return fc.oneof(
    { weight: 6, arbitrary: fc.noBias(fc.constantFrom(...AWKWARD_VALUES)) },
    ids,
    ids.map((id) => [id, id]),
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
  );
}

type Change = (wrong: unknown) => unknown;

/** For each place inside the value, a function that makes a copy with another value there. */
function changesTo(value: unknown): Change[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => {
    const put: Change = (wrong) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: wrong });
    return [
      put,
      ...changesTo(inner).map(
        (change): Change =>
          (wrong) =>
            put(change(wrong)),
      ),
    ];
  });
}

/** Copies that are wrong in one place alone, so that they get past the checks on all the others. */
export function spoil(good: object, wrong: Arbitrary<unknown>): Arbitrary<unknown>[] {
  return changesTo(good).map((change) => wrong.map(change));
}
