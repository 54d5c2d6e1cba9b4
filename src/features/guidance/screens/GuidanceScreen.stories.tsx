import type { Meta, StoryObj } from '@storybook/react';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { action } from 'storybook/actions';
import { getPlannedPosition } from '../../../../dev/fakes/tripPosition';
import {
  buildSnapshot,
  toFixtureTimeMs,
} from '../../../../dev/fixtures/guidance';
import {
  buildBusItinerary,
  buildItinerary,
  buildLegLine,
  buildTransferItinerary,
  platformChangeItineraryFixture,
  staysAboardItineraryFixture,
} from '../../../../dev/fixtures/itineraries';
import {
  buildIntermediateStop,
  buildLeg,
  buildTransitLeg,
  buildWalkLeg,
} from '../../../../dev/fixtures/legs';
import {
  carpoolItineraryFixture,
  onDemandItineraryFixture,
  sharedBikeItineraryFixture,
  taxiItineraryFixture,
  walkItineraryFixture,
} from '../../../../dev/fixtures/multimodalItineraries';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ApiError } from '../../../api/errors';
import { MINUTE_MS } from '../../../constants/time';
import { ServicesContext, useServices } from '../../../services';
import { offsetCoordinate } from '../../../utils/geometry';
import { GuidanceBarView } from '../components/GuidanceBar.view';
import type { Itinerary } from '../types';
import { GuidanceView, NoTripView } from './GuidanceScreen.view';

const busItinerary = buildBusItinerary();
const transferItinerary = buildItinerary([
  buildWalkLeg(['origin', '08:24'], ['Casino', '08:26']),
  buildTransitLeg(
    buildLegLine('bus', '3', '#F5B400', '#1A1A1A'),
    ['Casino', '08:26'],
    ['Viviers', '08:35'],
    {
      trip: {
        headsign: 'Voglans',
        intermediateStops: [buildIntermediateStop(['Marlioz', '08:30'])],
      },
    },
  ),
  ...buildTransferItinerary().legs.slice(2),
]);
const onBoardSnapshot = buildSnapshot(busItinerary, '08:23');
const offlineError = new ApiError('offline');
const heldTicket = { ticketId: 'ticket', productName: 'Single' };
const noTicket = { ticketOffer: { heldTicket: null, purchases: [] } };
const activeTicket = {
  ticketOffer: {
    heldTicket: { ...heldTicket, action: 'show' as const },
    purchases: [],
  },
  ticketExpiryMs: toFixtureTimeMs('09:18'),
};

/** The user has followed `itinerary` `delayMin` late, or early when it is negative. */
function buildShiftedSnapshot(
  itinerary: Itinerary,
  clockTime: string,
  delayMin: number,
) {
  return buildSnapshot(itinerary, clockTime, timeMs =>
    getPlannedPosition(itinerary, timeMs - delayMin * MINUTE_MS),
  );
}

/** The user waits where the leg `legIndex` starts. */
function buildWaitingSnapshot(
  itinerary: Itinerary,
  clockTime: string,
  legIndex = 1,
) {
  return buildSnapshot(
    itinerary,
    clockTime,
    () => itinerary.legs[legIndex].from,
  );
}

const missedConnection = {
  ...activeTicket,
  snapshot: buildShiftedSnapshot(transferItinerary, '08:35', 7),
  followingTimesMs: ['08:54', '09:09'].map(toFixtureTimeMs),
};

const alternatives = [
  buildItinerary([
    buildTransitLeg(
      buildLegLine('bus', '1', '#D6246E'),
      ['Viviers', '08:48'],
      ['Technolac', '09:04'],
    ),
    buildWalkLeg(['Technolac', '09:04'], ['destination', '09:07']),
  ]),
  buildItinerary([
    buildWalkLeg(['Viviers', '08:44'], ['Viviers Centre', '08:49']),
    buildLeg('bike', ['Viviers Centre', '08:50'], ['Technolac', '09:05'], {
      rental: sharedBikeItineraryFixture.legs[2].rental,
      fare: { cents: 100, productId: null },
    }),
    buildWalkLeg(['Technolac', '09:05'], ['destination', '09:08']),
  ]),
];

function ViewWithoutMap(props: ComponentProps<typeof GuidanceView>) {
  return (
    <ServicesContext value={{ ...useServices(), MapView: null }}>
      <GuidanceView {...props} />
    </ServicesContext>
  );
}

const meta = {
  title: 'Guidance/Screen',
  component: GuidanceView,
  args: {
    snapshot: buildShiftedSnapshot(busItinerary, '08:16:30', -2),
    alternatives: { status: 'searching' },
    followingTimesMs: ['08:32', '08:47'].map(toFixtureTimeMs),
    deniedPermissions: [],
    isSpeechEnabled: true,
    ticketOffer: {
      heldTicket: { ...heldTicket, action: 'validate' },
      purchases: [],
    },
    ticketExpiryMs: undefined,
    onBookBike: action('onBookBike'),
    onBuyTickets: action('onBuyTickets'),
    onDone: action('onDone'),
    onEnd: action('onEnd'),
    onKeepTrip: action('onKeepTrip'),
    onMinimize: action('onMinimize'),
    onOpenAlert: action('onOpenAlert'),
    onOpenLineAlerts: action('onOpenLineAlerts'),
    onOpenTicket: action('onOpenTicket'),
    onPlanAgain: action('onPlanAgain'),
    onRequestPermission: action('onRequestPermission'),
    onRetry: action('onRetry'),
    onSpeechChange: action('onSpeechChange'),
    onSwitch: action('onSwitch'),
    onWhereAmI: action('onWhereAmI'),
  },
} satisfies Meta<typeof GuidanceView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Walking: Story = {};

export const BeforeDeparture: Story = {
  args: {
    snapshot: buildSnapshot(busItinerary, '08:12'),
    isSpeechEnabled: false,
    ticketOffer: {
      heldTicket: null,
      purchases: [
        { productId: 'single', qty: 1, totalCents: 150, isAdditional: false },
      ],
    },
  },
};

export const Waiting: Story = {
  args: {
    snapshot: buildWaitingSnapshot(platformChangeItineraryFixture, '08:17'),
  },
};

export const OnBoard: Story = {
  args: { ...activeTicket, snapshot: onBoardSnapshot },
};

export const GetOff: Story = {
  args: { ...activeTicket, snapshot: buildSnapshot(busItinerary, '08:38') },
};

export const BeforeTransfer: Story = {
  args: {
    ...activeTicket,
    snapshot: buildSnapshot(transferItinerary, '08:32'),
    followingTimesMs: missedConnection.followingTimesMs,
  },
};

export const StayAboard: Story = {
  args: {
    ...activeTicket,
    snapshot: buildSnapshot(staysAboardItineraryFixture, '08:32'),
  },
};

export const BeforeBike: Story = {
  args: {
    ...noTicket,
    snapshot: buildSnapshot(sharedBikeItineraryFixture, '08:59'),
    followingTimesMs: [],
  },
};

export const Dock: Story = {
  args: {
    ...noTicket,
    snapshot: buildSnapshot(sharedBikeItineraryFixture, '09:10'),
  },
};

export const OnDemandPickup: Story = {
  args: {
    snapshot: buildWaitingSnapshot(onDemandItineraryFixture, '08:36'),
    followingTimesMs: [],
  },
};

export const TaxiPickup: Story = {
  args: {
    ...noTicket,
    snapshot: buildSnapshot(taxiItineraryFixture, '08:16'),
    followingTimesMs: [],
  },
};

export const CarpoolStop: Story = {
  args: {
    ...noTicket,
    snapshot: buildSnapshot(carpoolItineraryFixture, '08:22'),
    followingTimesMs: [],
  },
};

export const Arrived: Story = {
  args: { snapshot: buildSnapshot(busItinerary, '08:44') },
};

export const LocationDenied: Story = {
  args: {
    ...activeTicket,
    snapshot: buildSnapshot(busItinerary, '08:28', () => null),
    deniedPermissions: ['location', 'notifications'],
  },
};

export const OfflineWithStaleRealtime: Story = {
  args: {
    snapshot: {
      ...buildWaitingSnapshot(busItinerary, '08:12'),
      trip: {
        ...onBoardSnapshot.trip,
        updatedAtMs: FIXTURE_NOW.getTime() - 6 * MINUTE_MS,
      },
      refreshError: offlineError,
    },
  },
};

export const MissedConnection: Story = {
  args: {
    ...missedConnection,
    alternatives: { status: 'success', itineraries: alternatives },
  },
};

export const MissedConnectionOffline: Story = {
  args: {
    ...missedConnection,
    snapshot: buildShiftedSnapshot(transferItinerary, '08:40', 7),
    alternatives: { status: 'error', error: offlineError },
  },
};

export const CancelledSearching: Story = {
  args: {
    ...noTicket,
    snapshot: buildWaitingSnapshot(
      buildBusItinerary({ trip: { cancelled: true } }),
      '08:18',
    ),
  },
};

export const OffRouteWithoutAlternative: Story = {
  args: {
    ...noTicket,
    snapshot: buildSnapshot(walkItineraryFixture, '08:18', timeMs =>
      offsetCoordinate(
        getPlannedPosition(walkItineraryFixture, timeMs),
        timeMs < toFixtureTimeMs('08:17') ? 0 : -140,
        0,
      ),
    ),
    followingTimesMs: [],
    alternatives: { status: 'success', itineraries: [] },
  },
};

/** As with a screen reader. */
export const WithoutMap: Story = {
  args: { ...OnBoard.args },
  render: args => <ViewWithoutMap {...args} />,
};

export const Bar: Story = {
  render: ({ snapshot }) => (
    <View style={styles.barList}>
      {[snapshot, onBoardSnapshot, missedConnection.snapshot].map(
        (barSnapshot, index) => (
          <GuidanceBarView
            key={index}
            snapshot={barSnapshot}
            onPress={action('onPress')}
          />
        ),
      )}
    </View>
  ),
};

export const NoTrip: Story = {
  render: () => (
    <NoTripView onClose={action('onClose')} onPlan={action('onPlan')} />
  ),
};

const styles = StyleSheet.create({
  barList: { flex: 1, justifyContent: 'center', gap: 16 },
});
