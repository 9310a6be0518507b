import type { Call } from '../services/Call';
import { useCall } from './useCall';
import { useCloseWhen } from './useCloseWhen';

/** The call that this screen shows. The screen closes when that ends. */
export function useScreenCall(conversationId: string): Call | null {
  const current = useCall();
  const call = current?.conversationId === conversationId ? current : null;
  useCloseWhen(call === null);
  return call;
}
