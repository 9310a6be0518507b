import type { Cancel } from '@porchlight/contract';
import type {
  Clipboard,
  Connectivity,
  Haptics,
  Lifecycle,
} from '../../../src/shared/device/system';

function listen(target: EventTarget, events: string[], listener: () => void): Cancel {
  const controller = new AbortController();
  events.forEach((event) =>
    target.addEventListener(event, listener, { signal: controller.signal }),
  );
  return () => controller.abort();
}

export const connectivity: Connectivity = {
  onChange: (listener) => listen(window, ['online', 'offline'], listener),
};

export const lifecycle: Lifecycle = {
  isForeground: () => !document.hidden,
  onChange: (listener) => listen(document, ['visibilitychange'], () => listener(!document.hidden)),
};

export const clipboard: Clipboard = {
  read: () => navigator.clipboard.readText(),
  write: (text) => void navigator.clipboard.writeText(text),
};

/** A desk has nothing to vibrate. */
export const haptics: Haptics = { light: () => undefined };
