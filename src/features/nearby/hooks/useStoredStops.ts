import { useMemo } from 'react';
import {
  createUnknownBoard,
  useStopDirectory,
  type DepartureBoard,
} from '../../stops';
import {
  isWithinArea,
  type AreaSnapshot,
  type SearchArea,
} from '../utils/searchArea';

/** The stored stops of `area`, each with an empty board that its stored schedule extends. Idle without `area`. */
export function useStoredStops(
  area: SearchArea | null,
): AreaSnapshot<DepartureBoard[]> | undefined {
  const directory = useStopDirectory(area !== null);

  return useMemo(() => {
    if (!area || !directory) {
      return undefined;
    }

    const { stops, updatedAtMs } = directory;
    const data = stops
      .filter(stop => isWithinArea(area, stop))
      .map(stop => createUnknownBoard(stop, updatedAtMs));
    return { area, data, updatedAtMs };
  }, [area, directory]);
}
