import { hostsOf, withCandidates, withoutCandidates } from './candidates';

const SDP = [
  'm=audio 4001 UDP/TLS/RTP/SAVPF 111',
  'a=mid:up',
  'a=candidate:1 1 UDP 2114977791 192.168.1.20 4001 typ host',
  'a=end-of-candidates',
  'm=audio 4001 UDP/TLS/RTP/SAVPF 111',
  'a=mid:slot0',
  '',
].join('\r\n');

test("an offer names the public address, UDP before TCP, and not the machine's own", () => {
  const lines = withCandidates(SDP, ['203.0.113.7'], 4001).split('\r\n');

  expect(lines.filter((line) => line.includes('candidate'))).toEqual([
    'a=candidate:u0 1 udp 2130706431 203.0.113.7 4001 typ host',
    'a=candidate:t0 1 tcp 1526726655 203.0.113.7 4001 typ host tcptype passive',
  ]);
});

test('an answer loses its candidates and nothing else', () => {
  const otherLines = SDP.split('\r\n').filter((line) => !line.includes('candidate'));

  expect(withoutCandidates(SDP).split('\r\n')).toEqual(otherLines);
});

test('a name is offered as its addresses, and then as itself', async () => {
  const lookUp = async () => [{ address: '203.0.113.7' }, { address: '2001:db8::7' }];

  expect(await hostsOf('chat.example.org', lookUp)).toEqual([
    '203.0.113.7',
    '2001:db8::7',
    'chat.example.org',
  ]);
});

test('a name that the server cannot look up is left to the client', async () => {
  const lookUp = () => Promise.reject(new Error('ENOTFOUND'));

  expect(await hostsOf('chat.example.org', lookUp)).toEqual(['chat.example.org']);
});

test('an address is offered once', async () => {
  expect(await hostsOf('203.0.113.7', async (address) => [{ address }])).toEqual(['203.0.113.7']);
});
