import { Linking, Share } from 'react-native';
import type { Links } from '../shared/device/system';

export const links: Links = {
  initial: () => Linking.getInitialURL(),
  onOpen: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openInBrowser: async (url) => {
    await Linking.openURL(url);
  },
  share: async (message) => {
    await Share.share({ message });
  },
};
