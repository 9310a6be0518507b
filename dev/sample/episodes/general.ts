import { daysAgo, episode, minutesAgo } from '../episode';

/** More than one page of messages, so that scrolling up loads older ones. */
export const generalEpisodes = [
  episode(daysAgo(24, '18:40'), async ({ general }) => {
    await general.say('sam', 'Welcome! This runs on the little computer under my stairs', {
      reactions: { '❤️': ['maya', 'ines', 'lena'], '🎉': ['theo', 'ravi'] },
    });
    await general.say('theo', 'So when you vacuum, we all go offline?');
    await general.say('sam', 'It has its own socket. I put a label on it');
    await general.say('ines', 'Where are the little red numbers?');
    await general.say('sam', 'There aren’t any. Come by when you feel like it');
    await general.say('ines', 'My shoulders just came down an inch', {
      reactions: { '😂': ['kofi'] },
    });
  }),

  episode(daysAgo(20, '08:05'), async ({ general }) => {
    await general.say('kofi', 'There is a ginger cat in my kitchen');
    await general.say('kofi', 'I do not own a cat', {
      reactions: { '😂': ['sam', 'maya', 'theo', 'ravi'] },
    });
    await general.say('lena', 'White paws, looks disappointed in you?');
    await general.say('kofi', 'Deeply');
    await general.say('lena', 'That’s Biscuit from number 12. Whatever he says, he has been fed');
    await general.say('kofi', 'Too late');
  }),

  episode(daysAgo(14, '17:45'), async ({ general }) => {
    const ladder = await general.say('maya', 'Does anyone have a ladder that reaches a gutter?');
    await general.say('ravi', 'I have a chair and a lot of confidence');
    await general.say('theo', 'Mine does. It’s behind the shed, help yourself', {
      replyToId: ladder.id,
      reactions: { '🙏': ['maya'] },
    });
    await general.say('maya', 'Thank you! @ravi you can hold the bottom');
    await general.say('ravi', 'Finally, a management role');
  }),

  episode(daysAgo(9, '12:20'), async ({ general }) => {
    await general.say('ines', 'They called');
    await general.say('ines', 'I GOT THE JOB', {
      reactions: { '🎉': ['sam', 'maya', 'theo', 'kofi', 'lena', 'ravi'], '❤️': ['maya', 'lena'] },
    });
    await general.say('maya', 'Of course you did!!');
    await general.say('lena', 'Parabéns! When do you start?');
    await general.say('ines', 'In three weeks. I can walk there');
    await general.say('sam', 'Dinner on my porch at seven. No arguments');
    await general.say('theo', 'I’ll bring the good lemonade');
  }),

  episode(daysAgo(6, '15:30'), async ({ general }) => {
    await general.say('theo', 'I took in a parcel for “the tall one, Elm Street”');
    await general.say('kofi', 'Is it heavy, and does it smell of ginger?');
    await general.say('theo', 'Both');
    await general.say('kofi', 'That’s from my grandmother', {
      reactions: { '❤️': ['ines', 'sam'] },
    });
    await general.say('theo', 'There will be a handling fee of two biscuits');
    await general.say('maya', 'I witnessed the delivery. One biscuit');
  }),

  episode(daysAgo(4, '20:10'), async ({ general }) => {
    await general.say('ravi', 'Is it paper or glass tomorrow?');
    await general.say('lena', 'Paper. The whole year is on https://town.example/bins');
    await general.say('ravi', 'I prefer to wait and see what Theo puts out');
    await general.say('theo', 'I copy you', { reactions: { '😂': ['sam', 'ines', 'lena'] } });
    await general.say('maya', 'That explains last month');
  }),

  episode(daysAgo(1, '19:02'), async ({ general }) => {
    await general.say('lena', 'Look west, right now', { reactions: { '😮': ['sam', 'kofi'] } });
    await general.say('kofi', 'Oh wow');
    await general.say('ravi', 'Which way is west');
    await general.say('lena', 'The orange way, Ravi', { reactions: { '😂': ['maya', 'theo'] } });
  }),

  episode(minutesAgo(39), async ({ general }) => {
    await general.say('maya', 'Is the pizza place by the lake open in winter?');
    await general.say('ravi', 'Weekends only, from noon');
  }),

  episode(minutesAgo(8), async ({ general }) => {
    await general.say('maya', 'Saturday at the lake, who’s in?', {
      reactions: { '🙌': ['sam', 'theo', 'ines', 'kofi'], '🌊': ['lena', 'ravi'] },
    });
    const offer = await general.say(
      'theo',
      'I can drive. @sam_k do you still have the big cooler?',
    );
    const answer = await general.say('sam', 'I do', { replyToId: offer.id });
    await general.edit('sam', answer, 'I do. It’s even clean this time');
    await general.delete('kofi', await general.say('kofi', 'eggs, oat milk, bin bags'));
    await general.say('ines', 'Forecast looks perfect\nhttps://weather.example/lake', {
      reactions: { '☀️': ['maya', 'theo', 'lena'] },
    });
  }),
];
