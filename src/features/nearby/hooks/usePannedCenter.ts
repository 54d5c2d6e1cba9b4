import { useState } from 'react';
import type { MapCameraMove } from '../../../services';
import type { Coordinate } from '../../../types/geometry';
import { getDistanceMeters } from '../../../utils/geometry';
import type { AreaSearch } from './useAreaSearch';

/** A pan shorter than this share of the radius would list the same results. */
const MIN_PAN_RATIO = 0.25;

export interface PannedCenter {
  /** Where the user has panned to. Null while the map is on the searched area. */
  pannedCenter: Coordinate | null;
  onCameraMove: (move: MapCameraMove) => void;
}

export function usePannedCenter({
  area,
  viewportRevision,
}: AreaSearch): PannedCenter {
  // A pan counts until the area changes or is centred again.
  const areaKey = JSON.stringify([area, viewportRevision]);
  const [pan, setPan] = useState<{ areaKey: string; center: Coordinate }>();
  const center = pan?.areaKey === areaKey ? pan.center : null;
  const isAway =
    center &&
    area &&
    getDistanceMeters(area.center, center) > area.radiusMeters * MIN_PAN_RATIO;

  return {
    pannedCenter: isAway ? center : null,
    onCameraMove(move) {
      if (move.isGesture || center) {
        setPan({ areaKey, center: move.center });
      }
    },
  };
}
