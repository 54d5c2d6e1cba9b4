import { useSyncExternalStore } from 'react';
import { useServices } from '../services';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();

  return useSyncExternalStore(screenReader.subscribe, screenReader.isEnabled);
}
