import type { MediaParts } from '../../../../src/shared/device/media';
import { files } from './files';
import { pickers } from './pickers';
import { createPlayer } from './player';
import { createRecorder } from './recorder';
import { sharing } from './sharing';
import * as views from './views';

export function createMediaParts(): MediaParts {
  return { files, pickers, sharing, recorder: createRecorder(), player: createPlayer(), ...views };
}
