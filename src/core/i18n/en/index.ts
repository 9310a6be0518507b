import { auth } from './auth';
import { common } from './common';
import { composer } from './composer';
import { conversations } from './conversations';
import { emoji } from './emoji';
import { home } from './home';
import { messages } from './messages';
import { outbox } from './outbox';
import { settings } from './settings';

export const en = {
  auth,
  common,
  composer,
  conversations,
  emoji,
  home,
  messages,
  outbox,
  settings,
} as const;
