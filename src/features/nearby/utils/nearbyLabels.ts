import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import {
  formatDistance,
  formatDuration,
  formatSpokenDistance,
  formatSpokenDuration,
} from '../../../utils/quantityFormat';
import { joinDetails, joinPhrases } from '../../../utils/textJoin';
import { buildDepartureSpeech, buildStopLabel } from '../../stops';
import {
  collapseRacks,
  readMergedBoard,
  type NearbyItem,
  type PoiItem,
} from './nearbyItems';
import { getOpeningStatus } from './openingHours';
import { parseOpeningHours } from './parseOpeningHours';

type Poi = Schemas['Poi'];

/** In a straight line: 1.35 m/s along streets that are about 30 % longer. */
const WALK_METERS_PER_MINUTE = 62;
export const SPOKEN_ITEM_COUNT = 6;
const SPOKEN_DEPARTURE_COUNT = 2;

/** "2 min walk" */
export function formatWalkDuration(
  distanceMeters: number,
  formatMinutes = formatDuration,
): string {
  const walkMin = Math.max(
    1,
    Math.round(distanceMeters / WALK_METERS_PER_MINUTE),
  );

  return i18n.t('nearby:walk', { duration: formatMinutes(walkMin) });
}

/** "2 min walk · 140 m" */
export function formatWalk(distanceMeters: number): string {
  return joinDetails([
    formatWalkDuration(distanceMeters),
    formatDistance(distanceMeters),
  ]);
}

/** "2 minutes walk, 140 metres" */
export function formatSpokenWalk(distanceMeters: number): string {
  return joinPhrases([
    formatWalkDuration(distanceMeters, formatSpokenDuration),
    formatSpokenDistance(distanceMeters),
  ]);
}

/** A car's name is its model, which says less in a list than its type. */
export function getPoiTitle({ type, name }: Poi, cars: Poi[]): string {
  if (cars.length > 1) {
    return i18n.t('nearby:poi.sharedCars');
  }
  return name && type !== 'sharedCar'
    ? name
    : i18n.t(`nearby:poiTypes.${type}`);
}

/** Null when the title is the type's name already. */
export function getPoiTypeName({ type, name }: Poi): string | null {
  return name && type !== 'sharedCar'
    ? i18n.t(`nearby:poiTypes.${type}`)
    : null;
}

/** The most useful fact about `poi` after its name and distance. */
export function describePoi(poi: Poi, now: Date): string | null {
  const { docksAvailable, capacity, openingHours, address } = poi;
  const hours = openingHours && parseOpeningHours(openingHours);

  if (docksAvailable !== null) {
    return i18n.t('nearby:poi.docks', { count: docksAvailable });
  }
  if (capacity !== null) {
    return i18n.t('nearby:poi.spaces', { count: capacity });
  }
  return hours ? getOpeningStatus(hours, now).text : address;
}

/** The bikes of a station, or its cars when there are several. */
export function getVehicleCount({
  point: { bikesAvailable },
  cars,
}: PoiItem): { count: number; unit: string } | null {
  if (bikesAvailable !== null) {
    return {
      count: bikesAvailable,
      unit: i18n.t('nearby:poi.bikeUnit', { count: bikesAvailable }),
    };
  }
  return cars.length > 1
    ? { count: cars.length, unit: i18n.t('nearby:poi.carUnit') }
    : null;
}

/** "Hôtel de Ville, Bike station, 3 minutes walk, 190 metres, 3 bikes, 9 free docks" */
export function buildPoiLabel(item: PoiItem, now: Date): string {
  const { point, cars, distanceMeters } = item;
  const vehicleCount = getVehicleCount(item);

  return joinPhrases([
    getPoiTitle(point, cars),
    getPoiTypeName(point),
    formatSpokenWalk(distanceMeters),
    vehicleCount && `${vehicleCount.count} ${vehicleCount.unit}`,
    describePoi(point, now),
  ]);
}

/** "Results beyond 500 m are missing" */
export function describePartialRadius(
  radiusMeters: number,
  formatMeters = formatDistance,
): string {
  return i18n.t('nearby:radius.partial', {
    distance: formatMeters(radiusMeters),
  });
}

/** The nearest items, each stop followed by its next departures. */
export function buildNearbySpeech(items: NearbyItem[], now: Date): string[] {
  return collapseRacks(items)
    .slice(0, SPOKEN_ITEM_COUNT)
    .flatMap(item =>
      item.board
        ? [
            joinPhrases([
              buildStopLabel(item.point),
              formatSpokenWalk(item.distanceMeters),
            ]),
            ...buildDepartureSpeech(
              readMergedBoard(item.board),
              now,
              SPOKEN_DEPARTURE_COUNT,
            ),
          ]
        : [buildPoiLabel(item, now)],
    );
}
