import type { Device } from '../../src/shared/device/Device';
import { AppProcess } from './appProcess';
import { FakeCallClient } from './FakeCallClient';
import { createManualClock, type ManualClock } from './manualClock';
import { createMemoryMediaParts, type MemoryMediaParts } from './media';
import { MemoryDateTimePicker } from './memoryDateTimePicker';
import {
  createMemoryNotifications,
  type MemoryNotifications,
  type NotificationSystem,
} from './memoryNotifications';
import { MemoryPermissions } from './MemoryPermissions';
import { createMemoryStorage, createPlainSecureStore } from './memoryStorage';

/** A phone in memory, with handles for what its owner and its system would do. */
export interface MemoryDevice extends Omit<Device, keyof MemoryMediaParts>, MemoryMediaParts {
  clock: ManualClock;
  permissions: MemoryPermissions;
  pushGateway: MemoryNotifications['pushGateway'];
  notifier: MemoryNotifications['notifier'];
  stayConnected: MemoryNotifications['stayConnected'];
  calls: FakeCallClient;
  /** What the app copied, oldest first. */
  copiedTexts: string[];
  /** What the app opened in the browser, oldest first. */
  openedUrls: string[];
  /** The messages with links that the app offered to other apps, oldest first. */
  sharedMessages: string[];
  hapticCount: () => number;
  goToBackground: () => void;
  comeToForeground: () => void;
  /** Tells the app that the network changed. It cuts no connection. */
  changeNetwork: () => void;
  /** Opens a link in the running app. */
  openLink: (url: string) => void;
  /** Kills the app, and gives the device for its next run: same storage, keychain and time. */
  restart: (launch?: Pick<MemoryDeviceOptions, 'initialLink'>) => MemoryDevice;
}

export interface MemoryDeviceOptions {
  /** Give several phones and a server one clock to move their time together. */
  clock?: ManualClock;
  allowsPlainHttp?: boolean;
  /** The link that starts the app. */
  initialLink?: string;
  notificationSystem?: NotificationSystem;
}

/** What a restart keeps. */
interface Hardware {
  clock: ManualClock;
  allowsPlainHttp: boolean;
  disk: Map<string, string>;
  keychain: Map<string, string>;
  notificationSystem?: NotificationSystem;
  files: Map<string, Buffer>;
  permissions: MemoryPermissions;
}

export function createMemoryDevice(options: MemoryDeviceOptions = {}): MemoryDevice {
  const { clock = createManualClock(), allowsPlainHttp = true, initialLink } = options;
  return launch(
    {
      clock,
      allowsPlainHttp,
      disk: new Map(),
      keychain: new Map(),
      files: new Map(),
      permissions: new MemoryPermissions(),
      notificationSystem: options.notificationSystem,
    },
    initialLink,
  );
}

function launch(hardware: Hardware, initialLink?: string): MemoryDevice {
  const process = new AppProcess();
  const network = process.signal<void>();
  const foreground = process.signal<boolean>();
  const link = process.signal<string>();
  const notifications = createMemoryNotifications(hardware.notificationSystem);
  const copiedTexts: string[] = [];
  const openedUrls: string[] = [];
  const sharedMessages: string[] = [];
  let hapticCount = 0;
  let isForeground = true;
  foreground.listen((value) => (isForeground = value));

  return {
    clock: clockOf(process, hardware.clock),
    allowsPlainHttp: hardware.allowsPlainHttp,
    secureStore: createPlainSecureStore(createMemoryStorage(hardware.keychain, process)),
    storage: createMemoryStorage(hardware.disk, process),
    connectivity: { onChange: network.listen },
    lifecycle: { isForeground: () => isForeground, onChange: foreground.listen },
    links: {
      initial: () => Promise.resolve(initialLink ?? null),
      onOpen: link.listen,
      openInBrowser: (url) => {
        openedUrls.push(url);
        return Promise.resolve();
      },
      share: (message) => {
        sharedMessages.push(message);
        return Promise.resolve();
      },
    },
    clipboard: {
      read: () => Promise.resolve(copiedTexts.at(-1) ?? ''),
      write: (text) => copiedTexts.push(text),
    },
    haptics: { light: () => (hapticCount += 1) },
    permissions: hardware.permissions,
    ...notifications,
    calls: new FakeCallClient(),
    ...createMemoryMediaParts(hardware.files, process),
    DateTimePicker: MemoryDateTimePicker,

    copiedTexts,
    openedUrls,
    sharedMessages,
    hapticCount: () => hapticCount,
    goToBackground: () => foreground.emit(false),
    comeToForeground: () => foreground.emit(true),
    changeNetwork: network.emit,
    openLink: link.emit,
    restart: (next = {}) => {
      process.kill();
      const { permission } = notifications.notifier;
      const notificationSystem = { ...hardware.notificationSystem, permission };
      return launch({ ...hardware, notificationSystem }, next.initialLink);
    },
  };
}

/** The phone's clock as one process sees it: its timers die with it. */
function clockOf(process: AppProcess, clock: ManualClock): ManualClock {
  return {
    ...clock,
    after: (delay, callback) => clock.after(delay, process.whileAlive(callback)),
    every: (interval, callback) => clock.every(interval, process.whileAlive(callback)),
  };
}
