import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsInCall } from '../../voice';
import { useMedia } from '../services/Media';

/** For a screen that plays clips. They end when the member leaves it, or joins a call. */
export function useSilenceOnLeaving(): void {
  const { clips } = useMedia();
  const isInCall = useIsInCall();
  const mayPlay = useIsFocused() && !isInCall;
  useEffect(() => {
    if (!mayPlay) return undefined;
    return () => void clips.silence();
  }, [clips, mayPlay]);
}
