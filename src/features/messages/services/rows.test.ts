import type { Message } from '@porchlight/contract';
import { aMessage, theo } from '../../../../dev/testing/fixtures';
import { toRows } from './rows';

const at = (localTime: string, fields?: Partial<Message>) =>
  aMessage('Hi', { createdAt: new Date(`2027-01-${localTime}`).toISOString(), ...fields });

const runStarts = (...messages: Message[]) => toRows(messages).map((row) => row.startsRun);
const dayStarts = (...messages: Message[]) => toRows(messages).map((row) => row.startsDay);

describe('a run', () => {
  it('holds one sender’s messages until another writes', () => {
    const rows = toRows([at('07T09:00'), at('07T09:01'), at('07T09:02', { senderId: theo.id })]);
    expect(rows).toMatchObject([
      { startsRun: true, endsRun: false },
      { startsRun: false, endsRun: true },
      { startsRun: true, endsRun: true },
    ]);
  });

  it('ends at a pause of over five minutes', () => {
    expect(runStarts(at('07T09:00'), at('07T09:05'), at('07T09:11'))).toEqual([true, false, true]);
  });

  it('does not take in its sender’s system message', () => {
    expect(runStarts(at('07T09:00', { kind: 'system' }), at('07T09:01'))).toEqual([true, true]);
  });

  it('ends at midnight', () => {
    expect(runStarts(at('06T23:59'), at('07T00:00'))).toEqual([true, true]);
  });
});

describe('a day', () => {
  it('starts at the phone’s midnight', () => {
    expect(dayStarts(at('06T12:00'), at('06T23:59'), at('07T00:00'))).toEqual([true, false, true]);
  });

  it('does not start again around an unsent message from yesterday', () => {
    expect(dayStarts(at('07T09:00'), at('06T08:00'), at('07T09:30'))).toEqual([true, false, false]);
  });
});

it('changes no drawn row when an older page arrives', () => {
  const all = [at('07T09:00'), at('07T09:01'), at('07T09:02'), at('07T09:03')];
  const rowsOf = (messages: Message[], hasOlder: boolean) =>
    toRows(messages, { messages, hasOlder, hasNewer: false });
  expect(rowsOf(all.slice(1), true)).toEqual(rowsOf(all, false).slice(2));
});
