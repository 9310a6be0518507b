import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToast } from '../../../shared/components';
import { RequestError, describeError } from '../../../shared/services';
import type { ShownAttachment } from '../../outbox';
import { useIsInCall } from '../../voice';
import type { Playback } from '../services/ClipPlayer';
import { useMedia } from '../services/Media';

/** A voice message or a video, as its controls see it. */
export interface Transport {
  status: Playback['status'];
  seconds: number;
  toggle: () => void;
  seek: (seconds: number) => void;
}

export function useClip(clip: ShownAttachment): Transport {
  const { t } = useTranslation();
  const { clips } = useMedia();
  const toast = useToast();
  const isInCall = useIsInCall();
  const playback = useStore(clips.store, ({ current }) =>
    current?.clip.id === clip.id ? current : null,
  );
  const { status, seconds } = playback ?? { status: 'paused', seconds: 0 };

  function report(error: unknown): void {
    toast.error(error instanceof RequestError ? describeError(error, t) : t('media.unplayable'));
  }

  function play(from?: number): void {
    if (isInCall) toast.show(t('media.inCall.voice'));
    else clips.play(clip, from).catch(report);
  }

  const toggle = (): void => (status === 'paused' ? play() : void clips.pause().catch(report));
  return { status, seconds, toggle, seek: play };
}
