import type { Schemas } from '../api/types';
import type { TripSearch } from './trip';

/** All times are on the app's clock. */
export interface ReminderNotification {
  kind: 'leave' | 'disruption';
  title: string;
  body: string;
  displayAtMs: number;
  /** The departure that the text refers to. */
  departAtMs: number;
}

/** A request to be told when to leave for one itinerary. */
export interface Reminder {
  /** Also the id of its scheduled notification. */
  id: string;
  /** The label of the commute, or the name of the destination. */
  name: string;
  search: TripSearch;
  itinerary: Schemas['Itinerary'];
  /** When `itinerary` was fetched, on the app's clock. */
  updatedAtMs: number;
  /** True once a timetable import has removed `itinerary`. */
  isOutdated: boolean;
  /** True for one occurrence of a commute that the user has switched off. */
  isSkipped: boolean;
  leadTimeMs: number;
  /** The occurrence of the favourite journey that it was planned for. Null for a single trip. */
  commute: {
    id: string;
    schedule: Schemas['JourneySchedule'];
    timeMs: number;
  } | null;
  /** The system keeps device times, so it is scheduled again when `clockOffsetMs` or `isExact` changes. */
  scheduledNotification:
    (ReminderNotification & { clockOffsetMs: number; isExact: boolean }) | null;
  displayedNotification: ReminderNotification | null;
}
