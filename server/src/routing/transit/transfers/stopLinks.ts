import { sortBy } from '../../../utils/aggregates.js';
import { getOrCreate, groupBy } from '../../../utils/collections.js';
import type { Footpath } from '../../street/types.js';
import type {
  Timetable,
  TransferRule,
  TransferRuleEnd,
} from '../timetable/types.js';

/** Street paths between timetable.stops, directed. */
export interface Footpaths {
  walk: Footpath[];
  stepFree: Footpath[];
  /** Whether the map shows that every way between two stops has an obstacle. */
  isSeparated?(fromStopIndex: number, toStopIndex: number): boolean;
}

/** All that is known about the way from one stop to another, or to itself. */
export interface StopLink {
  fromStopIndex: number;
  toStopIndex: number;
  walk?: Footpath;
  stepFree?: Footpath;
  isSameStation: boolean;
  isSeparated: boolean;
  /** The most specific first. */
  rules: TransferRule[];
}

/** As the GTFS reference ranks rules: a trip outweighs two routes, and a route two platforms. */
function getSpecificity({ from, to }: TransferRule): number {
  const getWeight = (end: TransferRuleEnd): number =>
    9 * Number(end.tripId !== null) +
    3 * Number(end.routeIndex !== null) +
    Number(!end.isStation);
  return getWeight(from) + getWeight(to);
}

export function listStopLinks(
  { stops, transferRules }: Timetable,
  footpaths: Footpaths,
): StopLink[] {
  const links = new Map<number, StopLink>();

  function getLink(fromStopIndex: number, toStopIndex: number): StopLink {
    const key = fromStopIndex * stops.length + toStopIndex;
    return getOrCreate(links, key, () => ({
      fromStopIndex,
      toStopIndex,
      isSameStation: false,
      isSeparated: footpaths.isSeparated?.(fromStopIndex, toStopIndex) ?? false,
      rules: [],
    }));
  }

  function listLinks(
    fromStopIndexes: number[],
    toStopIndexes: number[],
  ): StopLink[] {
    return fromStopIndexes.flatMap(from =>
      toStopIndexes.map(to => getLink(from, to)),
    );
  }

  const stations = groupBy(
    stops.keys(),
    stopIndex => stops[stopIndex].stationId ?? stops[stopIndex].id,
  );
  for (const link of [...stations.values()].flatMap(platforms =>
    listLinks(platforms, platforms),
  )) {
    link.isSameStation = true;
  }

  for (const variant of ['walk', 'stepFree'] as const) {
    for (const footpath of footpaths[variant]) {
      getLink(footpath.fromStopIndex, footpath.toStopIndex)[variant] = footpath;
    }
  }

  for (const rule of sortBy(transferRules, rule => -getSpecificity(rule))) {
    for (const link of listLinks(rule.from.stopIndexes, rule.to.stopIndexes)) {
      link.rules.push(rule);
    }
  }

  return [...links.values()];
}
