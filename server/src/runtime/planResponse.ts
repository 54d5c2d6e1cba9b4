import { encodeJsonBody, type JsonBody } from '../http/jsonBody.js';
import type { Language } from '../model/language.js';
import type {
  PlannerFailure,
  PlanResult,
  RefreshResult,
} from '../routing/itinerary/types.js';
import type { AlertService } from './alertService.js';
import type { Leg } from '../model/leg.js';
import type { Alert } from '../model/alert.js';

export interface ResponseFormat {
  language: Language;
  isGzipped: boolean;
}

export type PlanResponse = JsonBody | PlannerFailure;

function listAlerts(
  alerts: AlertService,
  leg: Leg,
  language: Language,
): Alert[] {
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

/** Adds each leg's alerts. Runs on a planner thread, so that the main thread only has to send the bytes. */
export function encodePlanResponse(
  result: PlanResult | RefreshResult,
  alerts: AlertService,
  { language, isGzipped }: ResponseFormat,
): PlanResponse {
  if ('failure' in result) {
    return result;
  }

  const itineraries = 'itineraries' in result ? result.itineraries : [result];
  for (const leg of itineraries.flatMap(({ legs }) => legs)) {
    leg.alerts = listAlerts(alerts, leg, language);
  }
  return encodeJsonBody(result, isGzipped);
}
