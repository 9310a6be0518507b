// A stand-in for @dr.pogodin/react-native-fs, for `jest.mock` in the tests of src/native.

/** Each file's size, by its full path. */
export const sizes = new Map<string, number>();

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
export const downloadFile = jest.fn();
export const mkdir = (): Promise<void> => Promise.resolve();
export const exists = (path: string): Promise<boolean> => Promise.resolve(sizes.has(path));

/** A path that ends in a slash is a folder's. */
export function stat(path: string): Promise<{ size: number; isFile: () => boolean }> {
  const size = sizes.get(path);
  return size === undefined
    ? Promise.reject(new Error(`ENOENT: ${path}`))
    : Promise.resolve({ size, isFile: () => !path.endsWith('/') });
}

export async function unlink(path: string): Promise<void> {
  await stat(path);
  sizes.delete(path);
}

export async function moveFile(from: string, to: string): Promise<void> {
  sizes.set(to, (await stat(from)).size);
  sizes.delete(from);
}

beforeEach(() => sizes.clear());
