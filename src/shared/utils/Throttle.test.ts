import { createManualClock } from '../../../dev/standIns/manualClock';
import { Throttle } from './Throttle';

function runThree() {
  const clock = createManualClock();
  const throttle = new Throttle(clock, 1000);
  const ran: number[] = [];
  for (const number of [1, 2, 3]) throttle.run(() => ran.push(number));
  return { clock, throttle, ran };
}

it('runs only the first task at once', () => {
  expect(runThree().ran).toEqual([1]);
});

it('runs the latest of those that waited when the interval ends', () => {
  const { clock, ran } = runThree();
  clock.advance(1000);
  expect(ran).toEqual([1, 3]);
});

it('runs a task at once again after a quiet interval', () => {
  const { clock, throttle, ran } = runThree();
  clock.advance(2000);
  throttle.run(() => ran.push(4));
  expect(ran).toEqual([1, 3, 4]);
});

it('runs the waiting task when it is flushed', () => {
  const { throttle, ran } = runThree();
  throttle.flush();
  expect(ran).toEqual([1, 3]);
});
