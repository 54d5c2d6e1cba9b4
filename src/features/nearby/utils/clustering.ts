import Supercluster from 'supercluster';
import type { Coordinate } from '../../../types/geometry';
import type { NearbyItem } from './nearbyItems';

// With an extent of 256, `radius` is in points at the map's zoom: a little more than one marker.
const CLUSTER_OPTIONS = { extent: 256, radius: 28, maxZoom: 16 };

/** One item, or several that would overlap on the map. */
export interface Cluster {
  id: string;
  coordinate: Coordinate;
  items: NearbyItem[];
}

export type ClusterIndex = Supercluster<{ item: NearbyItem }>;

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
          : [properties.item];

      return {
        id: `${items[0].key} ${items.length}`,
        coordinate: { lat, lon },
        items,
      };
    });
}
