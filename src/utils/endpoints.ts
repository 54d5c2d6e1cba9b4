import { i18n } from '../i18n';
import type { Coordinate, Endpoint, NamedCoordinate } from '../types/geometry';
import type { Journey } from '../types/trip';

export const CURRENT_POSITION: Endpoint = { kind: 'currentPosition' };

export function toEndpoint({
  name,
  locality,
  lat,
  lon,
}: NamedCoordinate): Endpoint {
  return { kind: 'place', name, locality, lat, lon };
}

export function getEndpointName(endpoint: Endpoint): string {
  return endpoint.kind === 'place' ? endpoint.name : i18n.t('currentPosition');
}

export function isSameCoordinate(
  first: Coordinate,
  second: Coordinate,
): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function isSameEndpoint(first: Endpoint, second: Endpoint): boolean {
  return first.kind === 'place' && second.kind === 'place'
    ? isSameCoordinate(first, second)
    : first.kind === second.kind;
}

export function isSameJourney(first: Journey, second: Journey): boolean {
  return (
    isSameEndpoint(first.origin, second.origin) &&
    isSameEndpoint(first.destination, second.destination)
  );
}
