import type { TFunction } from 'i18next';
import { isListenOnly, type CallState } from './callState';

/** The member's own part in a call, in a word or two. */
export function describeStatus(state: CallState, t: TFunction): string {
  const { status, isMuted } = state;
  if (status === 'connecting' || status === 'reconnecting') return t(`voice.status.${status}`);
  if (isListenOnly(state)) return t('voice.status.listening');
  return t(isMuted ? 'voice.status.muted' : 'voice.inVoice');
}

export function describeWhoIsIn(friendNames: string[], includesMe: boolean, t: TFunction): string {
  const names = includesMe ? [t('voice.you'), ...friendNames] : friendNames;
  const [first, second] = names;
  if (first === undefined) return t('voice.who.nobody');
  if (second === undefined)
    return includesMe ? t('voice.who.onlyYou') : t('voice.who.one', { first });
  if (names.length === 2) return t('voice.who.two', { first, second });
  return t('voice.who.many', { first, others: names.length - 1 });
}
