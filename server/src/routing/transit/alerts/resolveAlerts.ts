import { hash } from 'node:crypto';
import { deduplicateBy } from '../../../utils/aggregates.js';
import type { FeedAlert } from '../../../feeds/gtfs-realtime/alerts.js';
import { feedScopedIdSchema, toScopedId } from '../../../model/ids.js';
import type { Line } from '../../../model/transit.js';
import type { Timetable } from '../timetable/types.js';
import {
  resolveSelector,
  type AlertNetwork,
  type AlertScope,
} from './resolveSelector.js';

interface IdentifiedAlert extends Omit<FeedAlert, 'sourceId'> {
  id: string;
}

export interface ResolvedAlert extends IdentifiedAlert {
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

/** Null if no scope has a line. */
export function attachScopes(
  timetable: Timetable,
  alert: IdentifiedAlert,
  candidateScopes: AlertScope[],
): ResolvedAlert | null {
  const scopes = candidateScopes.filter(scope => scope.lines.length > 0);
  if (scopes.length === 0) {
    return null;
  }

  const lines = scopes.flatMap(scope => scope.lines);
  const groupIndexes = scopes
    .flatMap(scope => scope.stopIndexes ?? [])
    .map(index => timetable.stops[index].groupIndex);

  return {
    ...alert,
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
  return alerts.flatMap(
    ({ sourceId, ...alert }) =>
      attachScopes(
        network.timetable,
        { ...alert, id: buildAlertId(feedId, sourceId) },
        alert.selectors.map(selector =>
          resolveSelector(network, feedId, selector),
        ),
      ) ?? [],
  );
}
