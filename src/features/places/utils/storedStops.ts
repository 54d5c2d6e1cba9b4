import type { Schemas } from '../../../api/types';
import type { Coordinate } from '../../../types/geometry';
import { getDistanceMeters } from '../../../utils/geometry';
import { normalizeText } from './normalizeText';

const MAX_MATCH_COUNT = 10;

const STOP_CATEGORIES = {
  bus: 'busStop',
  // A directory stored without railCategory does not say which rail mode calls.
  train: 'other',
  carpool: 'carpoolStop',
} satisfies Record<Schemas['Stop']['kind'], Schemas['PlaceCategory']>;

/**
 * The stops in whose name or locality each word of `query` starts a word. Those whose name starts
 * with `query` come first, and otherwise the nearest to `position`.
 */
export function searchStops(
  stops: Schemas['Stop'][],
  query: string,
  position: Coordinate | null,
): Schemas['Place'][] {
  const queryText = joinWords(query);
  const queryWords = queryText.split(' ');
  const getRank = (stop: Schemas['Stop']): number =>
    joinWords(stop.name).startsWith(queryText) ? 0 : 1;
  const getDistance = (stop: Schemas['Stop']): number =>
    position ? getDistanceMeters(position, stop) : 0;

  return stops
    .filter(({ name, locality }) => {
      const text = ` ${joinWords(`${name} ${locality ?? ''}`)}`;
      return queryWords.every(word => text.includes(` ${word}`));
    })
    .map(stop => ({ stop, rank: getRank(stop), distance: getDistance(stop) }))
    .sort((a, b) => a.rank - b.rank || a.distance - b.distance)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ stop }) => toPlace(stop));
}

function joinWords(text: string): string {
  return normalizeText(text)
    .replace(/[\s'’().,/-]+/g, ' ')
    .trim();
}

function toPlace({
  id,
  kind,
  railCategory,
  name,
  locality,
  lat,
  lon,
}: Schemas['Stop']): Schemas['Place'] {
  return {
    id,
    kind: 'stop',
    category: railCategory ?? STOP_CATEGORIES[kind],
    name,
    address: null,
    locality,
    lat,
    lon,
    stopId: id,
    isInServiceArea: true,
  };
}
