import { hash } from 'node:crypto';
import { deduplicateBy } from '../../../utils/aggregates.js';
import type { FeedAlert } from '../../../feeds/gtfs-realtime/alerts.js';
import { feedScopedIdSchema, toScopedId } from '../../../model/ids.js';
import type { Line } from '../../../model/transit.js';
import {
  resolveSelector,
  type AlertNetwork,
  type AlertScope,
} from './resolveSelector.js';

export interface ResolvedAlert extends FeedAlert {
  id: string;
  scopes: AlertScope[];
  lines: Line[];
  stopGroupIds: string[];
}

/** An id that the API would refuse in a request, such as a very long one, is hashed. */
function buildAlertId(feedId: string, sourceId: string): string {
  const id = toScopedId(feedId, sourceId);
  return feedScopedIdSchema.safeParse(id).success
    ? id
    : toScopedId(feedId, hash('sha256', sourceId));
}

function resolveAlert(
  network: AlertNetwork,
  feedId: string,
  alert: FeedAlert,
): ResolvedAlert {
  const { timetable } = network;
  const scopes = alert.selectors
    .map(selector => resolveSelector(network, feedId, selector))
    .filter(scope => scope.lines.length > 0);
  const lines = scopes.flatMap(scope => scope.lines);
  const groupIndexes = scopes
    .flatMap(scope => scope.stopIndexes ?? [])
    .map(index => timetable.stops[index].groupIndex);

  return {
    ...alert,
    id: buildAlertId(feedId, alert.sourceId),
    scopes,
    lines: deduplicateBy(lines, line => line.id),
    stopGroupIds: [...new Set(groupIndexes)].map(
      groupIndex => timetable.stopGroups[groupIndex].id,
    ),
  };
}

/** Expands each alert's selectors to lines, and drops the alerts that affect no line. */
export function resolveAlerts(
  network: AlertNetwork,
  feedId: string,
  alerts: FeedAlert[],
): ResolvedAlert[] {
  return alerts
    .map(alert => resolveAlert(network, feedId, alert))
    .filter(alert => alert.lines.length > 0);
}
