import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { linesQueryOptions } from '../../../api/lines';
import type { Schemas } from '../../../api/types';
import { getContentQueryOptions } from './contentStorage';
import { useScheduleIndex } from './scheduleIndex';

type DirectoryContent = NonNullable<Schemas['StopDirectory']['content']>;

export interface StopDirectory {
  stops: Schemas['Stop'][];
  updatedAtMs: number;
}

/** Every stop of the service area, from storage. It is read only once `isEnabled`. */
export function useStopDirectory(
  isEnabled: boolean,
): StopDirectory | undefined {
  const entry = useScheduleIndex(index => (isEnabled ? index.directory : null));
  const content = useQuery(
    getContentQueryOptions<DirectoryContent>(entry?.version),
  ).data;
  const lines = useQuery({ ...linesQueryOptions, enabled: false }).data?.lines;

  return useMemo(() => {
    if (!entry || !content) {
      return undefined;
    }

    const linesById = new Map(lines?.map(line => [line.id, line]));
    return {
      stops: content.stops.map(({ lineIds, ...stop }) => ({
        ...stop,
        lines: lineIds.flatMap(id => linesById.get(id) ?? []),
      })),
      updatedAtMs: entry.updatedAtMs,
    };
  }, [content, entry, lines]);
}
