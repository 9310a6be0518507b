import { aMember, theo } from '../../../../dev/testing/fixtures';
import { matchBuddies } from './matchBuddies';

const ines = aMember('Inés Ortega', { username: 'nessie_9' });

test.each(['ines', ' INÉS ', 'ort in', '@nessie_9', 'tega'])('"%s" finds Inés', (typed) => {
  expect(matchBuddies([ines, theo], typed)).toEqual([ines]);
});

test('an empty field leaves everyone in the list', () => {
  expect(matchBuddies([ines, theo], ' ')).toEqual([ines, theo]);
});
