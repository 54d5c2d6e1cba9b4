import { useEffect } from 'react';
import { useReminderPrompt } from '../../../hooks/useReminderPrompt';
import { getCurrentTimeMs } from '../../../store/clock';
import type { GuidedTrip } from '../../../store/guidedTrip';
import {
  removeReminder,
  saveReminder,
  updateReminder,
  useReminderStore,
} from '../../../store/reminders';
import { buildTripReminder } from './reminderRules';

interface TripReminder {
  /** Null without a reminder. */
  reminderAtMs: number | null;
  setReminder: (isEnabled: boolean) => void;
}

/** The reminder of an itinerary on screen, which takes over its newer data. */
export function useTripReminder(trip: GuidedTrip): TripReminder {
  const { itinerary, updatedAtMs } = trip;
  const promptPermission = useReminderPrompt();
  const reminder = useReminderStore(({ reminders }) =>
    reminders.find(candidate => candidate.itinerary.id === itinerary.id),
  );

  useEffect(() => {
    if (reminder && updatedAtMs > reminder.updatedAtMs) {
      updateReminder(reminder.id, { itinerary, updatedAtMs });
    }
  }, [reminder, itinerary, updatedAtMs]);

  function setReminder(isEnabled: boolean): void {
    if (reminder?.commute) {
      updateReminder(reminder.id, { isSkipped: !isEnabled });
    } else if (isEnabled) {
      saveReminder(buildTripReminder(trip, getCurrentTimeMs()));
    } else if (reminder) {
      removeReminder(reminder.id);
    }
    if (isEnabled) {
      promptPermission();
    }
  }

  return {
    reminderAtMs:
      reminder && !reminder.isSkipped
        ? Date.parse(itinerary.departAt) - reminder.leadTimeMs
        : null,
    setReminder,
  };
}
