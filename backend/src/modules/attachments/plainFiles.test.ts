import sharp from 'sharp';
import { clip, download, drawPhoto, upload } from '../../../../dev/testing/files';
import { serverForEachTest } from '../../../../dev/testing/server';

const server = serverForEachTest();

const HTML = '<!doctype html><script>alert(1)</script>';
const SVG = '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

function blankPng(width: number, height: number) {
  return sharp(Buffer.alloc(width * height), { raw: { width, height, channels: 1 } })
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}

async function headersFor(fileName: string, text = 'Bring towels') {
  const { storageKey } = await upload(server.host, {
    data: Buffer.from(text),
    name: 'x',
    fileName,
  });
  return (await server.host.get(`/attachments/${storageKey}`).expect(200)).headers;
}

test.each<[string, () => Buffer | Promise<Buffer>]>([
  ['an empty file', () => Buffer.alloc(0)],
  ['HTML', () => Buffer.from(HTML)],
  ['SVG', () => Buffer.from(SVG)],
  ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  [
    'a photo cut short',
    async () => (await drawPhoto({ width: 800, height: 600 })).data.subarray(0, -900),
  ],
  ['a picture of 64 megapixels', () => blankPng(8000, 8000)],
  ['a picture 100,000 px wide', () => blankPng(100_000, 1)],
  ['a video cut short', () => clip('android.mp4').data.subarray(0, -2000)],
  ['a video with no index', () => clip('iphone.mov').data.subarray(0, 2000)],
  ['a video in an old codec', () => clip('old-codec.mp4').data],
  ['sound that is not marked as voice', () => clip('voice.m4a').data],
])('%s is kept as a file, byte for byte', async (_what, make) => {
  const data = await make();

  const file = await upload(server.host, { data, name: 'holiday.jpg' });

  expect(file).toMatchObject({ type: 'file', bytes: data.length, thumbnailKey: null, width: null });
  expect((await download(server.host, file.storageKey)).equals(data)).toBe(true);
});

test('a document marked as voice is a file of its own kind', async () => {
  const document = { data: Buffer.from('%PDF-1.7\n'), name: 'clip.m4a', type: 'voice' } as const;

  expect(await upload(server.host, { ...document, waveform: [5] })).toMatchObject({
    type: 'file',
    mime: 'application/pdf',
    waveform: null,
  });
});

test.each([
  ['page.html', HTML],
  ['logo.svg', SVG],
])('%s is sent as a download that no browser runs', async (fileName, text) => {
  expect(await headersFor(fileName, text)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': `attachment; filename=${fileName}`,
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});

test.each(['旅行の計画.pdf', 'خطة.txt', '50% "off" 🎉.txt'])(
  'the name %s is kept',
  async (name) => {
    expect((await upload(server.host, { data: Buffer.from('x'), name })).fileName).toBe(name);
  },
);

test("the fileName field wins over the part's garbled name", async () => {
  const file = { data: Buffer.from('x'), name: 'caf%C3%A9.txt', fileName: 'café.txt' };

  expect((await upload(server.host, file)).fileName).toBe('café.txt');
});

test('a download carries a name in any script', async () => {
  const headers = await headersFor('план.txt');

  expect(headers['content-disposition']).toContain(
    `filename*=UTF-8''${encodeURIComponent('план')}.txt`,
  );
});

test('a name cannot add a header or a parameter', async () => {
  const headers = await headersFor('a";b=c\r\nX-Extra: 1');

  expect(headers['content-disposition']).toBe('attachment; filename="a\\";b=cX-Extra: 1"');
});
