import { isEntryCall, isRouteAllowed } from './callRules.js';
import type { CallTable } from './callTable.js';
import type { SearchPass } from './searchPass.js';

/** A moment at which leaving by one source just catches a run. */
export interface StartEvent {
  sourceIndex: number;
  startTime: number;
}

/** Reports the entry times at `call` in [fromTime, toTime]; once a headway for a period. */
function visitEntryTimes(
  calls: CallTable,
  call: number,
  fromTime: number,
  toTime: number,
  onEntryTime: (time: number) => void,
): void {
  const route = calls.routes[call];
  const position = call - route.firstCall;

  for (
    let runIndex = calls.findFirstRun(route, position, fromTime);
    runIndex < route.runCount;
    runIndex++
  ) {
    const runTime = calls.getEntryTime(route, runIndex, position);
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

function listEntryCalls(pass: SearchPass, node: number): number[] {
  const { nodeCalls, nodeOffsets, routes } = pass.network.calls;
  const calls: number[] = [];

  for (let index = nodeOffsets[node]; index < nodeOffsets[node + 1]; index++) {
    const call = nodeCalls[index];
    if (isEntryCall(pass, call) && isRouteAllowed(pass, routes[call])) {
      calls.push(call);
    }
  }
  return calls;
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

    const { node, durationSeconds } = source;
    for (const call of listEntryCalls(pass, node)) {
      visitEntryTimes(
        pass.network.calls,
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
