import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { SECOND_MS } from '../constants/time';
import { useServices } from '../services';
import type { Coordinate } from '../types/geometry';
import { usePermission } from './usePermission';

const POSITION_STALE_TIME_MS = 15 * SECOND_MS;

/** `unavailable` covers location that is denied, switched off or timed out. */
export type PositionStatus = 'locating' | 'available' | 'unavailable';

export interface CurrentPosition {
  status: PositionStatus;
  coordinate: Coordinate | null;
  isPermissionBlocked: boolean;
  /** Reads the position again, without prompting. */
  refresh: () => Promise<Coordinate | null>;
  /** Asks for the permission as usePermission does, then reads the position. */
  request: () => Promise<Coordinate | null>;
}

/** Reads the position on mount and on resume. Only `request` shows a prompt. */
export function useCurrentPosition(): CurrentPosition {
  const { location } = useServices();
  const { status: permissionStatus, request: requestPermission } =
    usePermission('location');
  const isGranted = permissionStatus === 'granted';

  const { data, isFetching, refetch } = useQuery({
    queryKey: ['position'],
    queryFn: () => location.getCurrentPosition().catch(() => null),
    enabled: isGranted,
    staleTime: query => (query.state.data ? POSITION_STALE_TIME_MS : 0),
  });

  const refresh = useCallback(async () => {
    const result = await refetch({ cancelRefetch: false });
    return result.data ?? null;
  }, [refetch]);

  const request = useCallback(
    async () => ((await requestPermission()) === 'granted' ? refresh() : null),
    [refresh, requestPermission],
  );

  const coordinate = isGranted && data ? data : null;
  const isLocating = permissionStatus === undefined || isFetching;

  return {
    status: getPositionStatus(coordinate, isLocating),
    coordinate,
    isPermissionBlocked: permissionStatus === 'blocked',
    refresh,
    request,
  };
}

function getPositionStatus(
  coordinate: Coordinate | null,
  isLocating: boolean,
): PositionStatus {
  if (coordinate) {
    return 'available';
  }
  return isLocating ? 'locating' : 'unavailable';
}
