import type { Device } from '../../src/shared/device/Device';

const NEVER = new Promise<void>(() => undefined);

/** Comes between one run of the app and its storage and keychain, to fill up or to stop. */
export class FaultyDisk {
  /** While it is full, writing to storage fails and removing still works. */
  isFull = false;
  private changesLeft = Infinity;

  constructor({ secureStore, storage }: Pick<Device, 'secureStore' | 'storage'>) {
    const { remove, write } = storage;
    const { write: writeSecret } = secureStore;
    storage.write = (key, value) =>
      this.isFull
        ? Promise.reject(new Error('The disk is full.'))
        : this.change(() => write(key, value));
    storage.remove = (key) => this.change(() => remove(key));
    secureStore.write = (secret) => this.change(() => writeSecret(secret));
  }

  /** Later changes neither happen nor return, which is how a kill looks from inside the app. */
  stopAfter(changes: number): void {
    this.changesLeft = changes;
  }

  private change(carryOut: () => Promise<void>): Promise<void> {
    this.changesLeft -= 1;
    return this.changesLeft < 0 ? NEVER : carryOut();
  }
}
