import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../shared/device/storage';

export function createStorage(): Storage {
  const database = createAsyncStorage('porchlight');
  let previous: Promise<unknown> = Promise.resolve();

  // AsyncStorage runs each call in a coroutine of its own, so a later one can overtake an earlier.
  function inTurn<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = previous.then(operation, operation);
    previous = result;
    return result;
  }

  return {
    read: (key) => inTurn(() => database.getItem(key)),
    write: (key, value) => inTurn(() => database.setItem(key, value)),
    remove: (key) => inTurn(() => database.removeItem(key)),
    keys: () => inTurn(() => database.getAllKeys()),
    clear: () => inTurn(() => database.clear()),
  };
}
