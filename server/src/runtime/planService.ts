import { encodeJsonBody, type JsonBody } from '../http/jsonBody.js';
import type { Language } from '../model/language.js';
import type {
  PlannerFailure,
  PlanResult,
  RefreshResult,
} from '../routing/itinerary/types.js';
import type { AlertService } from './alertService.js';
import type { Leg } from '../model/leg.js';
import type { Itinerary, PlanQuery } from '../model/itinerary.js';

export interface ResponseFormat {
  language: Language;
  isGzipped: boolean;
}

export type PlanResponse = JsonBody | PlannerFailure;

/** Runs on a planner thread, so that the main thread only has to send the bytes. */
export interface PlanService<Result = PlanResponse> {
  planTrip(query: PlanQuery, format: ResponseFormat): Result;
  refreshItinerary(id: string, format: ResponseFormat): Result;
}

interface PlanServiceDependencies {
  planner: {
    planTrip(query: PlanQuery): PlanResult;
    refreshItinerary(id: string): RefreshResult;
  };
  alerts: Pick<AlertService, 'listLegAlerts'>;
}

export function createPlanService({
  planner,
  alerts,
}: PlanServiceDependencies): PlanService {
  function listAlerts(leg: Leg, language: Language): Leg['alerts'] {
    if (!leg.line || !leg.trip) {
      return [];
    }

    const cancelledStops = leg.trip.intermediateStops.filter(
      stop => stop.cancelled,
    );
    return alerts.listLegAlerts(language, {
      lineId: leg.line.id,
      tripId: leg.trip.id,
      serviceDate: leg.trip.serviceDate,
      stopIds: [leg.from, leg.to, ...cancelledStops].flatMap(
        ({ stopId }) => stopId ?? [],
      ),
      startAt: new Date(leg.startAt),
      endAt: new Date(leg.endAt),
    });
  }

  function attachAlerts({ legs }: Itinerary, language: Language): void {
    for (const leg of legs) {
      leg.alerts = listAlerts(leg, language);
    }
  }

  return {
    planTrip(query, { language, isGzipped }) {
      const result = planner.planTrip(query);
      if ('failure' in result) {
        return result;
      }

      result.itineraries.forEach(itinerary =>
        attachAlerts(itinerary, language),
      );
      return encodeJsonBody(result, isGzipped);
    },

    refreshItinerary(id, { language, isGzipped }) {
      const result = planner.refreshItinerary(id);
      if ('failure' in result) {
        return result;
      }

      attachAlerts(result, language);
      return encodeJsonBody(result, isGzipped);
    },
  };
}
