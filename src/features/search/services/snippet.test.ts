import { searchWordsOf, type Attachment, type Message } from '@porchlight/contract';
import { aMessage } from '../../../../dev/testing/fixtures';
import { aPoll } from '../../../../dev/testing/pollFixtures';
import { snippetOf } from './snippet';

/** The snippet with each hit in brackets. */
function draw(message: Message, query: string) {
  const { stretches } = snippetOf(message, searchWordsOf(query));
  return stretches.map(({ text, isHit }) => (isHit ? `[${text}]` : text)).join('');
}

it.each([
  ['pizza', '[Pizza], more [PIZZA]'],
  ['brulee', 'Crème [brûlée]!'],
  ['creme', 'é [Crème] é'.normalize('NFD')],
  ['strasse', 'Große [Straße] 1'],
  ['bul', 'İİİstan[bul]'],
  ["don't", 'Oh… [don’t]'],
  ['—force', 'a --- b [--force]'],
  ['piz izza', 'a [pizza]'],
  ['火锅', '周末吃[火锅]吧'],
  ['ガイ', 'ﾊﾟ[ｶﾞｲ]ﾄﾞ'],
  ['नमस', '[नमस्]ते'],
  ['👍 👩', 'a[👍🏽]b[👩‍👩‍👧]c'],
  ['.*', 'abc [.*]'],
])('highlights %s as in %s', (query, drawn) => {
  expect(draw(aMessage(drawn.replace(/[[\]]/g, '')), query)).toBe(drawn);
});

it('cuts a long message around the match, between words', () => {
  const message = aMessage(`${'before\n'.repeat(200)}pizza${' after'.repeat(200)}`);

  expect(draw(message, 'pizza')).toMatch(/^…(before ){3}\[pizza\]( after){9}…$/);
});

it('cuts text without spaces between whole characters', () => {
  const message = aMessage(`${'👍🏽'.repeat(200)}火锅${'👍🏽'.repeat(200)}`);

  expect(draw(message, '火锅')).toBe(`…${'👍🏽'.repeat(24)}[火锅]${'👍🏽'.repeat(54)}…`);
});

it('shows the parts of a poll that match', () => {
  const message = aMessage('', { poll: aPoll() });

  expect(draw(message, 'pizza')).toBe('[Pizza] or tacos?');
  expect(draw(message, 'salad pizza')).toBe('[Pizza] or tacos? · [Salad]');
});

it('shows a file’s name when its caption does not match', () => {
  const attachments = [{ fileName: 'lake.jpg' }, { fileName: 'dough.pdf' }] as Attachment[];
  const message = aMessage('Here you go', { attachments });

  expect(draw(message, 'dough')).toBe('[dough].pdf');
  expect(snippetOf(message, ['dough']).source).toBe('file');
});
