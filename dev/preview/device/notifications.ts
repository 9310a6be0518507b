import type { Device } from '../../../src/shared/device/Device';
import type { ShownNotification } from '../../../src/shared/device/notifications';
import { SocketPushGateway } from '../../../src/shared/services/SocketPushGateway';
import { MemoryStayConnected, type NotificationSystem } from '../../standIns/memoryNotifications';
import { MemoryNotifier } from '../../standIns/MemoryNotifier';

declare global {
  interface Window {
    /** A journey sets this before the app starts, in place of the browser's own permission. */
    notificationSystem?: NotificationSystem;
    /** Journeys read and press notifications here. */
    notifier: MemoryNotifier;
  }
}

const PERMISSIONS = { granted: 'allowed', default: 'unasked', denied: 'blocked' } as const;

/** Shows each notification on the desktop as well. A page's notifications cannot have buttons. */
class DesktopNotifier extends MemoryNotifier {
  private readonly onDesktop = new Map<string, Notification>();

  override isAllowed(): Promise<boolean> {
    this.permission = PERMISSIONS[Notification.permission];
    return super.isAllowed();
  }

  override async requestPermission(): Promise<void> {
    await Notification.requestPermission();
  }

  override show(notification: ShownNotification): Promise<void> {
    const { id, title, body } = notification;
    const shown = new Notification(title, { body, tag: id });
    shown.onclick = () => {
      window.focus();
      void this.press(id);
    };
    this.onDesktop.set(id, shown);
    return super.show(notification);
  }

  override remove(ids: string[]): Promise<void> {
    for (const id of ids) this.onDesktop.get(id)?.close();
    return super.remove(ids);
  }
}

type NotificationParts = Pick<Device, 'createPushGateway' | 'notifier' | 'stayConnected'>;

/** Pushes are real. A tab plays an Android phone, and stays connected for as long as it is open. */
export function createBrowserNotifications(): NotificationParts {
  const system = window.notificationSystem;
  const usesDesktop = !system && 'Notification' in window;
  window.notifier = usesDesktop ? new DesktopNotifier() : new MemoryNotifier(system?.permission);
  return {
    createPushGateway: (client) => new SocketPushGateway(client),
    notifier: window.notifier,
    stayConnected: !system || system.canStayConnected ? new MemoryStayConnected() : null,
  };
}
