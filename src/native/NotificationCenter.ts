import notifee, {
  AndroidDefaults,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationAndroid,
} from '@notifee/react-native';
import { TaskQueue, type Cancel } from '@porchlight/contract';
import { Platform } from 'react-native';

export const SERVICE_NOTIFICATION_ID = 'service';
/** iOS takes its buttons from a category. Only knocks have any there, so one is enough. */
const BUTTONS_CATEGORY = 'buttons';

/** Who may keep Android's one service running. The first that holds it words its notification. */
const SERVICE_HOLDERS = ['call', 'connection'] as const;
type ServiceHolder = (typeof SERVICE_HOLDERS)[number];

const SERVICE_TYPES = {
  microphone: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
  mediaPlayback: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
  specialUse: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
};

/** Set on the channel, and on each notification too, because Android 7 has no channels. */
const LOUDNESS = {
  alerting: { importance: AndroidImportance.HIGH, sound: 'default' },
  /** Makes no sound, yet shows on the lock screen, which leaves out anything less important. */
  visible: { importance: AndroidImportance.DEFAULT },
  quiet: { importance: AndroidImportance.LOW },
};

interface NoticeButton {
  id: string;
  title: string;
}

export interface Notice {
  /** Android lists it by this name in the app's notification settings. */
  channel: { id: string; name: string; loudness: keyof typeof LOUDNESS };
  title: string;
  body: string;
  /** On Android they act without opening the app. */
  actions?: NoticeButton[];
}

export interface ServiceNotice extends Notice {
  types: (keyof typeof SERVICE_TYPES)[];
}

export interface NoticePress {
  notificationId: string | undefined;
  /** Null for the notification itself. */
  actionId: string | null;
}

type PressListener = (press: NoticePress) => void | Promise<void>;

/** On Android, notifee reads every text as HTML. */
function asPlainText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** They open the app: for a background action iOS connects no scene, so no JavaScript would start. */
function setIosButtons(buttons: NoticeButton[]): Promise<void> {
  const actions = buttons.map((button) => ({ ...button, foreground: true }));
  return notifee.setNotificationCategories([{ id: BUTTONS_CATEGORY, actions }]);
}

/** The phone's notifications, and Android's foreground service. No other file knows notifee. */
export class NotificationCenter {
  private readonly listeners = new Set<PressListener>();
  private readonly holds = new Map<ServiceHolder, ServiceNotice>();
  /** notifee builds a notification on another thread, so one change could overtake another. */
  private readonly serviceChanges = new TaskQueue();
  private endService: (() => void) | null = null;

  /** Call it as the bundle loads: Android may start the app, with no screen, only to run these. */
  register(): void {
    notifee.registerForegroundService(() => this.runService());
    notifee.onBackgroundEvent((event) => this.receive(event));
    notifee.onForegroundEvent((event) => void this.receive(event));
    if (Platform.OS === 'android') void this.receiveLaunchPress();
  }

  /** Android lets a member block one channel as well as the whole app. */
  async isAllowed(channelId: string): Promise<boolean> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
    return !(await notifee.isChannelBlocked(channelId));
  }

  async requestPermission(): Promise<void> {
    await notifee.requestPermission({ badge: false });
  }

  /** In the background, Android keeps the app awake until the listener's promise settles. */
  onPress(listener: PressListener): Cancel {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Replaces any notification with this id. */
  async show(id: string, notice: Notice, android: NotificationAndroid = {}): Promise<void> {
    const { loudness, ...channel } = notice.channel;
    const vibration = loudness === 'alerting';
    await notifee.createChannel({ ...channel, ...LOUDNESS[loudness], vibration, badge: false });
    if (notice.actions) await setIosButtons(notice.actions);
    await notifee.displayNotification({
      id,
      title: asPlainText(notice.title),
      body: asPlainText(notice.body),
      ios: {
        sound: 'default',
        foregroundPresentationOptions: { badge: false },
        ...(notice.actions && { categoryId: BUTTONS_CATEGORY }),
      },
      android: {
        channelId: channel.id,
        ...LOUDNESS[loudness],
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        actions: (notice.actions ?? []).map((action) => ({
          title: asPlainText(action.title),
          pressAction: { id: action.id },
        })),
        ...android,
      },
    });
  }

  /** Without ids, it removes every notification but the service's. */
  remove(ids?: string[]): Promise<void> {
    return notifee.cancelDisplayedNotifications(ids);
  }

  /** Android only. Starts the service or updates it. Start it, or add a type, in the foreground. */
  holdService(holder: ServiceHolder, notice: ServiceNotice): Promise<void> {
    this.holds.set(holder, notice);
    return this.serviceChanges.run(() => this.updateService());
  }

  /** The service stops once nobody holds it. */
  async releaseService(holder: ServiceHolder): Promise<void> {
    if (this.holds.delete(holder)) await this.serviceChanges.run(() => this.updateService());
  }

  /**
   * The service lasts while this task does, and so do JavaScript's timers in the background.
   * `stopForegroundService` would leave the timers running, and would also take down a start that
   * follows it closely, as on moving to another call.
   */
  private runService(): Promise<void> {
    return new Promise((resolve) => {
      this.endService = resolve;
      // The task begins a moment after the service, which may have been released by then.
      if (this.holds.size === 0) resolve();
    });
  }

  private async updateService(): Promise<void> {
    const notices = SERVICE_HOLDERS.flatMap((holder) => this.holds.get(holder) ?? []);
    const [foremost] = notices;
    if (!foremost) return this.endService?.();
    const types = notices.flatMap((notice) => notice.types);
    await this.show(SERVICE_NOTIFICATION_ID, foremost, {
      asForegroundService: true,
      foregroundServiceTypes: types.map((type) => SERVICE_TYPES[type]),
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      // Or Android 7 would play the default sound. notifee refuses an empty list.
      defaults: [AndroidDefaults.LIGHTS],
      visibility: AndroidVisibility.PUBLIC,
    });
  }

  /** Android may report the tap that starts the app before JavaScript is there to hear it. */
  private async receiveLaunchPress(): Promise<void> {
    const detail = await notifee.getInitialNotification();
    // Reopened from the recent apps, it reports an old tap again, but with no press action.
    if (detail?.pressAction?.id === 'default')
      await this.receive({ type: EventType.PRESS, detail });
  }

  private async receive({ type, detail }: Event): Promise<void> {
    if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
    const press = {
      notificationId: detail.notification?.id,
      actionId: type === EventType.ACTION_PRESS ? (detail.pressAction?.id ?? null) : null,
    };
    for (const listener of [...this.listeners]) await listener(press);
  }
}
