import type { Cancel } from '@porchlight/contract';

/** The phone's network. It only hints at when to try again: offline means our server is silent. */
export interface Connectivity {
  /** Called when the phone gains, loses or switches its network. */
  onChange: (listener: () => void) => Cancel;
}

export interface Lifecycle {
  isForeground: () => boolean;
  onChange: (listener: (isForeground: boolean) => void) => Cancel;
}

export interface Links {
  /** The link that started the app, if one did. */
  initial: () => Promise<string | null>;
  onOpen: (listener: (url: string) => void) => Cancel;
  openInBrowser: (url: string) => Promise<void>;
  /** Offers a message with a link in it to other apps. Backing out is no error. */
  share: (message: string) => Promise<void>;
}

export interface Clipboard {
  read: () => Promise<string>;
  write: (text: string) => void;
}

export interface Haptics {
  light: () => void;
}
