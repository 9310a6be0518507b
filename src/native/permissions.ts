import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission as SystemPermission,
} from 'react-native-permissions';
import type { Permission, Permissions } from '../shared/device/permissions';

const ANDROID_10 = 29;

/** Null where the phone asks for nothing. */
function systemNameOf(permission: Permission): SystemPermission | null {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS !== 'android') {
    const addToPhotos = IOS.PHOTO_LIBRARY_ADD_ONLY;
    return { microphone: IOS.MICROPHONE, camera: IOS.CAMERA, addToPhotos }[permission];
  }
  const addToPhotos = Platform.Version < ANDROID_10 ? ANDROID.WRITE_EXTERNAL_STORAGE : null;
  // The picture is taken by the phone's camera app, which has its own permission.
  return { microphone: ANDROID.RECORD_AUDIO, camera: null, addToPhotos }[permission];
}

async function isGrantedAfter(ask: typeof check, permission: Permission): Promise<boolean> {
  const name = systemNameOf(permission);
  return name === null || ['granted', 'limited'].includes(await ask(name));
}

export const permissions: Permissions = {
  isGranted: (permission) => isGrantedAfter(check, permission),
  request: (permission) => isGrantedAfter(request, permission),
  openSettings: () => openSettings('application'),
};
