import {
  type Coordinate,
  getDistanceMeters,
} from '../../geometry/coordinate.js';
import {
  isPrivate,
  listOtherNames,
  locateFeature,
  splitValues,
} from './elements.js';
import type { GeometryStore } from './geometryStore.js';
import { findLandmarkCategory } from './landmarkCategories.js';
import type { OsmElement, OsmLandmark, OsmTags } from './types.js';

const TYPE_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'information',
  'leisure',
  'natural',
  'landuse',
  'aeroway',
  'sport',
];

/** A place is large when its outline reaches this far from its centroid. */
const LARGE_RADIUS_METERS = 100;
const MAX_TERMINAL_DISTANCE_METERS = 3000;

/** A door, a gate or an airport terminal. */
interface Entrance extends Coordinate {
  /** Lower is better. */
  rank: number;
}

interface LandmarkCollector {
  addElement(element: OsmElement, tags: OsmTags): void;
  /** To be called after the last element. */
  listLandmarks(): OsmLandmark[];
}

function formatAddress(tags: OsmTags): string | null {
  const streetName = tags['addr:street'] ?? tags['addr:place'];
  return streetName
    ? `${tags['addr:housenumber'] ?? ''} ${streetName}`.trim()
    : null;
}

/** Null for a node that the public does not enter by. */
function getEntranceRank(tags: OsmTags): number | null {
  if (isPrivate(tags)) {
    return null;
  }
  if (tags.entrance) {
    const rank = ['main', 'yes'].indexOf(tags.entrance);
    return rank === -1 ? null : rank;
  }
  return tags.barrier === 'gate' || tags.barrier === 'entrance' ? 2 : null;
}

/** The entrance of the best rank that is nearest to `center`, or else `center`. */
function chooseEntrance(center: Coordinate, entrances: Entrance[]): Coordinate {
  const { lat, lon } =
    entrances
      .toSorted(
        (a, b) =>
          a.rank - b.rank ||
          getDistanceMeters(center, a) - getDistanceMeters(center, b),
      )
      .at(0) ?? center;
  return { lat, lon };
}

export function readLandmark(
  element: OsmElement,
  tags: OsmTags,
  geometry: GeometryStore,
): OsmLandmark | null {
  const name = tags.name ?? tags.brand;
  if (!name) {
    return null;
  }

  const category = findLandmarkCategory(tags);
  return (
    category && {
      ...locateFeature(element, geometry),
      name,
      aliases: listOtherNames(tags),
      category,
      types: TYPE_KEYS.flatMap(key =>
        splitValues(tags[key]).map(value => `${key}=${value}`),
      ),
      address: formatAddress(tags),
    }
  );
}

export function createLandmarkCollector(
  geometry: GeometryStore,
): LandmarkCollector {
  const landmarks: OsmLandmark[] = [];
  const entrancesByNodeId = new Map<number, Entrance>();
  const terminals: Entrance[] = [];

  /** The entrance of a large place, and the centroid of any other. */
  function locateDestination(element: OsmElement): Coordinate {
    const center = geometry.locateElement(element);
    const nodes = element.type === 'node' ? [] : geometry.listNodes(element);
    const isLarge = nodes.some(
      node => getDistanceMeters(center, node) > LARGE_RADIUS_METERS,
    );
    return isLarge
      ? chooseEntrance(
          center,
          nodes.flatMap(({ id }) => entrancesByNodeId.get(id) ?? []),
        )
      : center;
  }

  function addElement(element: OsmElement, tags: OsmTags): void {
    const rank = getEntranceRank(tags);
    if (element.type === 'node' && rank !== null) {
      entrancesByNodeId.set(element.id, {
        lat: element.lat,
        lon: element.lon,
        rank,
      });
    }
    if (tags.aeroway === 'terminal') {
      // The passenger terminal is more often named than a freight terminal.
      terminals.push({
        ...locateDestination(element),
        rank: tags.name ? 0 : 1,
      });
    }

    const landmark = readLandmark(element, tags, geometry);
    if (landmark) {
      landmarks.push(
        tags.place ? landmark : { ...landmark, ...locateDestination(element) },
      );
    }
  }

  /** An aerodrome without a terminal is an airfield, which a search for an airport must not find. */
  function locateAerodrome(aerodrome: OsmLandmark): OsmLandmark {
    const ownTerminals = terminals.filter(
      terminal =>
        getDistanceMeters(aerodrome, terminal) <= MAX_TERMINAL_DISTANCE_METERS,
    );
    return ownTerminals.length > 0
      ? { ...aerodrome, ...chooseEntrance(aerodrome, ownTerminals) }
      : { ...aerodrome, category: 'other', types: [] };
  }

  return {
    addElement,
    listLandmarks: () =>
      landmarks.map(landmark =>
        landmark.types.includes('aeroway=aerodrome')
          ? locateAerodrome(landmark)
          : landmark,
      ),
  };
}
