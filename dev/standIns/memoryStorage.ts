import type { SecureStore, Storage } from '../../src/shared/device/storage';
import type { AppProcess } from './appProcess';

/** Storage on a map that outlives the process. A killed process's writes are lost. */
export function createMemoryStorage(values: Map<string, string>, process: AppProcess): Storage {
  function change(action: () => unknown): Promise<void> {
    process.whileAlive(action)();
    return Promise.resolve();
  }

  return {
    read: (key) => Promise.resolve(values.get(key) ?? null),
    keys: () => Promise.resolve([...values.keys()]),
    write: (key, value) => change(() => values.set(key, value)),
    remove: (key) => change(() => values.delete(key)),
    clear: () => change(() => values.clear()),
  };
}

/** A keychain that keeps its one secret in a storage of its own, unencrypted. */
export function createPlainSecureStore(storage: Storage): SecureStore {
  return {
    read: () => storage.read('secret'),
    write: (secret) => storage.write('secret', secret),
    clear: () => storage.clear(),
  };
}
