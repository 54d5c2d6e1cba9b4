import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import type { Coordinate } from '../../../types/geometry';
import { getDistanceMeters } from '../../../utils/geometry';

/** Beyond this distance a place is only near the pin. */
const SAME_PLACE_RADIUS_METERS = 50;

/** The pin's own coordinate, named after what is there. Without `description`, the planner checks the service area. */
export function createPinnedPlace(
  coordinate: Coordinate,
  description: Schemas['CoordinateDescription'] | undefined,
): Schemas['Place'] {
  const places = description?.places ?? [];
  const nearestPlace = places.find(({ kind }) => kind !== 'municipality');
  const municipality = places.find(({ kind }) => kind === 'municipality');

  return {
    ...coordinate,
    id: `pin:${coordinate.lat},${coordinate.lon}`,
    kind: 'address',
    category: nearestPlace?.kind === 'address' ? 'address' : 'other',
    name: formatName(coordinate, nearestPlace),
    address: null,
    locality: municipality?.name ?? nearestPlace?.locality ?? null,
    stopId: null,
    isInServiceArea: description?.isInServiceArea ?? true,
  };
}

function formatName(
  coordinate: Coordinate,
  nearestPlace: Schemas['Place'] | undefined,
): string {
  if (!nearestPlace) {
    return i18n.t('places:map.point');
  }
  return getDistanceMeters(coordinate, nearestPlace) <= SAME_PLACE_RADIUS_METERS
    ? nearestPlace.name
    : i18n.t('places:map.near', { name: nearestPlace.name });
}
