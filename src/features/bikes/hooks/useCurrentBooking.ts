import { useQuery, type QueryKey } from '@tanstack/react-query';
import { fetchCurrentBooking } from '../../../api/bookings';
import { USER_QUERY_KEY } from '../../../api/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import type { Schemas } from '../../../api/types';
import { useClockSnapshot } from '../../../hooks/useClockSnapshot';
import { getCurrentTime } from '../../../store/clock';
import { useIsSignedIn, useSessionStore } from '../../../store/session';
import { getBookingState } from '../utils/bookingRules';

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
  const { data, isLoading, error, refetch } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getBookingQueryKey(userId),
    queryFn: fetchCurrentBooking,
    enabled: useIsSignedIn(),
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
