import { readFile } from 'node:fs/promises';
import { download, drawPhoto, readRecording, share } from '../dev/testing/files';
import { expectGone, expectShown, stageForEachJourney } from './harness';
import {
  attachPhoto,
  expectPictureIn,
  holdMicrophone,
  playVoiceMessage,
  swipeToNext,
} from './steps/media';
import { send } from './steps/messages';
import { goBack, openConversation, tab } from './steps/navigation';

const stage = stageForEachJourney();

async function samInGeneral() {
  const phone = await stage.phoneOf(stage.server.host);
  await openConversation(phone, 'General');
  return phone;
}

async function aPhoto(name: string) {
  return { ...(await drawPhoto({ width: 3000, height: 1500 })), name };
}

async function attachmentsOnServer() {
  const { messages } = await stage.server.host.page(stage.server.general.id);
  return messages.flatMap(({ attachments }) => attachments);
}

test('acceptance check 9: a photo and a voice message appear in Media, each under its filter', async () => {
  const phone = await samInGeneral();
  await attachPhoto(phone, await aPhoto('lake.jpg'));
  await phone.button('Send').tap();
  await holdMicrophone(phone, 2);
  await phone.page.mouse.up();
  await expectShown(phone.button('Play voice message'));
  await expectGone(phone.button('Cancel upload'));

  await goBack(phone);
  await tab(phone, 'Media').tap();
  const photo = phone.button('Photo, lake.jpg, You');
  const voice = phone.button(/^Voice message, 0:\d\d, You$/);
  await expectPictureIn(photo);
  await expectShown(voice);

  await phone.button('Photos').tap();
  await expectGone(voice);
  await expectShown(photo);

  await phone.button('Voice').tap();
  await expectGone(photo);
  await voice.tap();
  await playVoiceMessage(phone);

  const clip = (await attachmentsOnServer())[1]!;
  const recording = readRecording(await download(stage.server.host, clip.storageKey));
  expect(await recording.computeDuration()).toBeGreaterThan(1);
  expect(new Set(clip.waveform).size).toBeGreaterThan(1);
});

test('a photo sent offline outlives the app being killed, and arrives once', async () => {
  const phone = await samInGeneral();
  await phone.setAirplaneMode(true);
  await attachPhoto(phone, await aPhoto('湖.jpg'));
  await send(phone, 'No signal up here');
  await expectShown(phone.text('Pending'));

  await phone.launch();
  await openConversation(phone, 'General');
  await expectPictureIn(phone.button('Photo, 湖.jpg'));
  expect(await attachmentsOnServer()).toEqual([]);

  await phone.setAirplaneMode(false);
  await expectGone(phone.button('Cancel upload'));
  expect(await attachmentsOnServer()).toMatchObject([
    { type: 'photo', fileName: '湖.jpg', width: 2048, height: 1024 },
  ]);
});

test('Media and its thumbnails stay readable after a restart offline', async () => {
  const { host, general } = stage.server;
  await share(host, general.id, [await aPhoto('lake.jpg')]);
  const phone = await stage.phoneOf(host);
  await tab(phone, 'Media').tap();
  await expectPictureIn(phone.button('Photo, lake.jpg, You'));

  await phone.setAirplaneMode(true);
  await phone.launch();
  await tab(phone, 'Media').tap();
  await phone.button('Photos').tap();

  await expectPictureIn(phone.button('Photo, lake.jpg, You'));
});

test('a long press saves a file under its own name, byte for byte', async () => {
  const file = { name: 'Списък #1.txt', data: Buffer.from('tent, stove') };
  await share(stage.server.host, stage.server.general.id, [file]);
  const phone = await samInGeneral();

  await phone.longPress(phone.text(file.name), phone.button('Save'));
  const saving = phone.page.waitForEvent('download');
  await phone.button('Save').tap();

  const saved = await saving;
  expect(saved.suggestedFilename()).toBe(file.name);
  expect(await readFile(await saved.path())).toEqual(file.data);
});

test('a swipe in the viewer reaches the next photo after a newer one was deleted', async () => {
  const { host, general } = stage.server;
  await share(host, general.id, [await aPhoto('lake.jpg'), await aPhoto('ridge.jpg')]);
  const newest = await share(host, general.id, [await aPhoto('oops.jpg')]);
  const phone = await stage.phoneOf(host);
  await tab(phone, 'Media').tap();
  await phone.button('Photo, lake.jpg, You').tap();
  await expectPictureIn(phone.labelled('Photo, lake.jpg'));
  await host.delete(`/messages/${newest.id}`);
  await phone.page.getByLabel('Photo, oops.jpg, You').waitFor({ state: 'detached' });

  await swipeToNext(phone);

  await expectShown(phone.labelled('Photo, ridge.jpg'));
});
