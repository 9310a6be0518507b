import type { Permissions } from '../../../src/shared/device/permissions';

async function hasMicrophone(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'microphone' })).state === 'granted';
}

/** A browser asks only when the microphone is opened. */
async function askForMicrophone(): Promise<boolean> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
  stream?.getTracks().forEach((track) => track.stop());
  return stream !== null;
}

/** Here the camera is a file chooser and saving is a download, so only the microphone asks. */
export const permissions: Permissions = {
  isGranted: async (permission) => permission !== 'microphone' || hasMicrophone(),
  request: async (permission) =>
    permission !== 'microphone' || (await hasMicrophone()) || askForMicrophone(),
  openSettings: () =>
    Promise.resolve(alert('Allow it in this site’s settings, by the address bar.')),
};
