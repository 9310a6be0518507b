import type { Device } from '../../src/shared/device/Device';
import type { NotificationText, StayConnected } from '../../src/shared/device/notifications';
import { FakePushGateway } from './FakePushGateway';
import { MemoryNotifier, type NotificationPermission } from './MemoryNotifier';

/** By default it is an iPhone that allows notifications, to which the app has nothing to offer. */
export interface NotificationSystem {
  permission?: NotificationPermission;
  canStayConnected?: boolean;
}

export class MemoryStayConnected implements StayConnected {
  /** Its notification, while it runs. */
  running: NotificationText | null = null;

  start(text: NotificationText): Promise<void> {
    this.running = text;
    return Promise.resolve();
  }

  stop(): Promise<void> {
    this.running = null;
    return Promise.resolve();
  }
}

export interface MemoryNotifications extends Pick<Device, 'createPushGateway'> {
  pushGateway: FakePushGateway;
  notifier: MemoryNotifier;
  stayConnected: MemoryStayConnected | null;
}

export function createMemoryNotifications(system: NotificationSystem = {}): MemoryNotifications {
  const pushGateway = new FakePushGateway();
  return {
    pushGateway,
    createPushGateway: () => pushGateway,
    notifier: new MemoryNotifier(system.permission),
    stayConnected: system.canStayConnected ? new MemoryStayConnected() : null,
  };
}
