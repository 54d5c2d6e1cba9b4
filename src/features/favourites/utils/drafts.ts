import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import type {
  Coordinate,
  Endpoint,
  NamedCoordinate,
} from '../../../types/geometry';
import { getEndpointName } from '../../../utils/endpoints';
import type { Favourite, FavouriteDraft } from '../types';

type JourneyQuery = Schemas['JourneyFavourite']['journeyQuery'];

// About 1 m, the precision at which the server identifies a place.
const COORDINATE_DECIMAL_COUNT = 5;

export function buildLineDraft(line: Schemas['Line']): FavouriteDraft {
  const label =
    line.longName || i18n.t('favourites:lineName', { name: line.shortName });
  return { kind: 'line', label, refId: line.id, line };
}

export function buildStopDraft(stop: Schemas['Stop']): FavouriteDraft {
  return { kind: 'stop', label: stop.name, refId: stop.id, stop };
}

export function buildPlaceDraft({
  name,
  locality,
  lat,
  lon,
}: NamedCoordinate): FavouriteDraft {
  return { kind: 'place', label: name, name, locality, lat, lon, icon: null };
}

export function buildJourneyDraft(
  journeyQuery: JourneyQuery,
  label = getEndpointName(journeyQuery.destination),
): FavouriteDraft {
  return { kind: 'journey', label, journeyQuery };
}

/** The favourite with the same target as `draft`, whatever its label. */
export function findFavourite(
  favourites: Favourite[],
  draft: FavouriteDraft,
): Favourite | undefined {
  const targetKey = getTargetKey(draft);
  return favourites.find(
    favourite =>
      favourite.kind === draft.kind && getTargetKey(favourite) === targetKey,
  );
}

function getTargetKey(draft: FavouriteDraft): string {
  switch (draft.kind) {
    case 'stop':
    case 'line':
      return draft.refId;
    case 'place':
      return getCoordinateKey(draft);
    case 'journey':
      return getJourneyKey(draft.journeyQuery);
  }
}

function getJourneyKey({
  origin,
  destination,
  modes,
  stepFree,
  hasOwnBike,
}: JourneyQuery): string {
  return JSON.stringify([
    getEndpointKey(origin),
    getEndpointKey(destination),
    modes && [...modes].sort(),
    stepFree,
    hasOwnBike,
  ]);
}

function getEndpointKey(endpoint: Endpoint): string {
  return endpoint.kind === 'place' ? getCoordinateKey(endpoint) : endpoint.kind;
}

function getCoordinateKey({ lat, lon }: Coordinate): string {
  return [lat, lon]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join();
}
