import { aFile, aPhoto } from '../../../../dev/testing/mediaFixtures';
import { nameOnPhone } from './nameOnPhone';

describe('a download’s name', () => {
  it('is the name that it was sent under', () => {
    expect(nameOnPhone(aPhoto('湖 #1.JPEG'))).toBe('湖 #1.JPEG');
  });

  it('gains the extension of a picture’s real format', () => {
    expect(nameOnPhone(aPhoto('IMG_1.heic'))).toBe('IMG_1.heic.jpg');
  });

  it('cannot lead out of its folder', () => {
    expect(nameOnPhone(aFile('../../notes.txt'))).toBe('notes.txt');
  });

  it('is shortened to what a phone can store', () => {
    expect(nameOnPhone(aFile(`${'湖'.repeat(200)}.pdf`))).toBe(`${'湖'.repeat(56)}.pdf`);
  });
});
