import { TaskQueue } from '@porchlight/contract';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../shared/device/storage';

export function createStorage(): Storage {
  const database = createAsyncStorage('porchlight');
  // AsyncStorage runs each call in a coroutine of its own, so a later one can overtake an earlier.
  const queue = new TaskQueue();

  return {
    read: (key) => queue.run(() => database.getItem(key)),
    write: (key, value) => queue.run(() => database.setItem(key, value)),
    remove: (key) => queue.run(() => database.removeItem(key)),
    keys: () => queue.run(() => database.getAllKeys()),
    clear: () => queue.run(() => database.clear()),
  };
}
