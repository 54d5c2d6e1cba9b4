import { publicApi } from './clients';
import type { Schemas } from './types';

export interface ScheduleTarget {
  kind: 'stop' | 'line';
  id: string;
}

/** The response has no content when it is still that of `version`. */
export async function fetchSchedule(
  { kind, id }: ScheduleTarget,
  version: string | undefined,
): Promise<Schemas['Schedule']> {
  const request = { path: { id }, query: { version } };
  const response = await (kind === 'stop'
    ? publicApi.get('/schedules/stops/{id}', request)
    : publicApi.get('/schedules/lines/{id}', request));

  return response.data;
}

export async function fetchStopDirectory(
  version: string | undefined,
): Promise<Schemas['StopDirectory']> {
  const response = await publicApi.get('/schedules/directory', {
    query: { version },
  });
  return response.data;
}
