import { getProblemCode } from '../../../api/errors';
import { getFavouritesQueryOptions } from '../../../api/favourites';
import { linesQueryOptions } from '../../../api/lines';
import { queryClient } from '../../../api/queryClient';
import { regionQueryOptions } from '../../../api/region';
import {
  fetchSchedule,
  fetchStopDirectory,
  type ScheduleTarget,
} from '../../../api/schedules';
import type { Schemas } from '../../../api/types';
import { getCurrentTimeMs } from '../../../store/clock';
import { useSessionStore } from '../../../store/session';
import { toServiceDate } from '../utils/serviceDate';
import { listContentVersions, writeContent } from './contentStorage';
import {
  isSameTarget,
  removeUnusedContents,
  useScheduleIndex,
  type IndexEntry,
  type ScheduleEntry,
} from './scheduleIndex';

const REMOVED_TARGET_CODES = ['stop_not_found', 'line_not_found'];

let queueTail: Promise<unknown> = Promise.resolve();

/**
 * Brings the offline store up to date, one request at a time and without the token. It asks for
 * nothing that was confirmed today for the active dataset, so an interrupted run resumes.
 */
export function syncSchedules(): Promise<void> {
  const result = queueTail.then(runSync);

  queueTail = Promise.allSettled([result]);
  return result;
}

async function runSync(): Promise<void> {
  const targets = listTargets();
  keepSchedules(entry => targets.some(target => isSameTarget(target, entry)));

  try {
    const { importedAt } = await queryClient.fetchQuery(regionQueryOptions);

    for (const target of targets) {
      await syncSchedule(target, importedAt);
    }
    await syncDirectory(importedAt);
    await queryClient.prefetchQuery(linesQueryOptions);
  } finally {
    await removeUnusedContents();
  }
}

function listTargets(): ScheduleTarget[] {
  const { userId } = useSessionStore.getState();
  const { schedules, recentStopIds } = useScheduleIndex.getState();
  const favourites = queryClient.getQueryData<Schemas['Favourite'][]>(
    getFavouritesQueryOptions(userId).queryKey,
  );
  // While a user's favourites are not known, as after a session's expiry, nothing is dropped.
  const favouriteTargets =
    userId !== null && !favourites
      ? schedules
      : (favourites ?? []).flatMap(toTargets);

  return [
    ...favouriteTargets,
    ...recentStopIds.map((id): ScheduleTarget => ({ kind: 'stop', id })),
  ];
}

function toTargets(favourite: Schemas['Favourite']): ScheduleTarget[] {
  if (favourite.kind === 'stop' && favourite.stop) {
    return [{ kind: 'stop', id: favourite.stop.id }];
  }
  if (favourite.kind === 'line' && favourite.line) {
    return [{ kind: 'line', id: favourite.line.id }];
  }
  return [];
}

function isCurrent(entry: IndexEntry | undefined, importedAt: string): boolean {
  return (
    entry?.importedAt === importedAt &&
    toServiceDate(entry.updatedAtMs) === toServiceDate(getCurrentTimeMs())
  );
}

/** Undefined when the entry's content is missing from storage. */
async function checkStored<Entry extends IndexEntry>(
  entry: Entry | null | undefined,
): Promise<Entry | undefined> {
  return entry && (await listContentVersions()).includes(entry.version)
    ? entry
    : undefined;
}

async function syncSchedule(
  target: ScheduleTarget,
  importedAt: string,
): Promise<void> {
  const { schedules } = useScheduleIndex.getState();
  const entry = await checkStored(
    schedules.find(candidate => isSameTarget(candidate, target)),
  );
  if (isCurrent(entry, importedAt)) {
    return;
  }

  const schedule = await findSchedule(target, entry?.version);
  if (schedule?.content) {
    await writeContent(schedule.version, schedule.content);
  }

  // The user may have signed out meanwhile.
  const isTarget = listTargets().some(other => isSameTarget(other, target));
  const newEntry = schedule && {
    kind: target.kind,
    id: target.id,
    version: schedule.version,
    calendar: schedule.calendar,
    stopIds:
      schedule.content?.stops.map(({ stop }) => stop.id) ??
      entry?.stopIds ??
      [],
    importedAt,
    updatedAtMs: getCurrentTimeMs(),
  };

  useScheduleIndex.setState(index => ({
    schedules: [
      ...index.schedules.filter(other => !isSameTarget(other, target)),
      ...(newEntry && isTarget ? [newEntry] : []),
    ],
  }));
}

/** Null when `target` is in no timetable. */
async function findSchedule(
  target: ScheduleTarget,
  version: string | undefined,
): Promise<Schemas['Schedule'] | null> {
  try {
    return await fetchSchedule(target, version);
  } catch (error) {
    if (REMOVED_TARGET_CODES.includes(getProblemCode(error) ?? '')) {
      return null;
    }
    throw error;
  }
}

async function syncDirectory(importedAt: string): Promise<void> {
  const entry = await checkStored(useScheduleIndex.getState().directory);
  if (isCurrent(entry, importedAt)) {
    return;
  }

  const { version, content } = await fetchStopDirectory(entry?.version);
  if (content) {
    await writeContent(version, content);
  }
  useScheduleIndex.setState({
    directory: { version, importedAt, updatedAtMs: getCurrentTimeMs() },
  });
}

function keepSchedules(isKept: (entry: ScheduleEntry) => boolean): void {
  const { schedules } = useScheduleIndex.getState();

  if (!schedules.every(isKept)) {
    useScheduleIndex.setState({ schedules: schedules.filter(isKept) });
  }
}
