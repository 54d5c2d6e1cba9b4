import { PROFILE_SPEEDS_MPS } from '../street/speeds.js';
import { getWalkProfile } from './streets.js';

export const DEFAULT_TRANSFER_SLACK_SECONDS = 120;

/** The options that determine an itinerary's paths and times. Its id records them for a refresh. */
export interface Mobility {
  isStepFree: boolean;
  /** Defaults to the speed of the street profile. */
  walkSpeedMps?: number;
  transferSlackMin?: number;
}

/** Converts a walking duration of the street router or the transfer tables to the user's. */
export function getWalkTimeFactor({
  isStepFree,
  walkSpeedMps,
}: Mobility): number {
  return walkSpeedMps === undefined
    ? 1
    : PROFILE_SPEEDS_MPS[getWalkProfile(isStepFree)] / walkSpeedMps;
}

export function scaleWalkSeconds(
  mobility: Mobility,
  profileSeconds: number,
): number {
  return Math.ceil(profileSeconds * getWalkTimeFactor(mobility));
}

export function getTransferSlackSeconds({
  transferSlackMin,
}: Mobility): number {
  return transferSlackMin === undefined
    ? DEFAULT_TRANSFER_SLACK_SECONDS
    : transferSlackMin * 60;
}
