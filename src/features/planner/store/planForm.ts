import { create } from 'zustand';
import type { Endpoint } from '../../../types/geometry';
import { CURRENT_POSITION } from '../../../utils/endpoints';
import type { TripOptions, TripTime } from '../types';

export interface PlanForm {
  origin: Endpoint | null;
  destination: Endpoint | null;
  time: TripTime;
  /** Replaces the remembered options while a favourite journey's results are open. */
  journeyOptions: TripOptions | null;
}

export const usePlanFormStore = create<PlanForm>(() => ({
  origin: CURRENT_POSITION,
  destination: null,
  time: { kind: 'now' },
  journeyOptions: null,
}));

export function updatePlanForm(changes: Partial<PlanForm>): void {
  usePlanFormStore.setState(changes);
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
