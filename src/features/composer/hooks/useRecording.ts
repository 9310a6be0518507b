import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDevice } from '../../../shared/device/Device';
import { useIsForeground } from '../../../shared/hooks/useIsForeground';
import { useMedia } from '../../media';
import { useIsInCall } from '../../voice';
import { useDrafts } from '../services/Drafts';
import { ClipRecorder, type Ending, type Outcome, type Take } from '../services/ClipRecorder';
import type { Notify } from './useNotice';

export interface Recording {
  /** Null while nothing is being recorded. */
  take: Take | null;
  start: (options: { isHandsFree: boolean }) => void;
  end: (ending: Ending) => void;
}

/** A finished recording joins the draft, and is sent at once only if the member let go of it. */
export function useRecording(conversationId: string, notify: Notify, send: () => void): Recording {
  const { t } = useTranslation();
  const device = useDevice();
  const drafts = useDrafts();
  const { clips } = useMedia();
  const [recorder] = useState(() => new ClipRecorder(device));
  const { take } = useStore(recorder.store);

  const isInCall = useIsInCall();
  const isFocused = useIsFocused();
  const mayRecord = useIsForeground() && isFocused && !isInCall;
  useEffect(
    () => (mayRecord ? () => recorder.end('interrupted') : undefined),
    [mayRecord, recorder],
  );

  function onOutcome({ kind, clip }: Outcome): void {
    if (clip) drafts.addFiles(conversationId, [clip]);
    if (kind === 'released') return send();
    if (kind === 'denied') return notify({ kind, permission: 'microphone' });
    const text = t(`recorder.notices.${kind}`);
    notify(kind === 'failed' ? { kind: 'problem', text } : { kind: 'hint', text, isBrief: !clip });
  }

  function start({ isHandsFree }: { isHandsFree: boolean }): void {
    if (isInCall) {
      return notify({ kind: 'hint', text: t('recorder.notices.inCall'), isBrief: true });
    }
    notify(undefined);
    device.haptics.light();
    void clips.silence();
    recorder.start(isHandsFree, onOutcome);
  }

  return { take, start, end: (ending) => recorder.end(ending) };
}
