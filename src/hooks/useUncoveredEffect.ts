import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

/** True for content that stays mounted while a detail is shown in its place. */
export const IsCoveredContext = createContext(false);

/** A useFocusEffect that also ends while its content is covered. `effect` must be memoised. */
export function useUncoveredEffect(effect: () => () => void): void {
  const isCovered = useContext(IsCoveredContext);

  useFocusEffect(
    useCallback(() => (isCovered ? undefined : effect()), [effect, isCovered]),
  );
}
