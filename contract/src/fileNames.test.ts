import { cleanFileName } from './fileNames';

test.each(['Plan (2).pdf', '.profile', 'नक्शा.png', 'می‌خواهم.txt', '👨‍👩‍👧.gif'])(
  '%s is kept',
  (name) => {
    expect(cleanFileName(name)).toBe(name);
  },
);

test.each([
  ['folders', '../../notes.txt', 'notes.txt'],
  ['Windows folders', 'C:\\Users\\sam\\notes.txt', 'notes.txt'],
  ['control characters', ' no\0tes\r\n.txt ', 'notes.txt'],
  ['direction overrides', 'photo\u202Egpj.exe', 'photogpj.exe'],
  ['broken characters', 'notes\uD83D.txt', 'notes.txt'],
])('a name loses its %s', (_what, given, cleaned) => {
  expect(cleanFileName(given)).toBe(cleaned);
});

test.each(['', ' ', '..', 'folder/'])('"%s" is given a name', (given) => {
  expect(cleanFileName(given)).toBe('file');
});

test('a long name is cut between characters, and keeps its extension', () => {
  expect(cleanFileName(`${'🌊'.repeat(300)}.pdf`)).toBe(`${'🌊'.repeat(251)}.pdf`);
});
