import type { Schemas } from '../../../api/types';

/** `stop` is a bus stop or a train station. */
export type NearbyType = 'stop' | 'carpoolStop' | Schemas['PoiType'];

/** In the order of the filters. */
export const NEARBY_TYPES: NearbyType[] = [
  'stop',
  'bikeStation',
  'sharedCar',
  'carpoolStop',
  'rack',
  'box',
  'outlet',
];

export function getStopType(kind: Schemas['Stop']['kind']): NearbyType {
  return kind === 'carpool' ? 'carpoolStop' : 'stop';
}

export function isStopType(type: NearbyType): boolean {
  return type === 'stop' || type === 'carpoolStop';
}

/** Every type, until the region has loaded. */
export function listOfferedTypes(
  region: Schemas['Region'] | undefined,
): NearbyType[] {
  if (!region) {
    return NEARBY_TYPES;
  }

  const regionTypes = [
    ...region.stopKinds.map(getStopType),
    ...region.poiTypes,
  ];
  return NEARBY_TYPES.filter(type => regionTypes.includes(type));
}
