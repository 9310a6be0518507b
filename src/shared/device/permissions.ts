/** The library and the file picker are the system's own, and need no permission. */
export type Permission = 'microphone' | 'camera' | 'addToPhotos';

export interface Permissions {
  /** Never shows a prompt. */
  isGranted: (permission: Permission) => Promise<boolean>;
  /** Shows the system's prompt if it still may, and answers whether the permission is granted. */
  request: (permission: Permission) => Promise<boolean>;
  openSettings: () => Promise<void>;
}
