import { useQueries } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import type { Schemas } from '../../../api/types';
import { getContentQueryOptions, getLoadedContent } from './contentStorage';
import type { StopSchedule } from './scheduledCalls';
import {
  listStopEntries,
  useScheduleIndex,
  type ScheduleEntry,
} from './scheduleIndex';

/** Loads the stored schedules of `stopId`, which `readStopSchedules` then returns too. */
export function useStopSchedules(stopId: string | undefined): StopSchedule[] {
  const entries = useScheduleIndex(
    useShallow(index => listStopEntries(index, stopId)),
  );
  const queries = useQueries({
    queries: entries.map(({ version }) =>
      getContentQueryOptions<Schemas['ScheduleContent']>(version),
    ),
  });

  return entries.flatMap((entry, index) =>
    selectStop(entry, queries[index].data, stopId),
  );
}

/** The stored schedules of `stopId` that are loaded. */
export function readStopSchedules(stopId: string): StopSchedule[] {
  return listStopEntries(useScheduleIndex.getState(), stopId).flatMap(entry =>
    selectStop(entry, getLoadedContent(entry.version), stopId),
  );
}

function selectStop(
  { calendar, updatedAtMs }: ScheduleEntry,
  content: Schemas['ScheduleContent'] | undefined,
  stopId: string | undefined,
): StopSchedule[] {
  const scheduleStop = content?.stops.find(({ stop }) => stop.id === stopId);

  return content && scheduleStop
    ? [{ ...scheduleStop, patterns: content.patterns, calendar, updatedAtMs }]
    : [];
}
