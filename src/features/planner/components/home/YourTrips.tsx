import BellRing from 'lucide-react-native/icons/bell-ring';
import Navigation from 'lucide-react-native/icons/navigation';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader, showToast } from '../../../../components/ui';
import { MINUTE_MS } from '../../../../constants/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import {
  clearGuidedTrip,
  setGuidedTrip,
  useGuidedTripStore,
  type GuidedTrip,
} from '../../../../store/guidedTrip';
import {
  removeReminder,
  saveReminder,
  useReminderStore,
} from '../../../../store/reminders';
import type { Reminder } from '../../../../types/reminder';
import { formatClockTime } from '../../../../utils/dateFormat';
import { getEndpointName } from '../../../../utils/endpoints';
import { useTripNavigation } from '../../hooks/useTripNavigation';
import { isGuided } from '../../reminders/reminderRules';
import { formatTimeRange } from '../../utils/itineraryText';
import { hasEnded } from '../../utils/tripActions';
import { TripCard } from './TripCard';

/** The guided trip, and the single trips that have a reminder. */
export function YourTrips(): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const now = useCurrentTime(MINUTE_MS);
  const { openDetail, startGuidance } = useTripNavigation();
  const guidedTrip = useGuidedTripStore(state => state.trip);
  const reminders = useReminderStore(state => state.reminders)
    .filter(
      reminder =>
        !reminder.commute &&
        !hasEnded(reminder.itinerary, now) &&
        !isGuided(reminder, guidedTrip),
    )
    .sort(
      (first, second) =>
        Date.parse(first.itinerary.departAt) -
        Date.parse(second.itinerary.departAt),
    );

  function renderHeader(
    name: string,
    dismiss: () => void,
    restore: () => void,
  ): ReactElement {
    function dismissWithUndo(): void {
      dismiss();
      showToast({
        message: t('yourTrip.dismissed'),
        action: { label: t('common:actions.undo'), onPress: restore },
      });
    }

    return (
      <SectionHeader
        title={t('detail.title')}
        action={{
          label: t('yourTrip.dismiss'),
          accessibilityLabel: t('yourTrip.dismissLabel', { name }),
          onPress: dismissWithUndo,
        }}
      />
    );
  }

  function renderGuidedTrip(trip: GuidedTrip): ReactElement {
    const name = getEndpointName(trip.search.destination);

    return (
      <>
        {renderHeader(name, clearGuidedTrip, () => setGuidedTrip(trip))}
        <TripCard
          isGuided
          title={name}
          subtitle={t('yourTrip.guided')}
          icon={Navigation}
          trip={trip}
          onPress={() => openDetail(trip)}
          onGo={() => startGuidance(trip)}
        />
      </>
    );
  }

  function renderReminder(reminder: Reminder): ReactElement {
    const { id, name, itinerary, scheduledNotification } = reminder;

    return (
      <Fragment key={id}>
        {renderHeader(
          name,
          () => removeReminder(id),
          () => saveReminder(reminder),
        )}
        <TripCard
          title={name}
          subtitle={
            scheduledNotification
              ? t('reminder.setFor', {
                  time: formatClockTime(scheduledNotification.displayAtMs),
                })
              : formatTimeRange(itinerary)
          }
          icon={BellRing}
          trip={reminder}
          isOutdated={reminder.isOutdated}
          onPress={() => openDetail(reminder)}
          onGo={() => startGuidance(reminder)}
        />
      </Fragment>
    );
  }

  return (
    <>
      {guidedTrip && renderGuidedTrip(guidedTrip)}
      {reminders.map(renderReminder)}
    </>
  );
}
