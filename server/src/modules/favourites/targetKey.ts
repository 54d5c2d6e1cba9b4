import type { Coordinate } from '../../geometry/coordinate.js';
import type { Endpoint, FavouriteTarget } from '../../model/favourite.js';

// About 1 m.
const COORDINATE_DECIMAL_COUNT = 5;

function getCoordinateKey({ lat, lon }: Coordinate): string {
  return [lat, lon]
    .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
    .join(',');
}

function getEndpointKey(endpoint: Endpoint): string {
  return endpoint.kind === 'place' ? getCoordinateKey(endpoint) : endpoint.kind;
}

/** Equal for two targets that are the same favourite. Names and schedules take no part. */
export function getTargetKey(target: FavouriteTarget): string {
  switch (target.kind) {
    case 'stop':
    case 'line':
      return `${target.kind} ${target.refId}`;
    case 'place':
      return `place ${getCoordinateKey(target)}`;
    case 'journey': {
      const { origin, destination, modes, stepFree, hasOwnBike } =
        target.journeyQuery;
      return [
        'journey',
        getEndpointKey(origin),
        getEndpointKey(destination),
        modes?.toSorted().join(',') ?? 'default',
        stepFree,
        hasOwnBike,
      ].join(' ');
    }
  }
}
