import { appLink } from '@porchlight/contract';
import { readResetLink } from './resetLinks';

const code = '0123456789abcdef0123456789abcdef01234567';
const address = 'https://example.org/chat';

it.each([
  `${address}/reset/${code}`,
  appLink('reset', address, code),
  `Send this link to @maya and to nobody else:\n\n  ${address}/reset/${code}\n`,
  `Here you go (${address}/reset/${code}).`,
  `${address}/reset/${code}bye`,
])('finds the link in %j', (text) => {
  expect(readResetLink(text)).toEqual({ kind: 'reset', address, code });
});

it.each([code, `${address}/reset/${code.slice(1)}`, `${address}/join/${code}`])(
  'finds none in %j',
  (text) => {
    expect(readResetLink(text)).toBeNull();
  },
);
