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

test("the page finds its style sheet under the server's path", async () => {
  expect(page).toContain(linkTo('/chat').replace(/"$/, '/static/page.css"'));
  await server.stranger.get('/static/page.css').expect(200).expect('Content-Type', /css/);
});

test('an invite that no longer works gets a page that says so', async () => {
  const { status, type, text } = await server.stranger.get('/join/AAAABBBBCCCC');

  expect([status, type]).toEqual([410, 'text/html']);
  expect(text).toContain(INVITE_GONE_MESSAGE);
});
