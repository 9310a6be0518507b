import fc from 'fast-check';
import { PHONE_NAMES, type PhoneName } from './Phone';
import type { Action, Topic } from './topic';
import type { World } from './World';

const STEPS = { minLength: 40, maxLength: 90, size: 'max' } as const;
const PICKS_PER_STEP = 4;

interface Step {
  phoneName: PhoneName;
  action: Action & { name: string };
  picks: number[];
  /** How far the network gets before the next step. With none, the two steps overlap. */
  roundTrips: number;
}

export function arbitrarySteps(topics: Topic[]): fc.Arbitrary<Step[]> {
  const actions = topics
    .flatMap((topic) => Object.entries(topic.actions))
    .map(([name, action]) => ({
      weight: action.weight,
      arbitrary: fc.constant({ ...action, name }),
    }));
  const step = fc.record({
    phoneName: fc.constantFrom(...PHONE_NAMES),
    action: fc.oneof(...actions),
    picks: fc.array(fc.nat(), { minLength: PICKS_PER_STEP, maxLength: PICKS_PER_STEP }),
    roundTrips: fc.constantFrom(0, 0, 1, 1, 3),
  });
  const described = step.map((fields) => ({
    ...fields,
    [fc.toStringMethod]: () => `${fields.phoneName} ${fields.action.name}`,
  }));
  return fc.array(described, STEPS);
}

export async function play(world: World, steps: Step[]): Promise<void> {
  for (const [index, { phoneName, action, picks, roundTrips }] of steps.entries()) {
    const phone = world.phones.find(({ name }) => name === phoneName);
    if (!phone) throw new Error('The world is not open.');
    const picksLeft = [...picks];
    const pick = <Item>(items: readonly Item[]): Item | undefined => {
      const number = picksLeft.pop();
      if (number === undefined) throw new Error(`${action.name} needs more PICKS_PER_STEP.`);
      return items[number % items.length];
    };

    await action.run({ world, phone, pick, text: `${phoneName}: step ${index}.` });
    for (let trip = 0; trip < roundTrips; trip += 1) await world.traffic.roundTrip();
  }
}
