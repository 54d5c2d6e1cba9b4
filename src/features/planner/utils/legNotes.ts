import Bike from 'lucide-react-native/icons/bike';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Leg, Note } from '../types';
import {
  listObstacleNotes,
  listAccessibilityNotes,
} from './accessibilityNotes';
import { isOwnBikeLeg } from './legs';
import { t, type TextFormat } from './translate';
import { findLegWarning } from './warnings';

/** The short facts listed under a vehicle leg. */
export function listLegNotes(
  leg: Leg,
  nextLeg: Leg | undefined,
  isStepFreeRequested: boolean,
  format: TextFormat,
): Note[] {
  const warning = findLegWarning(leg);

  return [
    ...(warning
      ? [
          {
            icon: TriangleAlert,
            text: warning.message,
            color: warning.severity,
          },
        ]
      : []),
    ...listPlatformChangeNotes(leg, nextLeg),
    ...listBoardingNotes(leg, format),
    ...listParkingNotes(leg),
    ...listRentalCaveats(leg),
    ...listAccessibilityNotes(leg, nextLeg, isStepFreeRequested),
    ...listObstacleNotes(leg, format),
  ];
}

function listBoardingNotes(
  { mode, from, trip }: Leg,
  format: TextFormat,
): Note[] {
  if (trip?.staysAboard) {
    return [];
  }

  const notes: Note[] = [];

  if (from.platformCode && !from.isPlatformChanged && trip) {
    notes.push({
      icon: Signpost,
      text: t('leg.platform', { code: from.platformCode }),
    });
  }
  if (trip?.headwayMin) {
    notes.push({
      icon: Clock,
      text: t(mode === 'carpool' ? 'leg.usualWait' : 'leg.headway', {
        duration: format.formatDuration(trip.headwayMin),
      }),
    });
  }
  return notes;
}

function listParkingNotes(leg: Leg): Note[] {
  const { rental, toName: name } = leg;

  if (!rental) {
    return isOwnBikeLeg(leg) && leg.to.poiType
      ? [{ icon: SquareParking, text: t('leg.parkBike', { name }) }]
      : [];
  }

  const notes: Note[] = [];

  if (rental.bikesAvailable !== null) {
    notes.push({
      icon: Bike,
      text: t('leg.bikesAvailable', { count: rental.bikesAvailable }),
    });
  }
  if (rental.docksAvailable !== null) {
    notes.push({
      icon: SquareParking,
      text: t('leg.docksAvailable', { count: rental.docksAvailable, name }),
    });
  }
  if (rental.returnStationName !== null) {
    notes.push({
      icon: Repeat,
      text: t('leg.returnCar', { name: rental.returnStationName }),
    });
  }
  return notes;
}

/** The changed platforms where the user gets on or off. */
export function listPlatformChangeNotes(
  leg: Leg,
  nextLeg: Leg | undefined,
): Note[] {
  const calls = [
    { ...leg.from, name: leg.fromName, isUsed: !leg.trip?.staysAboard },
    { ...leg.to, name: leg.toName, isUsed: !nextLeg?.trip?.staysAboard },
  ];

  return calls
    .filter(call => call.isUsed && call.isPlatformChanged)
    .map(({ name, platformCode: code }) => ({
      icon: Signpost,
      text: code
        ? t('leg.platformChanged', { name, code })
        : t('leg.platformChangedWithoutCode', { name }),
      color: 'warning',
    }));
}

/** What the availability and the price of a shared bike or car do not tell. */
export function listRentalCaveats({ rental }: Leg): Note[] {
  const notes: Note[] = [];

  if (rental && !rental.isAvailabilityKnown) {
    notes.push({
      icon: CircleQuestionMark,
      text: t('leg.availabilityUnknown'),
    });
  }
  if (rental && rental.returnStationName !== null) {
    notes.push({ icon: Info, text: t('leg.roundTripPrice') });
  }
  return notes;
}
