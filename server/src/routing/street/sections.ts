import { getTurnAngle, type Point } from '../../geometry/planar.js';
import { getBearingBetweenOffsets } from './polyline.js';
import type { WayKind } from './types.js';

// Bearings are measured over this length, so that a kink at a junction is not a turn.
const BEARING_LENGTH_METERS = 20;
const MIN_SECTION_METERS = 25;
const MAX_INTERRUPTION_METERS = 60;
const MIN_UNNAMED_TURN_DEGREES = 45;
const MIN_SAME_STREET_TURN_DEGREES = 70;

/** Kinds that a rider is told about however short they are. */
const ANNOUNCED_KINDS = new Set<WayKind>(['crossing', 'steps', 'elevator']);

/** A part of a path, as offsets along the path's polyline. */
export interface Section {
  streetName: string | null;
  wayKind: WayKind;
  startMeters: number;
  endMeters: number;
}

export function getSectionLength({ startMeters, endMeters }: Section): number {
  return endMeters - startMeters;
}

export function getStartBearing(
  points: Point[],
  { startMeters, endMeters }: Section,
): number {
  const toMeters = Math.min(endMeters, startMeters + BEARING_LENGTH_METERS);
  return getBearingBetweenOffsets(points, startMeters, toMeters);
}

function getEndBearing(
  points: Point[],
  { startMeters, endMeters }: Section,
): number {
  const fromMeters = Math.max(startMeters, endMeters - BEARING_LENGTH_METERS);
  return getBearingBetweenOffsets(points, fromMeters, endMeters);
}

export function getSectionTurnAngle(
  points: Point[],
  previous: Section,
  next: Section,
): number {
  return getTurnAngle(
    getEndBearing(points, previous),
    getStartBearing(points, next),
  );
}

function isAnnounced({ wayKind }: Section): boolean {
  return ANNOUNCED_KINDS.has(wayKind);
}

function isContinuation(
  points: Point[],
  previous: Section,
  next: Section,
): boolean {
  if (isAnnounced(previous) || isAnnounced(next)) {
    const hasTwoNames =
      previous.streetName !== null && next.streetName !== null;
    return (
      previous.wayKind === next.wayKind &&
      (!hasTwoNames || previous.streetName === next.streetName)
    );
  }

  const minTurnDegrees = next.streetName
    ? MIN_SAME_STREET_TURN_DEGREES
    : MIN_UNNAMED_TURN_DEGREES;
  return (
    previous.streetName === next.streetName &&
    Math.abs(getSectionTurnAngle(points, previous, next)) < minTurnDegrees
  );
}

function joinContinuations(points: Point[], sections: Section[]): Section[] {
  const joined: Section[] = [];
  for (const section of sections) {
    const previous = joined.at(-1);
    if (previous && isContinuation(points, previous, section)) {
      previous.streetName ??= section.streetName;
      previous.endMeters = section.endMeters;
    } else {
      joined.push({ ...section });
    }
  }
  return joined;
}

function dropShortSections(sections: Section[]): Section[] {
  const maxLength = Math.max(...sections.map(getSectionLength));
  const minLength = Math.min(MIN_SECTION_METERS, maxLength);
  return sections.filter(
    section => isAnnounced(section) || getSectionLength(section) >= minLength,
  );
}

/** Drops a side-street crossing or a short link after which the same street goes on. */
function dropInterruptions(points: Point[], sections: Section[]): Section[] {
  return sections.filter((section, index) => {
    const isInterior = index > 0 && index < sections.length - 1;
    const isLevel =
      section.wayKind !== 'steps' && section.wayKind !== 'elevator';
    if (
      !isInterior ||
      !isLevel ||
      getSectionLength(section) > MAX_INTERRUPTION_METERS
    ) {
      return true;
    }

    const previous = sections[index - 1];
    const isInterruption =
      previous.streetName !== null &&
      previous.streetName !== section.streetName &&
      !isAnnounced(previous) &&
      isContinuation(points, previous, sections[index + 1]);
    return !isInterruption;
  });
}

/** Reduces one section for each edge to one for each instruction. The result may have gaps. */
export function mergeSections(
  points: Point[],
  edgeSections: Section[],
): Section[] {
  const streets = joinContinuations(points, edgeSections);
  const longStreets = joinContinuations(points, dropShortSections(streets));
  return joinContinuations(points, dropInterruptions(points, longStreets));
}
