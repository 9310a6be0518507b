import { daysAgo, episode, minutesAgo } from '../episode';

export const dmEpisodes = [
  episode(daysAgo(13, '10:15'), async ({ mayaAndTheo }) => {
    await mayaAndTheo.say('maya', 'Your ladder is back behind the shed');
    await mayaAndTheo.say('theo', 'What was blocking it?');
    await mayaAndTheo.say('maya', 'Three tennis balls and your frisbee', {
      reactions: { '😮': ['theo'] },
    });
  }),

  episode(daysAgo(2, '21:35'), async ({ samAndKofi }) => {
    await samAndKofi.say(
      'kofi',
      'Thanks for tonight! I left the rest of the pizza in your fridge, sorry',
    );
    await samAndKofi.say('sam', 'That problem has been solved', { reactions: { '😂': ['kofi'] } });
    await samAndKofi.say('sam', 'Did my charger go home with you?');
  }),

  episode(daysAgo(1, '13:20'), async ({ samMayaAndLena }) => {
    await samMayaAndLena.say('maya', 'Shall we get Ines something for her first day?');
    await samMayaAndLena.say('sam', 'A plant for her desk? One that’s hard to kill');
    await samMayaAndLena.say('lena', 'I pass the market later, I’ll have a look', {
      reactions: { '🌱': ['maya', 'sam'] },
    });
  }),

  episode(minutesAgo(29), async ({ samAndKofi }) => {
    await samAndKofi.say('kofi', 'Found your charger');
  }),
];
