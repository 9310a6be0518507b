import type { Clock } from '@porchlight/contract';
import type { Client } from '../services/client';
import { createServiceContext } from '../utils/createServiceContext';
import type { CallClient } from './calls';
import type { DateTimePicker } from './dateTimePicker';
import type { MediaParts } from './media';
import type { Notifier, PushGateway, StayConnected } from './notifications';
import type { Permissions } from './permissions';
import type { SecureStore, Storage } from './storage';
import type { Clipboard, Connectivity, Haptics, Lifecycle, Links } from './system';

/** Everything that only a phone does. An entry point builds one and hands it to the app. */
export interface Device extends MediaParts {
  clock: Clock;
  /** False in release builds, which speak HTTPS only. */
  allowsPlainHttp: boolean;
  secureStore: SecureStore;
  storage: Storage;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  links: Links;
  clipboard: Clipboard;
  haptics: Haptics;
  permissions: Permissions;
  createPushGateway: (client: Client) => PushGateway;
  notifier: Notifier;
  /** Null on a phone that cannot. */
  stayConnected: StayConnected | null;
  calls: CallClient;
  DateTimePicker: DateTimePicker;
}

export const [DeviceProvider, useDevice] = createServiceContext<Device>('The device');
