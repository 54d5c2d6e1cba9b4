import Accessibility from 'lucide-react-native/icons/accessibility';
import type { Schemas } from '../../../api/types';
import type { ColorName } from '../../../theme';
import { joinPhrases } from '../../../utils/textJoin';
import type { Itinerary, Leg, Note } from '../types';
import { getLegName } from './legText';
import { t, type TextFormat } from './translate';

type AccessibilityState = Schemas['Accessibility'];

const ACCESSIBILITY_COLORS: Record<AccessibilityState, ColorName> = {
  no: 'warning',
  unknown: 'foregroundMuted',
  yes: 'success',
};

interface LegPart {
  name: string;
  state: AccessibilityState | null;
}

/** Inaccessible parts are always listed; accessible and unknown parts only for a step-free search. */
export function listAccessibilityNotes(
  leg: Leg,
  nextLeg: Leg | undefined,
  isStepFreeRequested: boolean,
): Note[] {
  if (!leg.trip) {
    return leg.mode === 'taxi' && isStepFreeRequested
      ? [{ icon: Accessibility, text: t('accessibility.askOperator') }]
      : [];
  }

  const parts = listLegParts(leg, nextLeg, t('accessibility.vehicle'));
  const listedStates: AccessibilityState[] = isStepFreeRequested
    ? ['no', 'unknown', 'yes']
    : ['no'];

  return listedStates.flatMap(state =>
    listNotes(state, listNames(parts, state)),
  );
}

/** "Not step-free: steps (80 m), raised kerb", or nothing. */
export function listObstacleNotes(leg: Leg, format: TextFormat): Note[] {
  return listNotes('no', listObstacleNames(leg.obstacles, format));
}

/** One note that names every inaccessible stop and vehicle, and every obstacle, or nothing. */
export function listBarrierNotes(
  { legs }: Itinerary,
  format: TextFormat,
): Note[] {
  const parts = legs.flatMap((leg, legIndex) =>
    listLegParts(leg, legs[legIndex + 1], getLegName(leg)),
  );
  const obstacles = legs.flatMap(leg => leg.obstacles);

  return listNotes('no', [
    ...listNames(parts, 'no'),
    ...listObstacleNames(obstacles, format),
  ]);
}

/** The vehicle, and the stops where the user gets on or off it. */
function listLegParts(
  { trip, from, fromName, to, toName }: Leg,
  nextLeg: Leg | undefined,
  vehicleName: string,
): LegPart[] {
  if (!trip) {
    return [];
  }

  const parts: LegPart[] = [
    { name: vehicleName, state: trip.wheelchairAccessible },
  ];

  if (!trip.staysAboard) {
    parts.push({ name: fromName, state: from.wheelchairBoarding });
  }
  if (!nextLeg?.trip?.staysAboard) {
    parts.push({ name: toName, state: to.wheelchairBoarding });
  }
  return parts;
}

function listNames(parts: LegPart[], state: AccessibilityState): string[] {
  const matchingParts = parts.filter(part => part.state === state);

  return [...new Set(matchingParts.map(part => part.name))];
}

/** One name for each kind of obstacle, with its total length. */
function listObstacleNames(
  obstacles: Leg['obstacles'],
  format: TextFormat,
): string[] {
  const kinds = [...new Set(obstacles.map(obstacle => obstacle.kind))];

  return kinds.map(kind => {
    const name = t(`obstacles.${kind}`);
    const lengthMeters = obstacles
      .filter(obstacle => obstacle.kind === kind)
      .reduce((total, obstacle) => total + (obstacle.lengthMeters ?? 0), 0);

    return lengthMeters > 0
      ? `${name} (${format.formatDistance(lengthMeters)})`
      : name;
  });
}

function listNotes(state: AccessibilityState, names: string[]): Note[] {
  if (names.length === 0) {
    return [];
  }
  return [
    {
      icon: Accessibility,
      text: t(`accessibility.${state}`, { names: joinPhrases(names) }),
      color: ACCESSIBILITY_COLORS[state],
    },
  ];
}
