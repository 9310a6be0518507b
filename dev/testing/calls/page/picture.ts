const WIDTH = 1920;
const HEIGHT = 1080;
const FRAMES_PER_SECOND = 10;
const LINE_HEIGHT = 18;
const SCROLL_STEP = 4;
/** The left of the screen stands still, so that any frame can be compared with it. */
const STILL_WIDTH = 1280;
const INK_THRESHOLD = 128;
const READABLE = 0.9;

const SENTENCE = 'The lake cabin sleeps 8 and costs 1,460 for the week; quiz Jovan by six. ';

function createCanvas(): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser made no canvas.');
  return context;
}

function paintText(): CanvasRenderingContext2D {
  const context = createCanvas();
  context.fillStyle = 'white';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = 'black';
  context.font = '12px sans-serif';
  for (let line = 1; line * LINE_HEIGHT <= HEIGHT; line += 1) {
    context.fillText(`${line}. ${SENTENCE.repeat(5).slice(line)}`, 8, line * LINE_HEIGHT - 4);
  }
  return context;
}

/** A 1080p screen full of 12-pixel text, a third of which keeps scrolling. */
export function createScreenTrack(): MediaStreamTrack {
  const text = paintText().canvas;
  const screen = paintText();
  let scroll = 0;
  setInterval(() => {
    scroll = (scroll + SCROLL_STEP) % HEIGHT;
    screen.drawImage(text, STILL_WIDTH, -scroll);
    screen.drawImage(text, STILL_WIDTH, HEIGHT - scroll);
  }, 1000 / FRAMES_PER_SECOND);

  const [track] = screen.canvas.captureStream().getVideoTracks();
  if (!track) throw new Error('The browser made no video track.');
  track.contentHint = 'text';
  return track;
}

let expected: Uint8ClampedArray | null = null;

/** The share of the still text's ink that a video shows in the right pixels: 1 is a perfect copy. */
function textLikenessOf(video: HTMLVideoElement): number {
  const shown = createCanvas();
  shown.drawImage(video, 0, 0, WIDTH, HEIGHT);
  expected ??= paintText().getImageData(0, 0, STILL_WIDTH, HEIGHT).data;
  const actual = shown.getImageData(0, 0, STILL_WIDTH, HEIGHT).data;

  let inBoth = 0;
  let inEither = 0;
  for (let green = 1; green < expected.length; green += 4) {
    const isExpected = Number(expected[green]) < INK_THRESHOLD;
    const isShown = Number(actual[green]) < INK_THRESHOLD;
    if (isExpected && isShown) inBoth += 1;
    if (isExpected || isShown) inEither += 1;
  }
  return inBoth / inEither;
}

/** Whether a video shows that screen at full size, with its small text intact. */
export function showsKnownScreen(video: HTMLVideoElement): boolean {
  const isFullSize = video.videoWidth === WIDTH && video.videoHeight === HEIGHT;
  return isFullSize && textLikenessOf(video) > READABLE;
}
