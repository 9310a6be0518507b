import { voice } from '../../../src/core/i18n/en/voice';
import type { CallNotice } from '../../../src/shared/device/calls';

export function aCallNotice(fields: Partial<CallNotice> = {}): CallNotice {
  return {
    title: 'General',
    status: voice.inVoice,
    hasMicrophone: true,
    isMuted: false,
    labels: voice.controls,
    ...fields,
  };
}
