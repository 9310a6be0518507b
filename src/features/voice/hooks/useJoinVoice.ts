import { CALL_CAPACITY } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirm, useSheets, useToast } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useClient } from '../../../shared/services';
import { useConversationTitle } from '../../conversations';
import { useVoice } from '../services/Voice';
import { useCall } from './useCall';

/** The one way into a call. It ends in Voice Room, also for a member who is in that call already. */
export function useJoinVoice(conversationId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { userId } = useClient();
  const voice = useVoice();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const sheets = useSheets();
  const toast = useToast();
  const currentId = useCall()?.conversationId ?? null;
  const currentTitle = useConversationTitle(currentId);
  const title = useConversationTitle(conversationId) || t('voice.title');

  async function confirmSwitch(): Promise<boolean> {
    const present = voice.live.sessionIn(conversationId)?.participantIds ?? [];
    // The server would refuse too, but only after the member had left the call that they are in.
    if (present.length >= CALL_CAPACITY && !present.includes(userId)) {
      toast.error(t('voice.ended.full', { capacity: CALL_CAPACITY }));
      return false;
    }
    return confirm({
      title: t('voice.switching.title'),
      body: t('voice.switching.body', { from: currentTitle, to: title }),
      confirmLabel: t('voice.switching.confirm'),
    });
  }

  return async () => {
    const isSwitching = currentId !== null && currentId !== conversationId;
    if (isSwitching && !(await confirmSwitch())) return;
    await sheets.close();
    Keyboard.dismiss();
    voice.join(conversationId, title);
    navigation.navigate('VoiceRoom', { conversationId }, { pop: true });
  };
}
