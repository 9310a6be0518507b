import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../shared/device/system';

export const clipboard: Clipboard = {
  read: async () => {
    const text = await SystemClipboard.getString();
    // On Android the library reads a copied picture or file as this word.
    return text === 'null' ? '' : text;
  },
  write: (text) => SystemClipboard.setString(text),
};
