import { groupBy } from '../../../utils/collections.js';
import { Run } from '../timetable/run.js';
import type { Timetable } from '../timetable/types.js';
import { EMPTY_OVERLAY, type OverlayBuilder } from './overlayBuilder.js';
import { predictCalls } from './predictCalls.js';

interface RunEnd {
  tripIndex: number;
  serviceDay: number;
  arrivalSeconds: number;
}

function listPredictedEnds(
  timetable: Timetable,
  builder: OverlayBuilder,
): RunEnd[] {
  const data = { timetable, overlay: builder.buildOverlay() };

  return [...data.overlay.updates].flatMap(([serviceDay, updates]) =>
    [...updates.keys()].flatMap(tripIndex => {
      const run = new Run(data, tripIndex, serviceDay);
      const lastPosition = run.pattern.stops.length - 1;
      return run.hasPrediction(lastPosition)
        ? {
            tripIndex,
            serviceDay,
            arrivalSeconds: run.getArrival(lastPosition),
          }
        : [];
    }),
  );
}

/** A vehicle cannot start its next trip before it ends this one, so a next trip without an update is late too. */
export function carryDelays(
  timetable: Timetable,
  builder: OverlayBuilder,
): void {
  if (timetable.continuations.length === 0) {
    return;
  }

  const scheduledData = { timetable, overlay: EMPTY_OVERLAY };
  const continuationsByTrip = groupBy(
    timetable.continuations,
    ({ fromTripIndex }) => fromTripIndex,
  );

  function delayNextRuns(end: RunEnd): void {
    for (const { toTripIndex, dayOffset } of continuationsByTrip.get(
      end.tripIndex,
    ) ?? []) {
      const run = new Run(
        scheduledData,
        toTripIndex,
        end.serviceDay + dayOffset,
      );
      const delaySeconds = end.arrivalSeconds - run.getScheduledDeparture(0);
      if (delaySeconds <= 0 || !run.isInService() || builder.hasUpdate(run)) {
        continue;
      }

      const calls = builder.updateRun(run, null);
      predictCalls(
        run,
        delaySeconds,
        run.pattern.stops.map(() => null),
        calls,
      );

      const lastPosition = run.pattern.stops.length - 1;
      delayNextRuns({
        tripIndex: run.tripIndex,
        serviceDay: run.serviceDay,
        arrivalSeconds:
          run.getScheduledArrival(lastPosition) +
          calls.arrivalDelays[lastPosition],
      });
    }
  }

  listPredictedEnds(timetable, builder).forEach(delayNextRuns);
}
