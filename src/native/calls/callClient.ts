import { PermissionsAndroid, Platform } from 'react-native';
import type { CallClient } from '../../shared/device/calls';
import type { NotificationCenter } from '../NotificationCenter';
import { createCallAudio } from './callAudio';
import { CallKit } from './CallKit';
import { CallService } from './CallService';
import { ScreenView } from './ScreenView';
import { createPeer, openMicrophone } from './webRtc';

/** For a headset and for the call's notification, each with the API level that began to ask. */
const ANDROID_PERMISSIONS = [
  { name: 'android.permission.BLUETOOTH_CONNECT', since: 31 },
  { name: 'android.permission.POST_NOTIFICATIONS', since: 33 },
] as const;

async function prepare(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { name, since } of ANDROID_PERMISSIONS) {
    if (Platform.Version >= since) await PermissionsAndroid.request(name);
  }
}

export function createCallClient(center: NotificationCenter): CallClient {
  return {
    prepare,
    openMicrophone,
    createPeer,
    ...createCallAudio(),
    ongoing: Platform.OS === 'ios' ? new CallKit() : new CallService(center),
    ScreenView,
  };
}
