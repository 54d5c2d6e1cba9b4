import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Schemas } from '../../../api/types';
import type { ColorName } from '../../../theme';
import type { Leg } from '../types';
import { isOwnBikeLeg } from './legs';
import { t, type TextFormat } from './translate';
import { findLegWarning } from './warnings';

interface LegNote {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

const ACCESSIBILITY_COLORS: Record<Schemas['Accessibility'], ColorName> = {
  no: 'warning',
  unknown: 'foregroundMuted',
  yes: 'success',
};

/** The short facts listed under a vehicle leg. */
export function listLegNotes(
  leg: Leg,
  isStepFreeRequested: boolean,
  format: TextFormat,
): LegNote[] {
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
    ...listBoardingNotes(leg, format),
    ...listParkingNotes(leg),
    ...listAccessibilityNotes(leg, isStepFreeRequested),
  ];
}

function listBoardingNotes(
  { mode, from, trip }: Leg,
  format: TextFormat,
): LegNote[] {
  const notes: LegNote[] = [];

  if (from.platformCode && trip) {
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

function listParkingNotes(leg: Leg): LegNote[] {
  const { rental, toName: name } = leg;

  if (!rental) {
    return isOwnBikeLeg(leg) && leg.to.poiType
      ? [{ icon: SquareParking, text: t('leg.parkBike', { name }) }]
      : [];
  }

  const notes: LegNote[] = [];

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

/** Known obstacles are always listed; accessible and unknown parts only for a step-free search. */
function listAccessibilityNotes(
  leg: Leg,
  isStepFreeRequested: boolean,
): LegNote[] {
  if (!leg.trip) {
    return leg.mode === 'taxi' && isStepFreeRequested
      ? [{ icon: Accessibility, text: t('accessibility.askOperator') }]
      : [];
  }

  const parts = [
    { name: t('accessibility.vehicle'), state: leg.trip.wheelchairAccessible },
    { name: leg.fromName, state: leg.from.wheelchairBoarding },
    { name: leg.toName, state: leg.to.wheelchairBoarding },
  ];
  const listedStates: Schemas['Accessibility'][] = isStepFreeRequested
    ? ['no', 'unknown', 'yes']
    : ['no'];

  return listedStates.flatMap(state => {
    const names = parts
      .filter(part => part.state === state)
      .map(part => part.name)
      .join(', ');

    return names
      ? {
          icon: Accessibility,
          text: t(`accessibility.${state}`, { names }),
          color: ACCESSIBILITY_COLORS[state],
        }
      : [];
  });
}
