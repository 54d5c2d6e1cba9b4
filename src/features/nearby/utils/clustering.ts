import Supercluster from 'supercluster';
import type { Coordinate } from '../../../types/geometry';
import { getDistanceMeters } from '../../../utils/geometry';
import type { NearbyItem } from './nearbyItems';
import { NEARBY_TYPES } from './nearbyTypes';

// With an extent of 256, `radius` is in points at the map's zoom: about the width of a marker.
const CLUSTER_OPTIONS = { extent: 256, radius: 32, maxZoom: 17 };
const COLOCATION_RADIUS_METERS = 40;

/** One item, or several that would overlap on the map. */
export interface Cluster {
  id: string;
  coordinate: Coordinate;
  /** In the order of NEARBY_TYPES. */
  items: NearbyItem[];
}

type ClusterIndex = Supercluster<{ item: NearbyItem }>;

export function createClusterIndex(items: NearbyItem[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster(CLUSTER_OPTIONS);

  return index.load(
    items.map(item => ({
      type: 'Feature',
      geometry: {
        type: 'Point',
        coordinates: [item.point.lon, item.point.lat],
      },
      properties: { item },
    })),
  );
}

export function listClusters(index: ClusterIndex, zoom: number): Cluster[] {
  return index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ geometry, properties }) => {
      const [lon, lat] = geometry.coordinates;
      const items =
        'cluster_id' in properties
          ? index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties.item)
              .sort(compareTypes)
          : [properties.item];

      return {
        id: items.map(({ key }) => key).join(),
        coordinate: { lat, lon },
        items,
      };
    });
}

/** True when the items are too close together for a fitted camera to separate them. */
export function isColocated({ items }: Cluster): boolean {
  return items.every(
    ({ point }) =>
      getDistanceMeters(items[0].point, point) <= COLOCATION_RADIUS_METERS,
  );
}

function compareTypes(first: NearbyItem, second: NearbyItem): number {
  return NEARBY_TYPES.indexOf(first.type) - NEARBY_TYPES.indexOf(second.type);
}
