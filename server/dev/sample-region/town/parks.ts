import { PARKS } from '../description/landscape.js';
import { sampleCurve } from '../geometry/curve.js';
import { closeRing } from '../geometry/path.js';
import { movePoint, type Point } from '../geometry/point.js';
import type { TownContext } from './localStreets.js';
import type { TaggedWay } from './mapFeature.js';
import { addStreet } from './streetNetwork.js';

const OUTLINE_VERTEX_COUNT = 72;
const MAX_RADIUS_METERS = 380;
const MARGIN_METERS = 9;
const FOOTWAY_HEADINGS = [0.3, 1.9, 3.3, 4.6];
const FOOTWAY_BEND_RADIANS = 0.25;

/** Casts rays from `centre` to the surrounding streets and barriers. */
function traceBlockOutline(
  { network, barriers }: TownContext,
  centre: Point,
): Point[] {
  return closeRing(
    Array.from({ length: OUTLINE_VERTEX_COUNT }, (_, index) => {
      const heading = (2 * Math.PI * index) / OUTLINE_VERTEX_COUNT;
      const rayEnd = movePoint(centre, heading, MAX_RADIUS_METERS);
      const distances = [network.segments, barriers].map(
        segments =>
          segments.findCrossing(centre, rayEnd)?.distanceMeters ??
          MAX_RADIUS_METERS,
      );
      return movePoint(centre, heading, Math.min(...distances) - MARGIN_METERS);
    }),
  );
}

function addFootways({ network }: TownContext, centre: Point): void {
  for (const heading of FOOTWAY_HEADINGS) {
    const gate = network.segments.findCrossing(
      centre,
      movePoint(centre, heading, MAX_RADIUS_METERS),
    );
    if (gate) {
      const bend = movePoint(
        centre,
        heading + FOOTWAY_BEND_RADIANS,
        gate.distanceMeters / 2,
      );
      addStreet(network, {
        name: undefined,
        highway: 'footway',
        nodes: sampleCurve([centre, bend, gate.point]),
      });
    }
  }
}

/** Adds each park's footways and barrier to `context`, and returns the parks' outlines. */
export function addParks(context: TownContext): TaggedWay[] {
  return PARKS.map(({ name, centre }) => {
    const outline = traceBlockOutline(context, centre);
    context.barriers.addPolyline(outline);
    addFootways(context, centre);
    return { nodes: outline, tags: { leisure: 'park', name } };
  });
}
