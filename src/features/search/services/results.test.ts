import { aMessage, changed, deleted, sam } from '../../../../dev/testing/fixtures';
import { withChanges, withPage } from './results';

const oldest = aMessage('pizza 1');
const older = aMessage('pizza 2');
const newer = aMessage('pizza 3');
const results = withPage([], { q: 'PIZZA' }, { messages: [newer, older], hasMore: true });

it('shows an edit that still matches, in its place', () => {
  const edited = changed(older, { body: 'more pizza' });

  expect(withChanges(results, [edited]).messages).toEqual([newer, edited]);
});

it('drops a message that was edited not to match', () => {
  expect(withChanges(results, [changed(newer, { body: 'tacos' })]).messages).toEqual([older]);
});

it('keeps nothing of a deleted message but where the next page starts', () => {
  const mended = withChanges(results, [deleted(older)]);

  expect(JSON.stringify(mended)).not.toContain(older.body);
  expect(mended.edge?.id).toBe(older.id);
});

it('puts a new match first', () => {
  const newest = aMessage('pizza 4');

  expect(withChanges(results, [newest]).messages).toEqual([newest, newer, older]);
});

it('leaves a match beyond the loaded pages for its own page', () => {
  expect(withChanges(results, [oldest])).toBe(results);
});

it('ignores an older copy', () => {
  expect(withChanges(results, [{ ...newer, version: 0, body: 'tacos' }])).toBe(results);
});

it.each([{ senderId: sam.id }, { conversationId: 'elsewhere' }, { hasAttachment: true }])(
  'takes in no message that a filter rules out (case %#)',
  (filter) => {
    const none = withPage([], { q: 'pizza', ...filter }, { messages: [], hasMore: false });

    expect(withChanges(none, [newer]).messages).toEqual([]);
  },
);
