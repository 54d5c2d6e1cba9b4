import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  addOtherRuns,
  barrierItineraryFixture,
  buildBusItinerary,
  buildTransferItinerary,
  buildTripPlan,
  platformChangeItineraryFixture,
  searchFixture,
  staysAboardItineraryFixture,
} from '../../../../dev/fixtures/itineraries';
import { toFixtureInstant } from '../../../../dev/fixtures/legs';
import {
  carpoolItineraryFixture,
  carshareItineraryFixture,
  hillItineraryFixture,
  laterCarshareItineraryFixture,
  onDemandItineraryFixture,
  ownBikeItineraryFixture,
  sharedBikeItineraryFixture,
  taxiItineraryFixture,
  walkItineraryFixture,
} from '../../../../dev/fixtures/multimodalItineraries';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ApiError } from '../../../api/errors';
import { MINUTE_MS } from '../../../constants/time';
import { PlanResultsView } from './PlanResultsScreen.view';

const itineraries = [
  addOtherRuns(buildBusItinerary(), [10, 20]),
  sharedBikeItineraryFixture,
  carpoolItineraryFixture,
  hillItineraryFixture,
  taxiItineraryFixture,
];
const successState = {
  status: 'success',
  plan: buildTripPlan(itineraries),
  updatedAt: FIXTURE_NOW.getTime(),
  refreshError: null,
} as const;

const meta = {
  title: 'Planner/Results',
  component: PlanResultsView,
  args: {
    search: searchFixture,
    stepFreeDefault: false,
    state: successState,
    onEditSearch: action('onEditSearch'),
    onBack: action('onBack'),
    onSwap: action('onSwap'),
    onChangeStepFree: action('onChangeStepFree'),
    onShowPage: action('onShowPage'),
    onShowSoonestTrips: action('onShowSoonestTrips'),
    onOpenItinerary: action('onOpenItinerary'),
    onOpenRun: action('onOpenRun'),
    onEditEndpoint: action('onEditEndpoint'),
    onOpenSheet: action('onOpenSheet'),
    onRequestLocation: action('onRequestLocation'),
    onRefresh: async () => action('onRefresh')(),
  },
} satisfies Meta<typeof PlanResultsView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Itineraries: Story = {};

export const OtherModes: Story = {
  args: {
    state: {
      ...successState,
      plan: buildTripPlan([
        onDemandItineraryFixture,
        taxiItineraryFixture,
        { ...carshareItineraryFixture, fareEstimateCents: null },
        walkItineraryFixture,
        ownBikeItineraryFixture,
      ]),
    },
  },
};

export const ArriveBy: Story = {
  args: {
    search: {
      ...searchFixture,
      time: { kind: 'arriveBy', dateTime: toFixtureInstant('09:00') },
    },
    state: {
      ...successState,
      plan: buildTripPlan(
        [
          addOtherRuns(buildTransferItinerary(), [-10, -5]),
          buildBusItinerary(),
        ],
        { laterCursor: null },
      ),
    },
  },
};

export const WithoutTransit: Story = {
  args: {
    state: {
      ...successState,
      plan: buildTripPlan(
        [{ ...hillItineraryFixture, tags: ['best'] }, walkItineraryFixture],
        { earlierCursor: null, laterCursor: null },
      ),
    },
  },
};

export const WithNotes: Story = {
  args: {
    stepFreeDefault: true,
    state: {
      ...successState,
      plan: buildTripPlan([
        platformChangeItineraryFixture,
        barrierItineraryFixture,
        laterCarshareItineraryFixture,
        staysAboardItineraryFixture,
      ]),
    },
  },
};

export const RealtimeUnavailable: Story = {
  args: {
    state: {
      ...successState,
      plan: buildTripPlan([
        { ...buildTransferItinerary(), isRealtimeUnavailable: true },
        sharedBikeItineraryFixture,
      ]),
    },
  },
};

export const FeedUnavailable: Story = {
  args: {
    state: {
      ...successState,
      plan: buildTripPlan(itineraries, { unavailableModes: ['carshare'] }),
    },
  },
};

export const OfflineWithResults: Story = {
  args: {
    state: {
      ...successState,
      updatedAt: FIXTURE_NOW.getTime() - 6 * MINUTE_MS,
      refreshError: new ApiError('offline'),
    },
  },
};

export const Searching: Story = { args: { state: { status: 'searching' } } };

export const NoTrip: Story = {
  args: {
    state: {
      ...successState,
      plan: buildTripPlan([], { earlierCursor: null, laterCursor: null }),
    },
  },
};

export const SamePlace: Story = { args: { state: { status: 'samePlace' } } };

export const OutsideServiceArea: Story = {
  args: { state: { status: 'outsideServiceArea', field: 'destination' } },
};

export const OriginOutsideServiceArea: Story = {
  args: { state: { status: 'outsideServiceArea', field: 'origin' } },
};

export const TooLate: Story = {
  args: {
    search: {
      ...searchFixture,
      time: { kind: 'arriveBy', dateTime: toFixtureInstant('08:30') },
    },
    state: {
      ...successState,
      plan: buildTripPlan([], {
        earlierCursor: null,
        laterCursor: null,
        earliestArriveAt: toFixtureInstant('08:43'),
      }),
    },
  },
};

export const LocationDenied: Story = {
  args: { state: { status: 'locationUnavailable', field: 'origin' } },
};

export const Offline: Story = {
  args: { state: { status: 'error', error: new ApiError('offline') } },
};

export const ServerBusy: Story = {
  args: {
    state: { status: 'error', error: new ApiError('server', { status: 503 }) },
  },
};

export const ServerError: Story = {
  args: {
    state: { status: 'error', error: new ApiError('server', { status: 500 }) },
  },
};
