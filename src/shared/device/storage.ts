/** The platform keystore. It holds one secret: the session. */
export interface SecureStore {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  clear: () => Promise<void>;
}

/** Text by key, kept across restarts. Writes are carried out in the order of their calls. */
export interface Storage {
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys: () => Promise<string[]>;
  clear: () => Promise<void>;
}
