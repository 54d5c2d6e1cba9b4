import {
  getCentroid,
  type Coordinate,
  getDistanceMeters,
} from '../geometry/coordinate.js';
import { getOrCreate } from '../utils/collections.js';
import { listOtherNames } from '../feeds/osm/elements.js';
import type { OsmData, RoutableWay } from '../feeds/osm/types.js';
import {
  createProjection,
  projectCoordinate,
  unprojectPoint,
} from '../geometry/planar.js';
import {
  getPointAtOffset,
  measurePolyline,
} from '../routing/street/polyline.js';
import {
  getWayKind,
  isRoutableWay,
  isSnappableWay,
} from '../routing/street/build/wayRules.js';
import { removeNearDuplicates } from './deduplicate.js';
import type { Anchor, LocalityFinder, PlaceRecord } from './types.js';
import { getNameKey } from './words.js';

const SAMPLE_SPACING_METERS = 40;

type Street = Pick<
  PlaceRecord,
  'id' | 'name' | 'locality' | 'aliases' | 'anchors'
>;

/** The coordinate nearest to the centroid, which itself may lie in a field or in the lake. */
export function findCentralCoordinate(coordinates: Coordinate[]): Coordinate {
  const centroid = getCentroid(coordinates);
  const { lat, lon } = coordinates.reduce((nearest, coordinate) =>
    getDistanceMeters(coordinate, centroid) <
    getDistanceMeters(nearest, centroid)
      ? coordinate
      : nearest,
  );
  return { lat, lon };
}

function isSearchableWay({ tags }: RoutableWay): boolean {
  return (
    isRoutableWay(tags) &&
    isSnappableWay(tags) &&
    getWayKind(tags) !== 'platform'
  );
}

function sampleWay({ nodes }: RoutableWay): Anchor[] {
  const projection = createProjection(nodes[0]);
  const points = nodes.map(node => projectCoordinate(projection, node));
  const polyline = measurePolyline(points);
  const { lengthMeters } = polyline;
  const sampleCount = Math.ceil(lengthMeters / SAMPLE_SPACING_METERS);

  return Array.from({ length: sampleCount }, (_, index) => {
    const point = getPointAtOffset(
      polyline,
      ((index + 0.5) / sampleCount) * lengthMeters,
    );
    return { ...unprojectPoint(projection, point), houseNumber: null };
  });
}

/** One record for each street name and locality, with the street's addresses as anchors. */
export function listStreetRecords(
  { ways, addresses }: Pick<OsmData, 'ways' | 'addresses'>,
  findLocality: LocalityFinder,
): PlaceRecord[] {
  const streetsById = new Map<string, Street>();

  function addAnchors(
    name: string,
    anchors: Anchor[],
    aliases: string[] = [],
  ): void {
    const nameKey = getNameKey(name);
    for (const anchor of anchors) {
      const locality = findLocality(anchor);
      const id = `street:${nameKey}:${locality ?? ''}`;
      const street = getOrCreate(streetsById, id, () => ({
        id,
        name,
        locality,
        aliases: [],
        anchors: [],
      }));
      street.aliases.push(
        ...aliases.filter(alias => !street.aliases.includes(alias)),
      );
      street.anchors.push(anchor);
    }
  }

  for (const way of ways) {
    if (way.tags.name && isSearchableWay(way)) {
      addAnchors(way.tags.name, sampleWay(way), listOtherNames(way.tags));
    }
  }

  const distinctAddresses = removeNearDuplicates(
    addresses,
    ({ houseNumber, streetName }) =>
      `${houseNumber} ${streetName}`.toLowerCase(),
  );
  for (const { streetName, houseNumber, lat, lon } of distinctAddresses) {
    addAnchors(streetName, [{ lat, lon, houseNumber }]);
  }

  return Array.from(streetsById.values(), street => ({
    ...street,
    ...findCentralCoordinate(street.anchors),
    kind: 'street',
    category: 'street',
    address: null,
    stopId: null,
    types: [],
  }));
}
