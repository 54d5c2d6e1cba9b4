import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';

// An alert that starts when it is published can be ahead of `now`
// by a clock tick plus the device's clock skew.
const START_TOLERANCE_MS = 5 * MINUTE_MS;

type Alert = Schemas['Alert'];

type AlertPhase = 'current' | 'upcoming' | 'ended';

export interface AlertGroups {
  /** In the order given, which from the server is most severe first. */
  current: Alert[];
  /** Soonest first. */
  upcoming: Alert[];
}

export function getAlertPhase(
  { activeFrom, activeTo }: Alert,
  now: Date,
): AlertPhase {
  if (activeTo !== null && new Date(activeTo) <= now) {
    return 'ended';
  }

  const timeUntilStartMs = Date.parse(activeFrom) - now.getTime();
  return timeUntilStartMs > START_TOLERANCE_MS ? 'upcoming' : 'current';
}

/** Drops the ended alerts, which a cached list can contain. */
export function groupAlerts(alerts: Alert[], now: Date): AlertGroups {
  return {
    current: alerts.filter(alert => getAlertPhase(alert, now) === 'current'),
    upcoming: alerts
      .filter(alert => getAlertPhase(alert, now) === 'upcoming')
      .sort(
        (first, second) =>
          Date.parse(first.activeFrom) - Date.parse(second.activeFrom),
      ),
  };
}

export function filterAlertsByLines(
  alerts: Alert[],
  lineIds: string[],
): Alert[] {
  return alerts.filter(alert =>
    alert.lineIds.some(lineId => lineIds.includes(lineId)),
  );
}

/** Moves `lineIds` first among the lines of each alert, because a card shows only the first lines. */
export function listLineAlerts(alerts: Alert[], lineIds: string[]): Alert[] {
  return filterAlertsByLines(alerts, lineIds).map(alert => ({
    ...alert,
    lines: [
      ...alert.lines.filter(({ id }) => lineIds.includes(id)),
      ...alert.lines.filter(({ id }) => !lineIds.includes(id)),
    ],
  }));
}

/** The alerts that name `stop`, then the other alerts on its lines. */
export function listStopAlerts(
  alerts: Alert[],
  stop: Schemas['Stop'],
): Alert[] {
  const stopAlerts = alerts.filter(alert => alert.stopIds.includes(stop.id));
  const lineAlerts = filterAlertsByLines(
    alerts,
    stop.lines.map(line => line.id),
  );

  return [...new Set([...stopAlerts, ...lineAlerts])];
}
