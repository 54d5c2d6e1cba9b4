import type { Feature, Geometry, Polygon, Position } from 'geojson';
import { createGeometryStore } from '../../src/feeds/osm/geometryStore.js';
import { readOsmElements } from '../../src/feeds/osm/readOsmElements.js';
import type {
  OsmElement,
  OsmRelation,
  OsmTags,
  OsmWay,
} from '../../src/feeds/osm/types.js';
import { roundDegrees } from '../sample-region/geometry/point.js';
import {
  findAreaKind,
  findLabelClass,
  findLineStyle,
} from './classification.js';
import { assemblePolygons } from './polygons.js';

interface MapProperties {
  kind: string;
  class?: string;
  name?: string;
}

export type MapFeature = Feature<Geometry, MapProperties>;

export async function readMapFeatures(
  osmFilePath: string,
): Promise<MapFeature[]> {
  const store = createGeometryStore();
  const waysById = new Map<number, OsmWay>();
  const features: MapFeature[] = [];

  function addFeature(geometry: Geometry, properties: MapProperties): void {
    features.push({ type: 'Feature', geometry, properties });
  }

  function listWayLines(way: OsmWay): Position[][] {
    return store
      .listNodeRuns(way)
      .map(nodes =>
        nodes.map(({ lat, lon }) => [roundDegrees(lon), roundDegrees(lat)]),
      );
  }

  function listMemberLines(
    { members }: OsmRelation,
    role: string,
  ): Position[][] {
    return members
      .filter(member => member.type === 'way' && member.role === role)
      .flatMap(member => waysById.get(member.ref) ?? [])
      .flatMap(listWayLines);
  }

  function listPolygons(element: OsmWay | OsmRelation): Polygon[] {
    return element.type === 'way'
      ? assemblePolygons(listWayLines(element), [])
      : assemblePolygons(
          listMemberLines(element, 'outer'),
          listMemberLines(element, 'inner'),
        );
  }

  function addElementFeatures(element: OsmElement, tags: OsmTags): void {
    const { name } = tags;

    const areaKind = findAreaKind(tags);
    if (areaKind && element.type !== 'node') {
      listPolygons(element).forEach(polygon =>
        addFeature(polygon, { kind: areaKind }),
      );
    }

    const lineStyle = findLineStyle(tags);
    if (lineStyle && element.type === 'way') {
      listWayLines(element).forEach(coordinates =>
        addFeature({ type: 'LineString', coordinates }, { ...lineStyle, name }),
      );
    }

    const labelClass = name && findLabelClass(tags);
    if (labelClass) {
      const { lat, lon } = store.locateElement(element);
      addFeature(
        { type: 'Point', coordinates: [lon, lat] },
        { kind: 'label', class: labelClass, name },
      );
    }
  }

  for await (const batch of readOsmElements(osmFilePath)) {
    for (const element of batch) {
      if (element.type === 'way') {
        waysById.set(element.id, element);
      }
      if (store.addElement(element) && element.tags) {
        addElementFeatures(element, element.tags);
      }
    }
  }

  return features;
}
