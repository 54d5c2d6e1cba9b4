import type { OperatorAlert } from '../../../model/alert.js';
import type { Line } from '../../../model/transit.js';
import type { Pattern } from '../timetable/types.js';
import { attachScopes, type ResolvedAlert } from './resolveAlerts.js';
import {
  selectService,
  type AlertNetwork,
  type AlertScope,
} from './resolveSelector.js';

/** Ignores the ids that the network lacks, as after an import that removed them. */
export function resolveOperatorScope(
  network: AlertNetwork,
  { lineIds, stopIds }: Pick<OperatorAlert, 'lineIds' | 'stopIds'>,
): AlertScope {
  const { routes, stopGroups, stopGroupIndexById } = network.timetable;
  const stopIndexes =
    stopIds.length === 0
      ? null
      : stopIds
          .flatMap(stopId => stopGroupIndexById.get(stopId) ?? [])
          .flatMap(groupIndex => stopGroups[groupIndex].stopIndexes);

  const isLineSelected = ({ line }: { line: Line }): boolean =>
    lineIds.length === 0 || lineIds.includes(line.id);
  const isPatternSelected = (pattern: Pattern): boolean =>
    isLineSelected(routes[pattern.routeIndex]) &&
    (stopIndexes === null ||
      pattern.stops.some(stop => stopIndexes.includes(stop.stopIndex)));
  const flexTrips =
    stopIndexes === null
      ? network.flexFeeds.flatMap(feed => feed.trips).filter(isLineSelected)
      : [];

  return {
    ...selectService(network.timetable, isPatternSelected, flexTrips),
    tripIds: null,
    serviceDate: null,
    stopIndexes,
  };
}

/** Null if the alert affects no line. */
export function resolveOperatorAlert(
  network: AlertNetwork,
  alert: OperatorAlert,
): ResolvedAlert | null {
  const { id, title, body, url, effect, severity, activeFrom, activeTo } =
    alert;

  return attachScopes(
    network.timetable,
    {
      id,
      selectors: [],
      communicationPeriods: [{ startSeconds: -Infinity, endSeconds: Infinity }],
      impactPeriods: [
        {
          startSeconds: Math.floor(activeFrom.getTime() / 1000),
          endSeconds: Math.floor((activeTo?.getTime() ?? Infinity) / 1000),
        },
      ],
      title,
      body,
      url: { en: url ?? '', fr: url ?? '' },
      effect,
      severity,
    },
    [resolveOperatorScope(network, alert)],
  );
}
