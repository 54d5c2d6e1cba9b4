import { useEffect } from 'react';
import { useServices } from '../services';

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const { screenReader } = useServices();

  useEffect(() => {
    if (message) {
      screenReader.announce(message);
    }
  }, [message, screenReader]);
}
