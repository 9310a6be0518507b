import { stat } from '@dr.pogodin/react-native-fs';
import { SECOND } from '@porchlight/contract';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import { v4 as createId } from 'uuid';
import { NO_DETAILS } from '../../shared/device/files';
import type { Recorder } from '../../shared/device/sound';
import { files } from './files';
import { fullPathOf, makeFoldersFor } from './paths';

/** Both platforms default to AAC in MP4. Five minutes of this take 2.4 MB. */
const SPEECH: AudioSet = { AudioQuality: 'medium', AudioEncodingBitRate: 64_000 };
const CLIP = { type: 'voice', fileName: 'Voice message.m4a', mime: 'audio/mp4' } as const;
const SECONDS_BETWEEN_READINGS = 0.1;

export function createRecorder(): Recorder {
  const sound = createSound();
  let clip = { id: '', path: '' };

  return {
    start: async (onReading) => {
      const id = createId();
      clip = { id, path: `outgoing/${id}.m4a` };
      await makeFoldersFor(clip.path);
      sound.setSubscriptionDuration(SECONDS_BETWEEN_READINGS);
      sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) =>
        onReading({ seconds: currentPosition / SECOND, decibels: currentMetering }),
      );
      await sound.startRecorder(fullPathOf(clip.path), SPEECH, true);
    },

    stop: async () => {
      sound.removeRecordBackListener();
      try {
        await sound.stopRecorder();
      } catch (error) {
        // Android refuses to finish an empty recording, and only a second stop ends its timer.
        await sound.stopRecorder();
        await files.remove(clip.path);
        throw error;
      }
      const { size: bytes } = await stat(fullPathOf(clip.path));
      return { ...NO_DETAILS, ...CLIP, ...clip, bytes };
    },
  };
}
