import { getTurnAngle } from '../../../geometry/planar.js';
import {
  getBearingBetweenOffsets,
  type MeasuredPolyline,
} from '../polyline.js';
import type { WayKind } from '../../../model/directions.js';

// Bearings are measured over this length, so that a kink at a junction is not a turn.
const BEARING_LENGTH_METERS = 20;
const MIN_SECTION_METERS = 25;
const MAX_INTERRUPTION_METERS = 60;
const MIN_UNNAMED_TURN_DEGREES = 45;
const MIN_SAME_STREET_TURN_DEGREES = 70;

/** Kinds that a user is told about however short they are. */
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
  polyline: MeasuredPolyline,
  { startMeters, endMeters }: Section,
): number {
  const toMeters = Math.min(endMeters, startMeters + BEARING_LENGTH_METERS);
  return getBearingBetweenOffsets(polyline, startMeters, toMeters);
}

function getEndBearing(
  polyline: MeasuredPolyline,
  { startMeters, endMeters }: Section,
): number {
  const fromMeters = Math.max(startMeters, endMeters - BEARING_LENGTH_METERS);
  return getBearingBetweenOffsets(polyline, fromMeters, endMeters);
}

export function getSectionTurnAngle(
  polyline: MeasuredPolyline,
  previous: Section,
  next: Section,
): number {
  return getTurnAngle(
    getEndBearing(polyline, previous),
    getStartBearing(polyline, next),
  );
}

function isAnnounced({ wayKind }: Section): boolean {
  return ANNOUNCED_KINDS.has(wayKind);
}

function isContinuation(
  polyline: MeasuredPolyline,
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
    Math.abs(getSectionTurnAngle(polyline, previous, next)) < minTurnDegrees
  );
}

function joinContinuations(
  polyline: MeasuredPolyline,
  sections: Section[],
): Section[] {
  const joined: Section[] = [];
  for (const section of sections) {
    const previous = joined.at(-1);
    if (previous && isContinuation(polyline, previous, section)) {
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
function dropInterruptions(
  polyline: MeasuredPolyline,
  sections: Section[],
): Section[] {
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
      isContinuation(polyline, previous, sections[index + 1]);
    return !isInterruption;
  });
}

/** Reduces one section for each edge to one for each instruction. The result may have gaps. */
export function mergeSections(
  polyline: MeasuredPolyline,
  edgeSections: Section[],
): Section[] {
  const streets = joinContinuations(polyline, edgeSections);
  const longStreets = joinContinuations(polyline, dropShortSections(streets));
  return joinContinuations(polyline, dropInterruptions(polyline, longStreets));
}
