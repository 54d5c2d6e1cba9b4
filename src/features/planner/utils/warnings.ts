import { getProblemCode } from '../../../api/errors';
import { moment } from '../../../i18n/moment';
import { formatClockTime } from '../../../utils/dateFormat';
import type { TicketOffer } from '../../tickets';
import type { Itinerary, Leg, TripTime } from '../types';
import { findBoardingLeg, hasDeparted, isBookingClosed } from './departureText';
import { isBrokenLeg } from './legs';
import { getLegName } from './legText';
import { t } from './translate';

export interface TripWarning {
  /** `error` means that the trip can no longer be made. */
  severity: 'error' | 'warning';
  message: string;
}

interface TripState {
  now: Date;
  /** The time of the search that found the itinerary. */
  time?: TripTime;
  refreshError: unknown;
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

/** The most serious thing that is wrong with `itinerary`. */
export function findItineraryWarning(
  itinerary: Itinerary,
  { now, time, refreshError }: TripState,
): TripWarning | null {
  if (isOutdatedItineraryError(refreshError)) {
    return { severity: 'error', message: t('warnings.outdated') };
  }

  const legWarnings = itinerary.legs.flatMap(leg => findLegWarning(leg) ?? []);

  return (
    legWarnings.find(warning => warning.severity === 'error') ??
    findDeadlineWarning(itinerary, time) ??
    findBookingWarning(itinerary, now) ??
    legWarnings.at(0) ??
    findDepartureWarning(itinerary, now)
  );
}

/**
 * Removes from `offer` what would be wasted. A purchase needs a trip that can be made, with a
 * covered leg ahead. An active ticket always stays, because the user may be on board.
 */
export function restrictTicketOffer(
  { heldTicket, purchases }: TicketOffer,
  itinerary: Itinerary,
  { now, refreshError }: TripState,
): TicketOffer {
  const { legs, tickets } = itinerary;
  const isFeasible =
    !isOutdatedItineraryError(refreshError) && !legs.some(isBrokenLeg);
  const hasCoveredLegAhead = tickets
    .flatMap(ticket => ticket.legIndexes)
    .some(legIndex => Date.parse(legs[legIndex].startAt) >= now.getTime());
  const canBuy =
    isFeasible && hasCoveredLegAhead && !findClosedBookingLeg(itinerary, now);

  return {
    heldTicket: isFeasible || heldTicket?.action === 'show' ? heldTicket : null,
    purchases: canBuy ? purchases : [],
  };
}

function findDeadlineWarning(
  { arriveAt }: Itinerary,
  time: TripTime | undefined,
): TripWarning | null {
  // Within the deadline's minute, the two times on screen would be the same.
  if (
    time?.kind !== 'arriveBy' ||
    !moment(arriveAt).isAfter(time.dateTime, 'minute')
  ) {
    return null;
  }
  return {
    severity: 'warning',
    message: t('warnings.late', {
      arrival: formatClockTime(arriveAt),
      deadline: formatClockTime(time.dateTime),
    }),
  };
}

/** A leg that has ended needs no booking any more. */
function findClosedBookingLeg({ legs }: Itinerary, now: Date): Leg | undefined {
  return legs.find(
    ({ booking, endAt }) =>
      booking !== null &&
      isBookingClosed(booking, now) &&
      Date.parse(endAt) > now.getTime(),
  );
}

/** Not an error, because the user may have booked in time. */
function findBookingWarning(
  itinerary: Itinerary,
  now: Date,
): TripWarning | null {
  const leg = findClosedBookingLeg(itinerary, now);

  return leg
    ? {
        severity: 'warning',
        message: t('warnings.bookingClosed', { name: getLegName(leg) }),
      }
    : null;
}

/** Not an error, because the user may be on board. */
function findDepartureWarning(
  itinerary: Itinerary,
  now: Date,
): TripWarning | null {
  const leg = findBoardingLeg(itinerary);

  return hasDeparted(itinerary, now)
    ? {
        severity: 'warning',
        message: t('warnings.departed', {
          name: getLegName(leg),
          time: formatClockTime(leg.startAt),
        }),
      }
    : null;
}
