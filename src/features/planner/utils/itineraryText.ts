import { i18n } from '../../../i18n';
import { formatClockTime, formatLongDate } from '../../../utils/dateFormat';
import { getEndpointName } from '../../../utils/endpoints';
import {
  joinDetails,
  joinPhrases,
  joinSentences,
} from '../../../utils/textJoin';
import type { Itinerary, Journey, Leg } from '../types';
import {
  describeBoarding,
  describeBookingDeadline,
  describeWhenToLeave,
  findBoardingLeg,
} from './departureText';
import { describeAscent } from './elevation';
import { describeItineraryFare } from './fares';
import { listItineraryNotes } from './itineraryNotes';
import {
  isArrivalKnown,
  isVehicleLeg,
  listNamedLegs,
  omitNegligibleWalks,
} from './legs';
import {
  describeLegLength,
  describeRealtimeStatus,
  describeVehicle,
  getLegName,
} from './legText';
import { SPOKEN, t, VISIBLE, type TextFormat } from './translate';

/** "08:16 – 08:43", or "08:16 · Arrival unknown" once a leg cannot be taken. */
export function formatTimeRange(itinerary: Itinerary): string {
  const departure = formatClockTime(itinerary.departAt);

  return isArrivalKnown(itinerary)
    ? `${departure} – ${formatClockTime(itinerary.arriveAt)}`
    : joinDetails([departure, t('summary.arrivalUnknown')]);
}

/** "Leave at 08:16, arrive at 08:43, 27 minutes" */
export function describeTimes(itinerary: Itinerary): string {
  const departure = formatClockTime(itinerary.departAt);

  if (!isArrivalKnown(itinerary)) {
    return t('summary.timesWithoutArrival', { departure });
  }
  return t('summary.times', {
    departure,
    arrival: formatClockTime(itinerary.arriveAt),
    duration: SPOKEN.formatDuration(itinerary.durationMin),
  });
}

/** "1 change · 7 min walk · 5 bikes" */
export function describeItineraryFacts(
  { transfers, walkMin, legs }: Itinerary,
  format: TextFormat,
): string {
  const bikeCount = legs.find(leg => leg.rental)?.rental?.bikesAvailable ?? 0;

  return format.join([
    transfers === 0
      ? t('summary.direct')
      : t('summary.transfers', { count: transfers }),
    legs.some(leg => leg.trip?.staysAboard) && t('summary.staysAboard'),
    walkMin > 0 &&
      t('summary.walk', { duration: format.formatDuration(walkMin) }),
    describeAscent(legs, format),
    bikeCount > 0 && t('summary.bikes', { count: bikeCount }),
  ]);
}

/** "Bike + Carpool C1", or "Walk" without a vehicle. */
export function describeModeSequence({ legs }: Itinerary): string {
  const vehicleLegs = legs.filter(isVehicleLeg);

  return vehicleLegs.length > 0
    ? vehicleLegs.map(getLegName).join(' + ')
    : getLegName(legs[0]);
}

export function hasDisruption({ legs }: Itinerary): boolean {
  return legs.some(leg => leg.alerts.some(alert => alert.severity !== 'info'));
}

export function findBooking({ legs }: Itinerary): Leg['booking'] {
  return legs.find(leg => leg.booking !== null)?.booking ?? null;
}

/** Everything on a result card, as sentences for a screen reader. */
export function buildItineraryLabel(
  itinerary: Itinerary,
  now: Date,
  currency: string | undefined,
  isStepFreeNeeded = false,
): string {
  const notes = listItineraryNotes(itinerary, isStepFreeNeeded, SPOKEN);
  const boardingLeg = findBoardingLeg(itinerary);
  const booking = findBooking(itinerary);

  return joinSentences([
    ...itinerary.tags.map(tag => t(`tags.${tag}`)),
    describeTimes(itinerary),
    itinerary.legs.filter(isVehicleLeg).map(getLegName).join(', '),
    describeWhenToLeave(itinerary, now, SPOKEN),
    joinPhrases([
      describeBoarding(boardingLeg, SPOKEN),
      describeRealtimeStatus(boardingLeg),
    ]),
    itinerary.isRealtimeUnavailable && t('realtime.unavailable'),
    ...notes.map(note => note.text),
    booking && describeBookingDeadline(booking, now, SPOKEN),
    hasDisruption(itinerary) && t('summary.disruption'),
    describeItineraryFacts(itinerary, SPOKEN),
    itinerary.stepFree && i18n.t('stepFree'),
    describeItineraryFare(itinerary, currency),
  ]);
}

export function buildShareText(itinerary: Itinerary, journey: Journey): string {
  const destination = getEndpointName(journey.destination);
  const arrival = `${formatClockTime(itinerary.arriveAt)} ${t('leg.arrive', { name: destination })}`;

  return [
    t('detail.shareTitle', {
      origin: getEndpointName(journey.origin),
      destination,
      date: formatLongDate(itinerary.departAt),
    }),
    isArrivalKnown(itinerary)
      ? `${formatTimeRange(itinerary)} (${VISIBLE.formatDuration(itinerary.durationMin)})`
      : formatTimeRange(itinerary),
    '',
    ...omitNegligibleWalks(listNamedLegs(itinerary, journey)).map(
      formatSharedLeg,
    ),
    ...(isArrivalKnown(itinerary) ? [arrival] : []),
  ].join('\n');
}

function formatSharedLeg(leg: Leg): string {
  return joinDetails([
    `${formatClockTime(leg.startAt)} ${leg.fromName}`,
    isVehicleLeg(leg) && describeVehicle(leg),
    leg.trip?.staysAboard && t('summary.staysAboard'),
    describeLegLength(leg, VISIBLE),
    leg.trip?.cancelled && t('realtime.cancelled'),
  ]);
}
