import { EncodedPacketSink } from 'mediabunny';
import sharp from 'sharp';
import {
  clip,
  download,
  drawPhoto,
  readRecording,
  requestUpload,
  share,
  upload,
  type TestFile,
} from '../../../../dev/testing/files';
import { serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();

const voiceClip = (name = 'voice.m4a'): TestFile => ({ ...clip(name), type: 'voice' });

async function storedCopyOf(file: TestFile) {
  return download(server.host, (await upload(server.host, file)).storageKey);
}

async function tagNamesOf(data: Buffer) {
  return Object.keys((await readRecording(data).getMetadataTags()).raw ?? {}).join();
}

async function framesOf(data: Buffer) {
  const sink = new EncodedPacketSink((await readRecording(data).getPrimaryVideoTrack())!);
  const frames = [];
  for await (const packet of sink.packets()) frames.push(Buffer.from(packet.data).toString('hex'));
  return frames;
}

describe.each([
  ['android.mp4', 'video/mp4'],
  ['iphone.mov', 'video/quicktime'],
  ['browser.webm', 'video/webm'],
])('%s', (name, mime) => {
  test('is a video', async () => {
    const video = await upload(server.host, clip(name));

    expect(video).toMatchObject({ type: 'video', mime, durationSec: 2, thumbnailKey: null });
  });

  test('loses its location', async () => {
    expect(await tagNamesOf(clip(name).data)).toMatch(/loci|location/i);

    const stored = await storedCopyOf(clip(name));

    expect(await tagNamesOf(stored)).toBe('');
    expect(stored.includes('+48.8577')).toBe(false);
  });

  test('keeps each frame as it was encoded', async () => {
    const stored = await storedCopyOf(clip(name));

    expect(await framesOf(stored)).toEqual(await framesOf(clip(name).data));
  });

  test('keeps its sound', async () => {
    const stored = readRecording(await storedCopyOf(clip(name)));

    expect(await stored.getAudioTracks()).toHaveLength(1);
  });
});

test('a video shot upright keeps its rotation, and is measured as it is shown', async () => {
  const video = await upload(server.host, clip('android.mp4'));

  const stored = readRecording(await download(server.host, video.storageKey));
  expect(await (await stored.getPrimaryVideoTrack())!.getRotation()).toBe(270);
  expect(video).toMatchObject({ width: 64, height: 96 });
});

test("a video's poster becomes its thumbnail", async () => {
  const poster = (await drawPhoto({ width: 1280, height: 720 })).data;

  const { thumbnailKey } = await upload(server.host, { ...clip('iphone.mov'), poster });

  const thumbnail = await sharp(await download(server.host, thumbnailKey)).metadata();
  expect(thumbnail).toMatchObject({ format: 'webp', width: 853, height: 480 });
});

test('a poster that is no picture costs the video only its thumbnail', async () => {
  const poster = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  const video = await upload(server.host, { ...clip('iphone.mov'), poster });

  expect(video).toMatchObject({ type: 'video', thumbnailKey: null });
});

test.each([
  ['voice.m4a', 'audio/mp4'],
  ['voice.webm', 'audio/webm'],
])('%s marked as voice is a voice clip, and is timed', async (name, mime) => {
  const voice = await upload(server.host, voiceClip(name));

  expect(voice).toMatchObject({ type: 'voice', mime, durationSec: 2, waveform: null });
});

test("a voice clip keeps the recorder's waveform and duration, rounded", async () => {
  const recorded = { ...voiceClip(), waveform: [0, 41.6, 100], durationSec: 2.6 };

  expect(await upload(server.host, recorded)).toMatchObject({
    waveform: [0, 42, 100],
    durationSec: 3,
  });
});

test('a voice clip loses its location', async () => {
  expect(await tagNamesOf(await storedCopyOf(voiceClip()))).toBe('');
});

test('a voice clip makes a voice message', async () => {
  expect((await share(server.host, server.general.id, [voiceClip()])).kind).toBe('voice');
});

test('a video marked as voice is still a video', async () => {
  expect((await upload(server.host, voiceClip('android.mp4'))).type).toBe('video');
});

test.each<[string, object]>([
  ['waveform.1', { waveform: [100, 101] }],
  ['waveform', { waveform: 'loud' }],
  ['waveform', { waveform: Array(257).fill(1) }],
  ['durationSec', { durationSec: 'long' }],
  ['durationSec', { durationSec: 2000 }],
])('an impossible %s is refused by name (%#)', async (field, fields) => {
  const response = await requestUpload(server.host, { ...voiceClip(), ...fields }).expect(422);

  expect(response.body.error.field).toBe(field);
});
