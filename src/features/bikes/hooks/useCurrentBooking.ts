import { useQuery, type QueryKey } from '@tanstack/react-query';
import { fetchCurrentBooking } from '../../../api/bookings';
import { USER_QUERY_KEY } from '../../../api/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import type { Schemas } from '../../../api/types';
import { SECOND_MS } from '../../../constants/time';
import { useClockSnapshot } from '../../../hooks/useClockSnapshot';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { getCurrentTime } from '../../../store/clock';
import { useIsSignedIn, useSessionStore } from '../../../store/session';
import { getBookingState } from '../utils/bookingRules';

/** Another device can start or cancel the hold. */
const HOLD_POLL_INTERVAL_MS = 30 * SECOND_MS;

type BikeBooking = Schemas['BikeBooking'];

export interface CurrentBooking {
  /** Its state turns to `expired` on time, without a request. */
  booking: BikeBooking | null;
  isLoading: boolean;
  error: Error | null;
  refetch: () => void;
}

export function getBookingQueryKey(userId: string | null): QueryKey {
  return [USER_QUERY_KEY, 'booking', userId];
}

export function useCurrentBooking(): CurrentBooking {
  const userId = useSessionStore(session => session.userId);
  const isVisible = useIsScreenVisible();
  const { data, isLoading, error, refetch } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getBookingQueryKey(userId),
    queryFn: fetchCurrentBooking,
    enabled: useIsSignedIn(),
    refetchInterval: query =>
      isVisible && query.state.data?.state === 'held' && HOLD_POLL_INTERVAL_MS,
  });
  const state = useClockSnapshot(
    () => data && getBookingState(data, getCurrentTime()),
    data?.state === 'held',
  );

  return {
    booking: data && state ? { ...data, state } : null,
    isLoading,
    error,
    refetch,
  };
}

/** The station at which the signed-in user holds a bike, or null. */
export function useHeldStationId(): string | null {
  const { booking } = useCurrentBooking();

  return booking?.state === 'held' ? booking.stationId : null;
}
