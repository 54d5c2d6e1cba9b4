import { useMemo, useState, type ComponentProps } from 'react';
import { useRegion } from '../../../api/region';
import type { MapScreen } from '../../../components/layout';
import { listSquareCorners } from '../../../utils/geometry';
import {
  buildCenterMarker,
  buildClusterMarker,
  buildSelectedMarker,
  toCoordinate,
} from '../components/mapMarkers';
import {
  createClusterIndex,
  isColocated,
  listClusters,
  type Cluster,
} from '../utils/clustering';
import type { NearbyItem, NearbyPoint } from '../utils/nearbyItems';
import { getWalkableDistanceMeters } from '../utils/searchArea';
import type { AreaSearch } from './useAreaSearch';

/** Used until the map reports its zoom. */
const INITIAL_ZOOM = 14;

interface NearbyMapOptions {
  search: AreaSearch;
  items: NearbyItem[];
  selectedPoint: NearbyPoint | undefined;
  onSelectItem: (item: NearbyItem | null) => void;
}

export function useNearbyMap({
  search,
  items,
  selectedPoint,
  onSelectItem,
}: NearbyMapOptions): ComponentProps<typeof MapScreen>['map'] {
  const { area, searchedPlace, viewportRevision } = search;
  const regionCenter = useRegion().data?.center;
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const index = useMemo(() => createClusterIndex(items), [items]);
  const clusters = useMemo(() => listClusters(index, zoom), [index, zoom]);
  const centerMarkers = area
    ? [buildCenterMarker(area.center, searchedPlace !== null)]
    : [];

  // The camera shows a pressed cluster until the area changes or is centred again.
  const areaKey = JSON.stringify([area, viewportRevision]);
  const [focus, setFocus] = useState<{ areaKey: string; cluster: Cluster }>();
  const focusedCluster = focus?.areaKey === areaKey ? focus.cluster : undefined;

  function pressCluster(cluster: Cluster): void {
    // The camera cannot get closer to a cluster that it already shows.
    if (isColocated(cluster) || cluster.id === focusedCluster?.id) {
      onSelectItem(cluster.items[0]);
    } else {
      setFocus({ areaKey, cluster });
    }
  }

  if (selectedPoint) {
    const isWalkable = getWalkableDistanceMeters(area, selectedPoint) !== null;
    const markers = [
      ...(isWalkable ? centerMarkers : []),
      buildSelectedMarker(selectedPoint),
    ];

    return {
      coordinates: markers.map(({ coordinate }) => coordinate),
      markers,
      onPress: () => onSelectItem(null),
    };
  }
  if (!area) {
    return { coordinates: regionCenter ? [regionCenter] : [] };
  }
  return {
    coordinates:
      focusedCluster?.items.map(({ point }) => toCoordinate(point)) ??
      listSquareCorners(area.center, area.radiusMeters),
    revision: viewportRevision,
    circle: area,
    markers: [
      ...centerMarkers,
      ...clusters.map(cluster =>
        buildClusterMarker(cluster, () => pressCluster(cluster)),
      ),
    ],
    onZoomChange: newZoom => setZoom(Math.round(newZoom)),
  };
}
