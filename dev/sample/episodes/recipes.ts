import { daysAgo, episode } from '../episode';

export const recipeEpisodes = [
  episode(daysAgo(18, '17:30'), async ({ recipes }) => {
    await recipes.say('maya', '@ravi what was in that dal? I keep thinking about it');
    await recipes.say(
      'ravi',
      '1 cup red lentils\n3 cups water\nTurmeric and salt\nSimmer for 20 minutes',
    );
    await recipes.say('ravi', 'Then fry cumin and garlic in butter, and pour it on top', {
      reactions: { '😋': ['maya', 'sam', 'lena'] },
    });
    await recipes.say('maya', 'How much butter?');
    await recipes.say('ravi', 'It’s better that you don’t know');
  }),

  episode(daysAgo(2, '16:05'), async ({ recipes }) => {
    const trouble = await recipes.say('sam', 'My pizza dough springs back whenever I stretch it');
    await recipes.say('kofi', 'Have you tried asking nicely');
    await recipes.say('ines', 'It’s too cold. Cover it and leave it alone for an hour', {
      replyToId: trouble.id,
      reactions: { '🙏': ['sam'] },
    });
  }),
];
