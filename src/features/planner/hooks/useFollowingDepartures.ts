import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchDepartures } from '../../../api/stops';
import { HOUR_MS, MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { correctDeviceTimeMs } from '../../../store/clock';
import type { Leg } from '../types';
import { listFollowingDepartureTimes } from '../utils/followingDepartures';
import { isTimetabledLeg } from '../utils/legs';

/** The list has every direction and branch of the line. */
const DEPARTURE_LIMIT = 16;

/** Up to two times, in epoch milliseconds, at which the line of `leg` leaves its boarding stop after it. */
export function useFollowingDepartures(leg: Leg): number[] {
  const now = useCurrentTime(MINUTE_MS);
  const stopId =
    isTimetabledLeg(leg) && !leg.trip?.staysAboard ? leg.from.stopId : null;

  const { data, dataUpdatedAt } = useQuery({
    ...usePollingOptions(MINUTE_MS),
    queryKey: [
      'followingDepartures',
      stopId,
      leg.lineId,
      leg.trip?.scheduledStartAt,
    ],
    queryFn: stopId
      ? () => {
          const startMs = Math.max(Date.parse(leg.startAt), now.getTime());
          return fetchDepartures(stopId, {
            lineId: leg.lineId ?? undefined,
            limit: DEPARTURE_LIMIT,
            dateTime: new Date(startMs).toISOString(),
          });
        }
      : skipToken,
    // Keeps the times for a trip that continues without a connection.
    gcTime: 3 * HOUR_MS,
  });

  return listFollowingDepartureTimes(
    leg,
    data?.departures ?? [],
    correctDeviceTimeMs(dataUpdatedAt),
    now,
  );
}
