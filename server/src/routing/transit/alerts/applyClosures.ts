import { parseServiceDay } from '../../../model/serviceDay.js';
import type {
  Closure,
  RealtimeOverlay,
  TransitData,
} from '../realtime/types.js';
import { getOrCreate } from '../../../utils/collections.js';
import type { ResolvedAlert } from './resolveAlerts.js';
import type { AlertScope } from './resolveSelector.js';

/** An added trip is not in the timetable, so its line and direction stand for its pattern. */
function listAddedPatternIndexes(
  { timetable, overlay }: TransitData,
  scope: AlertScope,
): number[] {
  const selectedPatterns = scope.patternIndexes.map(
    index => timetable.patterns[index],
  );

  return overlay.added.patterns.flatMap(({ routeIndex, directionId }, index) =>
    selectedPatterns.some(
      pattern =>
        pattern.routeIndex === routeIndex &&
        (directionId === null || pattern.directionId === directionId),
    )
      ? timetable.patterns.length + index
      : [],
  );
}

/** The overlay of `data` with the closures that the no-service alerts among `alerts` announce. */
export function applyClosures(
  data: TransitData,
  alerts: ResolvedAlert[],
): RealtimeOverlay {
  const closingAlerts = alerts.filter(alert => alert.effect === 'noService');
  if (closingAlerts.length === 0) {
    return data.overlay;
  }

  const closuresByPattern = new Map<number, Closure[]>();
  const closuresByFlexTripId = new Map<string, Closure[]>();

  for (const { scopes, impactPeriods } of closingAlerts) {
    for (const scope of scopes) {
      const { serviceDate, tripIds, stopIndexes } = scope;
      const closure: Closure = {
        periods: impactPeriods,
        serviceDay: serviceDate === null ? null : parseServiceDay(serviceDate),
        tripIds,
        stopIndexes,
      };

      for (const patternIndex of [
        ...scope.patternIndexes,
        ...listAddedPatternIndexes(data, scope),
      ]) {
        getOrCreate(closuresByPattern, patternIndex, () => []).push(closure);
      }
      for (const { id } of scope.flexTrips) {
        getOrCreate(closuresByFlexTripId, id, () => []).push(closure);
      }
    }
  }

  return { ...data.overlay, closuresByPattern, closuresByFlexTripId };
}
