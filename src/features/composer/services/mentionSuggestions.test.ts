import { aDm, aMember, general, maya, sam, theo } from '../../../../dev/testing/fixtures';
import { completeMention, mentionAt, suggestMembers } from './mentionSuggestions';

/** The caret stands at the bar. */
const mentionIn = (text: string) => mentionAt(text.replace('|', ''), text.indexOf('|'));

it.each([
  ['@|', ''],
  ['Hi @Ma|', 'ma'],
  ['(@th|eo) and @maya', 'th'],
])('sees a mention being typed in "%s"', (text, typed) => {
  expect(mentionIn(text)?.username).toBe(typed);
});

it.each(['sam@ex|', '@maya |', '|@maya', 'example.org/@sa|'])('sees none in "%s"', (text) => {
  expect(mentionIn(text)).toBeUndefined();
});

it('completes a mention in the middle of a text', () => {
  expect(completeMention('Ask @mx first', mentionIn('Ask @m|x first')!, 'maya')).toEqual({
    text: 'Ask @maya first',
    caret: 'Ask @maya '.length,
  });
});

it('suggests by any word of a name, without its accents', () => {
  const ines = aMember('Inés Álvarez', { username: 'nessie' });
  expect(suggestMembers([maya, ines], general, 'alv')).toEqual([ines]);
});

it('suggests nobody who was removed', () => {
  expect(suggestMembers([{ ...maya, removed: true }, theo], general, '')).toEqual([theo]);
});

it('suggests only the people in a DM', () => {
  expect(suggestMembers([maya, theo], aDm([sam, theo]), '')).toEqual([theo]);
});
