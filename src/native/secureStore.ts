import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureStore } from '../shared/device/storage';

const service = 'org.porchlight.app.session';

export const secureStore: SecureStore = {
  read: async () => {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  write: async (secret) => {
    const saved = await setGenericPassword('session', secret, {
      service,
      // A locked phone in a call has to refresh its session. One option is iOS's, one Android's.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('The keychain did not save the session.');
  },
  clear: async () => {
    await resetGenericPassword({ service });
  },
};
