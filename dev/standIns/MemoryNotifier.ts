import type { Cancel } from '@porchlight/contract';
import type {
  NotificationPress,
  Notifier,
  ShownNotification,
} from '../../src/shared/device/notifications';

export type NotificationPermission = 'allowed' | 'unasked' | 'blocked';

type PressHandler = (press: NotificationPress) => Promise<void>;

/** A phone's list of notifications, whose owner says yes when asked for permission. */
export class MemoryNotifier implements Notifier {
  /** Oldest first. */
  shown: ShownNotification[] = [];
  private readonly handlers = new Set<PressHandler>();

  constructor(public permission: NotificationPermission = 'allowed') {}

  isAllowed(): Promise<boolean> {
    return Promise.resolve(this.permission === 'allowed');
  }

  requestPermission(): Promise<void> {
    if (this.permission === 'unasked') this.permission = 'allowed';
    return Promise.resolve();
  }

  show(notification: ShownNotification): Promise<void> {
    const others = this.shown.filter(({ id }) => id !== notification.id);
    if (this.permission === 'allowed') this.shown = [...others, notification];
    return Promise.resolve();
  }

  remove(ids: string[]): Promise<void> {
    this.shown = this.shown.filter(({ id }) => !ids.includes(id));
    return Promise.resolve();
  }

  removeAll(): Promise<void> {
    return this.remove(this.shown.map(({ id }) => id));
  }

  onPress(handler: PressHandler): Cancel {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  /** Presses a notification or its button, and resolves when the app has finished with that. */
  async press(notificationId: string, buttonId: string | null = null): Promise<void> {
    await this.remove([notificationId]);
    for (const handler of this.handlers) await handler({ notificationId, buttonId });
  }
}
