import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentBooking } from '../hooks/useCurrentBooking';
import { HeldBookingCardView } from './HeldBookingCard.view';

/** Renders nothing unless the signed-in user holds a bike. */
export function HeldBookingCard(): ReactElement | null {
  const navigation = useNavigation();
  const { booking } = useCurrentBooking();

  return booking?.state === 'held' ? (
    <HeldBookingCardView
      booking={booking}
      onPress={() => navigation.navigate('BikeBooking')}
    />
  ) : null;
}
