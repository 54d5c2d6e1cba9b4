import { Linking, Share } from 'react-native';
import type { LinkService } from '../interfaces';

export const links: LinkService = {
  openUrl: url => Linking.openURL(url),
  async shareText(message) {
    await Share.share({ message });
  },
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
