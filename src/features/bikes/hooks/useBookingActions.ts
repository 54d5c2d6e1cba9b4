import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  cancelBooking,
  createBooking,
  startBooking,
} from '../../../api/bookings';
import { POI_QUERY_KEY } from '../../../api/pois';
import type { Schemas } from '../../../api/types';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { useServices } from '../../../services';
import { getCurrentTime } from '../../../store/clock';
import { useSessionStore } from '../../../store/session';
import { buildBookingRequest } from '../utils/bookingRules';
import { getBookingQueryKey } from './useCurrentBooking';

type BookingRequestSender = () => Promise<Schemas['BikeBooking']>;

interface BookingActions {
  confirm: (stationId: string, startDelayMin: number) => void;
  start: (bookingId: string) => void;
  cancel: (bookingId: string) => void;
  isPending: boolean;
  /** Why the latest action failed, or null. */
  error: Error | null;
  clearError: () => void;
}

/** Runs one action at a time, and makes its result the current booking. */
export function useBookingActions(): BookingActions {
  const { haptics } = useServices();
  const queryClient = useQueryClient();

  const { mutateAsync, error, reset } = useMutation({
    mutationFn: (sendRequest: BookingRequestSender) => sendRequest(),
    onSuccess: async booking => {
      const queryKey = getBookingQueryKey(booking.userId);

      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, booking);
      haptics.playEffect('success');
    },
    // After a refusal or a lost response, the server can hold a booking that the cache lacks.
    onError: () => {
      queryClient.invalidateQueries({
        queryKey: getBookingQueryKey(useSessionStore.getState().userId),
      });
    },
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: [POI_QUERY_KEY] });
    },
  });

  // A failure is reported through `error`.
  const { runTask, isRunning } = useSingleFlight(
    (sendRequest: BookingRequestSender) =>
      mutateAsync(sendRequest).catch(() => null),
  );

  return {
    confirm: (stationId, startDelayMin) =>
      runTask(() =>
        createBooking(
          buildBookingRequest(stationId, startDelayMin, getCurrentTime()),
        ),
      ),
    start: bookingId => runTask(() => startBooking(bookingId)),
    cancel: bookingId => runTask(() => cancelBooking(bookingId)),
    isPending: isRunning,
    error,
    clearError: reset,
  };
}
