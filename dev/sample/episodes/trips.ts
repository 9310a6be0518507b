import { daysAgo, episode } from '../episode';

export const tripEpisodes = [
  episode(daysAgo(12, '21:00'), async ({ trips }) => {
    await trips.say(
      'lena',
      'We say “we should all go away” every year. This year I have a spreadsheet',
      { reactions: { '🙌': ['maya', 'sam', 'ines'] } },
    );
    await trips.say('kofi', 'Any time after my exams');
    await trips.say('theo', 'My one condition is a real bed');
    await trips.say('maya', 'The tent was one night, Theo');
    await trips.say('theo', 'It was a long night');
  }),

  episode(daysAgo(5, '18:10'), async ({ trips }) => {
    await trips.say('lena', 'This one sleeps eight: https://cabins.example/pine-hollow', {
      reactions: { '😍': ['maya', 'ines', 'ravi'] },
    });
    await trips.say('sam', 'Can we get there by train?');
    await trips.say('lena', 'Two hours, then a short walk');
    await trips.say('ravi', 'A short walk or a Lena short walk?', {
      reactions: { '🥾': ['lena', 'theo'] },
    });
  }),
];
