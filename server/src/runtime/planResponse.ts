import { encodeJsonBody, type JsonBody } from '../http/jsonBody.js';
import type { Language } from '../model/language.js';
import type {
  PlannerFailure,
  PlanResult,
  RefreshResult,
} from '../routing/itinerary/types.js';
import type { AlertService } from './alertService.js';
import { omitKnownPaths } from './itineraryPaths.js';
import type { Leg } from '../model/leg.js';
import {
  MAX_LEG_ALERT_COUNT,
  MAX_SUMMARY_TITLE_LENGTH,
  type AlertSummary,
} from '../model/alert.js';

export interface ResponseFormat {
  language: Language;
  isGzipped: boolean;
  /** For a refresh: the version of the paths that the client holds. */
  pathVersion?: string;
}

export type PlanResponse = JsonBody | PlannerFailure;

function listAlerts(
  alerts: AlertService,
  leg: Leg,
  language: Language,
): AlertSummary[] {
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

function truncateTitle(alert: AlertSummary): AlertSummary {
  const characters = [...alert.title];
  if (characters.length <= MAX_SUMMARY_TITLE_LENGTH) {
    return alert;
  }

  const prefix = characters.slice(0, MAX_SUMMARY_TITLE_LENGTH - 1).join('');
  return { ...alert, title: `${prefix}…` };
}

function attachAlerts(leg: Leg, alerts: AlertSummary[]): void {
  leg.alerts = alerts.slice(0, MAX_LEG_ALERT_COUNT).map(truncateTitle);
  if (alerts.length > MAX_LEG_ALERT_COUNT) {
    leg.otherAlertCount = alerts.length - MAX_LEG_ALERT_COUNT;
  }
}

/** Adds each leg's alerts. Runs on a planner thread, so that the main thread only has to send the bytes. */
export function encodePlanResponse(
  result: PlanResult | RefreshResult,
  alerts: AlertService,
  { language, isGzipped, pathVersion }: ResponseFormat,
): PlanResponse {
  if ('failure' in result) {
    return result;
  }

  const itineraries = 'itineraries' in result ? result.itineraries : [result];
  for (const leg of itineraries.flatMap(({ legs }) => legs)) {
    attachAlerts(leg, listAlerts(alerts, leg, language));
  }
  return encodeJsonBody(
    'itineraries' in result || pathVersion === undefined
      ? result
      : omitKnownPaths(result, pathVersion),
    isGzipped,
  );
}
