import { create } from 'zustand';
import { MINUTE_MS } from '../../../constants/time';
import { getCurrentTimeMs } from '../../../store/clock';
import type { Endpoint } from '../../../types/geometry';
import { CURRENT_POSITION } from '../../../utils/endpoints';
import type { JourneyOptions, TripSearch, TripTime } from '../types';

/** Keeps a past time that the user has chosen deliberately. */
const MIN_TIME_RETENTION_MS = 30 * MINUTE_MS;

export interface PlanForm {
  origin: Endpoint | null;
  destination: Endpoint | null;
  time: TripTime;
  /** Replaces the remembered options while the results of a favourite journey or of Plan again are open. */
  journeyOptions: JourneyOptions | null;
}

interface PlanFormState extends PlanForm {
  timeUpdatedAtMs: number;
  /** Changes when a search must start from its first page, even if it is the same search. */
  searchRevision: number;
}

export const usePlanFormStore = create<PlanFormState>(() => ({
  origin: CURRENT_POSITION,
  destination: null,
  time: { kind: 'now' },
  journeyOptions: null,
  timeUpdatedAtMs: 0,
  searchRevision: 0,
}));

export function updatePlanForm(changes: Partial<PlanForm>): void {
  usePlanFormStore.setState(({ time }) => ({
    ...(changes.origin && { time: omitEarliestDeparture(time) }),
    ...changes,
    ...(changes.time && { timeUpdatedAtMs: getCurrentTimeMs() }),
  }));
}

export function restartSearch({ options, ...form }: TripSearch): void {
  updatePlanForm({ ...form, journeyOptions: options });
  usePlanFormStore.setState(({ searchRevision }) => ({
    searchRevision: searchRevision + 1,
  }));
}

/** Returns to "now" once the chosen time has passed, because the form can stay in memory for days. */
export function resetExpiredTime(): void {
  const { time, timeUpdatedAtMs } = usePlanFormStore.getState();
  const nowMs = getCurrentTimeMs();
  const hasPassed = time.kind !== 'now' && Date.parse(time.dateTime) < nowMs;

  if (hasPassed && nowMs - timeUpdatedAtMs > MIN_TIME_RETENTION_MS) {
    updatePlanForm({ time: { kind: 'now' } });
  }
}

export function swapEndpoints(): void {
  const { origin, destination } = usePlanFormStore.getState();

  updatePlanForm({ origin: destination, destination: origin });
}

export function resetPlanForm(): void {
  usePlanFormStore.setState(usePlanFormStore.getInitialState());
}

/** `earliestDepartAt` holds for one origin only. */
function omitEarliestDeparture(time: TripTime): TripTime {
  return time.kind === 'arriveBy'
    ? { kind: 'arriveBy', dateTime: time.dateTime }
    : time;
}
