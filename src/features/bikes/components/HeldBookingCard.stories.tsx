import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { heldBookingFixture } from '../../../../dev/fixtures/bookings';
import { ScreenScrollView } from '../../../components/layout';
import { HeldBookingCardView } from './HeldBookingCard.view';

const meta = {
  title: 'Bikes/Held booking card',
  component: HeldBookingCardView,
  args: { booking: heldBookingFixture, onPress: action('onPress') },
  render: props => (
    <ScreenScrollView>
      <HeldBookingCardView {...props} />
    </ScreenScrollView>
  ),
} satisfies Meta<typeof HeldBookingCardView>;

export default meta;

export const Held: StoryObj<typeof meta> = {};
