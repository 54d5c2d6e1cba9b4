import { formatClockTime } from '../../../utils/dateFormat';
import { getEndpointName } from '../../../utils/endpoints';
import { joinPhrases } from '../../../utils/textJoin';
import type { Itinerary, Journey, Leg } from '../types';
import { listObstacleNotes } from './accessibilityNotes';
import { describeBoarding, describeWhenToLeave } from './departureText';
import { describeTimes } from './itineraryText';
import { listLegNotes } from './legNotes';
import {
  isAlighting,
  isVehicleLeg,
  listNamedLegs,
  omitNegligibleWalks,
} from './legs';
import {
  describeLegLength,
  describeRealtimeStatus,
  describeVehicle,
} from './legText';
import { SPOKEN, t } from './translate';

/** The sentences that Speak reads: the summary, then each leg with its notes. */
export function buildItinerarySpeech(
  itinerary: Itinerary,
  journey: Journey,
  now: Date,
): string[] {
  const legs = omitNegligibleWalks(listNamedLegs(itinerary, journey));

  return [
    t('speech.title', { name: getEndpointName(journey.destination) }),
    describeWhenToLeave(itinerary, now, SPOKEN),
    describeTimes(itinerary),
    ...legs.flatMap((leg, legIndex) =>
      isVehicleLeg(leg)
        ? listVehicleSentences(leg, legs[legIndex + 1])
        : listWalkSentences(leg),
    ),
  ].filter(sentence => sentence !== null);
}

function listWalkSentences(leg: Leg): string[] {
  return [
    t('speech.walk', {
      length: describeLegLength(leg, SPOKEN),
      name: leg.toName,
    }),
    ...listObstacleNotes(leg, SPOKEN).map(note => note.text),
  ];
}

function listVehicleSentences(leg: Leg, nextLeg: Leg | undefined): string[] {
  const boarding = leg.trip?.staysAboard
    ? t('leg.staysAboard', { name: describeVehicle(leg) })
    : joinPhrases([
        leg.trip
          ? t('speech.board', { vehicle: describeVehicle(leg) })
          : describeVehicle(leg),
        describeBoarding(leg, SPOKEN),
        describeRealtimeStatus(leg),
      ]);

  return [
    boarding,
    ...listLegNotes(leg, nextLeg, false, SPOKEN).map(note => note.text),
    t(isAlighting(leg, nextLeg) ? 'speech.alight' : 'speech.arrival', {
      length: describeLegLength(leg, SPOKEN),
      name: leg.toName,
      time: formatClockTime(leg.endAt),
    }),
  ];
}
