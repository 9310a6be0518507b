import { appLink, displayAddress } from './links';

test("a link to the app carries the server's whole address", () => {
  expect(appLink('join', 'https://example.org:8443/a&b', 'CODE')).toBe(
    'porchlight://join?server=https%3A%2F%2Fexample.org%3A8443%2Fa%26b&code=CODE',
  );
});

test('an address is shown with its scheme only if it is not secure', () => {
  expect(displayAddress('https://example.org/chat')).toBe('example.org/chat');
  expect(displayAddress('http://localhost:4000')).toBe('http://localhost:4000');
});
