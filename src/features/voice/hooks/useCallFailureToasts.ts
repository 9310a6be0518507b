import { CALL_CAPACITY } from '@porchlight/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components';
import { useDevice } from '../../../shared/device/Device';
import { useVoice } from '../services/Voice';

/** Says why a call was refused or has ended, once the member is there to read it. */
export function useCallFailureToasts(): void {
  const { t } = useTranslation();
  const { lifecycle } = useDevice();
  const voice = useVoice();
  const toast = useToast();

  useEffect(() => {
    function tell(): void {
      const { failure } = voice.store.getState();
      if (!failure || !lifecycle.isForeground()) return;
      voice.forgetFailure();
      toast.error(t(`voice.ended.${failure}`, { capacity: CALL_CAPACITY }));
    }
    tell();
    const subscriptions = [voice.store.subscribe(tell), lifecycle.onChange(tell)];
    return () => subscriptions.forEach((cancel) => cancel());
  }, [lifecycle, t, toast, voice]);
}
