import type { MeasuredPolyline } from '../polyline.js';
import {
  getSectionTurnAngle,
  getStartBearing,
  mergeSections,
  type Section,
} from './sections.js';
import {
  type Heading,
  HEADINGS,
  type StepDirection,
  type StreetStep,
} from '../../../model/directions.js';

const TURNS: {
  maxDegrees: number;
  left: StepDirection;
  right: StepDirection;
}[] = [
  { maxDegrees: 25, left: 'continue', right: 'continue' },
  { maxDegrees: 55, left: 'slightLeft', right: 'slightRight' },
  { maxDegrees: 125, left: 'left', right: 'right' },
  { maxDegrees: 165, left: 'sharpLeft', right: 'sharpRight' },
];

function getTurnDirection(angle: number): StepDirection {
  const turn = TURNS.find(({ maxDegrees }) => Math.abs(angle) <= maxDegrees);
  if (!turn) {
    return 'uTurn';
  }
  return angle < 0 ? turn.left : turn.right;
}

function getHeading(bearing: number): Heading {
  const sectorIndex = Math.round((bearing / 360) * HEADINGS.length);
  return HEADINGS[sectorIndex % HEADINGS.length];
}

/** Each step runs to the start of the next, so that their distances add up to `totalMeters`. */
export function buildSteps(
  polyline: MeasuredPolyline,
  edgeSections: Section[],
  totalMeters: number,
): StreetStep[] {
  const sections = mergeSections(polyline, edgeSections);
  const turnOffsets = sections
    .slice(1)
    .map(({ startMeters }) => Math.round(startMeters));
  const offsets = [0, ...turnOffsets, totalMeters];

  return sections.map((section, index) => ({
    direction:
      index === 0
        ? 'depart'
        : getTurnDirection(
            getSectionTurnAngle(polyline, sections[index - 1], section),
          ),
    heading: getHeading(getStartBearing(polyline, section)),
    streetName: section.streetName,
    wayKind: section.wayKind,
    distanceMeters: offsets[index + 1] - offsets[index],
  }));
}
