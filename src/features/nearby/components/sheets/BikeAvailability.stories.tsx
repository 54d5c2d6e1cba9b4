import type { Meta, StoryObj } from '@storybook/react';
import { heldBookingFixture } from '../../../../../dev/fixtures/bookings';
import { poiFixtures } from '../../../../../dev/fixtures/pois';
import { queryClient } from '../../../../api/queryClient';
import { Screen } from '../../../../components/layout';
import { getBookingQueryKey } from '../../../bikes/hooks/useCurrentBooking';
import { BikeAvailability } from './BikeAvailability';

const station = { ...poiFixtures.bikeStation, bikesAvailable: 0 };

const meta = {
  title: 'Nearby/Bike availability',
  component: BikeAvailability,
  args: { station },
  render: props => (
    <Screen title={station.name}>
      <BikeAvailability {...props} />
    </Screen>
  ),
} satisfies Meta<typeof BikeAvailability>;

export default meta;

export const OwnHold: StoryObj<typeof meta> = {
  beforeEach() {
    const queryKey = getBookingQueryKey(null);
    queryClient.setQueryData(queryKey, heldBookingFixture);
    return () => queryClient.removeQueries({ queryKey });
  },
};
