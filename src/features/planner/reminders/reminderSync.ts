import { getFavouritesQueryOptions } from '../../../api/favourites';
import { queryClient } from '../../../api/queryClient';
import type { Schemas } from '../../../api/types';
import type { Services } from '../../../services';
import { getCurrentTime, getCurrentTimeMs } from '../../../store/clock';
import {
  findReminder,
  removeReminder,
  saveReminder,
  updateReminder,
  useReminderStore,
} from '../../../store/reminders';
import { useSessionStore } from '../../../store/session';
import { useSettingsStore } from '../../../store/settings';
import type { Coordinate } from '../../../types/geometry';
import type { Reminder } from '../../../types/reminder';
import {
  fetchCommuteItineraries,
  fetchRecentItinerary,
} from '../hooks/queries';
import { useRememberedOptionsStore } from '../store/rememberedOptions';
import {
  buildCommuteSearch,
  excludeHiredCars,
  isAtEndpoint,
  listOccurrences,
  selectNextItinerary,
  type CommuteContext,
  type CommuteOccurrence,
} from '../utils/commutes';
import { buildPlanParameters } from '../utils/planParameters';
import { isOutdatedItineraryError } from '../utils/warnings';
import { syncNotifications } from './notificationSync';
import {
  buildCommuteReminder,
  getCommuteReminderId,
  isDisrupted,
  isObsolete,
  shouldPlan,
  shouldRefresh,
} from './reminderRules';

/** A week of two daily commutes. iOS keeps 64 scheduled notifications, which guidance shares. */
const MAX_OCCURRENCE_COUNT = 14;

/**
 * Refreshes the reminders that are near, plans the coming commutes and updates the notifications.
 * A background fetch has no `position`.
 */
export async function syncReminders(
  services: Services,
  position: Coordinate | null = null,
): Promise<void> {
  removeObsoleteReminders();

  const { reminders } = useReminderStore.getState();
  await Promise.allSettled(
    reminders
      .filter(reminder => shouldRefresh(reminder, getCurrentTimeMs()))
      .map(refreshReminder),
  );
  // Before the planning, so that a cancellation is reported before its trip is replaced.
  await syncNotifications(services);

  // The first failed search ends the planning until the next call.
  await Promise.allSettled([planCommutes(position)]);
  await syncNotifications(services);
}

function getCachedFavourites(): Schemas['Favourite'][] | undefined {
  return queryClient.getQueryData(
    getFavouritesQueryOptions(useSessionStore.getState().userId).queryKey,
  );
}

function removeObsoleteReminders(): void {
  for (const reminder of useReminderStore.getState().reminders) {
    if (isObsolete(reminder, getCachedFavourites(), getCurrentTimeMs())) {
      removeReminder(reminder.id);
    }
  }
}

async function refreshReminder({ id, itinerary }: Reminder): Promise<void> {
  const changes = await fetchRecentItinerary(itinerary.id).catch(error => ({
    isOutdated: isOutdatedItineraryError(error),
  }));

  // A concurrent call may have replaced the itinerary.
  if (findReminder(id)?.itinerary.id === itinerary.id) {
    updateReminder(id, changes);
  }
}

async function planCommutes(position: Coordinate | null): Promise<void> {
  const context: CommuteContext = {
    favourites: getCachedFavourites() ?? [],
    position,
    stepFreeDefault: useSettingsStore.getState().stepFreeDefault,
    preferences: useRememberedOptionsStore.getState().preferences,
    nowMs: getCurrentTimeMs(),
  };
  const occurrences = listOccurrences(context.favourites, context.nowMs)
    .filter(hasReminderEnabled)
    .slice(0, MAX_OCCURRENCE_COUNT);

  for (const occurrence of occurrences) {
    const reminder = findReminder(getCommuteReminderId(occurrence));

    if (reminder && reminder.name !== occurrence.journey.label) {
      updateReminder(reminder.id, { name: occurrence.journey.label });
    }
    if (shouldPlan(occurrence, reminder, context)) {
      await planOccurrence(occurrence, reminder, context);
    }
  }
}

function hasReminderEnabled({ journey }: CommuteOccurrence): boolean {
  return useReminderStore.getState().commuteIds.includes(journey.id);
}

async function planOccurrence(
  occurrence: CommuteOccurrence,
  previousReminder: Reminder | undefined,
  context: CommuteContext,
): Promise<void> {
  const search = buildCommuteSearch(occurrence, context);
  const parameters = buildPlanParameters(
    { ...search, options: excludeHiredCars(search.options) },
    context.position,
  );

  if (
    !parameters ||
    isAtEndpoint(
      { lat: parameters.fromLat, lon: parameters.fromLon },
      search.destination,
    )
  ) {
    return;
  }

  const { itineraries, updatedAtMs } = await fetchCommuteItineraries(
    parameters,
    previousReminder?.itinerary.id,
  );
  // A cached search can predate the disruption, and would bring its itinerary back.
  const disruptedId =
    previousReminder && isDisrupted(previousReminder)
      ? previousReminder.itinerary.id
      : null;
  const itinerary = selectNextItinerary(
    itineraries.filter(({ id }) => id !== disruptedId),
    getCurrentTime(),
    occurrence,
  );

  // During the request, the user may have switched the reminder off or signed out.
  if (itinerary && hasReminderEnabled(occurrence)) {
    saveReminder(
      buildCommuteReminder(
        occurrence,
        { search, itinerary, updatedAtMs },
        getCurrentTimeMs(),
      ),
    );
  } else if (previousReminder && !previousReminder.displayedNotification) {
    removeReminder(previousReminder.id);
  }
}
