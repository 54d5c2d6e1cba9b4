import { useMemo, useState, type ComponentProps } from 'react';
import { useRegion } from '../../../api/region';
import type { MapScreen } from '../../../components/layout';
import type { MapMarker } from '../../../services';
import type { Coordinate } from '../../../types/geometry';
import { offsetCoordinate } from '../../../utils/geometry';
import {
  buildCenterMarker,
  buildClusterMarker,
  buildSelectedMarker,
  toCoordinate,
} from '../components/mapMarkers';
import { createClusterIndex, listClusters } from '../utils/clustering';
import type { NearbyItem, NearbyPoint } from '../utils/nearbyItems';
import {
  getWalkableDistanceMeters,
  type SearchArea,
} from '../utils/searchArea';
import type { AreaSearch } from './useAreaSearch';

/** Used until the map reports its zoom. */
const INITIAL_ZOOM = 14;

interface NearbyMapOptions {
  search: AreaSearch;
  items: NearbyItem[];
  selectedPoint: NearbyPoint | undefined;
  onSelectItem: (item: NearbyItem | null) => void;
}

/** The members of a pressed cluster, which the camera shows until `areaKey` changes. */
interface ClusterFocus {
  areaKey: string;
  coordinates: Coordinate[];
  pressCount: number;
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
  const [focus, setFocus] = useState<ClusterFocus>({
    areaKey: '',
    coordinates: [],
    pressCount: 0,
  });
  const areaKey = JSON.stringify([area, viewportRevision]);

  const centerMarkers = area
    ? [buildCenterMarker(area.center, searchedPlace !== null)]
    : [];
  const itemMarkers = useItemMarkers(items, zoom, pressedItems =>
    pressedItems.length === 1
      ? onSelectItem(pressedItems[0])
      : setFocus({
          areaKey,
          coordinates: pressedItems.map(({ point }) => toCoordinate(point)),
          pressCount: focus.pressCount + 1,
        }),
  );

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
      focus.areaKey === areaKey ? focus.coordinates : listCorners(area),
    revision: viewportRevision + focus.pressCount,
    circle: area,
    markers: [...centerMarkers, ...itemMarkers],
    onZoomChange: newZoom => setZoom(Math.floor(newZoom)),
  };
}

/** Racks are clustered apart and drawn underneath, so that they never absorb a stop. */
function useItemMarkers(
  items: NearbyItem[],
  zoom: number,
  onPress: (items: NearbyItem[]) => void,
): MapMarker[] {
  const indexes = useMemo(
    () =>
      [
        items.filter(({ type }) => type === 'rack'),
        items.filter(({ type }) => type !== 'rack'),
      ].map(createClusterIndex),
    [items],
  );
  const clusters = useMemo(
    () => indexes.flatMap(index => listClusters(index, zoom)),
    [indexes, zoom],
  );

  return clusters.map(cluster =>
    buildClusterMarker(cluster, () => onPress(cluster.items)),
  );
}

function listCorners({ center, radiusMeters }: SearchArea): Coordinate[] {
  return [
    offsetCoordinate(center, -radiusMeters, -radiusMeters),
    offsetCoordinate(center, radiusMeters, radiusMeters),
  ];
}
