import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListCard,
  ListRow,
  SectionHeader,
  showToast,
} from '../../../../components/ui';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useReminderPrompt } from '../../../../hooks/useReminderPrompt';
import {
  useGuidedTripStore,
  type GuidedTrip,
} from '../../../../store/guidedTrip';
import {
  setCommuteReminder,
  useReminderStore,
} from '../../../../store/reminders';
import type { Reminder } from '../../../../types/reminder';
import { isSameEndpoint } from '../../../../utils/endpoints';
import { joinDetails } from '../../../../utils/textJoin';
import {
  describeSchedule,
  formatWeekday,
  useFavourites,
} from '../../../favourites';
import { useSuggestedTrips } from '../../hooks/useSuggestedTrips';
import { useTripNavigation } from '../../hooks/useTripNavigation';
import { getCommuteReminderId } from '../../reminders/reminderRules';
import type { ResultsState, TripSearch } from '../../types';
import {
  selectNextItinerary,
  type CommuteOccurrence,
} from '../../utils/commutes';
import { COUNTDOWN_INTERVAL_MS } from '../../utils/departureText';
import { getDestinationIcon } from '../../utils/favouriteIcons';
import { describeMissingResults } from '../../utils/resultsText';
import { findItineraryWarning } from '../../utils/warnings';
import { ReminderBell } from './ReminderBell';
import { TripCard } from './TripCard';

interface NextCommuteProps {
  occurrence: CommuteOccurrence;
  search: TripSearch;
  onOpenResults: (search: TripSearch) => void;
}

/** Gives way to "Your trip" while guidance leads to the same destination. */
export function NextCommute(props: NextCommuteProps): ReactElement | null {
  const isGuided = useGuidedTripStore(
    ({ trip }) =>
      trip !== null &&
      isSameEndpoint(trip.search.destination, props.search.destination),
  );

  return isGuided ? null : <CommuteSection {...props} />;
}

function CommuteSection({
  occurrence,
  search,
  onOpenResults,
}: NextCommuteProps): ReactElement {
  const { t } = useTranslation('planner');
  const { journey, schedule } = occurrence;
  const now = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const state = useSuggestedTrips(search);
  const icon = getDestinationIcon(search.destination, useFavourites());
  const { openDetail, startGuidance } = useTripNavigation();
  const promptPermission = useReminderPrompt();
  const { reminders, commuteIds } = useReminderStore();
  const reminder = reminders.find(
    ({ id }) => id === getCommuteReminderId(occurrence),
  );

  // The reminded trip comes first, so that the card agrees with the notification and works offline.
  const trip =
    reminder && isStillValid(reminder, now)
      ? reminder
      : findBestTrip(state, occurrence, search, now);

  function setReminder(isEnabled: boolean): void {
    setCommuteReminder(journey.id, isEnabled);
    showToast({
      message: t(isEnabled ? 'reminder.commuteOn' : 'reminder.commuteOff', {
        name: journey.label,
      }),
    });
    if (isEnabled) {
      promptPermission();
    }
  }

  const bell = (
    <ReminderBell
      isEnabled={commuteIds.includes(journey.id)}
      onChange={setReminder}
    />
  );
  const skipNote = reminder?.isSkipped && t('reminder.skipped');

  return (
    <>
      <SectionHeader
        title={t('journeys.next')}
        action={{
          label: t('journeys.otherTrips'),
          onPress: () => onOpenResults(search),
        }}
      />
      {trip ? (
        <TripCard
          title={journey.label}
          subtitle={joinDetails([describeSchedule(schedule), skipNote])}
          spokenSubtitle={joinDetails([
            describeSchedule(schedule, formatWeekday),
            skipNote,
          ])}
          icon={icon}
          trip={trip}
          accessory={bell}
          onPress={() => openDetail(trip)}
          onGo={() => startGuidance(trip)}
        />
      ) : (
        <ListCard>
          <ListRow
            icon={icon}
            tone="accent"
            title={journey.label}
            subtitle={`${describeSchedule(schedule)}\n${describeMissingResults(state)}`}
            accessory={bell}
            onPress={() => onOpenResults(search)}
          />
        </ListCard>
      )}
    </>
  );
}

function isStillValid(
  { itinerary, search, isOutdated }: Reminder,
  now: Date,
): boolean {
  return (
    !isOutdated &&
    selectNextItinerary([itinerary], now) !== undefined &&
    !findItineraryWarning(itinerary, {
      now,
      time: search.time,
      refreshError: null,
    })
  );
}

function findBestTrip(
  state: ResultsState,
  occurrence: CommuteOccurrence,
  search: TripSearch,
  now: Date,
): GuidedTrip | undefined {
  if (state.status !== 'success') {
    return undefined;
  }

  const itinerary = selectNextItinerary(
    state.plan.itineraries,
    now,
    occurrence,
  );

  return itinerary && { search, itinerary, updatedAtMs: state.updatedAt };
}
