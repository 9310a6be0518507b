import type { Page } from 'playwright-core';
import { openSharePage, shareIn, signInToShare } from '../../../e2e/relay/sharePage';
import { browserOf, participant, singInto, untilInCall } from '../../../e2e/steps/voice';
import { addCaller, joinVoice, openCallPage } from '../../testing/calls/callers';
import type { Scene } from '../scene';

const SLIDE = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720" font-family="sans-serif">
  <path d="M0 0h1280v720H0z" fill="#f3f4fb"/><path d="M0 0h1280v52H0z" fill="#d6d9e8"/>
  <path d="M56 108h620v540H56z" fill="#8cc4f0"/><circle cx="410" cy="330" r="56" fill="#fff8e6"/>
  <path d="M56 520l196-170 126 126 158-112 140 110v174H56z" fill="#41806a"/>
  <path d="M56 560h620v88H56z" fill="#2f6fa8"/>
  <text x="728" y="170" font-size="60" font-weight="bold" fill="#1c213e">Lake cabin</text>
  <g font-size="34" fill="#424654"><text x="728" y="256">Sleeps eight</text>
  <text x="728" y="316">Two canoes and a sauna</text><text x="728" y="376">Free from 14 to 17 May</text></g>
</svg>`;

async function showSlide(computer: Page): Promise<void> {
  await computer.evaluate(
    async (source) => {
      const slide = Object.assign(new Image(), { src: source });
      await slide.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
      setInterval(() => canvas.getContext('2d')?.drawImage(slide, 0, 0), 200);
      navigator.mediaDevices.getDisplayMedia = () => Promise.resolve(canvas.captureStream());
    },
    `data:image/svg+xml,${encodeURIComponent(SLIDE)}`,
  );
}

export const scene: Scene = async ({ stage, group, capture }) => {
  const { sam, theo, ines } = group.people;
  const phone = await stage.phoneOf(sam);
  const friends = await openCallPage(browserOf(phone), stage.server.url);
  const caller = await addCaller(friends, theo, group.gameNight.id);
  await joinVoice(friends, caller, null);
  const computer = await openSharePage(browserOf(phone), stage.server.url);
  await showSlide(computer);
  await signInToShare(computer, ines.user.username);
  await shareIn(computer, 'Game night');

  await singInto(phone, 0);
  await phone.button('Join voice in Game night').tap();
  await untilInCall(phone);
  await caller.evaluate((self) => self.addMicrophone(400));
  await participant(phone, 'Theo, Speaking').waitFor();
  await phone.text('Waiting for the picture…').waitFor({ state: 'hidden' });
  await capture(phone, 'voice');
  await Promise.all([friends.close(), computer.close()]);
};
