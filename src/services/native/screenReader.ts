import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import type { ScreenReaderService } from '../interfaces';

export function createScreenReader(): ScreenReaderService {
  const isEnabledStore = createStore(() => false);

  function setIsEnabled(isEnabled: boolean): void {
    isEnabledStore.setState(isEnabled);
  }

  AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);

  return {
    isEnabled: isEnabledStore.getState,
    subscribe: isEnabledStore.subscribe,
    announceMessage: message =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      }),
    focusView: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
