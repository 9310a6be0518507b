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

/** Makes the folders that a file at this path needs. They stay out of iCloud's backups. */
export function makeFoldersFor(path: string): Promise<void> {
  const folder = path.slice(0, path.lastIndexOf('/'));
  return mkdir(fullPathOf(folder), { NSURLIsExcludedFromBackupKey: true });
}
