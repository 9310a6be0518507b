import { readFileSync } from 'node:fs';
import { MINUTE } from '@porchlight/contract';
import { drawPhoto, requestUpload } from '../dev/testing/files';
import { makeHost } from '../dev/testing/server/hosting';
import { stageForEachJourney } from './harness';
import { watchTraffic } from './harness/watchTraffic';
import { VISITS } from './steps/everyScreen';

// One journey here is as long as several others.
jest.setTimeout(6 * MINUTE);

const stage = stageForEachJourney();

/** Maya, a second host, has an avatar and has posted a link. One room is archived. */
async function setScene() {
  const { host, general, config } = stage.server;
  const maya = await stage.server.join('maya');
  await makeHost(stage.server, maya);
  await requestUpload(maya, await drawPhoto(), '/account/avatar').expect(200);
  // Under this name the server counts as another site, so a preview of the link would be caught.
  await maya.send(general.id, `The menu: http://localhost:${config.port}/menu.png`);
  const trips = await host.createRoom('Trips');
  await host.patch(`/conversations/${trips.id}`, { archived: true }).expect(200);
  return maya;
}

test('the journey leaves out no route', () => {
  const source = readFileSync(require.resolve('../src/shared/navigation/routes'), 'utf8');
  const routes = source.match(/(?<=^ {2})[A-Z]\w*(?=\??:)/gm)!;

  expect(Object.keys(VISITS).sort()).toEqual(routes.sort());
});

test('on every screen, the app talks to its own server alone', async () => {
  const { server } = stage;
  const maya = await setScene();
  const phone = await stage.newPhone();
  const traffic = await watchTraffic(phone, process.env.PREVIEW_URL!);

  for (const visit of Object.values(VISITS)) await visit({ phone, server, maya });

  const { host, hostname } = new URL(server.url);
  expect(traffic).toEqual({
    requests: new Set([host]),
    sockets: new Set([host]),
    iceServers: new Set(),
    callPeers: new Set([`${hostname}:${server.config.callPort}`]),
  });
});

test('the watch would notice another site', async () => {
  const phone = await stage.newPhone();
  const traffic = await watchTraffic(phone, process.env.PREVIEW_URL!);
  const elsewhere = `localhost:${stage.server.config.port}`;
  await phone.launch();

  await phone.page.evaluate(
    (url) => fetch(url).then(() => undefined),
    `http://${elsewhere}/health`,
  );

  expect(traffic.requests).toEqual(new Set([elsewhere]));
});
