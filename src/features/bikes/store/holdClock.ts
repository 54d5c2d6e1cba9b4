import { create } from 'zustand';
import {
  estimateServerTime,
  useServerTimeStore,
} from '../../../store/serverTime';

interface HoldClock {
  bookingId: string | null;
  clockOffsetMs: number;
}

export const useHoldClockStore = create<HoldClock>(() => ({
  bookingId: null,
  clockOffsetMs: 0,
}));

/** Fixes the clock offset for a booking, so that a slow response cannot make its countdown jump. */
export function pinClockOffset(bookingId: string): void {
  const { clockOffsetMs } = useServerTimeStore.getState();
  useHoldClockStore.setState({ bookingId, clockOffsetMs });
}

/** The server's time at `deviceTime`, for timing the hold of `bookingId`. */
export function getHoldTime(bookingId: string, deviceTime: Date): Date {
  const pinned = useHoldClockStore.getState();

  return pinned.bookingId === bookingId
    ? new Date(deviceTime.getTime() - pinned.clockOffsetMs)
    : estimateServerTime(deviceTime);
}
