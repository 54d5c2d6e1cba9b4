import { useIsFocused } from '@react-navigation/native';
import { useIsForeground } from './useIsForeground';

/** True while the app is in the foreground and the calling screen is focused. */
export function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();

  return isForeground && isFocused;
}
