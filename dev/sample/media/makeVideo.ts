// Remakes the sample video, a slow zoom into a landscape: npx tsx dev/sample/media/makeVideo.ts
import { execFileSync } from 'node:child_process';
import { drawStill, VIDEO_PATH } from './video';

const ZOOM =
  "scale=3200:-1,zoompan=z='1+on/500':x='(iw-iw/zoom)/2':y='(ih-ih/zoom)/2':d=200:s=640x440";
const ENCODING = '-c:v libx264 -crf 28 -pix_fmt yuv420p -movflags +faststart'.split(' ');

void drawStill().then((input) =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', '-', '-vf', ZOOM, ...ENCODING, VIDEO_PATH], {
    input,
  }),
);
