import { SECOND } from '@porchlight/contract';
import { createSound } from 'react-native-nitro-sound';
import type { Player } from '../../shared/device/sound';
import { fullPathOf } from './paths';

const SECONDS_BETWEEN_REPORTS = 0.1;

export function createPlayer(): Player {
  const sound = createSound();
  return {
    play: async (path, { onProgress, onEnd }) => {
      sound.setSubscriptionDuration(SECONDS_BETWEEN_REPORTS);
      sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition / SECOND));
      sound.addPlaybackEndListener(() => onEnd());
      await sound.startPlayer(fullPathOf(path));
    },
    pause: async () => {
      await sound.pausePlayer();
    },
    resume: async () => {
      await sound.resumePlayer();
    },
    seek: async (seconds) => {
      await sound.seekToPlayer(seconds * SECOND);
    },
    stop: async () => {
      await sound.stopPlayer();
    },
  };
}
