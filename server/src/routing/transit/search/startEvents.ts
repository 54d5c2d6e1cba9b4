import { sortBy } from '../../../utils/aggregates.js';
import { groupBy } from '../../../utils/collections.js';
import type { SearchNetwork } from './searchNetwork.js';
import type { SearchPass } from './searchPass.js';
import { toSearchTime } from './timeAxis.js';

/** A moment at which leaving by one source just catches a run. */
export interface StartEvent {
  sourceIndex: number;
  startTime: number;
}

export interface Starts {
  /** The first start of each source after the window. */
  eventsBeyondWindow: StartEvent[];
  /** The events in the window, grouped by start time, the latest first. */
  windowEventGroups: StartEvent[][];
}

/** Reports the entry times at `call` in [fromTime, toTime]; once a headway for a period. */
function visitEntryTimes(
  { routes, calls, times }: SearchNetwork,
  call: number,
  fromTime: number,
  toTime: number,
  onEntryTime: (time: number) => void,
): void {
  const route = routes[calls.routeIndexes[call]];
  const position = call - route.firstCall;

  for (
    let runIndex = times.findFirstRun(route, position, fromTime);
    runIndex < route.runCount;
    runIndex++
  ) {
    const runTime = times.getEntryTime(route, runIndex, position);
    if (runTime > toTime) {
      return;
    }

    const lastTime = Math.min(runTime + route.maxShiftSeconds, toTime);
    for (
      let time = Math.max(runTime, fromTime);
      time <= lastTime;
      time += route.headwaySeconds || 1
    ) {
      onEntryTime(time);
    }
  }
}

function listEntryCalls(
  { network, blockingFlags }: SearchPass,
  node: number,
): number[] {
  const { entryCalls, nodeOffsets, flags } = network.calls;
  const calls: number[] = [];
  for (
    let offset = nodeOffsets[node];
    offset < nodeOffsets[node + 1];
    offset++
  ) {
    if ((flags[entryCalls[offset]] & blockingFlags) === 0) {
      calls.push(entryCalls[offset]);
    }
  }
  return calls;
}

/** The start events in [windowStart, windowEnd). */
function listWindowEvents(
  pass: SearchPass,
  windowStart: number,
  windowEnd: number,
): StartEvent[] {
  const events: StartEvent[] = [];

  pass.sources.forEach((source, sourceIndex) => {
    const firstStart = Math.max(windowStart, source.earliestStart);
    const lastStart = Math.min(windowEnd - 1, source.latestStart);
    if (firstStart > lastStart) {
      return;
    }

    const { node, durationSeconds } = source;
    for (const call of listEntryCalls(pass, node)) {
      visitEntryTimes(
        pass.network,
        call,
        firstStart + durationSeconds,
        lastStart + durationSeconds,
        time => events.push({ sourceIndex, startTime: time - durationSeconds }),
      );
    }

    // When a source closes, its last start still reaches the later runs, after a wait.
    if (lastStart === source.latestStart) {
      events.push({ sourceIndex, startTime: lastStart });
    }
  });

  return events;
}

function listEventsBeyondWindow(
  { sources }: SearchPass,
  windowEnd: number,
): StartEvent[] {
  return sources
    .map((source, sourceIndex) => ({
      sourceIndex,
      startTime: Math.max(windowEnd, source.earliestStart),
    }))
    .filter(
      ({ sourceIndex, startTime }) =>
        startTime <= sources[sourceIndex].latestStart,
    );
}

/** The result holds for every pass of the same query. */
export function listStarts(pass: SearchPass): Starts {
  const { query, network } = pass;
  const windowStart = toSearchTime(network.axis, query.timeSeconds);
  const windowEnd = windowStart + query.windowSeconds;
  const eventsByTime = groupBy(
    listWindowEvents(pass, windowStart, windowEnd),
    event => event.startTime,
  );

  return {
    eventsBeyondWindow: listEventsBeyondWindow(pass, windowEnd),
    windowEventGroups: sortBy(
      [...eventsByTime.values()],
      events => -events[0].startTime,
    ),
  };
}
