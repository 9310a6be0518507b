import { CachesDirectoryPath, DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

export function fullPathOf(path: string): string {
  return `${path.startsWith('outgoing') ? DocumentDirectoryPath : CachesDirectoryPath}/${path}`;
}

export function uriOf(path: string): string {
  return `file://${fullPathOf(path).split('/').map(encodeURIComponent).join('/')}`;
}

export function fullPathFromUri(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

/** With its dot, or empty if the name has none. */
export function extensionOf(name: string): string {
  return /\.\w{1,10}$/.exec(name)?.[0] ?? '';
}

/** Makes the folders that a file at this path needs. */
export function makeFoldersFor(path: string): Promise<void> {
  const folder = path.slice(0, path.lastIndexOf('/'));
  return mkdir(fullPathOf(folder));
}
