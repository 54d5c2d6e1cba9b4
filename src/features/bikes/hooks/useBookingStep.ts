import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getProblemCode } from '../../../api/errors';
import { fetchPoi, POI_QUERY_KEY } from '../../../api/pois';
import type { Schemas } from '../../../api/types';
import { SECOND_MS } from '../../../constants/time';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useIsSignedIn } from '../../../store/session';
import { useCurrentBooking, type CurrentBooking } from './useCurrentBooking';

const STATION_POLL_INTERVAL_MS = 30 * SECOND_MS;

export type BookingStep =
  | {
      name: 'loading' | 'noBooking' | 'signedOut' | 'stationUnavailable';
      station?: undefined;
    }
  | { name: 'error'; station?: undefined; error: Error; retry: () => void }
  | { name: 'form'; station: Schemas['Poi']; hasOtherHold: boolean }
  | {
      name: 'booking';
      station: Schemas['BookedStation'];
      booking: Schemas['BikeBooking'];
    };

/** The form for `stationId`, or the current booking when it is held there or `stationId` is undefined. */
export function useBookingStep(stationId: string | undefined): BookingStep {
  const current = useCurrentBooking();
  const isSignedIn = useIsSignedIn();
  const stationQuery = useQuery({
    ...usePollingOptions(STATION_POLL_INTERVAL_MS),
    queryKey: [POI_QUERY_KEY, 'byId', stationId],
    queryFn: stationId ? () => fetchPoi(stationId) : skipToken,
  });
  const heldStationId =
    current.booking?.state === 'held' ? current.booking.stationId : null;

  if (stationId === undefined && !isSignedIn) {
    return { name: 'signedOut' };
  }
  return stationId === undefined || stationId === heldStationId
    ? getCurrentBookingStep(current)
    : getFormStep(stationQuery, heldStationId !== null);
}

function getCurrentBookingStep({
  booking,
  isLoading,
  error,
  refetch,
}: CurrentBooking): BookingStep {
  if (booking) {
    return { name: 'booking', station: booking.station, booking };
  }
  if (error) {
    return { name: 'error', error, retry: refetch };
  }
  return { name: isLoading ? 'loading' : 'noBooking' };
}

function getFormStep(
  { data: station, error, refetch }: UseQueryResult<Schemas['Poi']>,
  hasOtherHold: boolean,
): BookingStep {
  if (getProblemCode(error) === 'poi_not_found') {
    return { name: 'stationUnavailable' };
  }
  if (station) {
    return { name: 'form', station, hasOtherHold };
  }
  return error ? { name: 'error', error, retry: refetch } : { name: 'loading' };
}
