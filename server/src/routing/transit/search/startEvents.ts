import { isRouteAllowed } from './callRules.js';
import type { Endpoint, SearchPass } from './searchPass.js';
import { CAN_ENTER, findFirstRun, type SearchRoute } from './searchRoute.js';

/** A moment at which leaving by one source just catches a run. */
export interface StartEvent {
  sourceIndex: number;
  startTime: number;
}

/** Reports the entry times at `position` in [fromTime, toTime]; once a headway for a period. */
function visitEntryTimes(
  route: SearchRoute,
  position: number,
  fromTime: number,
  toTime: number,
  onEntryTime: (time: number) => void,
): void {
  const { entryTimes, stopCount, runs, maxShiftSeconds } = route;
  const stepSeconds = runs[0].trip.headway?.seconds ?? 1;

  for (
    let runIndex = findFirstRun(route, position, fromTime);
    runIndex < runs.length;
    runIndex++
  ) {
    const runTime = entryTimes[runIndex * stopCount + position];
    if (runTime > toTime) {
      return;
    }

    const lastTime = Math.min(runTime + maxShiftSeconds, toTime);
    for (
      let time = Math.max(runTime, fromTime);
      time <= lastTime;
      time += stepSeconds
    ) {
      onEntryTime(time);
    }
  }
}

function visitStartTimes(
  pass: SearchPass,
  source: Endpoint,
  firstStart: number,
  lastStart: number,
  onStartTime: (time: number) => void,
): void {
  const { network } = pass;
  const { node, durationSeconds } = source;
  const onEntryTime = (time: number): void =>
    onStartTime(time - durationSeconds);

  for (
    let call = network.callOffsets[node];
    call < network.callOffsets[node + 1];
    call++
  ) {
    const position = network.callPositions[call];

    for (const route of network.getRoutes(network.callPatterns[call])) {
      if (
        isRouteAllowed(pass, route) &&
        route.callFlags[position] & CAN_ENTER
      ) {
        visitEntryTimes(
          route,
          position,
          firstStart + durationSeconds,
          lastStart + durationSeconds,
          onEntryTime,
        );
      }
    }
  }
}

/** The start events in [windowStart, windowEnd), the latest first. */
export function listWindowEvents(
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

    visitStartTimes(pass, source, firstStart, lastStart, startTime =>
      events.push({ sourceIndex, startTime }),
    );
    // When a source closes, its last start still reaches the later runs, after a wait.
    if (lastStart === source.latestStart) {
      events.push({ sourceIndex, startTime: lastStart });
    }
  });

  return events.sort((first, second) => second.startTime - first.startTime);
}

/** The first start of each source from `windowEnd` on. */
export function listEventsBeyondWindow(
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
