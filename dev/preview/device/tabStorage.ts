import type { Storage } from '../../../src/shared/device/storage';

/** Session storage belongs to one tab and survives a reload, so each tab is a phone of its own. */
export function createTabStorage(prefix: string): Storage {
  function keys(): string[] {
    return Object.keys(sessionStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  function remove(key: string): void {
    sessionStorage.removeItem(prefix + key);
  }

  return {
    read: (key) => promised(() => sessionStorage.getItem(prefix + key)),
    write: (key, value) => promised(() => sessionStorage.setItem(prefix + key, value)),
    remove: (key) => promised(() => remove(key)),
    keys: () => promised(keys),
    clear: () => promised(() => keys().forEach(remove)),
  };
}

/** A full storage throws in a browser, and rejects on a phone. */
function promised<Result>(action: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(action()));
}
