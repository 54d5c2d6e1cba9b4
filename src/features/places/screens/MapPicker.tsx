import { useState, type ReactElement } from 'react';
import { useRegion } from '../../../api/region';
import type { Schemas } from '../../../api/types';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useLocateAction } from '../../../hooks/useLocateAction';
import type { Coordinate } from '../../../types/geometry';
import { usePinnedPlace } from '../hooks/usePinnedPlace';
import { MapPickerView } from './MapPicker.view';

export interface MapPickerProps {
  /** Where the map opens when the user's position is unknown or outside the region. */
  regionCenter: Coordinate;
  onSelect: (place: Schemas['Place']) => void;
  onBack: () => void;
}

/** Replaces the place search while a point is chosen by moving the map under a pin. */
export function MapPicker({
  title,
  regionCenter,
  onSelect,
  onBack,
}: MapPickerProps & { title: string }): ReactElement {
  const position = useCurrentPosition();
  const bounds = useRegion().data?.bounds;
  const [camera, setCamera] = useState({
    center:
      position.coordinate && bounds && isInBounds(position.coordinate, bounds)
        ? position.coordinate
        : regionCenter,
    revision: 0,
  });
  const [pinCoordinate, setPinCoordinate] = useState(camera.center);
  const pinnedPlace = usePinnedPlace(pinCoordinate);
  const locate = useLocateAction(position, center =>
    setCamera(({ revision }) => ({ center, revision: revision + 1 })),
  );

  useHardwareBack(onBack);

  return (
    <MapPickerView
      {...pinnedPlace}
      title={title}
      camera={camera}
      onMovePin={setPinCoordinate}
      onLocate={locate}
      onSelect={onSelect}
      onBack={onBack}
    />
  );
}

function isInBounds(
  { lat, lon }: Coordinate,
  { minLat, minLon, maxLat, maxLon }: Schemas['Region']['bounds'],
): boolean {
  return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
}
