import type { Coordinate } from '../../geometry/coordinate.js';
import type { GeometryStore } from './geometryStore.js';
import { findLandmarkCategory } from './landmarkCategories.js';
import type {
  OsmElement,
  OsmFeature,
  OsmFeatures,
  OsmLandmark,
  OsmRelation,
  OsmTags,
} from './types.js';

const BOX_TYPES = new Set(['lockers', 'building', 'shed']);
const ALIAS_KEYS = ['alt_name', 'short_name', 'official_name', 'loc_name'];

interface FeatureCollector {
  features: OsmFeatures;
  addElement(element: OsmElement, tags: OsmTags): void;
}

function formatFeatureId(type: string, id: number): string {
  return `osm:${type[0]}${id}`;
}

function splitValues(value: string | undefined): string[] {
  return value?.split(';').map(part => part.trim()) ?? [];
}

function parseCapacity({ capacity = '' }: OsmTags): number | null {
  return /^\d{1,6}$/.test(capacity) ? Number(capacity) : null;
}

function isPrivate({ access }: OsmTags): boolean {
  return access === 'private' || access === 'no';
}

function locateFeature(
  element: OsmElement,
  geometry: GeometryStore,
): OsmFeature {
  return {
    id: formatFeatureId(element.type, element.id),
    ...geometry.locateElement(element),
  };
}

export function readLandmark(
  element: OsmElement,
  tags: OsmTags,
  geometry: GeometryStore,
): OsmLandmark | null {
  if (!tags.name) {
    return null;
  }

  const category = findLandmarkCategory(tags);
  return (
    category && {
      ...locateFeature(element, geometry),
      name: tags.name,
      aliases: ALIAS_KEYS.flatMap(key => splitValues(tags[key])),
      category,
    }
  );
}

export function createFeatureCollector(
  geometry: GeometryStore,
): FeatureCollector {
  const features: OsmFeatures = {
    addresses: [],
    landmarks: [],
    bikeParkings: [],
    ticketOutlets: [],
  };
  // Many French addresses get their street from an associatedStreet relation, which is read last.
  const pendingHousesById = new Map<
    string,
    Coordinate & { houseNumber: string }
  >();

  function addAddress(element: OsmElement, tags: OsmTags): void {
    const houseNumber = tags['addr:housenumber'];
    if (!houseNumber) {
      return;
    }

    const { id, lat, lon } = locateFeature(element, geometry);
    const streetName = tags['addr:street'] ?? tags['addr:place'];
    if (streetName) {
      features.addresses.push({ houseNumber, streetName, lat, lon });
    } else {
      pendingHousesById.set(id, { houseNumber, lat, lon });
    }
  }

  function addAssociatedStreet({ members, tags }: OsmRelation): void {
    if (tags?.type !== 'associatedStreet' || !tags.name) {
      return;
    }
    for (const { type, ref } of members) {
      const house = pendingHousesById.get(formatFeatureId(type, ref));
      if (house) {
        features.addresses.push({ ...house, streetName: tags.name });
      }
    }
  }

  function addLandmark(element: OsmElement, tags: OsmTags): void {
    const landmark = readLandmark(element, tags, geometry);
    if (landmark) {
      features.landmarks.push(landmark);
    }
  }

  function addPoi(element: OsmElement, tags: OsmTags): void {
    if (isPrivate(tags)) {
      return;
    }
    if (tags.amenity === 'bicycle_parking') {
      features.bikeParkings.push({
        ...locateFeature(element, geometry),
        type: BOX_TYPES.has(tags.bicycle_parking ?? '') ? 'box' : 'rack',
        name: tags.name ?? null,
        capacity: parseCapacity(tags),
      });
    }
    if (splitValues(tags.vending).includes('public_transport_tickets')) {
      features.ticketOutlets.push({
        ...locateFeature(element, geometry),
        name: tags.name ?? tags.operator ?? null,
        openingHours: tags.opening_hours ?? null,
      });
    }
  }

  function addElement(element: OsmElement, tags: OsmTags): void {
    addAddress(element, tags);
    addLandmark(element, tags);
    addPoi(element, tags);
    if (element.type === 'relation') {
      addAssociatedStreet(element);
    }
  }

  return { features, addElement };
}
