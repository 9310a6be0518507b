import { Platform } from 'react-native';
import type { Notifier, StayConnected } from '../shared/device/notifications';
import { SERVICE_NOTIFICATION_ID, type NotificationCenter } from './NotificationCenter';

const PUSH_CHANNEL_ID = 'pushes';

export function createNotifier(center: NotificationCenter): Notifier {
  return {
    isAllowed: () => center.isAllowed(PUSH_CHANNEL_ID),
    requestPermission: () => center.requestPermission(),
    show: ({ id, channelName, title, body, buttons }) => {
      const channel = { id: PUSH_CHANNEL_ID, name: channelName, loudness: 'alerting' } as const;
      return center.show(id, { channel, title, body, actions: buttons }, { showTimestamp: true });
    },
    remove: (ids) => center.remove(ids),
    removeAll: () => center.remove(),
    onPress: (handler) =>
      center.onPress(async ({ notificationId, actionId }) => {
        if (!notificationId || notificationId === SERVICE_NOTIFICATION_ID) return;
        await handler({ notificationId, buttonId: actionId });
      }),
  };
}

/** Null on iOS, which lets no closed app keep a connection. */
export function createStayConnected(center: NotificationCenter): StayConnected | null {
  if (Platform.OS !== 'android') return null;
  return {
    start: ({ channelName, title, body }) => {
      const channel = { id: 'connection', name: channelName, loudness: 'quiet' } as const;
      return center.holdService('connection', { channel, title, body, types: ['specialUse'] });
    },
    stop: () => center.releaseService('connection'),
  };
}
