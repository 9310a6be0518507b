import { inGridRows } from './gridRows';

it.each([
  [1, [1]],
  [2, [2]],
  [3, [1, 2]],
  [4, [2, 2]],
  [5, [2, 3]],
  [10, [2, 2, 3, 3]],
])('lays out %i pictures in rows of %j', (count, lengths) => {
  expect(inGridRows(Array(count).fill('photo')).map((row) => row.length)).toEqual(lengths);
});
