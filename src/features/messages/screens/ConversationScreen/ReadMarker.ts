import { SECOND } from '@porchlight/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDevice } from '../../../../shared/device/Device';
import { useIsForeground } from '../../../../shared/hooks/useIsForeground';
import { Throttle } from '../../../../shared/utils/Throttle';
import { useNewestUnread } from '../../../conversations';
import { useOutbox } from '../../../outbox';

export const READ_MARKER_INTERVAL = 3 * SECOND;

/**
 * Marks the conversation read for as long as the member is looking at it. As a hook, it would
 * render the whole screen again with each message.
 */
export function ReadMarker({ conversationId }: { conversationId: string }): null {
  const { clock } = useDevice();
  const outbox = useOutbox();
  const [throttle] = useState(() => new Throttle(clock, READ_MARKER_INTERVAL));
  const isFocused = useIsFocused();
  const isLooking = useIsForeground() && isFocused;
  const { id: messageId, createdAt: readAt } = useNewestUnread(conversationId) ?? {};

  useEffect(() => {
    if (!isLooking || !messageId || !readAt) return;
    throttle.run(() => {
      // If the phone cannot save this, the name stays bold and the next visit tries again.
      outbox.add({ kind: 'read', conversationId, messageId, readAt }).catch(() => undefined);
    });
  }, [conversationId, isLooking, messageId, outbox, readAt, throttle]);

  // What was seen just before leaving must not show as new on Home.
  useEffect(() => (isLooking ? () => throttle.flush() : undefined), [isLooking, throttle]);
  return null;
}
