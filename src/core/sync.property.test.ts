import fc from 'fast-check';
import { ServerProcess } from '../../dev/testing/sync/ServerProcess';
import { arbitrarySteps, play } from '../../dev/testing/sync/steps';
import { topics } from '../../dev/testing/sync/topics';
import { expectNothingLost } from '../../dev/testing/sync/verify';
import { World } from '../../dev/testing/sync/World';

const firstSeed = Number(process.env.SYNC_FIRST_SEED ?? 1);
const seedCount = Number(process.env.SYNC_SEEDS ?? 20);
const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);

let server: ServerProcess;
let world: World;

beforeAll(() => {
  server = new ServerProcess();
});
beforeEach(() => {
  world = new World(server);
  return world.open();
});
afterEach(() => world.close());
afterAll(() => server.end());

test.each(seeds)('three phones lose nothing and end equal to the server: seed %i', async (seed) => {
  const property = fc.asyncProperty(arbitrarySteps(topics), async (steps) => {
    await play(world, steps);
    await world.settle();
    await expectNothingLost(world, topics);
  });

  // A seed fixes the steps but not the network's timing, so shrinking would mislead.
  await fc.assert(property, {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: true,
    includeErrorInReport: true,
  });
});
