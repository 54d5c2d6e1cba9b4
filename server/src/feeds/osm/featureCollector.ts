import type { Coordinate } from '../../geometry/coordinate.js';
import {
  formatFeatureId,
  isPrivate,
  locateFeature,
  splitValues,
} from './elements.js';
import type { GeometryStore } from './geometryStore.js';
import { createLandmarkCollector } from './landmarkCollector.js';
import type { OsmElement, OsmFeatures, OsmRelation, OsmTags } from './types.js';

const BOX_TYPES = new Set(['lockers', 'building', 'shed']);

interface FeatureCollector {
  addElement(element: OsmElement, tags: OsmTags): void;
  /** To be called after the last element. */
  listFeatures(): OsmFeatures;
}

function parseCapacity({ capacity = '' }: OsmTags): number | null {
  return /^\d{1,6}$/.test(capacity) ? Number(capacity) : null;
}

export function createFeatureCollector(
  geometry: GeometryStore,
): FeatureCollector {
  const landmarkCollector = createLandmarkCollector(geometry);
  const features: Omit<OsmFeatures, 'landmarks'> = {
    addresses: [],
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
    landmarkCollector.addElement(element, tags);
    addPoi(element, tags);
    if (element.type === 'relation') {
      addAssociatedStreet(element);
    }
  }

  return {
    addElement,
    listFeatures: () => ({
      ...features,
      landmarks: landmarkCollector.listLandmarks(),
    }),
  };
}
