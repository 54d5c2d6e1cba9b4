import { fetchNearbyPois } from '../../../api/pois';
import { fetchNearbyStops } from '../../../api/stops';
import type { Schemas } from '../../../api/types';
import type { NearbyStopList } from '../../stops';
import type { AreaParameters, AreaSnapshot } from './searchArea';

/** A list of up to this many stops is polled whole. */
const MAX_POLLED_STOP_COUNT = 12;
/** The other types change only with an import. */
const LIVE_POI_TYPES: Schemas['PoiType'][] = ['bikeStation', 'sharedCar'];

/** Of a long list, only `dueStopIds` are requested. The other stops keep their departures and their age. */
export async function fetchStopUpdate(
  parameters: AreaParameters,
  { data: { stops }, updatedAtMs }: AreaSnapshot<NearbyStopList>,
  dueStopIds: string[],
): Promise<NearbyStopList> {
  const stopIds =
    stops.length <= MAX_POLLED_STOP_COUNT
      ? stops.map(({ id }) => id)
      : dueStopIds;
  if (stopIds.length === 0) {
    return fetchNearbyStops(parameters);
  }

  const update = await fetchNearbyStops({
    ...parameters,
    stopIds,
  });
  return {
    ...update,
    stops: stops.flatMap(stop =>
      stopIds.includes(stop.id)
        ? update.stops.filter(({ id }) => id === stop.id)
        : { updatedAtMs, ...stop },
    ),
  };
}

export async function fetchPoiUpdate(
  parameters: AreaParameters,
  { data: { pois } }: AreaSnapshot<Schemas['PoiList']>,
): Promise<Schemas['PoiList']> {
  const update = await fetchNearbyPois({
    ...parameters,
    types: LIVE_POI_TYPES.join(','),
  });

  return {
    ...update,
    pois: [
      ...update.pois.filter(isLivePoi),
      ...pois.filter(poi => !isLivePoi(poi)),
    ],
  };
}

function isLivePoi({ type }: Schemas['Poi']): boolean {
  return LIVE_POI_TYPES.includes(type);
}
