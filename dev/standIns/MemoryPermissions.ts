import type { Permission, Permissions } from '../../src/shared/device/permissions';

/** Everything is granted until a test says otherwise. */
export class MemoryPermissions implements Permissions {
  /** The member refuses these. */
  readonly denied = new Set<Permission>();
  /** These are not granted until the app has asked. */
  readonly unasked = new Set<Permission>();
  /** What the app asked for, oldest first. */
  readonly requested: Permission[] = [];
  hasOpenedSettings = false;

  readonly isGranted = (permission: Permission): Promise<boolean> =>
    Promise.resolve(!this.denied.has(permission) && !this.unasked.has(permission));

  readonly request = (permission: Permission): Promise<boolean> => {
    this.requested.push(permission);
    this.unasked.delete(permission);
    return this.isGranted(permission);
  };

  readonly openSettings = (): Promise<void> => {
    this.hasOpenedSettings = true;
    return Promise.resolve();
  };
}
