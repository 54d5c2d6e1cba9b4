import Accessibility from 'lucide-react-native/icons/accessibility';
import type { Schemas } from '../../../api/types';
import type { ColorName } from '../../../theme';
import { joinPhrases, joinSentences } from '../../../utils/textJoin';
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
    listNotes(state, [describeParts(parts, state)]),
  );
}

/** "The way has steps (80 m) and a raised kerb", or nothing. */
export function listObstacleNotes(leg: Leg, format: TextFormat): Note[] {
  return listNotes('no', [describeObstacles(leg.obstacles, format)]);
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
    describeParts(parts, 'no'),
    describeObstacles(obstacles, format),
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

/** "The vehicle and Gare are step-free"; null when no part is in `state`. */
function describeParts(
  parts: LegPart[],
  state: AccessibilityState,
): string | null {
  const matchingParts = parts.filter(part => part.state === state);
  const names = [...new Set(matchingParts.map(part => part.name))];

  if (names.length === 0) {
    return null;
  }

  const sentence = t(`accessibility.${state}`, {
    names: joinNames(names),
    count: names.length,
  });
  return sentence[0].toUpperCase() + sentence.slice(1);
}

/** Names each kind of obstacle once, with its total length; null without obstacles. */
function describeObstacles(
  obstacles: Leg['obstacles'],
  format: TextFormat,
): string | null {
  const kinds = [...new Set(obstacles.map(obstacle => obstacle.kind))];

  const names = kinds.map(kind => {
    const name = t(`obstacles.${kind}`);
    const lengthMeters = obstacles
      .filter(obstacle => obstacle.kind === kind)
      .reduce((total, obstacle) => total + (obstacle.lengthMeters ?? 0), 0);

    return lengthMeters > 0
      ? `${name} (${format.formatDistance(lengthMeters)})`
      : name;
  });

  return names.length > 0
    ? t('accessibility.obstacles', { names: joinNames(names) })
    : null;
}

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
function joinNames(names: string[]): string {
  return names.length === 1
    ? names[0]
    : t('accessibility.list', {
        names: joinPhrases(names.slice(0, -1)),
        lastName: names[names.length - 1],
      });
}

function listNotes(
  state: AccessibilityState,
  sentences: (string | null)[],
): Note[] {
  const text = joinSentences(sentences);

  return text
    ? [{ icon: Accessibility, text, color: ACCESSIBILITY_COLORS[state] }]
    : [];
}
