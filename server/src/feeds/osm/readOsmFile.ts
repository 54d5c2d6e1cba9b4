import { InputError } from '../../InputError.js';
import type { Bounds } from '../boundary/types.js';
import { createFeatureCollector } from './featureCollector.js';
import { createGeometryStore } from './geometryStore.js';
import { getHighwayType } from './highwayType.js';
import { readLandmark } from './landmarkCollector.js';
import { readOsmElements } from './readOsmElements.js';
import type {
  OsmArea,
  OsmData,
  OsmElement,
  OsmLandmark,
  OsmProgressCallback,
  OsmTags,
  RoutableWay,
} from './types.js';

interface ReadOptions {
  /** Nodes outside the bounds are dropped, except towns, and ways are clipped to the rest. */
  bounds?: Bounds;
  onProgress?: OsmProgressCallback;
}

function isBarrier(tags: OsmTags): boolean {
  return 'barrier' in tags || 'kerb' in tags || tags.highway === 'elevator';
}

/** Reads the streets, addresses, landmarks and POIs of a PBF or Overpass JSON file. */
export async function readOsmFile(
  filePath: string,
  { bounds, onProgress }: ReadOptions = {},
): Promise<OsmData> {
  const geometry = createGeometryStore(bounds);
  const collector = createFeatureCollector(geometry);
  const ways: RoutableWay[] = [];
  const multipolygons: OsmArea[] = [];
  const barrierTagsByNodeId = new Map<number, OsmTags>();
  const distantTowns: OsmLandmark[] = [];
  const elementCounts = { node: 0, way: 0, relation: 0 };

  function addTaggedElement(element: OsmElement, tags: OsmTags): void {
    collector.addElement(element, tags);
    if (element.type === 'node' && isBarrier(tags)) {
      barrierTagsByNodeId.set(element.id, tags);
    }
    if (
      element.type === 'relation' &&
      tags.type === 'multipolygon' &&
      tags.highway
    ) {
      multipolygons.push({ tags, outlines: geometry.listMemberRuns(element) });
    }
    if (element.type === 'way' && getHighwayType(tags)) {
      for (const nodes of geometry.listNodeRuns(element)) {
        ways.push({ tags, nodes });
      }
    }
  }

  function addDistantElement(element: OsmElement, tags: OsmTags): void {
    if (element.type === 'node' && tags.place) {
      const landmark = readLandmark(element, tags, geometry);
      if (landmark?.category === 'town') {
        distantTowns.push(landmark);
      }
    }
  }

  for await (const batch of readOsmElements(filePath, onProgress)) {
    for (const element of batch) {
      elementCounts[element.type] += 1;
      const isWithinBounds = geometry.addElement(element);
      if (element.tags && isWithinBounds) {
        addTaggedElement(element, element.tags);
      } else if (element.tags) {
        addDistantElement(element, element.tags);
      }
    }
  }

  if (ways.length === 0) {
    throw new InputError(
      `${filePath}: no street in the service area among ${elementCounts.way} ways and ${elementCounts.node} nodes`,
    );
  }
  return {
    ways,
    multipolygons,
    barrierTagsByNodeId,
    ...collector.listFeatures(),
    distantTowns,
    elementCounts,
  };
}
