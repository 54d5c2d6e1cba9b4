import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { type Coordinate, getDistanceMeters } from '../geometry/coordinate.js';
import type { Place, PlaceKind } from '../model/place.js';
import type { Territory } from '../routing/territory/territory.js';
import { parseCoordinate } from './parseCoordinate.js';
import { getAnchorPlace, type PlaceIndex } from './placeIndex.js';
import { createQueryParser } from './queryParser.js';
import { rankPlaces } from './rankPlaces.js';
import { searchPlaces } from './searchPlaces.js';
import type { PlaceQuery } from './types.js';

const ADDRESS_RADIUS_KM = 0.1;
const REVERSE_RADIUS_KM = 0.25;
const REVERSE_CANDIDATE_COUNT = 50;
const REVERSE_RESULT_COUNT = 4;

/** Added to the distance, so that a house wins over the street in front of it. */
const REVERSE_PENALTIES_METERS: Partial<Record<PlaceKind, number>> = {
  landmark: 10,
  street: 40,
};

export interface Geocoder {
  searchPlaces(query: PlaceQuery): Place[];
  /** The nearest addresses, stops, landmarks and streets, then the municipality. */
  reverseGeocode(coordinate: Coordinate): Place[];
  /** The name of the nearest address or street within 100 m. */
  findAddress(coordinate: Coordinate): string | null;
  isInServiceArea(coordinate: Coordinate): boolean;
}

export function createGeocoder(
  index: PlaceIndex,
  territory: Territory,
): Geocoder {
  const parseQuery = createQueryParser(index);
  const anchorTree = KDBush.from(index.anchorTreeBytes.buffer);
  const municipalities = index.places.filter(
    ({ kind }) => kind === 'municipality',
  );

  /** An address can lie on the other side of the limit from its street's indexed coordinate. */
  function markServiceArea(place: Place): Place {
    return { ...place, isInServiceArea: territory.isInServiceArea(place) };
  }

  function findNearestPlaces(
    coordinate: Coordinate,
    radiusKm: number,
    isAnchorIncluded?: (anchorIndex: number) => boolean,
  ): Place[] {
    const { lat, lon } = coordinate;
    const anchorIndexes = around(
      anchorTree,
      lon,
      lat,
      REVERSE_CANDIDATE_COUNT,
      radiusKm,
      isAnchorIncluded,
    );
    const matches = anchorIndexes.map(anchorIndex => {
      const place = getAnchorPlace(index, anchorIndex);
      const penaltyMeters = REVERSE_PENALTIES_METERS[place.kind] ?? 0;
      return {
        place,
        penalty: getDistanceMeters(coordinate, place) + penaltyMeters,
      };
    });
    return rankPlaces(matches, REVERSE_RESULT_COUNT);
  }

  function isStreetAnchor(anchorIndex: number): boolean {
    return (
      index.places[index.anchorPlaceIndexes[anchorIndex]].kind === 'street'
    );
  }

  function findAddress(coordinate: Coordinate): string | null {
    const places = findNearestPlaces(
      coordinate,
      ADDRESS_RADIUS_KM,
      isStreetAnchor,
    );
    return places.at(0)?.name ?? null;
  }

  function reverseGeocode(coordinate: Coordinate): Place[] {
    const municipalityName = territory.findMunicipalityName(coordinate);
    return [
      ...findNearestPlaces(coordinate, REVERSE_RADIUS_KM),
      ...municipalities.filter(({ name }) => name === municipalityName),
    ].map(markServiceArea);
  }

  function describeCoordinate(coordinate: Coordinate): Place {
    const name = `${coordinate.lat.toFixed(5)}, ${coordinate.lon.toFixed(5)}`;
    return {
      id: `coordinate:${name}`,
      kind: 'address',
      category: 'other',
      name,
      address: findAddress(coordinate),
      locality: territory.findMunicipalityName(coordinate),
      ...coordinate,
      stopId: null,
      isInServiceArea: territory.isInServiceArea(coordinate),
    };
  }

  function answerQuery({ query, ...options }: PlaceQuery): Place[] {
    const coordinate = parseCoordinate(query);
    return coordinate
      ? [describeCoordinate(coordinate)]
      : searchPlaces(index, parseQuery(query), options).map(markServiceArea);
  }

  return {
    searchPlaces: answerQuery,
    reverseGeocode,
    findAddress,
    isInServiceArea: coordinate => territory.isInServiceArea(coordinate),
  };
}
