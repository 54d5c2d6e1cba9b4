import { useEffect } from 'react';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useServices } from '../../../services';

/** Keeps the display awake and at full brightness while the calling screen shows a code. */
export function useInspectionDisplay(hasCode: boolean): void {
  const { display } = useServices();
  const isCodeVisible = useIsScreenVisible() && hasCode;

  useEffect(() => {
    if (!isCodeVisible) {
      return;
    }

    // The code must stay on screen even if the system refuses either setting.
    function setEnabled(isEnabled: boolean): void {
      Promise.allSettled([
        display.setKeepAwake(isEnabled),
        display.setFullBrightness(isEnabled),
      ]);
    }

    setEnabled(true);
    return () => setEnabled(false);
  }, [display, isCodeVisible]);
}
