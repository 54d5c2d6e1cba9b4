import { getEpochSeconds, type Clock } from '../clock.js';
import {
  ALERT_SEVERITIES,
  findOverlappingPeriod,
  type Alert,
  type AlertPeriod,
  type AlertSummary,
} from '../model/alert.js';
import type { Language } from '../model/language.js';
import { SECONDS_PER_DAY } from '../model/serviceDay.js';
import {
  matchLegAlerts,
  type LegSelection,
} from '../routing/transit/alerts/legAlerts.js';
import type { ResolvedAlert } from '../routing/transit/alerts/resolveAlerts.js';
import type { Timetable } from '../routing/transit/timetable/types.js';
import { filterUrl } from '../utils/urlFilter.js';

interface LegAlertQuery extends LegSelection {
  startAt: Date;
  endAt: Date;
}

export interface AlertService {
  /** Current and upcoming alerts, optionally only those that affect one of `lineIds`. */
  listAlerts(language: Language, lineIds?: string[]): Alert[];
  /** Alerts whose selectors match the leg and whose periods overlap it, most relevant first. */
  listLegAlerts(language: Language, leg: LegAlertQuery): AlertSummary[];
}

function getTitle({ title, body }: ResolvedAlert, language: Language): string {
  return title[language] || body[language].split('\n', 1)[0];
}

function formatInstant(epochSeconds: number): string {
  return new Date(epochSeconds * 1000).toISOString();
}

function serializeAlert(
  alert: ResolvedAlert,
  { startSeconds, endSeconds }: AlertPeriod,
  language: Language,
  nowSeconds: number,
): Alert {
  // Not nowSeconds itself, which would give every response a new ETag.
  const utcMidnightSeconds = nowSeconds - (nowSeconds % SECONDS_PER_DAY);

  return {
    id: alert.id,
    lineIds: alert.lines.map(line => line.id),
    lines: alert.lines,
    stopIds: alert.stopGroupIds,
    title: getTitle(alert, language),
    body: alert.body[language],
    url: filterUrl(alert.url[language]),
    activeFrom: formatInstant(
      Number.isFinite(startSeconds) ? startSeconds : utcMidnightSeconds,
    ),
    activeTo: Number.isFinite(endSeconds) ? formatInstant(endSeconds) : null,
    severity: alert.severity,
    effect: alert.effect,
  };
}

function compareAlerts(left: Alert, right: Alert): number {
  return (
    ALERT_SEVERITIES.indexOf(right.severity) -
      ALERT_SEVERITIES.indexOf(left.severity) ||
    left.activeFrom.localeCompare(right.activeFrom)
  );
}

/** The first impact period that overlaps `interval`; undefined too if `alert` may not be shown at `nowSeconds`. */
function findShownPeriod(
  { communicationPeriods, impactPeriods }: ResolvedAlert,
  { startSeconds, endSeconds }: AlertPeriod,
  nowSeconds: number,
): AlertPeriod | undefined {
  return (
    findOverlappingPeriod(communicationPeriods, nowSeconds, nowSeconds) &&
    findOverlappingPeriod(impactPeriods, startSeconds, endSeconds)
  );
}

export function createAlertService(
  timetable: Timetable,
  clock: Clock,
  listResolvedAlerts: () => ResolvedAlert[],
): AlertService {
  return {
    listAlerts(language, lineIds) {
      const nowSeconds = getEpochSeconds(clock.getCurrentTime());
      const interval = { startSeconds: nowSeconds, endSeconds: Infinity };

      return listResolvedAlerts()
        .filter(
          alert =>
            !lineIds || alert.lines.some(line => lineIds.includes(line.id)),
        )
        .flatMap(alert => {
          const period = findShownPeriod(alert, interval, nowSeconds);
          return period
            ? serializeAlert(alert, period, language, nowSeconds)
            : [];
        })
        .sort(compareAlerts);
    },

    listLegAlerts(language, leg) {
      const nowSeconds = getEpochSeconds(clock.getCurrentTime());
      const interval = {
        startSeconds: getEpochSeconds(leg.startAt),
        endSeconds: getEpochSeconds(leg.endAt),
      };

      return matchLegAlerts(timetable, listResolvedAlerts(), leg)
        .filter(alert => findShownPeriod(alert, interval, nowSeconds))
        .map(alert => ({
          id: alert.id,
          title: getTitle(alert, language),
          severity: alert.severity,
        }));
    },
  };
}
