import { systemClock } from '@porchlight/contract';
import type { Device } from '../shared/device/Device';
import { SocketPushGateway } from '../shared/services/SocketPushGateway';
import { createCallClient } from './calls/callClient';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createMediaParts } from './media';
import type { NotificationCenter } from './NotificationCenter';
import { createNotifier, createStayConnected } from './notifier';
import { permissions } from './permissions';
import { secureStore } from './secureStore';
import { createStorage } from './storage';

export function createNativeDevice(notificationCenter: NotificationCenter): Device {
  return {
    clock: systemClock,
    allowsPlainHttp: __DEV__,
    secureStore,
    storage: createStorage(),
    connectivity: createConnectivity(),
    lifecycle,
    links,
    clipboard,
    haptics,
    permissions,
    createPushGateway: (client) => new SocketPushGateway(client),
    notifier: createNotifier(notificationCenter),
    stayConnected: createStayConnected(notificationCenter),
    calls: createCallClient(notificationCenter),
    ...createMediaParts(),
    DateTimePicker,
  };
}
