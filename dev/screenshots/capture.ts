import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { Phone } from '../../e2e/harness/Phone';

const PICTURES = path.join(__dirname, '../../docs/pictures');
const ROUND_CORNERS = 'html, body { background: none !important; clip-path: inset(0 round 44px) }';
/** Some screens never come to rest, as a speaker's ring keeps pulsing. */
const MOST_LOOKS = 10;

export async function capture(phone: Phone, name: string): Promise<void> {
  await mkdir(PICTURES, { recursive: true });
  const file = path.join(PICTURES, `${name}.png`);
  await sharp(await pictureAtRest(phone))
    .png({ compressionLevel: 9 })
    .toFile(file);
  console.log(path.relative('.', file));
}

/** Looks until two pictures match, so that no sheet is caught sliding in. */
async function pictureAtRest({ page }: Phone): Promise<Buffer> {
  let previous: Buffer = Buffer.alloc(0);
  for (let looks = 0; looks < MOST_LOOKS; looks += 1) {
    const picture = await page.screenshot({ omitBackground: true, style: ROUND_CORNERS });
    if (picture.equals(previous)) break;
    previous = picture;
  }
  return previous;
}
