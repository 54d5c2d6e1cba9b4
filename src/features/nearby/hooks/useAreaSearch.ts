import { useMemo, useState } from 'react';
import { useFreshPosition } from '../../../hooks/useFreshPosition';
import { useLocateAction } from '../../../hooks/useLocateAction';
import { useSignOutEffect } from '../../../hooks/useSignOutEffect';
import type { NamedCoordinate } from '../../../types/geometry';
import { DEFAULT_RADIUS_METERS, type SearchArea } from '../utils/searchArea';

export interface AreaSearch {
  /** Null while there is neither a position nor a searched place. */
  area: SearchArea | null;
  radiusMeters: number;
  /** The centre of `area` when it is not the device's position. */
  searchedPlace: NamedCoordinate | null;
  isLocating: boolean;
  isPermissionBlocked: boolean;
  /** Changes whenever the camera should return to `area`. */
  viewportRevision: number;
  setRadiusMeters: (radiusMeters: number) => void;
  setSearchedPlace: (place: NamedCoordinate | null) => void;
  centerOnPosition: () => void;
}

export function useAreaSearch(): AreaSearch {
  const position = useFreshPosition();
  const { status, coordinate, isPermissionBlocked } = position;
  const [searchedPlace, setSearchedPlace] = useState<NamedCoordinate | null>(
    null,
  );
  const [radiusMeters, setRadiusMeters] = useState(DEFAULT_RADIUS_METERS);
  const [viewportRevision, setViewportRevision] = useState(0);

  const center = searchedPlace ?? coordinate;
  const area = useMemo(
    () => center && { center, radiusMeters },
    [center, radiusMeters],
  );

  useSignOutEffect(() => setSearchedPlace(null));

  const centerOnPosition = useLocateAction(position, () => {
    setSearchedPlace(null);
    setViewportRevision(revision => revision + 1);
  });

  return {
    area,
    radiusMeters,
    searchedPlace,
    isLocating: status === 'locating',
    isPermissionBlocked,
    viewportRevision,
    setRadiusMeters,
    setSearchedPlace,
    centerOnPosition,
  };
}
