import { STORAGE_TYPE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStore } from './secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no prompt' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const entry = { service: 'org.porchlight.app.session', storage: STORAGE_TYPE.AES_GCM_NO_AUTH };

it('reads the saved secret', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ ...entry, username: 'session', password: 'secret' });

  expect(await secureStore.read()).toBe('secret');
});

it('reads null from an empty keychain', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await secureStore.read()).toBeNull();
});

it('saves the secret so that this phone alone can read it, even while locked', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(entry);

  await secureStore.write('secret');

  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'secret', {
    service: entry.service,
    accessible: 'after first unlock, this device only',
    storage: 'no prompt',
  });
});

it('fails when the keychain does not save', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secureStore.write('secret')).rejects.toThrow('did not save');
});
