import type {
  RentalSnapshot,
  RentalStation,
  ServiceState,
  SharedCar,
} from '../feeds/gbfs/types.js';
import type { Circle, Coordinate } from '../geometry/coordinate.js';
import { HttpProblem } from '../http/problem.js';
import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import { createPointIndex } from '../geometry/pointIndex.js';
import {
  POI_TYPES,
  type Poi,
  type PoiList,
  type PoiType,
  type StaticPoi,
} from '../model/poi.js';

const EMPTY_DETAILS = {
  address: null,
  bikesAvailable: null,
  docksAvailable: null,
  capacity: null,
  rangeMeters: null,
  returnStationName: null,
  openingHours: null,
  operator: null,
};

export interface PoiService {
  listPois(
    query: Circle & { types?: PoiType[] },
    rentals: RentalSnapshot,
  ): PoiList;
  getPoi(id: string, rentals: RentalSnapshot): Poi;
}

function buildRentalPoi(
  type: PoiType,
  { id, name, lat, lon, operator, updatedAtMs }: RentalStation | SharedCar,
): Poi {
  return {
    ...EMPTY_DETAILS,
    id,
    type,
    name,
    lat,
    lon,
    operator,
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
}

function buildBikeStationPoi(station: RentalStation): Poi {
  return {
    ...buildRentalPoi('bikeStation', station),
    bikesAvailable: station.vehiclesAvailable,
    docksAvailable: station.docksAvailable,
  };
}

function buildCarPoi(car: SharedCar, address: string | null): Poi {
  return {
    ...buildRentalPoi('sharedCar', car),
    address,
    rangeMeters: car.rangeMeters,
    returnStationName:
      car.returnConstraint === 'roundtrip_station' ? car.stationName : null,
  };
}

/** Null for a type that comes from the dataset and not from GBFS. */
export function getRentalState(
  type: PoiType,
  rentals: RentalSnapshot,
): ServiceState | null {
  if (type === 'bikeStation') {
    return rentals.bikeState;
  }
  return type === 'sharedCar' ? rentals.carState : null;
}

export function createPoiService(
  staticPois: StaticPoi[],
  importedAt: Date,
  findAddress: (coordinate: Coordinate) => string | null,
): PoiService {
  const updatedAt = importedAt.toISOString();
  const staticIndex = createPointIndex(
    staticPois.map((poi): Poi => ({ ...EMPTY_DETAILS, ...poi, updatedAt })),
  );
  const getRentalIndex = memoizeLastCall(
    ({ bikeStations, cars }: RentalSnapshot) =>
      createPointIndex([
        ...bikeStations.map(buildBikeStationPoi),
        ...cars.map(car =>
          buildCarPoi(car, car.stationName ?? findAddress(car)),
        ),
      ]),
  );

  return {
    listPois({ radiusMeters, types = [...POI_TYPES], ...center }, rentals) {
      const pois = [staticIndex, getRentalIndex(rentals)]
        .flatMap(index => index.listWithinRadius(center, radiusMeters))
        .filter(poi => types.includes(poi.type))
        .sort((left, right) => left.distanceMeters - right.distanceMeters);
      return {
        pois,
        unavailableTypes: types.filter(
          type => getRentalState(type, rentals) === 'unavailable',
        ),
      };
    },

    getPoi(id, rentals) {
      const poi =
        staticIndex.findById(id) ?? getRentalIndex(rentals).findById(id);
      if (!poi) {
        throw new HttpProblem(
          404,
          'poi_not_found',
          `No available point of interest has the id ${id}`,
        );
      }
      return poi;
    },
  };
}
