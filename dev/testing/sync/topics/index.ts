import type { Topic } from '../topic';
import { browsing } from './browsing';
import { messages } from './messages';
import { networkFaults } from './networkFaults';
import { phoneFaults } from './phoneFaults';
import { polls } from './polls';
import { reactions } from './reactions';
import { reading } from './reading';
import { serverFaults } from './serverFaults';
import { uploads } from './uploads';

export const topics: Topic[] = [
  messages,
  reactions,
  polls,
  uploads,
  reading,
  browsing,
  networkFaults,
  phoneFaults,
  serverFaults,
];
