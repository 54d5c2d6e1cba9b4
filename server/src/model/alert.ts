import type { Line } from './transit.js';

export const ALERT_EFFECTS = [
  'noService',
  'reducedService',
  'delays',
  'detour',
  'modifiedService',
  'stopMoved',
  'accessibility',
  'information',
] as const;

export interface Alert {
  id: string;
  lineIds: string[];
  lines: Line[];
  stopIds: string[];
  title: string;
  body: string;
  url: string | null;
  activeFrom: string;
  activeTo: string | null;
  severity: 'info' | 'warning' | 'severe';
  effect: (typeof ALERT_EFFECTS)[number];
}

/** Epoch seconds; `endSeconds` is exclusive. An open end is infinite. */
export interface AlertPeriod {
  startSeconds: number;
  endSeconds: number;
}

/** `endSeconds` is inclusive, so that an instant can be looked up. */
export function findOverlappingPeriod(
  periods: AlertPeriod[],
  startSeconds: number,
  endSeconds: number,
): AlertPeriod | undefined {
  return periods.find(
    period =>
      period.startSeconds <= endSeconds && startSeconds < period.endSeconds,
  );
}
