import { systemClock } from '@porchlight/contract';
import type { Device } from '../../../src/shared/device/Device';
import { createPlainSecureStore } from '../../standIns/memoryStorage';
import { callClient } from './callClient';
import { DateTimePicker } from './DateTimePicker';
import { createLinks } from './links';
import { createMediaParts } from './media';
import { createBrowserNotifications } from './notifications';
import { permissions } from './permissions';
import { clipboard, connectivity, haptics, lifecycle } from './system';
import { createTabStorage } from './tabStorage';

/** A browser tab in the role of a phone. */
export function createBrowserDevice(): Device {
  return {
    clock: systemClock,
    allowsPlainHttp: true,
    secureStore: createPlainSecureStore(createTabStorage('keychain:')),
    storage: createTabStorage('storage:'),
    connectivity,
    lifecycle,
    links: createLinks(),
    clipboard,
    haptics,
    permissions,
    ...createBrowserNotifications(),
    calls: callClient,
    ...createMediaParts(),
    DateTimePicker,
  };
}
