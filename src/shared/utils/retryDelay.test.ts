import { retryDelay } from './retryDelay';

test('the wait doubles from 2 seconds and stays at 60', () => {
  const seconds = [1, 2, 3, 4, 5, 6, 7, 5000].map((failures) => retryDelay(failures) / 1000);

  expect(seconds).toEqual([2, 4, 8, 16, 32, 60, 60, 60]);
});
