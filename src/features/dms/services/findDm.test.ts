import { aDm, general, maya, sam, theo } from '../../../../dev/testing/fixtures';
import { findDm } from './findDm';

const ofTwo = aDm([sam, maya]);
const ofThree = aDm([sam, maya, theo]);

test('it finds the DM of exactly these people, in any order', () => {
  expect(findDm([general, ofThree, ofTwo], [maya.id, sam.id])).toBe(ofTwo);
});

test('a DM of only some of these people is not theirs', () => {
  expect(findDm([general, ofTwo], [sam.id, maya.id, theo.id])).toBeUndefined();
});

test('a larger DM that shrank to these people is not theirs', () => {
  const shrunken = aDm([sam, maya], { formerMemberIds: [theo.id] });
  expect(findDm([shrunken], [sam.id, maya.id])).toBeUndefined();
});
