import { createMemoryDevice } from './memoryDevice';

describe('restarting the memory device', () => {
  it('keeps the storage and the keychain', async () => {
    const before = createMemoryDevice();
    await before.storage.write('draft', 'hello');
    await before.secureStore.write('token');

    const after = before.restart();

    expect(await after.storage.read('draft')).toBe('hello');
    expect(await after.secureStore.read()).toBe('token');
  });

  it('keeps the time', () => {
    const before = createMemoryDevice();
    before.clock.advance(5000);

    expect(before.restart().clock.now()).toBe(createMemoryDevice().clock.now() + 5000);
  });

  it('loses what the killed app still writes', async () => {
    const before = createMemoryDevice();
    await before.secureStore.write('token');
    const after = before.restart();

    await before.storage.write('draft', 'too late');
    await before.secureStore.clear();

    expect(await after.storage.keys()).toEqual([]);
    expect(await after.secureStore.read()).toBe('token');
  });

  it("never calls the killed app's timers and listeners", () => {
    const before = createMemoryDevice();
    const callback = jest.fn();
    before.clock.after(1000, callback);
    before.clock.every(1000, callback);
    before.lifecycle.onChange(callback);

    before.restart().clock.advance(2000);
    before.goToBackground();

    expect(callback).not.toHaveBeenCalled();
  });
});
