import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useServerClockStore } from '../sharedState';
import { updateClock } from './controlApi';

export const CLOCK_KEY = ['clock'];

/** Null is the real time. */
export function setPhoneTime(time: string | null): void {
  const offsetMs = time === null ? 0 : Date.parse(time) - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new Error(`The time must be in ISO 8601, got "${time}"`);
  }
  useServerClockStore.setState({ offsetMs });
}

/** Sets the server's clock and the phone's. */
export function useClockUpdate(
  onUpdated?: () => void,
): UseMutationResult<void, Error, string | null> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: CLOCK_KEY,
    mutationFn: updateClock,
    // Before the response: the app would measure a difference between the two clocks as its own error.
    onMutate: setPhoneTime,
    onSuccess: () =>
      queryClient.refetchQueries({ queryKey: CLOCK_KEY }).then(onUpdated),
  });
}
