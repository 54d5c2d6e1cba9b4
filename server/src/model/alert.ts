import type { LocalizedText } from './language.js';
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

/** In ascending order. */
export const ALERT_SEVERITIES = ['info', 'warning', 'severe'] as const;

/** A leg repeats its alerts in every itinerary and every refresh, so it carries only this many. */
export const MAX_LEG_ALERT_COUNT = 2;
export const MAX_SUMMARY_TITLE_LENGTH = 120;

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
  severity: (typeof ALERT_SEVERITIES)[number];
  effect: (typeof ALERT_EFFECTS)[number];
}

export type AlertSummary = Pick<Alert, 'id' | 'title' | 'severity'>;

/** An alert of publish-alert. It affects the calls of `lineIds` at `stopIds`; an empty list places no restriction. */
export interface OperatorAlert extends Pick<
  Alert,
  'id' | 'lineIds' | 'stopIds' | 'url' | 'severity' | 'effect'
> {
  title: LocalizedText;
  body: LocalizedText;
  activeFrom: Date;
  activeTo: Date | null;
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
