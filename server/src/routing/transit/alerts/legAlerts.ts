import { ALERT_SEVERITIES } from '../../../model/alert.js';
import { findLowerBound, getOrCreate } from '../../../utils/collections.js';
import { memoizeLastCall } from '../../../utils/memoizeLastCall.js';
import type { Timetable } from '../timetable/types.js';
import type { ResolvedAlert } from './resolveAlerts.js';
import type { AlertScope } from './resolveSelector.js';

/** All ids are feed-scoped. */
export interface LegSelection {
  lineId: string;
  tripId: string;
  /** YYYY-MM-DD */
  serviceDate: string;
  /** The boarding and alighting stops, and the cancelled stops between them. */
  stopIds: string[];
}

interface LineScope {
  alert: ResolvedAlert;
  scope: AlertScope;
}

/** The most severe first, then the one that names the fewest lines. */
function compareRelevance(left: ResolvedAlert, right: ResolvedAlert): number {
  return (
    ALERT_SEVERITIES.indexOf(right.severity) -
      ALERT_SEVERITIES.indexOf(left.severity) ||
    left.lines.length - right.lines.length
  );
}

const indexScopesByLine = memoizeLastCall((alerts: ResolvedAlert[]) => {
  const scopesByLineId = new Map<string, LineScope[]>();

  for (const alert of alerts.toSorted(compareRelevance)) {
    for (const scope of alert.scopes) {
      for (const { id } of scope.lines) {
        getOrCreate(scopesByLineId, id, () => []).push({ alert, scope });
      }
    }
  }
  return scopesByLineId;
});

function hasPattern(
  { patternIndexes }: AlertScope,
  patternIndex: number,
): boolean {
  const index = findLowerBound(
    patternIndexes.length,
    candidate => patternIndexes[candidate] >= patternIndex,
  );
  return patternIndexes[index] === patternIndex;
}

/** The alerts with a selector that matches `leg`, whatever their periods, most relevant first. */
export function matchLegAlerts(
  timetable: Timetable,
  alerts: ResolvedAlert[],
  leg: LegSelection,
): ResolvedAlert[] {
  const tripIndex = timetable.tripIndexById.get(leg.tripId);

  // An added or GTFS-Flex trip is not in the timetable, so its line stands for its pattern.
  const isInScope = ({ scope }: LineScope): boolean =>
    (scope.serviceDate === null || scope.serviceDate === leg.serviceDate) &&
    (scope.tripIds?.has(leg.tripId) ?? true) &&
    (tripIndex === undefined ||
      hasPattern(scope, timetable.trips[tripIndex].patternIndex)) &&
    (scope.stopIndexes?.some(stopIndex =>
      leg.stopIds.includes(timetable.stops[stopIndex].id),
    ) ??
      true);

  const lineScopes = indexScopesByLine(alerts).get(leg.lineId) ?? [];
  return [...new Set(lineScopes.filter(isInScope).map(({ alert }) => alert))];
}
