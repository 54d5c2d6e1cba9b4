import { NOT_AVAILABLE, type GtfsStopTime } from './types.js';

function mergeCalls(first: GtfsStopTime, last: GtfsStopTime): GtfsStopTime {
  const boarding = last.pickupType === NOT_AVAILABLE ? first : last;
  const alighting = first.dropOffType === NOT_AVAILABLE ? last : first;

  return {
    ...boarding,
    stopSequence: first.stopSequence,
    lastStopSequence: last.stopSequence,
    arrivalSeconds: first.arrivalSeconds,
    departureSeconds: boarding.departureSeconds,
    dropOffType: alighting.dropOffType,
  };
}

/** Some feeds write a wait at a stop as two consecutive rows, which are one call. */
export function mergeRepeatedCalls(stopTimes: GtfsStopTime[]): GtfsStopTime[] {
  const calls: GtfsStopTime[] = [];

  for (const stopTime of stopTimes) {
    const previous = calls.at(-1);
    if (previous?.stop === stopTime.stop) {
      calls[calls.length - 1] = mergeCalls(previous, stopTime);
    } else {
      calls.push(stopTime);
    }
  }

  return calls;
}
