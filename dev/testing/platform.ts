import { Platform } from 'react-native';

/** Tests under a `native` directory run as both platforms. These are defined for `platform` only. */
export function describeOnPlatform(
  platform: 'ios' | 'android',
  defineTests: () => void,
): void {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
