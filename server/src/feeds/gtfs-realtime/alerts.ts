import { transit_realtime } from '#gtfs-realtime';
import type { Alert, AlertPeriod } from '../../model/alert.js';
import type { LocalizedText } from '../../model/language.js';
import {
  formatServiceDay,
  parseGtfsTime,
  parseServiceDay,
} from '../../model/serviceDay.js';
import { readAlertPeriods } from './alertPeriods.js';
import { readLocalizedText } from './alertText.js';
import {
  decodeFeedMessage,
  getOptionalNumber,
  type DecodedFeedMessage,
} from './feedMessage.js';

const { Effect, SeverityLevel } = transit_realtime.Alert;

const EFFECTS: Partial<Record<number, Alert['effect']>> = {
  [Effect.NO_SERVICE]: 'noService',
  [Effect.REDUCED_SERVICE]: 'reducedService',
  [Effect.SIGNIFICANT_DELAYS]: 'delays',
  [Effect.DETOUR]: 'detour',
  [Effect.MODIFIED_SERVICE]: 'modifiedService',
  [Effect.STOP_MOVED]: 'stopMoved',
  [Effect.ACCESSIBILITY_ISSUE]: 'accessibility',
};

const SEVERITIES: Partial<Record<number, Alert['severity']>> = {
  [SeverityLevel.INFO]: 'info',
  [SeverityLevel.WARNING]: 'warning',
  [SeverityLevel.SEVERE]: 'severe',
};

/** Source ids. Every field that is not null must match. */
export interface AlertSelector {
  agencyId: string | null;
  routeId: string | null;
  routeType: number | null;
  directionId: number | null;
  tripId: string | null;
  /** YYYY-MM-DD: the start_date of the selected trip. */
  serviceDate: string | null;
  /** The start_time of the selected trip, from the start of its service day. */
  startSeconds: number | null;
  stopId: string | null;
}

export interface FeedAlert {
  sourceId: string;
  selectors: AlertSelector[];
  /** When the alert may be shown. */
  communicationPeriods: AlertPeriod[];
  /** When service is affected. */
  impactPeriods: AlertPeriod[];
  title: LocalizedText;
  body: LocalizedText;
  url: LocalizedText;
  effect: Alert['effect'];
  severity: Alert['severity'];
}

function deriveSeverity(effect: Alert['effect']): Alert['severity'] {
  if (effect === 'noService') {
    return 'severe';
  }
  return effect === 'information' ? 'info' : 'warning';
}

function readSelector(entity: transit_realtime.IEntitySelector): AlertSelector {
  const trip = entity.trip ?? {};
  const isTripNamed = trip.tripId || trip.routeId;
  const serviceDay = isTripNamed ? parseServiceDay(trip.startDate ?? '') : null;

  return {
    agencyId: entity.agencyId || null,
    routeId: entity.routeId || trip.routeId || null,
    routeType: getOptionalNumber(entity, 'routeType'),
    directionId:
      getOptionalNumber(entity, 'directionId') ??
      getOptionalNumber(trip, 'directionId'),
    tripId: trip.tripId || null,
    serviceDate: serviceDay === null ? null : formatServiceDay(serviceDay),
    startSeconds: isTripNamed ? parseGtfsTime(trip.startTime ?? '') : null,
    stopId: entity.stopId || null,
  };
}

function readAlert(
  sourceId: string,
  alert: transit_realtime.IAlert,
): FeedAlert {
  const effect =
    EFFECTS[alert.effect ?? Effect.UNKNOWN_EFFECT] ?? 'information';
  const impactRanges = [
    alert.impactPeriod,
    alert.communicationPeriod,
    alert.activePeriod,
  ].find(ranges => ranges?.length);

  return {
    sourceId,
    selectors: (alert.informedEntity ?? [])
      .map(readSelector)
      .filter(selector =>
        Object.values(selector).some(value => value !== null),
      ),
    communicationPeriods: readAlertPeriods(alert.communicationPeriod),
    impactPeriods: readAlertPeriods(impactRanges),
    title: readLocalizedText(alert.headerText),
    body: readLocalizedText(alert.descriptionText),
    url: readLocalizedText(alert.url),
    effect,
    severity:
      SEVERITIES[alert.severityLevel ?? SeverityLevel.UNKNOWN_SEVERITY] ??
      deriveSeverity(effect),
  };
}

export function parseAlerts(bytes: Uint8Array): DecodedFeedMessage<FeedAlert> {
  return decodeFeedMessage(bytes, entity =>
    entity.alert ? readAlert(entity.id, entity.alert) : null,
  );
}
