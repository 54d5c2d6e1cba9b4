import { getOrCreate, groupBy } from '../../../utils/collections.js';
import type { GtfsTransferEnd } from '../../../feeds/gtfs/types.js';
import type { SourceFeed } from './feedCompiler.js';
import { toScopedId } from './ids.js';
import type {
  Timetable,
  TransferNode,
  TransferRule,
  TransferRuleEnd,
} from './types.js';

type Network = Pick<
  Timetable,
  'stops' | 'stopIndexById' | 'routeIndexById' | 'patterns'
>;

/**
 * Resolves ids to indexes, and drops the rules about what the import left out.
 * An in-seat rule becomes a continuation of its first trip's pattern.
 */
export function resolveTransferRules(
  feed: SourceFeed,
  network: Network,
  patternIndexByTripId: Map<string, number>,
): TransferRule[] {
  const stopIndexesByStationId = groupBy(
    network.stops.keys(),
    stopIndex => network.stops[stopIndex].stationId,
  );

  function findPatternIndex(end: GtfsTransferEnd): number | undefined {
    return patternIndexByTripId.get(toScopedId(feed.id, end.tripId));
  }

  function resolveEnd({
    stopId,
    routeId,
    tripId,
  }: GtfsTransferEnd): TransferRuleEnd | null {
    const stopIndex = network.stopIndexById.get(toScopedId(feed.id, stopId));
    const stopIndexes =
      stopIndex === undefined
        ? stopIndexesByStationId.get(toScopedId(feed.id, stopId))
        : [stopIndex];
    const routeIndex =
      routeId === '' || tripId !== ''
        ? null
        : network.routeIndexById.get(toScopedId(feed.id, routeId));
    if (!stopIndexes || routeIndex === undefined) {
      return null;
    }

    return {
      stopIndexes,
      isStation: stopIndex === undefined,
      routeIndex,
      tripId: tripId === '' ? null : toScopedId(feed.id, tripId),
    };
  }

  const rules: TransferRule[] = [];
  for (const transfer of feed.gtfs.transfers) {
    if (transfer.type === 'inSeat') {
      const fromPatternIndex = findPatternIndex(transfer.from);
      const toPatternIndex = findPatternIndex(transfer.to);
      if (fromPatternIndex !== undefined && toPatternIndex !== undefined) {
        network.patterns[fromPatternIndex].continuationPatternIndexes.push(
          toPatternIndex,
        );
      }
      continue;
    }

    const from = resolveEnd(transfer.from);
    const to = resolveEnd(transfer.to);
    if (from && to) {
      rules.push({ ...transfer, from, to });
    }
  }
  return rules;
}

/** Creates the transfer nodes and sets the nodeIndex of each pattern stop that a rule names. */
export function assignTransferNodes(
  network: Network,
  rules: TransferRule[],
  patternIndexByTripId: Map<string, number>,
): TransferNode[] {
  const nodes: TransferNode[] = network.stops.map((_, stopIndex) => ({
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

  network.patterns.forEach(({ routeIndex, stops }, patternIndex) => {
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
