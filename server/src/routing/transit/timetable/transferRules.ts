import { getOrCreate, groupBy } from '../../../utils/collections.js';
import { listLineIds } from '../../../feeds/gtfs/routeTypes.js';
import type { GtfsTransferEnd } from '../../../feeds/gtfs/types.js';
import type { SourceFeed } from './feedCompiler.js';
import { toScopedId } from '../../../model/ids.js';
import type {
  Timetable,
  TransferNode,
  TransferRule,
  TransferRuleEnd,
} from './types.js';

type RuleTargets = Pick<
  Timetable,
  'stops' | 'stopIndexById' | 'routeIndexById' | 'patterns'
>;

/** Resolves ids to indexes. Drops in-seat rules, and those about what the import left out. */
export function resolveTransferRules(
  feed: SourceFeed,
  targets: RuleTargets,
): TransferRule[] {
  const stopIndexesByStationId = groupBy(
    targets.stops.keys(),
    stopIndex => targets.stops[stopIndex].stationId,
  );

  /** [null] if the end applies to every route. */
  function listRouteIndexes({
    routeId,
    tripId,
  }: GtfsTransferEnd): (number | null)[] {
    if (routeId === '' || tripId !== '') {
      return [null];
    }

    return listLineIds(toScopedId(feed.id, routeId)).flatMap(
      lineId => targets.routeIndexById.get(lineId) ?? [],
    );
  }

  function resolveEnds(end: GtfsTransferEnd): TransferRuleEnd[] {
    const stopId = toScopedId(feed.id, end.stopId);
    const stopIndex = targets.stopIndexById.get(stopId);
    const stopIndexes =
      stopIndex === undefined
        ? stopIndexesByStationId.get(stopId)
        : [stopIndex];
    if (!stopIndexes) {
      return [];
    }

    return listRouteIndexes(end).map(routeIndex => ({
      stopIndexes,
      isStation: stopIndex === undefined,
      routeIndex,
      tripId: end.tripId === '' ? null : toScopedId(feed.id, end.tripId),
    }));
  }

  const rules: TransferRule[] = [];
  for (const transfer of feed.gtfs.transfers.filter(
    ({ type }) => type !== 'inSeat',
  )) {
    for (const from of resolveEnds(transfer.from)) {
      rules.push(
        ...resolveEnds(transfer.to).map(to => ({ ...transfer, from, to })),
      );
    }
  }
  return rules;
}

/** Creates the transfer nodes and sets the nodeIndex of each pattern stop that a rule names. */
export function assignTransferNodes(
  targets: RuleTargets,
  rules: TransferRule[],
  patternIndexByTripId: Map<string, number>,
): TransferNode[] {
  const nodes: TransferNode[] = targets.stops.map((_, stopIndex) => ({
    stopIndex,
    routeIndex: null,
    tripId: null,
  }));
  const nodeIndexByKey = new Map<string, number>();
  const tripIdByPatternIndex = new Map(
    [...patternIndexByTripId].map(([tripId, patternIndex]) => [
      patternIndex,
      tripId,
    ]),
  );

  const ruleEndsByStop = new Map<number, TransferRuleEnd[]>();
  for (const end of rules.flatMap(rule => [rule.from, rule.to])) {
    for (const stopIndex of end.stopIndexes) {
      getOrCreate(ruleEndsByStop, stopIndex, () => []).push(end);
    }
  }

  targets.patterns.forEach(({ routeIndex, stops }, patternIndex) => {
    for (const stop of stops) {
      const ruleEnds = ruleEndsByStop.get(stop.stopIndex) ?? [];
      const tripId =
        ruleEnds.find(
          end => end.tripId === tripIdByPatternIndex.get(patternIndex),
        )?.tripId ?? null;

      if (
        tripId !== null ||
        ruleEnds.some(end => end.routeIndex === routeIndex)
      ) {
        const node = { stopIndex: stop.stopIndex, routeIndex, tripId };
        stop.nodeIndex = getOrCreate(
          nodeIndexByKey,
          JSON.stringify(node),
          () => nodes.push(node) - 1,
        );
      }
    }
  });

  return nodes;
}
