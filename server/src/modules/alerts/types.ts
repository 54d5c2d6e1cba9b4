import type { Language } from '../../language.js';
import type { Alert } from './schemas.js';

/** All ids are feed-scoped. */
export interface LegAlertQuery {
  lineId: string;
  tripId: string;
  /** YYYY-MM-DD */
  serviceDate: string;
  /** The boarding and alighting stops, and the cancelled stops between them. */
  stopIds: string[];
  startAt: Date;
  endAt: Date;
}

export interface AlertService {
  /** Current and upcoming alerts, optionally only those that affect one of `lineIds`. */
  listAlerts(language: Language, lineIds?: string[]): Alert[];
  /** Alerts whose selectors match the leg and whose periods overlap it. */
  listLegAlerts(language: Language, leg: LegAlertQuery): Alert[];
}
