import { useContext, useEffect } from 'react';
import { useServices } from '../services';
import { IsCoveredContext } from './useUncoveredEffect';

/** Has the screen reader speak `message` on mount and whenever it changes, unless the caller is covered. */
export function useAnnouncement(message: string | null | undefined): void {
  const { screenReader } = useServices();
  const isCovered = useContext(IsCoveredContext);

  useEffect(() => {
    if (message && !isCovered) {
      screenReader.announceMessage(message);
    }
  }, [isCovered, message, screenReader]);
}
