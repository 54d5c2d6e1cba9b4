export {
  advanceGuidance,
  getGuidanceStatus,
  INITIAL_PROGRESS,
  listFutureCues,
  markCuesEmitted,
} from './guidanceEngine';
export type {
  Boarding,
  Cue,
  FutureCue,
  GuidancePhase,
  GuidanceProblem,
  GuidanceProgress,
  GuidanceStatus,
} from './types';
export { resetLaterCues } from './resetLaterCues';
