import type { Player } from '../../../../src/shared/device/sound';
import { readFile } from './files';

export function createPlayer(): Player {
  const audio = new Audio();
  const pause = (): Promise<void> => Promise.resolve(audio.pause());
  return {
    play: async (path, { onProgress, onEnd }) => {
      URL.revokeObjectURL(audio.src);
      audio.src = URL.createObjectURL(await readFile(path));
      audio.ontimeupdate = () => onProgress(audio.currentTime);
      audio.onended = onEnd;
      await audio.play();
    },
    pause,
    resume: () => audio.play(),
    seek: (seconds) => {
      audio.currentTime = seconds;
      return Promise.resolve();
    },
    stop: pause,
  };
}
