import { i18n } from '../../../i18n';
import { formatClockTime } from '../../../utils/dateFormat';
import {
  formatDuration,
  formatSpokenDuration,
} from '../../../utils/quantityFormat';
import {
  joinDetails,
  joinPhrases,
  joinSentences,
} from '../../../utils/textJoin';
import type { DepartureTiming } from '../../stops';
import type { Direction, Line, RouteStop, Vehicle } from '../types';
import type { TripStatus } from './tripStatus';

/** A carpool line's headway is a usual wait. */
function getHeadwayKey({ mode }: Line): 'usualWait' | 'headway' {
  return mode === 'carpool' ? 'usualWait' : 'headway';
}

/** "About every 10 min · 05:00 – 23:40" */
export function formatService(
  line: Line,
  service: Direction['service'],
): string {
  if (!service) {
    return i18n.t('lines:service.none');
  }

  const { firstDepartureAt, lastDepartureAt, headwayMin } = service;
  const times = new Set(
    [firstDepartureAt, lastDepartureAt].map(formatClockTime),
  );
  return joinDetails([
    headwayMin !== null &&
      i18n.t(`lines:service.${getHeadwayKey(line)}`, {
        duration: formatDuration(headwayMin),
      }),
    [...times].join(' – '),
  ]);
}

export function buildServiceLabel(
  line: Line,
  { service, stops }: Direction,
): string {
  if (!service) {
    return i18n.t('lines:service.none');
  }

  return joinSentences([
    service.headwayMin !== null &&
      i18n.t(`lines:spoken.${getHeadwayKey(line)}`, {
        duration: formatSpokenDuration(service.headwayMin),
      }),
    i18n.t('lines:spoken.span', {
      stop: stops[0].name,
      first: formatClockTime(service.firstDepartureAt),
      last: formatClockTime(service.lastDepartureAt),
    }),
  ]);
}

/** "To Albens", with its origin or a stop of its own when other `branches` have the same headsign. */
export function formatBranchName(
  branch: Direction,
  branches: Direction[],
): string {
  const { headsign, stops } = branch;
  const namesakes = branches.filter(
    other => other !== branch && other.headsign === headsign,
  );
  if (namesakes.some(other => other.stops[0].stopId !== stops[0].stopId)) {
    return i18n.t('lines:branch.from', { headsign, stop: stops[0].name });
  }

  const ownStop = stops.find(({ stopId }) =>
    namesakes.some(other => other.stops.every(stop => stop.stopId !== stopId)),
  );
  return ownStop
    ? i18n.t('lines:branch.via', { headsign, stop: ownStop.name })
    : i18n.t('lines:branch.to', { headsign });
}

/** Its occupancy, and whether its position is estimated. */
export function listVehicleFacts(vehicle: Vehicle | undefined): string[] {
  return [
    vehicle?.occupancy && i18n.t(`lines:occupancy.${vehicle.occupancy}`),
    vehicle?.isEstimated && i18n.t('lines:vehicle.estimated'),
  ].filter(fact => typeof fact === 'string');
}

function describeSource({ isRealtime, delayMin }: DepartureTiming): string {
  if (!isRealtime) {
    return i18n.t('common:realtime.scheduled');
  }
  return delayMin > 0
    ? i18n.t('stops:spoken.delayed', {
        duration: formatSpokenDuration(delayMin),
      })
    : i18n.t('stops:spoken.realtime');
}

function describeTiming(timing: DepartureTiming): string {
  return timing.isCancelled
    ? i18n.t('lines:stop.skipped')
    : joinPhrases([formatClockTime(timing.departAtMs), describeSource(timing)]);
}

function describeVehicle(vehicle: Vehicle): string {
  return joinPhrases([
    i18n.t(
      vehicle.isAtStop ? 'lines:spoken.vehicleAt' : 'lines:spoken.vehicleNear',
      { headsign: vehicle.headsign },
    ),
    ...listVehicleFacts(vehicle),
  ]);
}

export function buildStopLabel(stop: RouteStop): string {
  return joinSentences([
    joinPhrases([
      stop.name,
      stop.isUserStop && i18n.t('lines:stop.userStop'),
      stop.isPassed
        ? i18n.t('lines:spoken.passed')
        : stop.timing && describeTiming(stop.timing),
    ]),
    ...stop.vehicles.map(describeVehicle),
  ]);
}

function describeCountdown(countdownMin: number): string {
  return countdownMin === 0
    ? i18n.t('stops:spoken.now')
    : i18n.t('stops:spoken.countdown', {
        duration: formatSpokenDuration(countdownMin),
      });
}

export function buildStatusLabel(status: TripStatus): string {
  const { message, countdownMin, timing, vehicle } = status;

  return joinPhrases([
    message,
    countdownMin !== null && describeCountdown(countdownMin),
    !timing.isCancelled && describeSource(timing),
    ...listVehicleFacts(vehicle),
  ]);
}

/** The heading, the status, then the stops from the user's onwards. */
export function buildRouteSpeech(
  headingLabel: string,
  status: TripStatus | null,
  stops: RouteStop[],
): string[] {
  const userStopIndex = stops.findIndex(stop => stop.isUserStop);

  return [
    headingLabel,
    ...(status ? [buildStatusLabel(status)] : []),
    ...stops.slice(Math.max(userStopIndex, 0)).map(buildStopLabel),
  ];
}
