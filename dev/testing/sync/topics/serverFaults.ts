import type { Topic } from '../topic';

export const serverFaults: Topic = {
  actions: {
    'sees the server restart': {
      weight: 2,
      // A restore is rare, because the fresh fetch that follows would cover up earlier mistakes.
      run: ({ world, pick }) =>
        world.server.run(pick([true, false, false, false]) ? 'restore' : 'restart'),
    },
    'sees tokens expire': { weight: 1, run: ({ world }) => world.server.run('expireTokens') },
  },
};
