import { getProblemCode } from '../../../api/errors';
import type { Itinerary, Leg } from '../types';
import { getLegName } from './legText';
import { t } from './translate';

interface TripWarning {
  /** `error` means that the trip can no longer be made. */
  severity: 'error' | 'warning';
  message: string;
}

export function findLegWarning(leg: Leg): TripWarning | null {
  const name = getLegName(leg);

  if (leg.trip?.cancelled) {
    return { severity: 'error', message: t('warnings.cancelled', { name }) };
  }
  if (leg.connection?.state === 'missed') {
    return {
      severity: 'error',
      message: t('warnings.missedConnection', { name }),
    };
  }
  if (leg.rental?.isAvailable === false) {
    return {
      severity: 'error',
      message: t(leg.mode === 'bike' ? 'warnings.noBike' : 'warnings.noCar'),
    };
  }
  if (leg.connection?.state === 'tight') {
    return {
      severity: 'warning',
      message: t('warnings.tightConnection', { name }),
    };
  }
  return null;
}

export function isOutdatedItineraryError(error: unknown): boolean {
  const code = getProblemCode(error);

  return code === 'itinerary_not_found' || code === 'invalid_itinerary_id';
}

/** A changed timetable, else the first error of any leg, else the first warning. */
export function findItineraryWarning(
  { legs }: Itinerary,
  refreshError: unknown,
): TripWarning | null {
  if (isOutdatedItineraryError(refreshError)) {
    return { severity: 'error', message: t('warnings.outdated') };
  }

  const warnings = legs.flatMap(leg => findLegWarning(leg) ?? []);

  return (
    warnings.find(warning => warning.severity === 'error') ??
    warnings[0] ??
    null
  );
}
