import { openLossyLink, type LossyLink } from '../../dev/testing/calls/lossyLink';
import type { Route } from '../../dev/testing/calls/page/route';
import { callsForEachTest } from './callsForEachTest';

const calls = callsForEachTest();

async function share(route?: Route) {
  const socket = await calls.server.host.connect();
  const sharer = await calls.callerOf(calls.server.host, route);
  await sharer.evaluate((self) => self.share());
  await socket.next('voice.session');
  return sharer;
}

async function watch(route?: Route) {
  const viewer = await calls.join('maya', null, route);
  await viewer.evaluate((self) => self.watch());
  return viewer;
}

test('small text on 1080p is readable over TCP alone', async () => {
  await share({ protocol: 'tcp' });

  await calls.expectReadableScreen(await watch({ protocol: 'tcp' }));
});

test('a viewer gets the picture back after the relay crashes', async () => {
  await share();
  const viewer = await watch();
  await viewer.evaluate((self) => self.untilCounted('watch', 'framesDecoded'));
  await viewer.evaluate((self) => (self.video.srcObject = null));

  calls.killRelay();

  await calls.expectReadableScreen(viewer);
});

describe('with one packet in twenty lost', () => {
  let link: LossyLink;

  beforeEach(async () => {
    link = await openLossyLink(calls.server.config.callPort);
  });
  afterEach(() => link.close());

  test("on a viewer's link, the picture is repaired", async () => {
    await share();
    const viewer = await watch(link.route);

    await calls.expectReadableScreen(viewer);
    const asked = await viewer.evaluate((self) => self.count('watch', 'inbound-rtp', 'nackCount'));
    expect(asked).toBeGreaterThan(0);
  });

  test("on the sharer's link, the picture is repaired", async () => {
    const sharer = await share(link.route);

    await calls.expectReadableScreen(await watch());
    const asked = await sharer.evaluate((self) => self.count('share', 'outbound-rtp', 'nackCount'));
    expect(asked).toBeGreaterThan(0);
  });
});
