import { closePoll, vote } from '../../testing/server/polls';
import { daysAgo, episode, minutesAgo } from '../episode';

export const pollEpisodes = [
  episode(daysAgo(3, '19:05'), async ({ people, trips }) => {
    const dinner = await trips.say('theo', '', {
      poll: { question: 'Pizza or tacos?', options: ['Pizza', 'Tacos', 'Salad'], multi: false },
    });
    await vote(people.sam, dinner, [0]);
    await vote(people.theo, dinner, [1]);
    await closePoll(people.theo, dinner);
  }),

  episode(minutesAgo(80), async ({ clock, people, trips }) => {
    const inThreeDays = daysAgo(-3, '18:00');
    const destination = await trips.say('maya', '', {
      poll: {
        question: 'Where in May?',
        options: ['The coast', 'The mountains', 'Stay home'],
        multi: false,
        closesAt: inThreeDays(clock.now()).toISOString(),
      },
    });
    for (const member of [people.sam, people.maya, people.kofi])
      await vote(member, destination, [0]);
    await vote(people.theo, destination, [1]);
  }),
];
