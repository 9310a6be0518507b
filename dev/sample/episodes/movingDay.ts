import { daysAgo, episode } from '../episode';

/** A room that did its job and was archived. */
export const movingDayEpisodes = [
  episode(daysAgo(22, '09:00'), async ({ movingDay }) => {
    await movingDay.say('ravi', 'The van is here. It’s only a few boxes');
    await movingDay.say('theo', 'Ravi, there is a piano');
    await movingDay.say('ravi', 'A few boxes and a piano', {
      reactions: { '😮': ['sam', 'kofi'] },
    });
  }),

  episode(daysAgo(21, '11:30'), async ({ movingDay }) => {
    await movingDay.say('ravi', 'All in, nothing broken. Thank you, neighbours', {
      reactions: { '❤️': ['sam', 'maya', 'theo', 'kofi'] },
    });
    await movingDay.archive();
  }),
];
