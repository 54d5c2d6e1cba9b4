import type { Meta, StoryObj } from '@storybook/react';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import { action } from 'storybook/actions';
import {
  buildBusItinerary,
  buildTransferItinerary,
  buildTripPlan,
  journeyFixture,
} from '../../../../dev/fixtures/itineraries';
import { toFixtureInstant } from '../../../../dev/fixtures/legs';
import { placeFixtures } from '../../../../dev/fixtures/places';
import { regionFixture } from '../../../../dev/fixtures/region';
import { ListCard } from '../../../components/ui';
import { CURRENT_POSITION, toEndpoint } from '../../../utils/endpoints';
import { ModeSheet } from '../components/form/ModeSheet';
import { TimeSheet } from '../components/form/TimeSheet';
import { JourneysHeader } from '../components/home/FavouriteJourneys';
import { JourneyRow } from '../components/home/JourneyRow';
import { TripCardView } from '../components/home/OpenedTripCard';
import type { Itinerary, ResultsState } from '../types';
import { PlanView } from './PlanScreen.view';

const options = { modeChoices: {}, stepFree: false, hasOwnBike: false };
const sheetHandlers = {
  onApply: action('onApply'),
  onClose: action('onClose'),
};
const recentSearches = [
  { origin: CURRENT_POSITION, destination: toEndpoint(placeFixtures[0]) },
  {
    origin: journeyFixture.destination,
    destination: toEndpoint(placeFixtures[1]),
  },
];

function buildResults(itinerary: Itinerary): ResultsState {
  return {
    status: 'success',
    plan: buildTripPlan([itinerary]),
    updatedAt: 0,
    refreshError: null,
  };
}

const meta = {
  title: 'Planner/Plan',
  component: PlanView,
  args: {
    origin: CURRENT_POSITION,
    destination: null,
    time: { kind: 'now' },
    options,
    hasLocation: true,
    recentSearches: [],
    onEditEndpoint: action('onEditEndpoint'),
    onSwap: action('onSwap'),
    onOpenSheet: action('onOpenSheet'),
    onChangeStepFree: action('onChangeStepFree'),
    onSubmit: action('onSubmit'),
    onRequestLocation: action('onRequestLocation'),
    onClearRecentSearches: action('onClearRecentSearches'),
    onOpenNearby: action('onOpenNearby'),
    onOpenTickets: action('onOpenTickets'),
  },
} satisfies Meta<typeof PlanView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const FirstRun: Story = {};

export const WithHistory: Story = {
  args: { recentSearches, options: { ...options, stepFree: true } },
};

export const WithJourneys: Story = {
  args: {
    recentSearches,
    children: (
      <>
        <JourneysHeader onSeeAll={action('onSeeAll')} />
        <ListCard>
          <JourneyRow
            title="Work"
            icon={Briefcase}
            state={buildResults(buildBusItinerary())}
            onPress={action('onPress')}
          />
          <JourneyRow
            title="Home"
            icon={House}
            state={buildResults(buildTransferItinerary())}
            onPress={action('onPress')}
          />
          <JourneyRow
            title="Grand Port"
            icon={Route}
            state={{ status: 'searching' }}
            onPress={action('onPress')}
          />
        </ListCard>
      </>
    ),
  },
};

export const Filled: Story = {
  args: {
    ...journeyFixture,
    recentSearches,
    time: { kind: 'arriveBy', dateTime: '2027-01-12T09:00:00+01:00' },
    options: { ...options, modeChoices: { taxi: false } },
  },
};

export const LocationDenied: Story = {
  args: { origin: null, hasLocation: false },
};

export const ChoosingTime: Story = {
  args: {
    children: <TimeSheet initialTime={{ kind: 'now' }} {...sheetHandlers} />,
  },
};

export const ChoosingModes: Story = {
  args: {
    children: (
      <ModeSheet
        initialOptions={{ ...options, modeChoices: { taxi: false } }}
        region={regionFixture}
        {...sheetHandlers}
      />
    ),
  },
};

export const ChoosingRestrictedModes: Story = {
  args: {
    children: (
      <ModeSheet
        initialOptions={{ ...options, stepFree: true }}
        region={{
          ...regionFixture,
          modes: {
            ...regionFixture.modes,
            bike: 'unavailable',
            taxi: 'absent',
          },
        }}
        {...sheetHandlers}
      />
    ),
  },
};

export const PastDeadline: Story = {
  args: {
    children: (
      <TimeSheet
        initialTime={{ kind: 'arriveBy', dateTime: toFixtureInstant('08:00') }}
        {...sheetHandlers}
      />
    ),
  },
};

export const WithCancelledTrip: Story = {
  args: {
    recentSearches,
    children: (
      <TripCardView
        trip={{ itineraryId: 'bus', ...journeyFixture }}
        itinerary={buildBusItinerary({ trip: { cancelled: true } })}
        refreshError={null}
        isStepFreeNeeded={false}
        onPress={action('onPress')}
      />
    ),
  },
};
