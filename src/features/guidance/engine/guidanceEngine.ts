import { MINUTE_MS } from '../../../constants/time';
import type { PositionFix } from '../../../services';
import { applyFix, isDeviationConfirmed } from './applyFix';
import { listCurrentCues, predictCues } from './cues';
import { getRoute } from './route';
import { getSituation } from './situation';
import { buildStatus } from './status';
import { reconcileTrack } from './track';
import type {
  FutureCue,
  GuidanceProgress,
  GuidanceStatus,
  GuidanceUpdate,
  Itinerary,
} from './types';

/** While fixes arrive they decide, so a predicted cue stays at least this far ahead. */
const MIN_FUTURE_CUE_LEAD_MS = MINUTE_MS;

export const INITIAL_PROGRESS: GuidanceProgress = {
  track: null,
  deviation: null,
  hasArrived: false,
  emittedCueIds: [],
};

/**
 * Call it with each fix, and with null as time passes. `itinerary` may be any refresh of the one
 * that `progress` started with; its geometry is measured once per object.
 */
export function advanceGuidance(
  itinerary: Itinerary,
  previousProgress: GuidanceProgress,
  fix: PositionFix | null,
  nowMs: number,
): GuidanceUpdate {
  const route = getRoute(itinerary);
  const progress = fix
    ? applyFix(
        route,
        {
          ...previousProgress,
          track: reconcileTrack(route, previousProgress.track),
        },
        fix,
        nowMs,
      )
    : previousProgress;

  const situation = getSituation(route, progress, nowMs);
  const status = buildStatus(situation, progress, nowMs);
  const isExpired = status.isEnded && !progress.hasArrived;
  const cues = isExpired
    ? []
    : listCurrentCues(situation, status, nowMs).filter(
        ({ id }) => !progress.emittedCueIds.includes(id),
      );

  return {
    progress: markCuesEmitted(
      progress,
      cues.map(({ id }) => id),
    ),
    cues,
  };
}

/** For cues that reached the user by another way, such as a scheduled notification. */
export function markCuesEmitted(
  progress: GuidanceProgress,
  cueIds: string[],
): GuidanceProgress {
  return cueIds.length === 0
    ? progress
    : {
        ...progress,
        emittedCueIds: [...new Set([...progress.emittedCueIds, ...cueIds])],
      };
}

export function getGuidanceStatus(
  itinerary: Itinerary,
  progress: GuidanceProgress,
  nowMs: number,
): GuidanceStatus {
  return buildStatus(
    getSituation(getRoute(itinerary), progress, nowMs),
    progress,
    nowMs,
  );
}

/**
 * The cues to schedule as notifications, for when the app stops running. While it runs, schedule
 * them again whenever a time has moved by 20 s, so that none fires ahead of a late vehicle.
 */
export function listFutureCues(
  itinerary: Itinerary,
  progress: GuidanceProgress,
  nowMs: number,
): FutureCue[] {
  const situation = getSituation(getRoute(itinerary), progress, nowMs);
  if (situation.isArrived || isDeviationConfirmed(progress.deviation)) {
    return [];
  }

  const minTimeMs =
    situation.source === 'position' ? nowMs + MIN_FUTURE_CUE_LEAD_MS : nowMs;
  return predictCues(situation, nowMs)
    .filter(({ id }) => !progress.emittedCueIds.includes(id))
    .map(cue => ({ ...cue, timeMs: Math.max(cue.timeMs, minTimeMs) }));
}
