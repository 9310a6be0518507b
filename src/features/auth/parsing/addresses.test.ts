import { toBaseUrl } from './addresses';
import { readAddress } from './links';

describe('a release build', () => {
  it.each([
    ['chat.elm.example', 'https://chat.elm.example'],
    [' HTTPS://Chat.Elm.Example/ ', 'https://chat.elm.example'],
    ['<chat.elm.example>.', 'https://chat.elm.example'],
    ['\u200Echat.elm\u200B.example', 'https://chat.elm.example'],
    ['chat.elm.example:443', 'https://chat.elm.example'],
    ['chat.elm.example:8443', 'https://chat.elm.example:8443'],
    ['elm.example/Our/Chat//?from=maya#top', 'https://elm.example/Our/Chat'],
    ['Join us: https://elm.example/chat/join/K7QM4XRD9HTW!', 'https://elm.example/chat'],
    ['http://chat.elm.example', 'https://chat.elm.example'],
    ['localhost:4000', 'https://localhost:4000'],
  ])('takes %j to mean %s', (typed, baseUrl) => {
    expect(toBaseUrl(readAddress(typed)!, false)).toBe(baseUrl);
  });
});

describe('a development build', () => {
  it.each([
    ['localhost:4000', 'http://localhost:4000'],
    ['10.0.2.2:4000', 'http://10.0.2.2:4000'],
    ['[::1]:4000', 'http://[::1]:4000'],
    ['Laptop.local:4000', 'http://laptop.local:4000'],
    ['HTTP://chat.elm.example', 'http://chat.elm.example'],
    ['https://localhost:4000', 'https://localhost:4000'],
    ['chat.elm.example', 'https://chat.elm.example'],
    ['localhost.example', 'https://localhost.example'],
  ])('takes %j to mean %s', (typed, baseUrl) => {
    expect(toBaseUrl(readAddress(typed)!, true)).toBe(baseUrl);
  });
});

it.each([
  '',
  'Elm Street',
  'https://',
  'ftp://elm.example',
  'https:/elm.example',
  'https//elm.example',
  'elm.example:port',
  'maya@elm.example',
  'elm.example other.example',
])('%j is not an address', (typed) => {
  expect(readAddress(typed)).toBeNull();
});
