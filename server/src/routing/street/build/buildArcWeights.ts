import type { OsmTags, RoutableWay } from '../../../feeds/osm/types.js';
import { sumBy } from '../../../utils/aggregates.js';
import {
  listSlopeSegments,
  type SlopeSegment,
  sumSteepMeters,
} from '../elevation.js';
import { PROFILE_SPEEDS_MPS } from '../speeds.js';
import {
  type ArcWeights,
  getArcSpan,
  getBackwardArc,
  getForwardArc,
  type StreetGeometry,
  type StreetTerrain,
} from '../streetGraph.js';
import type { StreetProfile } from '../types.js';
import { getSlopeTimeFactor } from './slopeRules.js';
import { getBikeCostFactor, getWaySpeeds } from './wayRules.js';

/** The detour that a wheelchair accepts to avoid one meter of steep slope. */
const STEEP_METER_COST_SECONDS = 10;

/** The mean of getSlopeTimeFactor over an arc. */
function getArcTimeFactor(
  profile: StreetProfile,
  tags: OsmTags,
  levelSpeedMps: number,
  segments: SlopeSegment[],
): number {
  // The speed on steps already includes their climb.
  if (profile === 'car' || tags.highway === 'steps' || segments.length === 0) {
    return 1;
  }

  const isOnFoot = levelSpeedMps === PROFILE_SPEEDS_MPS.walk;
  return (
    sumBy(
      segments,
      ({ slope, lengthMeters }) =>
        getSlopeTimeFactor(isOnFoot ? 'walk' : profile, slope) * lengthMeters,
    ) / sumBy(segments, segment => segment.lengthMeters)
  );
}

export function buildArcWeights(
  graph: StreetGeometry & StreetTerrain,
  edges: RoutableWay[],
  profile: StreetProfile,
): ArcWeights {
  const arcSpeeds = new Float32Array(edges.length * 2);
  const arcCostFactors = new Float32Array(edges.length * 2).fill(1);

  function weighArc(arc: number, tags: OsmTags, levelSpeedMps: number): void {
    if (levelSpeedMps === 0) {
      return;
    }
    const span = getArcSpan(graph, arc);
    const segments = listSlopeSegments(graph, span);
    const timeFactor = getArcTimeFactor(profile, tags, levelSpeedMps, segments);
    arcSpeeds[arc] = levelSpeedMps / timeFactor;

    const steepMeters = sumSteepMeters(segments);
    if (profile === 'wheelchair' && steepMeters > 0) {
      const seconds = graph.edgeLengths[span.edgeIndex] / arcSpeeds[arc];
      arcCostFactors[arc] += (steepMeters * STEEP_METER_COST_SECONDS) / seconds;
    }
    if (profile === 'bike' || profile === 'electricBike') {
      // A descent costs as much as level ground, which keeps the A* heuristic tight.
      arcCostFactors[arc] = getBikeCostFactor(tags) / Math.min(1, timeFactor);
    }
  }

  edges.forEach(({ tags }, edgeIndex) => {
    const { forward, backward } = getWaySpeeds(tags, profile);
    weighArc(getForwardArc(edgeIndex), tags, forward);
    weighArc(getBackwardArc(edgeIndex), tags, backward);
  });
  return { arcSpeeds, arcCostFactors };
}
