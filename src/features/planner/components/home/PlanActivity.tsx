import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReminderStore } from '../../../../store/reminders';
import { HeldBookingCard } from '../../../bikes';
import { FavouriteAlertBanner } from '../../../favourites';
import { ActiveTicketBanner } from '../../../tickets';
import { ReminderPermissionBanner } from '../ReminderPermissionBanner';
import { YourTrips } from './YourTrips';

/** What the user has under way. Each card renders nothing when it does not apply. */
export function PlanActivity(): ReactElement {
  const navigation = useNavigation();
  const hasReminders = useReminderStore(
    ({ reminders }) => reminders.length > 0,
  );

  return (
    <>
      <ActiveTicketBanner
        onPress={ticketId =>
          navigation.navigate('TicketValidation', { ticketId })
        }
      />
      <HeldBookingCard />
      <FavouriteAlertBanner />
      {hasReminders && <ReminderPermissionBanner />}
      <YourTrips />
    </>
  );
}
