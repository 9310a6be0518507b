import { formatInviteCode, INVITE_GONE_MESSAGE } from '@porchlight/contract';
import Mustache from 'mustache';
import { serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest({
  variables: {
    PUBLIC_URL: 'https://example.org/chat',
    SERVER_NAME: 'Tom & <Jerry>',
    APP_DOWNLOAD_URL: 'https://example.org/app',
  },
});
let code: string;
let page: string;

beforeEach(async () => {
  ({ code } = await server.invite());
  page = (await server.stranger.get(`/join/${code}`)).text;
});

const linkTo = (address: string) => `href="${Mustache.escape(address)}"`;

test('the page opens the app at this server and code', () => {
  expect(page).toContain(
    linkTo(`porchlight://join?server=https%3A%2F%2Fexample.org%2Fchat&code=${code}`),
  );
});

test('the page shows the code and the address, for typing', () => {
  expect(page).toContain(`>${formatInviteCode(code)}<`);
  expect(page).toContain(`>${Mustache.escape('example.org/chat')}<`);
});

test('the page says where to get the app', () => {
  expect(page).toContain(linkTo('https://example.org/app'));
});

test("the server's name stays text", () => {
  expect(page).toContain('Join Tom &amp; &lt;Jerry&gt;');
  expect(page).not.toContain('<Jerry>');
});

test("the page looks for its style sheet under the server's path", () => {
  expect(page).toContain(`href="${Mustache.escape('/chat')}/static/page.css"`);
});

test('the style sheet needs no token', async () => {
  const { status, type } = await server.stranger.get('/static/page.css');

  expect([status, type]).toEqual([200, 'text/css']);
});

test('punctuation stuck to the end of the link leads to the same page', async () => {
  expect((await server.stranger.get(`/join/${code}).`)).text).toBe(page);
});

test('an invite that no longer works gets a page that says so', async () => {
  const { status, type, text } = await server.stranger.get('/join/AAAABBBBCCCC');

  expect([status, type]).toEqual([410, 'text/html']);
  expect(text).toContain(INVITE_GONE_MESSAGE);
});
