import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '../services';
import { useUncoveredEffect } from './useUncoveredEffect';

/** A focus request made during the screen's transition is ignored. */
const FOCUS_DELAY_MS = 400;

/** The view given this ref takes the screen reader's focus when it mounts or is uncovered, or its screen is focused. */
export function useAccessibilityFocus(): RefObject<View | null> {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);

  useUncoveredEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => {
        if (viewRef.current) {
          screenReader.focusView(viewRef.current);
        }
      }, FOCUS_DELAY_MS);

      return () => clearTimeout(timeoutId);
    }, [screenReader]),
  );

  return viewRef;
}
