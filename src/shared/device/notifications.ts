import type { Cancel, Push } from '@porchlight/contract';

/** How pushes reach this phone. */
export interface PushGateway {
  /** Starts pushes coming, and gives the token that the server needs. It is the same each time. */
  register: () => Promise<string>;
  onPush: (handler: (push: Push) => void) => Cancel;
  /** Stops them, and forgets the token. */
  unregister: () => Promise<void>;
}

/** All of it is plain text. */
export interface NotificationText {
  /** What the phone's settings call this sort of notification. */
  channelName: string;
  title: string;
  body: string;
}

export interface ShownNotification extends NotificationText {
  id: string;
  /** On Android they act without opening the app. */
  buttons?: { id: string; title: string }[];
}

export interface NotificationPress {
  notificationId: string;
  /** Null for the notification itself. */
  buttonId: string | null;
}

/** The phone's list of notifications. It never puts a badge on the app's icon. */
export interface Notifier {
  isAllowed: () => Promise<boolean>;
  /** Shows the system's prompt if it still may. */
  requestPermission: () => Promise<void>;
  /** Replaces any notification with the same id. */
  show: (notification: ShownNotification) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
  removeAll: () => Promise<void>;
  /** Also hears of the press that started the app. A closed app runs until the handler settles. */
  onPress: (handler: (press: NotificationPress) => Promise<void>) => Cancel;
}

/** Keeps the app running while it is closed, behind a quiet notification that says so. */
export interface StayConnected {
  /** Works only in the foreground. */
  start: (text: NotificationText) => Promise<void>;
  stop: () => Promise<void>;
}
