import { serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest({
  variables: { PUBLIC_URL: 'https://127.0.0.1/friends', SERVER_NAME: '<Elm & Oak>' },
});

test('the share page opens without a token, and names the group as text', async () => {
  const { status, text } = await server.stranger.get('/share');

  expect(status).toBe(200);
  expect(text).toContain('Sign in to &lt;Elm &amp; Oak&gt;');
});

test("everything that the page loads lies under the server's path", async () => {
  const { text } = await server.stranger.get('/share');

  expect(text.replaceAll('&#x2F;', '/').match(/(?<=(?:src|href)=")[^"]+/g)).toEqual([
    '/friends/static/logo.svg',
    '/friends/static/page.css',
    '/friends/static/logo.svg',
    '/friends/static/share.css',
    '/friends/static/share.js',
  ]);
});
