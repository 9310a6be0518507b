import { MINUTE } from '@porchlight/contract';
import fc, { type Arbitrary } from 'fast-check';
import type { Test } from 'supertest';
import {
  EXAMPLES,
  ROUTE_NAMES,
  SEARCH,
  sendExample,
  setScene,
  spoil,
  wrongValues,
  type Example,
  type RouteName,
  type Scene,
} from '../../../dev/testing/routes';
import { outcomeOf, serverForEachTest } from '../../../dev/testing/server';

const HEADER_NAMES = [
  'Authorization',
  'Content-Type',
  'Content-Encoding',
  'Range',
  'If-Match',
  'If-Unmodified-Since',
  'X-Forwarded-For',
];
const HEADER_VALUES = [
  '',
  'Bearer x',
  'gzip',
  'br',
  'bytes=9-1',
  'bytes=99999999-',
  'application/json; charset=x',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  'Thu, 01 Jan 1970 00:00:00 GMT',
  '::%,',
];

/** One request: the route's example with some part replaced. */
interface Attempt extends Example {
  headers?: Record<string, string>;
  rawBody?: string;
}

const server = serverForEachTest();

function attemptsAt(route: RouteName, scene: Scene): Arbitrary<Attempt> {
  const { file, ...parts }: Example = EXAMPLES[route](scene);
  const wrongFields = Object.entries(parts).flatMap(([part, values]) =>
    spoil(values, wrongValues(scene)).map((spoiled) => fc.record({ [part]: spoiled })),
  );
  const cutFiles = file
    ? [fc.nat(file.length).map((length) => ({ file: file.subarray(0, length) }))]
    : [];
  const headers = fc.dictionary(
    fc.constantFrom(...HEADER_NAMES),
    fc.constantFrom(...HEADER_VALUES),
    { minKeys: 1, maxKeys: 2 },
  );
  const rawBody = fc.oneof(fc.string(), fc.json());
  return fc.oneof(...wrongFields, ...cutFiles, fc.record({ headers }), fc.record({ rawBody }));
}

function send(route: RouteName, { headers = {}, rawBody, ...example }: Attempt): Test {
  if (rawBody === undefined) return sendExample(server.host, route, example).set(headers);
  const { parameters, query } = example;
  return sendExample(server.host, route, { parameters, query }).type('json').send(rawBody);
}

test.each(ROUTE_NAMES)('%s meets malformed input with no server error', async (route) => {
  const scene = await setScene(server, server.host);
  // Drawn anew each time, so that each request has an id of its own and is not taken for a repeat.
  const attempts = fc.constant(route).chain(() => attemptsAt(route, scene));

  await fc.assert(
    fc.asyncProperty(attempts, async (attempt) => {
      const outcome = await outcomeOf(send(route, { ...EXAMPLES[route](scene), ...attempt }));
      // Otherwise the rate limits would answer the rest in the route's place.
      if (outcome === '429 too_often') server.clock.advance(15 * MINUTE);
      expect(outcome).not.toMatch(/^5/);
    }),
    SEARCH,
  );

  expect(server.logLines).toEqual([]);
});
