import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ScheduleTarget } from '../../../api/schedules';
import type { Schemas } from '../../../api/types';
import { useSessionStore } from '../../../store/session';
import { removeContentsExcept } from './contentStorage';

const MAX_RECENT_STOP_COUNT = 10;

export interface IndexEntry {
  /** Names the stored content. */
  version: string;
  /** The region's `importedAt` when the server last confirmed the content. */
  importedAt: string;
  updatedAtMs: number;
}

export interface ScheduleEntry extends IndexEntry, ScheduleTarget {
  calendar: Schemas['ScheduleCalendar'];
  stopIds: string[];
}

interface ScheduleIndex {
  directory: IndexEntry | null;
  schedules: ScheduleEntry[];
  /** Most recent first. */
  recentStopIds: string[];
}

/** What is stored for offline use. The contents are separate items, each read only when needed. */
export const useScheduleIndex = create<ScheduleIndex>()(
  persist(
    (): ScheduleIndex => ({
      directory: null,
      schedules: [],
      recentStopIds: [],
    }),
    {
      name: 'scheduleIndex',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

// The stored stops and lines reveal where their user travels.
useSessionStore.subscribe(({ userId }, previousSession) => {
  if (previousSession.userId !== null && userId !== previousSession.userId) {
    useScheduleIndex.setState({ schedules: [], recentStopIds: [] });
    Promise.allSettled([removeUnusedContents()]);
  }
});

export function removeUnusedContents(): Promise<void> {
  const { directory, schedules } = useScheduleIndex.getState();

  return removeContentsExcept(
    [directory, ...schedules].map(entry => entry?.version),
  );
}

export function isSameTarget(
  first: ScheduleTarget,
  second: ScheduleTarget,
): boolean {
  return first.kind === second.kind && first.id === second.id;
}

export function addRecentStop(stopId: string): void {
  useScheduleIndex.setState(({ recentStopIds }) => ({
    recentStopIds: [...new Set([stopId, ...recentStopIds])].slice(
      0,
      MAX_RECENT_STOP_COUNT,
    ),
  }));
}

/** The stop's own schedule, or else those of the lines that serve it. */
export function listStopEntries(
  { schedules }: ScheduleIndex,
  stopId: string | undefined,
): ScheduleEntry[] {
  const entries = schedules.filter(({ stopIds }) =>
    stopIds.some(id => id === stopId),
  );
  const ownEntry = entries.find(({ kind }) => kind === 'stop');

  return ownEntry ? [ownEntry] : entries;
}
