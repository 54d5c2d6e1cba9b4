import type { Meta, StoryObj } from '@storybook/react';
import type { ComponentProps } from 'react';
import { action } from 'storybook/actions';
import {
  buildAlert,
  strikeAlertFixture,
} from '../../../../dev/fixtures/alerts';
import {
  barrierItineraryFixture,
  buildBusItinerary,
  buildItinerary,
  buildLegLine,
  buildTransferItinerary,
  journeyFixture,
  platformChangeItineraryFixture,
  staysAboardItineraryFixture,
} from '../../../../dev/fixtures/itineraries';
import {
  carpoolItineraryFixture,
  carshareItineraryFixture,
  hillItineraryFixture,
  laterCarshareItineraryFixture,
  onDemandItineraryFixture,
  ownBikeItineraryFixture,
  sharedBikeItineraryFixture,
  taxiItineraryFixture,
  trainItineraryFixture,
  walkItineraryFixture,
} from '../../../../dev/fixtures/multimodalItineraries';
import {
  buildTransitLeg,
  toFixtureInstant,
} from '../../../../dev/fixtures/legs';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { walletTicketFixtures } from '../../../../dev/fixtures/walletTickets';
import { ApiError } from '../../../api/errors';
import { StarButton } from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { getTicketOffer, type WalletTicket } from '../../tickets';
import { FollowingDepartures } from '../components/detail/FollowingDepartures';
import { ItineraryPlaceholder } from '../components/detail/ItineraryPlaceholder';
import { ReminderProblemBanner } from '../components/ReminderPermissionBanner';
import type { Leg } from '../types';
import { ItineraryDetailView } from './ItineraryDetailScreen.view';

const outdatedError = new ApiError('problem', { code: 'itinerary_not_found' });
const placeholderHandlers = {
  onBack: action('onBack'),
  onRetry: action('onRetry'),
  onPlanAgain: action('onPlanAgain'),
};

type DetailWithWalletProps = Omit<
  ComponentProps<typeof ItineraryDetailView>,
  'ticketOffer'
> & { walletTickets: WalletTicket[] };

function DetailWithWallet({ walletTickets, ...props }: DetailWithWalletProps) {
  const nowMs = FIXTURE_NOW.getTime();

  return (
    <ItineraryDetailView
      {...props}
      ticketOffer={getTicketOffer(walletTickets, props.itinerary, nowMs)}
    />
  );
}

function SampleFollowingDepartures({ leg }: { leg: Leg }) {
  return (
    <FollowingDepartures
      timesMs={[10, 20].map(
        waitMin => Date.parse(leg.startAt) + waitMin * MINUTE_MS,
      )}
    />
  );
}

const meta = {
  title: 'Planner/Detail',
  component: DetailWithWallet,
  args: {
    itinerary: buildBusItinerary(),
    journey: journeyFixture,
    time: { kind: 'now' },
    isStepFreeRequested: false,
    isReplanning: false,
    isGuided: false,
    reminderAtMs: null,
    FollowingDepartures: SampleFollowingDepartures,
    onGo: action('onGo'),
    onReminderChange: action('onReminderChange'),
    updatedAt: FIXTURE_NOW.getTime(),
    refreshError: null,
    walletTickets: [],
    favouriteButton: (
      <StarButton
        variant="floating"
        isStarred={false}
        accessibilityLabel="Add to favourites"
        onPress={action('onToggleFavourite')}
      />
    ),
    onBack: action('onBack'),
    onShare: action('onShare'),
    onPlanAgain: action('onPlanAgain'),
    onOpenAlert: action('onOpenAlert'),
    onOpenLineAlerts: action('onOpenLineAlerts'),
    onBookBike: action('onBookBike'),
    onBuyTickets: action('onBuyTickets'),
    onOpenTicket: action('onOpenTicket'),
  },
} satisfies Meta<typeof DetailWithWallet>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Bus: Story = {};

export const Train: Story = {
  args: { itinerary: trainItineraryFixture, isStepFreeRequested: true },
};

export const Walk: Story = { args: { itinerary: walkItineraryFixture } };

export const SharedBike: Story = {
  args: { itinerary: sharedBikeItineraryFixture },
};

export const OwnBike: Story = { args: { itinerary: ownBikeItineraryFixture } };

export const BikeOverHill: Story = {
  args: { itinerary: hillItineraryFixture },
};

export const BetweenChosenStops: Story = {
  args: {
    itinerary: buildItinerary(
      buildTransferItinerary().legs.map(leg =>
        leg.mode === 'walk' ? { ...leg, distanceMeters: 10 } : leg,
      ),
    ),
  },
};

export const OnDemand: Story = {
  args: { itinerary: onDemandItineraryFixture },
};

export const Carpool: Story = { args: { itinerary: carpoolItineraryFixture } };

export const Carshare: Story = {
  args: { itinerary: carshareItineraryFixture },
};

export const Taxi: Story = { args: { itinerary: taxiItineraryFixture } };

export const UnusedTicket: Story = {
  args: {
    itinerary: buildTransferItinerary(),
    walletTickets: [walletTicketFixtures.unusedSingle],
  },
};

export const UnusedPass: Story = {
  args: { walletTickets: [walletTicketFixtures.unusedDayPass] },
};

export const ActiveTicket: Story = {
  args: { walletTickets: [walletTicketFixtures.activeSingle] },
};

export const OneTicketMissing: Story = {
  args: {
    itinerary: buildTransferItinerary({
      startAt: toFixtureInstant('09:30'),
      endAt: toFixtureInstant('09:47'),
    }),
    walletTickets: [walletTicketFixtures.unusedSingle],
  },
};

export const TicketForLater: Story = {
  args: {
    itinerary: buildTransferItinerary({
      startAt: toFixtureInstant('09:20'),
      endAt: toFixtureInstant('09:37'),
    }),
    walletTickets: [walletTicketFixtures.unusedSingle],
  },
};

export const TightConnection: Story = {
  args: {
    itinerary: buildTransferItinerary({
      startAt: toFixtureInstant('08:36'),
      delayMin: -3,
      connection: { state: 'tight', waitMin: 1 },
    }),
  },
};

export const MissedConnection: Story = {
  args: {
    itinerary: buildTransferItinerary({
      startAt: toFixtureInstant('08:34'),
      delayMin: -5,
      connection: { state: 'missed', waitMin: -1 },
    }),
  },
};

export const Disrupted: Story = {
  args: {
    itinerary: buildBusItinerary({
      alerts: [buildAlert({ title: 'Line 1 diverted until Friday' })],
    }),
  },
};

export const ManyAlerts: Story = {
  args: {
    itinerary: buildBusItinerary({
      alerts: [
        strikeAlertFixture,
        buildAlert({ title: 'Line 1 diverted until Friday' }),
      ],
      otherAlertCount: 3,
    }),
  },
};

export const Cancelled: Story = {
  args: { itinerary: buildBusItinerary({ trip: { cancelled: true } }) },
};

export const Departed: Story = {
  args: {
    itinerary: buildItinerary([
      buildTransitLeg(
        buildLegLine('bus', '1', '#D6246E'),
        ['Thermes', '08:10'],
        ['Technolac', '08:30'],
      ),
    ]),
  },
};

export const AfterDeadline: Story = {
  args: { time: { kind: 'arriveBy', dateTime: toFixtureInstant('08:40') } },
};

export const BookingClosed: Story = {
  args: {
    itinerary: buildItinerary(
      onDemandItineraryFixture.legs.map(leg => ({
        ...leg,
        booking: leg.booking && {
          ...leg.booking,
          deadlineAt: toFixtureInstant('08:10'),
        },
      })),
    ),
  },
};

export const Barriers: Story = {
  args: { itinerary: barrierItineraryFixture, isStepFreeRequested: true },
};

export const PlatformChanged: Story = {
  args: { itinerary: platformChangeItineraryFixture },
};

export const StaysAboard: Story = {
  args: { itinerary: staysAboardItineraryFixture },
};

export const LaterCarshare: Story = {
  args: { itinerary: laterCarshareItineraryFixture },
};

export const RealtimeUnavailable: Story = {
  args: {
    itinerary: { ...buildTransferItinerary(), isRealtimeUnavailable: true },
  },
};

export const Offline: Story = {
  args: {
    updatedAt: FIXTURE_NOW.getTime() - 6 * MINUTE_MS,
    refreshError: new ApiError('offline'),
  },
};

export const Outdated: Story = { args: { refreshError: outdatedError } };

export const Loading: Story = {
  render: () => <ItineraryPlaceholder error={null} {...placeholderHandlers} />,
};

export const NotFound: Story = {
  render: () => (
    <ItineraryPlaceholder error={outdatedError} {...placeholderHandlers} />
  ),
};

export const Guided: Story = {
  args: { isGuided: true, walletTickets: [walletTicketFixtures.activeSingle] },
};

export const ReminderWithoutPermission: Story = {
  args: {
    reminderAtMs: Date.parse(toFixtureInstant('08:15')),
    reminderBanner: (
      <ReminderProblemBanner problem="denied" onPress={action('onResolve')} />
    ),
  },
};
