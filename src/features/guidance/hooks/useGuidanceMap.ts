import { useMemo, useState } from 'react';
import type { MapWithSheetProps } from '../../../components/layout/MapWithSheet';
import type { MapMarker } from '../../../services';
import { useTheme } from '../../../theme';
import {
  buildProgressMarkers,
  buildRouteMarkers,
  buildRoutePolylines,
  listCameraCoordinates,
} from '../components/guidanceMap';
import type { GuidanceSnapshot } from '../types';

/** The polylines are rebuilt after this much progress, and not at every fix. */
const POLYLINE_STEP_METERS = 10;

interface GuidanceMap {
  map: MapWithSheetProps['map'];
  isFollowing: boolean;
  recentre: () => void;
}

/** The camera follows the user until they move the map. */
export function useGuidanceMap(
  snapshot: GuidanceSnapshot,
  vehicleMarkers: MapMarker[] = [],
): GuidanceMap {
  const theme = useTheme();
  const [isFollowing, setIsFollowing] = useState(true);
  const { itinerary } = snapshot.trip;
  const { legIndex, legOffsetMeters } = snapshot.status;
  const offsetMeters =
    Math.round(legOffsetMeters / POLYLINE_STEP_METERS) * POLYLINE_STEP_METERS;

  const polylines = useMemo(
    () => buildRoutePolylines(itinerary, legIndex, offsetMeters, theme),
    [itinerary, legIndex, offsetMeters, theme],
  );
  const routeMarkers = useMemo(
    () => buildRouteMarkers(itinerary, theme),
    [itinerary, theme],
  );

  return {
    map: {
      coordinates: isFollowing ? listCameraCoordinates(snapshot) : [],
      polylines,
      markers: [
        ...routeMarkers,
        ...vehicleMarkers,
        ...buildProgressMarkers(snapshot, theme),
      ],
      onPan: () => setIsFollowing(false),
    },
    isFollowing,
    recentre: () => setIsFollowing(true),
  };
}
