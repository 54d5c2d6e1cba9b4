import type { Meta, StoryObj } from '@storybook/react';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { action } from 'storybook/actions';
import { scheduleFixture } from '../../../../dev/fixtures/favourites';
import {
  buildBusItinerary,
  buildTransferItinerary,
  buildTripPlan,
  journeyFixture,
  searchFixture,
} from '../../../../dev/fixtures/itineraries';
import { toFixtureInstant } from '../../../../dev/fixtures/legs';
import { placeFixtures } from '../../../../dev/fixtures/places';
import { regionFixture } from '../../../../dev/fixtures/region';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ListCard, SectionHeader } from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { CURRENT_POSITION, toEndpoint } from '../../../utils/endpoints';
import { describeSchedule } from '../../favourites';
import { OptionsSheet } from '../components/form/OptionsSheet';
import { TimeSheet } from '../components/form/TimeSheet';
import { JourneyRow } from '../components/home/JourneyRow';
import { ReminderBell } from '../components/home/ReminderBell';
import { TripCard } from '../components/home/TripCard';
import { ReminderProblemBanner } from '../components/ReminderPermissionBanner';
import type { Itinerary, ResultsState } from '../types';
import { PlanView } from './PlanScreen.view';

const options = {
  modeChoices: {},
  stepFree: false,
  hasOwnBike: false,
  preferences: {},
};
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
    viewedTrips: [],
    hasFavourites: false,
    onOpenTrip: action('onOpenTrip'),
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
  args: {
    recentSearches,
    viewedTrips: [
      {
        trip: { itineraryId: 'bus', ...journeyFixture },
        itinerary: buildBusItinerary(),
      },
    ],
    options: { ...options, stepFree: true },
  },
};

const cardHandlers = { onPress: action('onPress'), onGo: action('onGo') };

function buildTrip(itinerary: Itinerary, ageMin = 0) {
  return {
    search: searchFixture,
    itinerary,
    updatedAtMs: FIXTURE_NOW.getTime() - ageMin * MINUTE_MS,
  };
}

export const WithCommute: Story = {
  render: function Render(args) {
    const { t } = useTranslation('planner');

    return (
      <PlanView {...args} hasFavourites>
        <SectionHeader
          title={t('journeys.next')}
          action={{
            label: t('journeys.otherTrips'),
            onPress: action('onOpenResults'),
          }}
        />
        <TripCard
          title="Work"
          subtitle={describeSchedule(scheduleFixture)}
          icon={Briefcase}
          trip={buildTrip(buildBusItinerary())}
          accessory={<ReminderBell isEnabled onChange={action('onChange')} />}
          {...cardHandlers}
        />
        <SectionHeader title={t('journeys.places')} />
        <ListCard>
          <JourneyRow
            title="Home"
            icon={House}
            state={{ status: 'samePlace' }}
            onPress={action('onPress')}
          />
          <JourneyRow
            title="Pool"
            icon={Route}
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
      </PlanView>
    );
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

export const ChoosingOptions: Story = {
  args: {
    children: (
      <OptionsSheet
        initialOptions={{
          ...options,
          modeChoices: { taxi: false },
          preferences: { maxWalkMin: 10 },
        }}
        region={regionFixture}
        onApply={sheetHandlers.onApply}
      />
    ),
  },
};

export const ChoosingRestrictedModes: Story = {
  args: {
    children: (
      <OptionsSheet
        initialOptions={{ ...options, stepFree: true }}
        region={{
          ...regionFixture,
          modes: {
            ...regionFixture.modes,
            bike: 'unavailable',
            taxi: 'absent',
          },
        }}
        onApply={sheetHandlers.onApply}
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
      <TripCard
        title="Technolac"
        subtitle="08:16"
        icon={BellRing}
        trip={buildTrip(buildBusItinerary({ trip: { cancelled: true } }))}
        {...cardHandlers}
      />
    ),
  },
};

export const WithStaleReminder: Story = {
  args: {
    recentSearches,
    children: (
      <>
        <ReminderProblemBanner
          problem="inexact"
          onPress={action('onResolve')}
        />
        <TripCard
          title="Technolac"
          subtitle="08:16 – 08:43"
          icon={BellRing}
          trip={buildTrip(buildBusItinerary(), 12)}
          {...cardHandlers}
        />
      </>
    ),
  },
};
