import { aMessage } from '../../../../dev/testing/fixtures';
import { createRowKeeper } from './rowKeeper';
import { toRows } from './rows';

const messages = [aMessage('One'), aMessage('Two')];

it('gives the same list when the messages are only copies', () => {
  const keep = createRowKeeper();
  const before = keep(toRows(messages));
  expect(keep(toRows(messages.map((message) => ({ ...message, reactions: [] }))))).toBe(before);
});

it('gives new objects only where something changed', () => {
  const keep = createRowKeeper();
  const before = keep(toRows(messages));
  const after = keep(toRows([...messages, aMessage('Three')]));
  expect(after.map((row) => before.includes(row))).toEqual([true, false, false]);
});
