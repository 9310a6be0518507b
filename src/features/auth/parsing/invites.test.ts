import { appLink } from '@porchlight/contract';
import { readInvite } from './invites';

const code = 'K7QM4XRD9HTW';
const address = 'https://chat.elm.example';
const link = `${address}/join/${code}`;

describe('a link is found', () => {
  it.each([
    ['on its own', link],
    ['as the app’s own link', appLink('join', address, code)],
    [
      'as the app’s own link in capitals',
      appLink('join', address, code).replace('porchlight://join', 'PORCHLIGHT://JOIN'),
    ],
    ['as the app’s own link in a sentence', `Tap (${appLink('join', address, code)}).`],
    ['in a message', `Come and join us!\n${link}\nSee you there`],
    [
      'among other links',
      `Get it at https://apps.example/porchlight, then ${link} or www.elm.example`,
    ],
    [
      'after another site’s join link',
      `Call: https://meet.example/join/100200300400 Chat: ${link}`,
    ],
    ['before a full stop', `${link}.`],
    ['before other punctuation', `${link}?!…`],
    ['before an emoji', `${link}🎉`],
    ['before a dash and more words', `${link}—see you`],
    ['before a hyphen and more words', `${link}-see you`],
    ['straight after a word', `Invite:${link}`],
    ['in Chinese, which has no spaces', `请加入${link}谢谢。`],
    ['in smart quotes', `“${link}”`],
    ['in angle brackets', `<${link}>`],
    ['in Markdown', `[Join us](${link})`],
    ['in a messenger’s italics', `_${link}_`],
    ['in capitals', link.toUpperCase()],
    ['in lower case', link.toLowerCase()],
    ['with dashes in its code', `${address}/join/K7QM-4XRD-9HTW`],
    ['with a final slash and a tracker', `${link}/?utm_source=chat#top`],
    ['with invisible characters', `\u202A${address}/\u200Bjoin/K7QM\u00AD4XRD9HTW\u202C\uFEFF`],
  ])('%s', (_, text) => {
    expect(readInvite(text)).toEqual({ found: 'link', address, code });
  });

  it.each([
    'chat.elm.example',
    'localhost:4000',
    'https://elm.example:8443/Our/Chat',
    'https://elm.example/join',
    'http://[::1]:4000',
    'https://münchen.example',
  ])('for a server at %s', (server) => {
    expect(readInvite(`Here: ${server}/join/${code}`)).toEqual({
      found: 'link',
      address: server,
      code,
    });
  });
});

describe('a code', () => {
  it.each([
    code,
    'k7qm-4xrd-9htw',
    ' k7qm 4xrd 9htw ',
    'K7QM–4XRD—9HTW',
    'K7Q M4X RD9 HTW',
    '“K7QM-4XRD-9HTW”.',
    'Ｋ７ＱＭ４ＸＲＤ９ＨＴＷ',
  ])('is read from %s', (text) => {
    expect(readInvite(text)).toEqual({ found: 'code', code, address: null });
  });

  it.each([
    'Your code is K7QM-4XRD-9HTW and the server is chat.elm.example.',
    'chat.elm.example k7qm 4xrd 9htw',
    'Invite code\nK7QM-4XRD-9HTW\nServer address\nchat.elm.example',
    'that went fast! here K7QM 4XRD 9HTW on chat.elm.example',
    'Get it from https://apps.example/porchlight first. Then k7qm4xrd9htw at chat.elm.example',
  ])('comes with its address from %j', (text) => {
    expect(readInvite(text)).toEqual({ found: 'code', code, address: 'chat.elm.example' });
  });

  it('is all that is kept of a link whose server is no web address', () => {
    const text = appLink('join', 'ftp://chat.elm.example', code);
    expect(readInvite(text)).toEqual({ found: 'code', code, address: null });
  });

  it('does not take an email address for the server', () => {
    expect(readInvite(`${code} from maya@mail.example`)).toMatchObject({ address: null });
  });
});

it.each([
  [' \u200B ', 'noInvite'],
  ['wow, that went fast today', 'notAnInvite'],
  [address, 'notAnInvite'],
  ['K7QM-4XRD', 'notAnInvite'],
  [`https://chat.elm.example@other.example/join/${code}`, 'notAnInvite'],
  [`${address}/join/K7QM4X…`, 'brokenLink'],
  [appLink('join', address, ''), 'brokenLink'],
  [appLink('join', address, '../../server'), 'brokenLink'],
  ['K7QM-4XRD-9HT0', 'lookAlike'],
])('%j has the problem %s', (text, problem) => {
  expect(readInvite(text)).toEqual({ found: 'nothing', problem });
});
