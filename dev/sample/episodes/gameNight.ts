import { daysAgo, episode, minutesAgo } from '../episode';

export const gameNightEpisodes = [
  episode(daysAgo(15, '18:15'), async ({ gameNight }) => {
    await gameNight.say('theo', 'Eight o’clock at mine. I have a new one about trains', {
      reactions: { '👍': ['sam', 'ines', 'kofi'] },
    });
    const question = await gameNight.say('ines', 'How long is the rule book?');
    await gameNight.say('kofi', 'I’ll bring crisps');
    await gameNight.say('theo', 'It has a very good index', {
      replyToId: question.id,
      reactions: { '😂': ['sam', 'maya'], '😢': ['ines'] },
    });
  }),

  episode(daysAgo(8, '22:40'), async ({ gameNight }) => {
    await gameNight.say('ines', 'For the record:\nInes 112\nSam 98\nKofi 97\nTheo 41', {
      reactions: { '🏆': ['sam', 'kofi'] },
    });
    await gameNight.say('theo', 'I was building for the long term');
    await gameNight.say('kofi', 'You built one very beautiful tunnel');
  }),

  episode(minutesAgo(49), async ({ gameNight }) => {
    await gameNight.say('theo', 'Rematch. I’ve been practising');
    await gameNight.say('ines', 'I really should be doing other things');
    await gameNight.say('sam', 'one more round', { reactions: { '🎲': ['theo', 'ines'] } });
  }),
];
