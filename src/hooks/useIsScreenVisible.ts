import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { useIsForeground } from './useIsForeground';
import { IsCoveredContext } from './useUncoveredEffect';

/** True while the app is in the foreground and the caller is in the focused screen, not under a detail. */
export function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const isCovered = useContext(IsCoveredContext);

  return isForeground && isFocused && !isCovered;
}
