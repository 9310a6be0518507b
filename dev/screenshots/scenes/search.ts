import { searchFor } from '../../../e2e/steps/search';
import type { Scene } from '../scene';

export const scene: Scene = async ({ stage, group, capture }) => {
  const phone = await stage.phoneOf(group.people.sam);
  await searchFor(phone, 'pizza');
  await phone.text('Poll: Pizza or tacos?').waitFor();
  await capture(phone, 'search');
};
