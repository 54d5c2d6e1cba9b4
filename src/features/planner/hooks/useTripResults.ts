import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { getProblemCode } from '../../../api/errors';
import type { PlanParameters } from '../../../api/plan';
import type { Schemas } from '../../../api/types';
import { useCurrentPosition } from '../../../hooks/useCurrentPosition';
import { isSameEndpoint } from '../../../utils/endpoints';
import type { EndpointField, TripSearch } from '../types';
import { buildPlanParameters } from '../utils/planParameters';
import { useTripPlan } from './queries';

export type ResultsState =
  | { status: 'searching' | 'samePlace' | 'outsideServiceArea' }
  | { status: 'locationUnavailable'; field: EndpointField }
  | { status: 'error'; error: unknown }
  | {
      status: 'success';
      plan: Schemas['TripPlan'];
      updatedAt: number;
      refreshError: unknown;
    };

interface TripResults {
  state: ResultsState;
  refresh: () => Promise<unknown>;
  showPage: (cursor: string) => void;
}

/** A cursor is valid only with the parameters of its search, so a page keeps them. */
interface Page {
  searchKey: string;
  parameters: PlanParameters;
}

export function useTripResults(search: TripSearch): TripResults {
  const position = useCurrentPosition();
  const [page, setPage] = useState<Page | null>(null);
  const searchKey = hashKey([search]);

  if (page && page.searchKey !== searchKey) {
    setPage(null);
  }

  const isSamePlace = isSameEndpoint(search.origin, search.destination);
  const parameters =
    page?.parameters ?? buildPlanParameters(search, position.coordinate);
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
      return {
        status: 'success',
        plan: query.data,
        updatedAt: query.dataUpdatedAt,
        refreshError: query.error,
      };
    }
    if (getProblemCode(query.error) === 'outside_service_area') {
      return { status: 'outsideServiceArea' };
    }
    return query.error
      ? { status: 'error', error: query.error }
      : { status: 'searching' };
  }

  return {
    state: getState(),
    refresh: () => (query.isEnabled ? query.refetch() : position.refresh()),
    showPage: cursor =>
      setPage(
        parameters && { searchKey, parameters: { ...parameters, cursor } },
      ),
  };
}
