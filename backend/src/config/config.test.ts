import { resolve } from 'node:path';
import { readConfig } from './config';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/porchlight',
  PUBLIC_URL: 'https://chat.example.org',
};

const configWith = (variables: Record<string, string>) => readConfig({ ...REQUIRED, ...variables });

test('two variables are enough', () => {
  expect(readConfig(REQUIRED)).toEqual({
    databaseUrl: 'postgres://localhost/porchlight',
    publicUrl: 'https://chat.example.org',
    port: 4000,
    bindAddress: '127.0.0.1',
    dataDirectory: resolve('data'),
    serverName: 'Porchlight',
    appDownloadUrl: null,
    callDomain: 'chat.example.org',
    callPort: 4001,
    trustProxy: 'loopback',
    writesPerMinute: 600,
  });
});

test('each missing variable gets a sentence', () => {
  expect(() => readConfig({})).toThrow(/^DATABASE_URL must .*\.\nPUBLIC_URL must .*\.$/);
});

test('an empty variable counts as unset', () => {
  expect(configWith({ PORT: '', APP_DOWNLOAD_URL: ' ' })).toEqual(readConfig(REQUIRED));
});

test("DATABASE_URL may name PostgreSQL's socket in place of a host", () => {
  const DATABASE_URL = 'postgres://sam@/porchlight?host=/var/run/postgresql';

  expect(configWith({ DATABASE_URL }).databaseUrl).toBe(DATABASE_URL);
});

test.each([
  [' HTTPS://Chat.Example.org:443/\r', 'https://chat.example.org', 'chat.example.org'],
  ['https://example.org:8443/chat/', 'https://example.org:8443/chat', 'example.org'],
  ['http://[::1]:4000', 'http://[::1]:4000', '::1'],
])('PUBLIC_URL %j is %s, with calls at %s', (PUBLIC_URL, publicUrl, callDomain) => {
  expect(configWith({ PUBLIC_URL })).toMatchObject({ publicUrl, callDomain });
});

test.each([
  ['false', false],
  ['2', 2],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('TRUST_PROXY "%s" reaches Express as %j', (TRUST_PROXY, setting) => {
  expect(configWith({ TRUST_PROXY }).trustProxy).toBe(setting);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/porchlight'],
  ['DATABASE_URL', 'postgres://sam:one/two@localhost/porchlight'],
  ['PUBLIC_URL', 'chat.example.org'],
  ['PUBLIC_URL', 'https://example.org/?room=1'],
  ['PUBLIC_URL', 'https://https://chat.example.org'],
  ['PORT', '70000'],
  ['BIND_ADDRESS', '0.0.0.0:4000'],
  ['APP_DOWNLOAD_URL', 'javascript:alert(1)'],
  ['CALL_DOMAIN', 'https://example.org'],
  ['CALL_PORT', 'udp'],
  ['TRUST_PROXY', 'yes'],
  ['WRITES_PER_MINUTE', '0'],
])('%s "%s" is refused in one sentence that names it', (name, text) => {
  expect(() => configWith({ [name]: text })).toThrow(new RegExp(`^${name} must .*\\.$`));
});

test('the port that calls need is refused as PORT', () => {
  expect(() => configWith({ PORT: '4001' })).toThrow('PORT must differ from CALL_PORT');
});
