import { getEpochSeconds, type Clock } from '../clock.js';
import {
  type AlertPeriod,
  findOverlappingPeriod,
  type Alert,
} from '../model/alert.js';
import type { Language } from '../model/language.js';
import type { Timetable } from '../routing/transit/timetable/types.js';
import { filterUrl } from '../utils/urlFilter.js';
import type { ResolvedAlert } from '../routing/transit/alerts/resolveAlerts.js';
import type { AlertScope } from '../routing/transit/alerts/resolveSelector.js';

const SEVERITY_ORDER: Alert['severity'][] = ['severe', 'warning', 'info'];

/** All ids are feed-scoped. */
interface LegAlertQuery {
  lineId: string;
  tripId: string;
  /** YYYY-MM-DD */
  serviceDate: string;
  /** The boarding and alighting stops, and the cancelled stops between them. */
  stopIds: string[];
  startAt: Date;
  endAt: Date;
}

export interface AlertService {
  /** Current and upcoming alerts, optionally only those that affect one of `lineIds`. */
  listAlerts(language: Language, lineIds?: string[]): Alert[];
  /** Alerts whose selectors match the leg and whose periods overlap it. */
  listLegAlerts(language: Language, leg: LegAlertQuery): Alert[];
}

function serializeAlert(
  alert: ResolvedAlert,
  period: AlertPeriod,
  language: Language,
  now: Date,
): Alert {
  const formatBound = (seconds: number): string | null =>
    Number.isFinite(seconds) ? new Date(seconds * 1000).toISOString() : null;

  return {
    id: alert.id,
    lineIds: alert.lines.map(line => line.id),
    lines: alert.lines,
    stopIds: alert.stopGroupIds,
    title: alert.title[language] || alert.body[language].split('\n')[0],
    body: alert.body[language],
    url: filterUrl(alert.url[language]),
    activeFrom: formatBound(period.startSeconds) ?? now.toISOString(),
    activeTo: formatBound(period.endSeconds),
    severity: alert.severity,
    effect: alert.effect,
  };
}

function isLegInScope(
  timetable: Timetable,
  scope: AlertScope,
  leg: LegAlertQuery,
): boolean {
  const tripIndex = timetable.tripIndexById.get(leg.tripId);
  // An added trip is not in the timetable, so its line stands for its pattern.
  const isPatternSelected =
    tripIndex === undefined
      ? scope.patternIndexes.some(
          index =>
            timetable.routes[timetable.patterns[index].routeIndex].line.id ===
            leg.lineId,
        )
      : scope.patternIndexes.includes(timetable.trips[tripIndex].patternIndex);

  return (
    (isPatternSelected ||
      scope.flexTrips.some(trip => trip.id === leg.tripId)) &&
    (scope.serviceDate === null || scope.serviceDate === leg.serviceDate) &&
    (scope.tripIds?.has(leg.tripId) ?? true) &&
    (scope.stopIndexes?.some(stopIndex =>
      leg.stopIds.includes(timetable.stops[stopIndex].id),
    ) ??
      true)
  );
}

function compareAlerts(left: Alert, right: Alert): number {
  return (
    SEVERITY_ORDER.indexOf(left.severity) -
      SEVERITY_ORDER.indexOf(right.severity) ||
    left.activeFrom.localeCompare(right.activeFrom)
  );
}

export function createAlertService(
  timetable: Timetable,
  clock: Clock,
  listResolvedAlerts: () => ResolvedAlert[],
): AlertService {
  /** Of `alerts`, those that may be shown now and affect service during `interval`. */
  function selectAlerts(
    alerts: ResolvedAlert[],
    interval: AlertPeriod,
    language: Language,
  ): Alert[] {
    const now = clock.getCurrentTime();
    const nowSeconds = getEpochSeconds(now);

    return alerts
      .filter(alert =>
        findOverlappingPeriod(
          alert.communicationPeriods,
          nowSeconds,
          nowSeconds,
        ),
      )
      .flatMap(alert => {
        const period = findOverlappingPeriod(
          alert.impactPeriods,
          interval.startSeconds,
          interval.endSeconds,
        );
        return period ? serializeAlert(alert, period, language, now) : [];
      })
      .sort(compareAlerts);
  }

  return {
    listAlerts(language, lineIds) {
      const alerts = listResolvedAlerts().filter(
        alert =>
          !lineIds || alert.lines.some(line => lineIds.includes(line.id)),
      );
      return selectAlerts(
        alerts,
        {
          startSeconds: getEpochSeconds(clock.getCurrentTime()),
          endSeconds: Infinity,
        },
        language,
      );
    },

    listLegAlerts(language, leg) {
      const alerts = listResolvedAlerts().filter(alert =>
        alert.scopes.some(scope => isLegInScope(timetable, scope, leg)),
      );
      return selectAlerts(
        alerts,
        {
          startSeconds: getEpochSeconds(leg.startAt),
          endSeconds: getEpochSeconds(leg.endAt),
        },
        language,
      );
    },
  };
}
