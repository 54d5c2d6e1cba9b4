import { HttpProblem } from '../http/problem.js';
import type {
  CompactSchedule,
  ScheduleStop,
  StopDirectory,
  Versioned,
} from '../model/schedule.js';
import type { Stop } from '../model/transit.js';
import { compactCalls } from '../routing/transit/departures/compactSchedule.js';
import {
  type BoardingCall,
  listScheduleCalls,
} from '../routing/transit/departures/stopCalls.js';
import type { Timetable } from '../routing/transit/timetable/types.js';
import { groupBy } from '../utils/collections.js';
import { computeVersion } from '../utils/contentVersion.js';
import type { StopService } from './stopService.js';

interface ScheduleQuery {
  /** YYYY-MM-DD; today in the region when omitted. */
  date?: string;
  /** The version that the client holds. */
  version?: string;
}

export interface ScheduleService {
  getStopDirectory(heldVersion?: string): StopDirectory;
  getStopSchedule(id: string, query: ScheduleQuery): CompactSchedule;
  getLineSchedule(id: string, query: ScheduleQuery): CompactSchedule;
}

function toVersioned<Content extends object>(
  content: Content,
  heldVersion: string | undefined,
  version = computeVersion(content),
): Versioned<Content> {
  return { version, content: version === heldVersion ? null : content };
}

function toScheduleStop(
  stop: Stop,
  omittedCalls: BoardingCall[],
): ScheduleStop {
  const destinations = groupBy(omittedCalls, call => call.destinationKey);

  return {
    stop,
    omittedDestinations: [...destinations.values()].map(
      ([{ lineId, headsign }]) => ({ lineId, headsign }),
    ),
  };
}

export function createScheduleService(
  timetable: Timetable,
  timeZone: string,
  stopService: StopService,
): ScheduleService {
  const directory = {
    stops: stopService.listLocalStops().map(({ lines, ...stop }) => ({
      ...stop,
      lineIds: lines.map(line => line.id),
    })),
  };
  let directoryVersion: string | undefined;

  function buildSchedule(
    feed: Parameters<typeof compactCalls>[1],
    stops: ScheduleStop[],
    calls: BoardingCall[],
    { date, version }: ScheduleQuery,
  ): CompactSchedule {
    const firstDay = stopService.resolveServiceDay(date);
    const { calendar, patterns } = compactCalls(
      timetable,
      feed,
      calls,
      firstDay,
    );

    return { calendar, ...toVersioned({ stops, patterns }, version) };
  }

  return {
    getStopDirectory(heldVersion) {
      directoryVersion ??= computeVersion(directory);
      return toVersioned(directory, heldVersion, directoryVersion);
    },

    getStopSchedule(id, query) {
      const stops = [toScheduleStop(stopService.getStop(id), [])];
      const groupIndex = timetable.stopGroupIndexById.get(id);

      // A stop from the carpool CSV is in no feed.
      return groupIndex === undefined
        ? buildSchedule({ timeZone, lastServiceDate: null }, stops, [], query)
        : buildSchedule(
            timetable.feeds[timetable.stopGroups[groupIndex].feedIndex],
            stops,
            listScheduleCalls(timetable, timetable, groupIndex),
            query,
          );
    },

    getLineSchedule(id, query) {
      const routeIndex = timetable.routeIndexById.get(id);
      if (routeIndex === undefined) {
        throw new HttpProblem(
          404,
          'line_not_found',
          `No line with a timetable has the id ${id}`,
        );
      }

      const stops: ScheduleStop[] = [];
      const lineCalls: BoardingCall[] = [];
      timetable.stopGroups.forEach((group, groupIndex) => {
        if (group.isInServiceArea && group.routeIndexes.includes(routeIndex)) {
          const calls = listScheduleCalls(timetable, timetable, groupIndex);
          const omittedCalls = calls.filter(call => call.lineId !== id);

          stops.push(
            toScheduleStop(stopService.getStop(group.id), omittedCalls),
          );
          lineCalls.push(...calls.filter(call => call.lineId === id));
        }
      });

      const feed = timetable.feeds[timetable.routes[routeIndex].feedIndex];
      return buildSchedule(feed, stops, lineCalls, query);
    },
  };
}
