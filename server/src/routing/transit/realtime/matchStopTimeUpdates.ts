import type {
  StopTimeEvent,
  StopTimeUpdate,
} from '../../../feeds/gtfs-realtime/tripUpdates.js';
import { toScopedId } from '../../../model/ids.js';
import type { PatternStop, Timetable } from '../timetable/types.js';

const NO_EVENT: StopTimeEvent = { timeSeconds: null, delaySeconds: null };

/** A station's id, or that of another of its platforms, matches too: platforms change. */
function findStopPosition(
  timetable: Timetable,
  stops: PatternStop[],
  stopId: string,
  fromPosition: number,
): number {
  const stopIndex = timetable.stopIndexById.get(stopId);
  const stationId =
    stopIndex === undefined ? stopId : timetable.stops[stopIndex].stationId;
  let stationPosition = -1;

  for (let position = fromPosition; position < stops.length; position++) {
    if (stops[position].stopIndex === stopIndex) {
      return position;
    }
    const isInStation =
      stationId !== null &&
      timetable.stops[stops[position].stopIndex].stationId === stationId;
    if (isInStation && stationPosition < 0) {
      stationPosition = position;
    }
  }

  return stationPosition;
}

/** Most feeds update every stop in order, so `expectedPosition` is tried first. */
function findSequencePosition(
  stops: PatternStop[],
  stopSequence: number | null,
  expectedPosition: number,
): number {
  if (stopSequence === null) {
    return -1;
  }
  return stops.at(expectedPosition)?.stopSequence === stopSequence
    ? expectedPosition
    : stops.findIndex(
        stop =>
          stopSequence >= stop.stopSequence &&
          stopSequence <= (stop.lastStopSequence ?? stop.stopSequence),
      );
}

function selectStatedEvent(...events: StopTimeEvent[]): StopTimeEvent {
  return (
    events.find(
      event => event.timeSeconds !== null || event.delaySeconds !== null,
    ) ?? NO_EVENT
  );
}

/** Of the rows that the import merged into `stop`, the first gives the arrival and the last the departure. */
function mergeRowUpdate(
  stop: PatternStop,
  previous: StopTimeUpdate | null,
  update: StopTimeUpdate,
): StopTimeUpdate {
  const isFirstRow =
    update.stopSequence === null
      ? previous === null
      : update.stopSequence === stop.stopSequence;

  return isFirstRow
    ? {
        ...update,
        arrival: selectStatedEvent(update.arrival, update.departure),
        departure: NO_EVENT,
      }
    : {
        ...update,
        arrival: previous?.arrival ?? NO_EVENT,
        departure: selectStatedEvent(update.departure, update.arrival),
      };
}

/** The update at each position of `stops`. */
export function matchStopTimeUpdates(
  timetable: Timetable,
  feedId: string,
  stops: PatternStop[],
  updates: StopTimeUpdate[],
): (StopTimeUpdate | null)[] {
  const updateByPosition = new Array<StopTimeUpdate | null>(stops.length).fill(
    null,
  );
  let nextPosition = 0;

  for (const update of updates) {
    let position = findSequencePosition(
      stops,
      update.stopSequence,
      nextPosition,
    );
    if (position < 0) {
      position = findStopPosition(
        timetable,
        stops,
        toScopedId(feedId, update.stopId || update.assignedStopId),
        nextPosition,
      );
    }
    if (position < 0) {
      continue;
    }

    const stop = stops[position];
    if (stop.lastStopSequence === undefined) {
      updateByPosition[position] = update;
      nextPosition = position + 1;
    } else {
      updateByPosition[position] = mergeRowUpdate(
        stop,
        updateByPosition[position],
        update,
      );
      nextPosition = position;
    }
  }

  return updateByPosition;
}
