import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Reminder } from '../types/reminder';

interface ReminderState {
  reminders: Reminder[];
  /** The favourite journeys that get a reminder for each scheduled day. Never sent to the server. */
  commuteIds: string[];
}

const EMPTY_STATE: ReminderState = { reminders: [], commuteIds: [] };

/** The planner follows this store and keeps the system's notifications in step with it. */
export const useReminderStore = create<ReminderState>()(
  persist(() => EMPTY_STATE, {
    name: 'reminders',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function findReminder(id: string): Reminder | undefined {
  return useReminderStore
    .getState()
    .reminders.find(reminder => reminder.id === id);
}

/** Replaces the reminder with the same id. */
export function saveReminder(reminder: Reminder): void {
  useReminderStore.setState(({ reminders }) => ({
    reminders: [...reminders.filter(({ id }) => id !== reminder.id), reminder],
  }));
}

/** Ignores an `id` that has been removed. */
export function updateReminder(id: string, changes: Partial<Reminder>): void {
  useReminderStore.setState(({ reminders }) => ({
    reminders: reminders.map(reminder =>
      reminder.id === id ? { ...reminder, ...changes } : reminder,
    ),
  }));
}

export function removeReminder(id: string): void {
  useReminderStore.setState(({ reminders }) => ({
    reminders: reminders.filter(reminder => reminder.id !== id),
  }));
}

export function setCommuteReminder(
  commuteId: string,
  isEnabled: boolean,
): void {
  useReminderStore.setState(({ reminders, commuteIds }) => {
    const otherIds = commuteIds.filter(id => id !== commuteId);

    return isEnabled
      ? { commuteIds: [...otherIds, commuteId] }
      : {
          commuteIds: otherIds,
          reminders: reminders.filter(
            ({ commute }) => commute?.id !== commuteId,
          ),
        };
  });
}

export function clearReminders(): void {
  useReminderStore.setState(EMPTY_STATE);
}
