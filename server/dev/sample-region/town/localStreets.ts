import { STREET_NAME_SUFFIXES } from '../description/streetNames.js';
import { NODE_SPACING_METERS } from '../geometry/curve.js';
import {
  getDistance,
  getHeading,
  getTangentHeading,
  movePoint,
  RIGHT_ANGLE,
  type Point,
} from '../geometry/point.js';
import type { SegmentIndex } from '../geometry/segmentIndex.js';
import type { Random } from '../random.js';
import { findMunicipalityName, getUrbanDepthMeters } from './settlements.js';
import {
  addStreet,
  isDrivable,
  type Highway,
  type Street,
  type StreetNetwork,
} from './streetNetwork.js';

const LOOKAHEAD_METERS = 1.6 * NODE_SPACING_METERS;
const MAX_BRANCH_SKEW_RADIANS = 0.2;
const MIN_PARALLEL_COSINE = 0.75;
/** Blocks shrink with the urban depth up to this value. */
const TOWN_CENTRE_DEPTH_METERS = 1200;
const EDGE_SPACING_INCREASE = 0.6;

/** One level of the street hierarchy. */
export interface StreetTier {
  highway: Highway;
  /** Each is combined with every suffix before the next is used. */
  namePrefixes: string[];
  /** Minimum distance to a parallel street in the town centre. */
  spacingMeters: number;
  minLengthMeters: number;
  maxLengthMeters: number;
  /** Negative for streets that extend into the countryside. */
  minUrbanDepthMeters: number;
  /** Maximum change of heading between two nodes. */
  maxTurnRadians: number;
  branchProbability: number;
  /** Probability that a street continues beyond a junction. */
  crossingProbability: number;
  deadEndProbability: number;
}

export interface TownContext {
  network: StreetNetwork;
  /** Outlines that local streets and buildings must not cross. */
  barriers: SegmentIndex;
  random: Random;
}

function hasParallelStreet(
  network: StreetNetwork,
  tier: StreetTier,
  point: Point,
  heading: number,
): boolean {
  const centrality = Math.min(
    getUrbanDepthMeters(point) / TOWN_CENTRE_DEPTH_METERS,
    1,
  );
  const spacingMeters =
    tier.spacingMeters * (1 + EDGE_SPACING_INCREASE * (1 - centrality));

  return [RIGHT_ANGLE, -RIGHT_ANGLE].some(side => {
    const crossing = network.segments.findCrossing(
      point,
      movePoint(point, heading + side, spacingMeters),
    );
    if (!crossing) {
      return false;
    }
    const angle =
      getHeading(crossing.segment.from, crossing.segment.to) - heading;
    return Math.abs(Math.cos(angle)) > MIN_PARALLEL_COSINE;
  });
}

/** Extends a curve from `start` until it meets a barrier, a parallel street or a limit of `tier`. */
function traceStreet(
  { network, barriers, random }: TownContext,
  tier: StreetTier,
  start: Point,
  startHeading: number,
): Point[] {
  const nodes = [start];
  let connectedNodeCount = 1;
  let heading = startHeading;
  let turn = 0;

  while (nodes.length * NODE_SPACING_METERS < tier.maxLengthMeters) {
    const current = nodes[nodes.length - 1];
    const lookahead = movePoint(current, heading, LOOKAHEAD_METERS);
    const junction = network.segments.findCrossing(current, lookahead)?.point;
    const next = junction ?? movePoint(current, heading, NODE_SPACING_METERS);
    if (barriers.findCrossing(current, junction ?? lookahead)) {
      return nodes;
    }
    if (
      getUrbanDepthMeters(next) < tier.minUrbanDepthMeters ||
      hasParallelStreet(network, tier, next, heading)
    ) {
      break;
    }

    nodes.push(next);
    if (junction) {
      connectedNodeCount = nodes.length;
      if (!random.drawBoolean(tier.crossingProbability)) {
        break;
      }
    }

    // Averaging with the previous turn yields arcs rather than zigzags.
    turn =
      0.7 * turn +
      0.3 * random.drawNumber(-tier.maxTurnRadians, tier.maxTurnRadians);
    heading += turn;
  }

  return random.drawBoolean(tier.deadEndProbability)
    ? nodes
    : nodes.slice(0, connectedNodeCount);
}

/** Returns a function that yields names unique in their municipality, then undefined. */
function createNameAllocator(
  prefixes: string[],
): (point: Point) => string | undefined {
  const names = prefixes.flatMap(prefix =>
    STREET_NAME_SUFFIXES.map(suffix => `${prefix} ${suffix}`),
  );
  const usedCountByMunicipality = new Map<string, number>();

  return point => {
    const name = findMunicipalityName(point);
    const usedCount = usedCountByMunicipality.get(name) ?? 0;
    usedCountByMunicipality.set(name, usedCount + 1);
    return names.at(usedCount);
  };
}

function listBranchStarts(
  { nodes }: Street,
  tier: StreetTier,
  random: Random,
): { start: Point; heading: number }[] {
  return nodes.flatMap((start, index) => {
    if (!random.drawBoolean(tier.branchProbability)) {
      return [];
    }
    const axis =
      getTangentHeading(nodes, index) +
      random.drawNumber(-MAX_BRANCH_SKEW_RADIANS, MAX_BRANCH_SKEW_RADIANS);
    return [RIGHT_ANGLE, -RIGHT_ANGLE].map(side => ({
      start,
      heading: axis + side,
    }));
  });
}

/** Adds streets of `tier` that branch off the network and off each other. */
export function growStreets(context: TownContext, tier: StreetTier): void {
  const { network, random } = context;
  const allocateName = createNameAllocator(tier.namePrefixes);

  // The iteration includes the streets that it appends.
  for (const parent of network.streets) {
    const branchStarts = isDrivable(parent)
      ? listBranchStarts(parent, tier, random)
      : [];
    for (const { start, heading } of branchStarts) {
      const nodes = traceStreet(context, tier, start, heading);
      if (getDistance(start, nodes[nodes.length - 1]) >= tier.minLengthMeters) {
        addStreet(network, {
          name: allocateName(start),
          highway: tier.highway,
          nodes,
        });
      }
    }
  }
}
