import type { Topic } from '../topic';
import { browsing } from './browsing';
import { messages } from './messages';
import { networkFaults } from './networkFaults';
import { phoneFaults } from './phoneFaults';
import { reactions } from './reactions';
import { reading } from './reading';
import { serverFaults } from './serverFaults';

export const topics: Topic[] = [
  messages,
  reactions,
  reading,
  browsing,
  networkFaults,
  phoneFaults,
  serverFaults,
];
