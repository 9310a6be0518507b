import SystemClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));

it('reads copied text', async () => {
  jest.mocked(SystemClipboard).getString.mockResolvedValue('ABCD-EFGH-JKMN');

  expect(await clipboard.read()).toBe('ABCD-EFGH-JKMN');
});

it('reads a picture that was copied on Android as no text', async () => {
  jest.mocked(SystemClipboard).getString.mockResolvedValue('null');

  expect(await clipboard.read()).toBe('');
});
