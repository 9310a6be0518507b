import type { Episode } from '../episode';
import { dmEpisodes } from './dms';
import { gameNightEpisodes } from './gameNight';
import { generalEpisodes } from './general';
import { mediaEpisodes } from './media';
import { movingDayEpisodes } from './movingDay';
import { pollEpisodes } from './polls';
import { readingEpisodes } from './reading';
import { recipeEpisodes } from './recipes';
import { statusEpisodes } from './statuses';
import { tripEpisodes } from './trips';

/** A room or a feature adds one file here. Episodes play in the order of their times. */
export const episodes: Episode[] = [
  ...dmEpisodes,
  ...gameNightEpisodes,
  ...generalEpisodes,
  ...mediaEpisodes,
  ...movingDayEpisodes,
  ...pollEpisodes,
  ...readingEpisodes,
  ...recipeEpisodes,
  ...statusEpisodes,
  ...tripEpisodes,
];
