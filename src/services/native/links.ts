import { Linking, Share } from 'react-native';
import type { LinkService } from '../interfaces';

export function createLinks(): LinkService {
  const listeners = new Set<(url: string) => void>();
  // After a background launch on iOS, the link that opens the UI is an event and not the initial URL.
  let unhandledUrl: string | null = null;

  Linking.addEventListener('url', ({ url }) => {
    unhandledUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  });

  return {
    openUrl: url => Linking.openURL(url),
    async shareText(message) {
      await Share.share({ message });
    },
    async getInitialUrl() {
      const url = unhandledUrl;
      unhandledUrl = null;
      return url ?? Linking.getInitialURL();
    },
    onUrl(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
