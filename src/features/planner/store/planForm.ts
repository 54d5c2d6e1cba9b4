import { create } from 'zustand';
import { MINUTE_MS } from '../../../constants/time';
import type { Endpoint } from '../../../types/geometry';
import { CURRENT_POSITION } from '../../../utils/endpoints';
import type { TripOptions, TripTime } from '../types';

/** Keeps a past time that the user has chosen deliberately. */
const MIN_TIME_RETENTION_MS = 30 * MINUTE_MS;

export interface PlanForm {
  origin: Endpoint | null;
  destination: Endpoint | null;
  time: TripTime;
  /** Replaces the remembered options while a favourite journey's results are open. */
  journeyOptions: TripOptions | null;
}

interface PlanFormState extends PlanForm {
  timeUpdatedAtMs: number;
}

export const usePlanFormStore = create<PlanFormState>(() => ({
  origin: CURRENT_POSITION,
  destination: null,
  time: { kind: 'now' },
  journeyOptions: null,
  timeUpdatedAtMs: 0,
}));

export function updatePlanForm(changes: Partial<PlanForm>): void {
  usePlanFormStore.setState(
    changes.time ? { ...changes, timeUpdatedAtMs: Date.now() } : changes,
  );
}

/** Returns to "now" once the chosen time has passed, because the form can stay in memory for days. */
export function resetExpiredTime(): void {
  const { time, timeUpdatedAtMs } = usePlanFormStore.getState();
  const nowMs = Date.now();
  const hasPassed = time.kind !== 'now' && Date.parse(time.dateTime) < nowMs;

  if (hasPassed && nowMs - timeUpdatedAtMs > MIN_TIME_RETENTION_MS) {
    updatePlanForm({ time: { kind: 'now' } });
  }
}

export function swapEndpoints(): void {
  usePlanFormStore.setState(({ origin, destination }) => ({
    origin: destination,
    destination: origin,
  }));
}

export function resetPlanForm(): void {
  usePlanFormStore.setState(usePlanFormStore.getInitialState());
}
