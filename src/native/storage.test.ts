import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

/** Storage over a database in which a longer value takes longer to write. */
function setUp() {
  const values = new Map<string, string>();
  const database = {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: jest.fn(async (key: string, value: string) => {
      for (const character of value) await Promise.resolve(character);
      values.set(key, value);
    }),
    removeItem: async (key: string) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
    getMany: jest.fn(),
    setMany: jest.fn(),
    removeMany: jest.fn(),
  };
  jest.mocked(createAsyncStorage).mockReturnValue(database);
  return { storage: createStorage(), database };
}

it('keeps the later of two writes, though the earlier is slower', async () => {
  const { storage } = setUp();

  await Promise.all([storage.write('draft', 'a long first draft'), storage.write('draft', 'hi')]);

  expect(await storage.read('draft')).toBe('hi');
});

it('reads what a write that is still under way will leave', async () => {
  const { storage } = setUp();

  void storage.write('draft', 'hello');

  expect(await Promise.all([storage.read('draft'), storage.keys()])).toEqual(['hello', ['draft']]);
});

it('does not let a slow write bring back a removed key', async () => {
  const { storage } = setUp();

  await Promise.all([storage.write('draft', 'hello'), storage.remove('draft')]);

  expect(await storage.read('draft')).toBeNull();
});

it('does not let a slow write outlast clearing', async () => {
  const { storage } = setUp();

  await Promise.all([storage.write('draft', 'hello'), storage.clear()]);

  expect(await storage.keys()).toEqual([]);
});

it('reports a failed write to its caller', async () => {
  const { storage, database } = setUp();
  database.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

  await expect(storage.write('draft', 'hello')).rejects.toThrow('The disk is full.');
});

it('carries on after a failed write', async () => {
  const { storage, database } = setUp();
  database.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

  await Promise.allSettled([storage.write('draft', 'first'), storage.write('draft', 'second')]);

  expect(await storage.read('draft')).toBe('second');
});
