import { FAKE_PASSWORD } from '../../../../dev/standIns/server/FakeAccounts';
import { startPhone } from '../../../../dev/testing/app/TestPhone';
import { createSession } from './accounts';
import { findServer, isSecurityFailure } from './findServer';

async function startServer() {
  return (await startPhone({ signedInAs: null })).server;
}

it('says that there is no server when nothing answers', async () => {
  const server = await startServer();
  await server.halt();
  await expect(findServer(server.info.baseUrl, true)).rejects.toMatchObject({
    problem: 'noServer',
  });
});

it.each([200, 404])('says that a web page with status %i is not Porchlight', async (status) => {
  const server = await startServer();
  server.answerWithPage('get', '/server', status);
  await expect(findServer(server.info.baseUrl, true)).rejects.toMatchObject({
    problem: 'notPorchlight',
  });
});

it('does not blame the address for a proxy’s 502', async () => {
  const server = await startServer();
  server.answerWithPage('get', '/server', 502);
  await expect(findServer(server.info.baseUrl, true)).rejects.toMatchObject({ status: 502 });
});

it.each(['http://', ''])(
  'a release build sends nothing to a plain server typed with the scheme %j',
  async (scheme) => {
    const server = await startServer();
    const address = server.info.baseUrl.replace('http://', scheme);
    await expect(findServer(address, false)).rejects.toMatchObject({ problem: 'notSecure' });
    expect(server.requests).toEqual([]);
  },
);

it('keeps a session at the address that answered, whatever the server says of itself', async () => {
  const server = await startServer();
  const { baseUrl, realtimeUrl } = server.info;
  Object.assign(server.info, { baseUrl: `${baseUrl}/other`, realtimeUrl: `${realtimeUrl}/other` });

  const found = await findServer(baseUrl, true);
  const signedIn = await createSession(found, { username: 'maya', password: FAKE_PASSWORD });

  expect(signedIn.server).toMatchObject({ baseUrl, realtimeUrl });
});

it.each([
  [
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    true,
  ],
  ['Hostname secure.example not verified', true],
  ['Unable to parse TLS packet header', true],
  ['The certificate for this server is invalid.', true],
  ['Unable to resolve host "secure.example": No address associated with hostname', false],
  ['Could not connect to the server.', false],
])('whether %j is about security: %s', (sentence, expected) => {
  expect(isSecurityFailure(sentence, 'https://secure.example')).toBe(expected);
});
