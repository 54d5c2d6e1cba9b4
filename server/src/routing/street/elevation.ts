import { sumBy } from '../../utils/aggregates.js';
import { findLowerBound } from '../../utils/collections.js';
import { MAX_INCLINE_PERCENT } from './obstacles.js';
import { getSpanLength, type StreetTerrain } from './streetGraph.js';
import type { EdgeSpan, PathElevation } from './types.js';

/** The rise of a shorter edge is spread over this length, so that it yields no extreme slope. */
export const MIN_SLOPE_RUN_METERS = 5;
/** A smaller rise between two descents, or dip between two climbs, is noise. */
const MIN_CLIMB_METERS = 3;
const MAX_PROFILE_POINT_COUNT = 40;
const MIN_PROFILE_SPACING_METERS = 50;

/** A stretch of constant slope, in travel order. The elevations are NaN where they are unknown. */
export interface SlopeSegment {
  lengthMeters: number;
  startElevation: number;
  endElevation: number;
  /** Rise over run, negative downhill. 0 where it is unknown. */
  slope: number;
}

/** Empty without elevation data. */
export function listSlopeSegments(
  { edgeElevations, edgeLengths }: StreetTerrain,
  { edgeIndex, fromMeters, toMeters }: EdgeSpan,
): SlopeSegment[] {
  if (!edgeElevations) {
    return [];
  }

  const { offsets, samples } = edgeElevations;
  const firstSample = offsets[edgeIndex];
  const intervalCount = offsets[edgeIndex + 1] - firstSample - 1;
  const spacingMeters = edgeLengths[edgeIndex] / intervalCount;
  const isForward = fromMeters <= toMeters;
  const segments: SlopeSegment[] = [];

  for (let index = 0; index < intervalCount; index++) {
    const baseMeters = index * spacingMeters;
    const baseElevation = samples[firstSample + index];
    const riseMeters = samples[firstSample + index + 1] - baseElevation;
    const [startMeters, endMeters] = [fromMeters, toMeters].map(meters =>
      Math.min(Math.max(meters - baseMeters, 0), spacingMeters),
    );
    if (startMeters !== endMeters) {
      const slope =
        riseMeters / Math.max(spacingMeters, MIN_SLOPE_RUN_METERS) || 0;
      segments.push({
        lengthMeters: Math.abs(endMeters - startMeters),
        startElevation:
          baseElevation + (riseMeters * startMeters) / spacingMeters,
        endElevation: baseElevation + (riseMeters * endMeters) / spacingMeters,
        slope: isForward ? slope : -slope,
      });
    }
  }
  return isForward ? segments : segments.reverse();
}

/** The length that is too steep for a wheelchair, uphill or downhill. */
export function sumSteepMeters(segments: SlopeSegment[]): number {
  return sumBy(segments, ({ slope, lengthMeters }) =>
    Math.abs(slope) * 100 > MAX_INCLINE_PERCENT ? lengthMeters : 0,
  );
}

/** Counts a change of elevation once it reaches MIN_CLIMB_METERS (hysteresis). */
function sumAscentMeters(elevations: number[]): number {
  let ascentMeters = 0;
  let [countedElevation] = elevations;

  elevations.forEach((elevation, index) => {
    const riseMeters = elevation - countedElevation;
    const isLast = index === elevations.length - 1;
    if (isLast || Math.abs(riseMeters) >= MIN_CLIMB_METERS) {
      ascentMeters += Math.max(0, riseMeters);
      countedElevation = elevation;
    }
  });
  return ascentMeters;
}

function sampleProfile(
  segments: SlopeSegment[],
  lengthMeters: number,
): number[] {
  const intervalCount = Math.min(
    MAX_PROFILE_POINT_COUNT - 1,
    Math.ceil(lengthMeters / MIN_PROFILE_SPACING_METERS),
  );
  let totalMeters = 0;
  const endOffsets = segments.map(
    segment => (totalMeters += segment.lengthMeters),
  );

  return Array.from({ length: intervalCount + 1 }, (_, pointIndex) => {
    const offsetMeters = (totalMeters * pointIndex) / intervalCount;
    const index = findLowerBound(
      segments.length - 1,
      segmentIndex => endOffsets[segmentIndex] >= offsetMeters,
    );
    const { endElevation, slope } = segments[index];
    return Math.round(
      endElevation - slope * (endOffsets[index] - offsetMeters),
    );
  });
}

/** Null when the elevation of any part of `spans` is unknown. */
export function measureElevation(
  terrain: StreetTerrain,
  spans: EdgeSpan[],
): PathElevation | null {
  const segments = spans.flatMap(span => listSlopeSegments(terrain, span));
  if (segments.length === 0) {
    return null;
  }

  const { startElevation } = segments[0];
  const elevations = [
    startElevation,
    ...segments.map(segment => segment.endElevation),
  ];
  if (elevations.some(Number.isNaN)) {
    return null;
  }

  const ascentMeters = sumAscentMeters(elevations);
  const netRiseMeters = elevations[elevations.length - 1] - startElevation;
  return {
    ascentMeters: Math.round(ascentMeters),
    descentMeters: Math.round(Math.max(0, ascentMeters - netRiseMeters)),
    profile: sampleProfile(segments, sumBy(spans, getSpanLength)),
  };
}
