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
import { collapseRacks, type NearbyItem } from './nearbyItems';
import { getOpeningStatus } from './openingHours';
import { parseOpeningHours } from './parseOpeningHours';

type Poi = Schemas['Poi'];

/** In a straight line: 1.35 m/s along streets that are about 30 % longer. */
const WALK_METERS_PER_MINUTE = 62;
const SPOKEN_ITEM_COUNT = 6;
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
export function getPoiTitle({ type, name }: Poi): string {
  return name && type !== 'sharedCar'
    ? name
    : i18n.t(`nearby:poiTypes.${type}`);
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

/** "Hôtel de Ville, Bike station, 3 minutes walk, 190 metres, 3 bikes, 9 free docks" */
export function buildPoiLabel(
  poi: Poi,
  distanceMeters: number,
  now: Date,
): string {
  const title = getPoiTitle(poi);
  const typeName = i18n.t(`nearby:poiTypes.${poi.type}`);

  return joinPhrases([
    title,
    title !== typeName && typeName,
    formatSpokenWalk(distanceMeters),
    poi.bikesAvailable !== null &&
      `${poi.bikesAvailable} ${i18n.t('nearby:poi.bikeUnit', { count: poi.bikesAvailable })}`,
    describePoi(poi, now),
  ]);
}

/** The nearest items, each stop followed by its next departures. */
export function buildNearbySpeech(items: NearbyItem[], now: Date): string[] {
  return collapseRacks(items)
    .slice(0, SPOKEN_ITEM_COUNT)
    .flatMap(({ point, board, distanceMeters }) =>
      board
        ? [
            joinPhrases([
              buildStopLabel(point),
              formatSpokenWalk(distanceMeters),
            ]),
            ...buildDepartureSpeech(board, now, SPOKEN_DEPARTURE_COUNT),
          ]
        : [buildPoiLabel(point, distanceMeters, now)],
    );
}
