import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { searchPlaces } from '../../../api/places';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useStopDirectory } from '../../stops';
import { searchStops } from '../utils/storedStops';

const DEBOUNCE_DELAY_MS = 200;
/** About 100 m, which is enough to find the nearest match. */
const POSITION_DECIMAL_COUNT = 3;

export type PlaceMatches =
  | { status: 'idle' }
  | { status: 'loading' }
  | { status: 'error'; error: unknown; retry: () => void }
  | {
      status: 'success';
      query: string;
      places: Schemas['Place'][];
      /** True when the search failed, and `places` are the stored stops that match. */
      isStored?: boolean;
    };

/** Searches as `text` changes, keeping the previous matches until the next ones arrive. */
export function usePlaceMatches(text: string): PlaceMatches {
  const trimmedText = text.trim();
  const query = useDebouncedValue(trimmedText, DEBOUNCE_DELAY_MS);
  const { coordinate } = useCurrentPosition();
  const parameters = {
    query,
    ...(coordinate && {
      lat: roundDegrees(coordinate.lat),
      lon: roundDegrees(coordinate.lon),
    }),
  };

  const { data, error, refetch } = useQuery({
    queryKey: ['places', parameters],
    queryFn: async ({ signal }) => ({
      query,
      places: await searchPlaces(parameters, signal),
    }),
    enabled: query !== '',
    staleTime: MINUTE_MS,
    placeholderData: previous =>
      previous && isRefinement(previous.query, query) ? previous : undefined,
  });
  const directory = useStopDirectory(error !== null && !data);
  const storedPlaces = useMemo(
    () => (directory ? searchStops(directory.stops, query, coordinate) : []),
    [coordinate, directory, query],
  );

  if (trimmedText === '') {
    return { status: 'idle' };
  }
  if (data) {
    return { status: 'success', ...data };
  }
  if (storedPlaces.length > 0) {
    return { status: 'success', query, places: storedPlaces, isStored: true };
  }
  return error
    ? { status: 'error', error, retry: refetch }
    : { status: 'loading' };
}

function isRefinement(previousQuery: string, query: string): boolean {
  return query.startsWith(previousQuery) || previousQuery.startsWith(query);
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(POSITION_DECIMAL_COUNT));
}
