import { admin } from './admin';
import { auth } from './auth';
import { buddies } from './buddies';
import { common } from './common';
import { composer } from './composer';
import { conversations } from './conversations';
import { dms } from './dms';
import { emoji } from './emoji';
import { errors } from './errors';
import { gallery } from './gallery';
import { home } from './home';
import { knocks } from './knocks';
import { media } from './media';
import { members } from './members';
import { messages } from './messages';
import { notifications } from './notifications';
import { outbox } from './outbox';
import { polls } from './polls';
import { recorder } from './recorder';
import { search } from './search';
import { settings } from './settings';
import { voice } from './voice';

export const en = {
  admin,
  auth,
  buddies,
  common,
  composer,
  conversations,
  dms,
  emoji,
  errors,
  gallery,
  home,
  knocks,
  media,
  members,
  messages,
  notifications,
  outbox,
  polls,
  recorder,
  search,
  settings,
  voice,
} as const;
