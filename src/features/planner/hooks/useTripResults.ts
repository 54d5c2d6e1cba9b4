import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError } from '../../../api/errors';
import type { PlanParameters } from '../../../api/plan';
import { useFreshPosition } from '../../../hooks/useFreshPosition';
import { correctDeviceTimeMs } from '../../../store/clock';
import type { Coordinate } from '../../../types/geometry';
import { getDistanceMeters } from '../../../utils/geometry';
import type { Itinerary, ResultsState, TripSearch } from '../types';
import { buildPlanParameters } from '../utils/planParameters';
import { expireOnTimeStatus } from '../utils/staleRealtime';
import { cacheItinerary, prefetchTripPlan, useTripPlan } from './queries';

/** Endpoints closer than this are the same place, given the accuracy of a position. */
const SAME_PLACE_DISTANCE_METERS = 25;

interface TripResults {
  state: ResultsState;
  refresh: () => Promise<unknown>;
  showPage: (cursor: string) => void;
  /** Stores one of the results for its detail screen. */
  cacheResult: (itinerary: Itinerary) => void;
}

/** A cursor is valid only with the parameters of its search, so a page keeps them. */
interface Page {
  searchKey: string;
  parameters: PlanParameters;
}

/** Sends the first request of `useTripResults`, so that it travels while the results screen mounts. */
export function prefetchTripResults(
  search: TripSearch,
  position: Coordinate | null,
): void {
  const parameters = buildPlanParameters(search, position);

  if (parameters && !hasSameEndpoints(parameters)) {
    prefetchTripPlan(search, parameters);
  }
}

export function useTripResults(search: TripSearch): TripResults {
  const position = useFreshPosition();
  const [page, setPage] = useState<Page | null>(null);
  const searchKey = hashKey([search]);

  if (page && page.searchKey !== searchKey) {
    setPage(null);
  }

  const parameters =
    page?.parameters ?? buildPlanParameters(search, position.coordinate);
  const isSamePlace = parameters !== null && hasSameEndpoints(parameters);
  const query = useTripPlan(search, isSamePlace ? null : parameters);

  function getState(): ResultsState {
    if (isSamePlace) {
      return { status: 'samePlace' };
    }
    if (!parameters && position.status === 'unavailable') {
      return {
        status: 'locationUnavailable',
        field: search.origin.kind === 'place' ? 'destination' : 'origin',
      };
    }
    if (query.data) {
      const itineraries = query.data.itineraries.map(itinerary =>
        expireOnTimeStatus(itinerary, query),
      );

      return {
        status: 'success',
        plan: { ...query.data, itineraries },
        updatedAt: correctDeviceTimeMs(query.data.deviceUpdatedAt),
        refreshError: query.error,
      };
    }
    if (
      query.error instanceof ApiError &&
      query.error.code === 'outside_service_area'
    ) {
      return {
        status: 'outsideServiceArea',
        field: query.error.field === 'origin' ? 'origin' : 'destination',
      };
    }
    return query.error
      ? { status: 'error', error: query.error }
      : { status: 'searching' };
  }

  function refreshResults(): Promise<unknown> {
    if (!query.isEnabled) {
      return position.refresh();
    }

    // Not awaited, because a changed position starts its own query.
    if (position.status === 'available') {
      position.refresh();
    }
    return query.refetch();
  }

  return {
    state: getState(),
    refresh: refreshResults,
    cacheResult: itinerary =>
      cacheItinerary(itinerary, query.data?.deviceUpdatedAt ?? 0),
    showPage: cursor =>
      setPage(
        parameters && { searchKey, parameters: { ...parameters, cursor } },
      ),
  };
}

function hasSameEndpoints({
  fromLat,
  fromLon,
  toLat,
  toLon,
}: PlanParameters): boolean {
  return (
    getDistanceMeters(
      { lat: fromLat, lon: fromLon },
      { lat: toLat, lon: toLon },
    ) < SAME_PLACE_DISTANCE_METERS
  );
}
