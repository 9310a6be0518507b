export { expectFont, expectGone, expectNoBadges, expectShown } from './expectations';
export type { Phone } from './Phone';
export { stageForEachJourney } from './stageForEachJourney';
