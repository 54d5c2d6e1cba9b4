import { encode } from '@googlemaps/polyline-codec';
import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { heldBookingFixture } from '../../../../dev/fixtures/bookings';
import { buildLeg, toFixtureInstant } from '../../../../dev/fixtures/legs';
import { poiFixtures } from '../../../../dev/fixtures/pois';
import { ApiError } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { CancelBookingDialog } from '../components/CancelBookingDialog';
import type { BookingStep } from '../hooks/useBookingStep';
import { BikeBookingScreenView } from './BikeBookingScreen.view';

const walk = buildLeg(
  'walk',
  ['origin', '08:12'],
  ['Hôtel de Ville', '08:15'],
  {
    geometry: encode([
      [45.69, 5.912],
      [45.6899, 5.9132],
      [45.6891, 5.9131],
      [45.6889, 5.9138],
    ]),
  },
);

const formStep = {
  name: 'form',
  station: poiFixtures.bikeStation,
  hasOtherHold: false,
} as const;

function buildBookingStep(
  overrides: Partial<Schemas['BikeBooking']> = {},
): BookingStep {
  return {
    name: 'booking',
    station: heldBookingFixture.station,
    booking: { ...heldBookingFixture, ...overrides },
  };
}

const meta = {
  title: 'Bikes/Booking',
  component: BikeBookingScreenView,
  args: {
    step: formStep,
    walk,
    startDelayMin: 0,
    isSignedIn: true,
    isPending: false,
    actionError: null,
    onSelectStartDelay: action('onSelectStartDelay'),
    onConfirm: action('onConfirm'),
    onShowBooking: action('onShowBooking'),
    onStart: action('onStart'),
    onCancel: action('onCancel'),
    onBookAgain: action('onBookAgain'),
    onOpenOperator: action('onOpenOperator'),
    onSignIn: action('onSignIn'),
    onFindStation: action('onFindStation'),
    onBack: action('onBack'),
  },
} satisfies Meta<typeof BikeBookingScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Form: Story = {};

export const Guest: Story = { args: { isSignedIn: false, walk: undefined } };

export const Confirming: Story = {
  args: { startDelayMin: 5, isPending: true },
};

export const LongWalk: Story = { args: { walk: { ...walk, durationMin: 22 } } };

export const NoBike: Story = {
  args: {
    step: { ...formStep, station: poiFixtures.emptyBikeStation },
    walk: undefined,
  },
};

export const SecondBookingRefused: Story = {
  args: { step: { ...formStep, hasOtherHold: true } },
};

export const ConfirmationOffline: Story = {
  args: { actionError: new ApiError('offline') },
};

export const Held: Story = { args: { step: buildBookingStep() } };

export const HoldEnding: Story = {
  args: {
    step: buildBookingStep({
      startAt: toFixtureInstant('07:58'),
      holdUntil: toFixtureInstant('08:13'),
    }),
  },
};

export const StartOffline: Story = {
  args: { ...Held.args, actionError: new ApiError('offline') },
};

export const AskingToCancel: Story = {
  ...Held,
  render: props => (
    <>
      <BikeBookingScreenView {...props} actionError={null} />
      <CancelBookingDialog
        isPending={false}
        error={props.actionError}
        onConfirm={action('onConfirm')}
        onDismiss={action('onDismiss')}
      />
    </>
  ),
};

export const CancellationOffline: Story = {
  ...AskingToCancel,
  args: StartOffline.args,
};

export const Started: Story = {
  args: { step: buildBookingStep({ state: 'started' }) },
};

export const Cancelled: Story = {
  args: { step: buildBookingStep({ state: 'cancelled' }) },
};

export const Expired: Story = {
  args: {
    step: buildBookingStep({
      state: 'expired',
      holdUntil: toFixtureInstant('08:10'),
    }),
  },
};

export const Loading: Story = { args: { step: { name: 'loading' } } };

export const NoBooking: Story = { args: { step: { name: 'noBooking' } } };

export const SessionEnded: Story = { args: { step: { name: 'signedOut' } } };

export const LimitReached: Story = {
  args: {
    step: formStep,
    actionError: new ApiError('problem', {
      status: 409,
      code: 'booking_limit_reached',
    }),
  },
};

export const StationUnavailable: Story = {
  args: { step: { name: 'stationUnavailable' } },
};

export const Offline: Story = {
  args: {
    step: {
      name: 'error',
      error: new ApiError('offline'),
      retry: action('retry'),
    },
  },
};
