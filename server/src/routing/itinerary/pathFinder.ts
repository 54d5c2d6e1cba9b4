import type { StreetPath, StreetProfile } from '../street/types.js';
import { type LegSpan, type RouteLeg, VEHICLE_PROFILES } from './legs.js';
import type { Mobility } from './mobility.js';
import type { Network } from './network.js';
import { getWalkProfile, snapWaypoint } from './streets.js';

type LegEnds = Pick<LegSpan, 'from' | 'to'>;

interface KnownPath extends LegEnds {
  profile: StreetProfile;
  path: StreetPath;
}

/** Finds the street paths of one request, each once: its itineraries share many legs. */
export class PathFinder {
  private readonly knownPaths: KnownPath[] = [];

  constructor(
    private readonly network: Network,
    readonly mobility: Mobility,
  ) {}

  /** Null for a leg that is not routed on streets. */
  getProfile(leg: RouteLeg): StreetProfile | null {
    if (leg.kind === 'sharedBike' && leg.pickupStation?.isElectric) {
      return 'electricBike';
    }
    return leg.kind === 'walk'
      ? getWalkProfile(this.mobility.isStepFree)
      : VEHICLE_PROFILES[leg.kind];
  }

  findPath(
    { from, to }: LegEnds,
    profile: StreetProfile,
    maxDurationSeconds = Infinity,
  ): StreetPath | null {
    const knownPath = this.knownPaths.find(
      known =>
        known.from === from && known.to === to && known.profile === profile,
    )?.path;
    if (knownPath) {
      return knownPath.durationSeconds <= maxDurationSeconds ? knownPath : null;
    }

    const start = snapWaypoint(this.network, from, profile);
    const end = snapWaypoint(this.network, to, profile);
    const path =
      start &&
      end &&
      this.network.streetRouter.findPath(start, end, maxDurationSeconds);
    if (path) {
      this.knownPaths.push({ from, to, profile, path });
    }
    return path;
  }

  findSpan(
    ends: LegEnds,
    profile: StreetProfile,
    maxDurationSeconds: number,
  ): LegSpan | null {
    const path = this.findPath(ends, profile, maxDurationSeconds);
    return (
      path && {
        from: ends.from,
        to: ends.to,
        durationSeconds: path.durationSeconds,
        distanceMeters: path.distanceMeters,
        slopePenaltySeconds: path.slopePenaltySeconds,
      }
    );
  }
}
