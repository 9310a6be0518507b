import { callsForEachTest } from './callsForEachTest';

const calls = callsForEachTest();

test("three friends each hear the other two's tones over UDP, and not their own", async () => {
  const maya = await calls.join('maya', 400, { protocol: 'udp' });
  const theo = await calls.join('theo', 700, { protocol: 'udp' });
  const ines = await calls.join('ines', 1000, { protocol: 'udp' });

  await calls.expectTones(maya, [700, 1000]);
  await calls.expectTones(theo, [400, 1000]);
  await calls.expectTones(ines, [400, 700]);
});

test('someone with TCP alone hears and is heard', async () => {
  const maya = await calls.join('maya', 400);
  const theo = await calls.join('theo', 700, { protocol: 'tcp' });

  await calls.expectTones(theo, [400]);
  await calls.expectTones(maya, [700]);
  expect(await theo.evaluate((self) => self.protocol('voice'))).toBe('tcp');
});

test('a candidate that holds a name instead of an address gets through', async () => {
  const via = { host: 'localhost', port: calls.server.config.callPort };
  await calls.join('maya', 400);

  const theo = await calls.join('theo', null, { via });

  await calls.expectTones(theo, [400]);
});

test('someone who only listened is heard once they add a microphone', async () => {
  const maya = await calls.join('maya', null);
  const theo = await calls.join('theo', null);

  await maya.evaluate((self) => self.addMicrophone(400));

  await calls.expectTones(theo, [400]);
});

test('a fifth speaker is heard in the slot of one who falls silent', async () => {
  const listener = await calls.join('lena', null);
  const first = await calls.join('maya', 400);
  for (const tone of [600, 800, 1000]) await calls.join(`singer${tone}`, tone);
  await calls.expectTones(listener, [400, 600, 800, 1000]);
  await calls.join('theo', 1200);

  await first.evaluate((self) => self.setMuted(true));

  await calls.expectTones(listener, [600, 800, 1000, 1200]);
});

test('signing out silences a phone that goes on sending', async () => {
  const sam = await calls.callerOf(calls.server.host);
  await sam.evaluate((self) => self.join(400));
  const theo = await calls.join('theo', null);
  await calls.expectTones(theo, [400]);

  await calls.server.host.delete('/sessions/current');

  await calls.expectTones(theo, []);
});
