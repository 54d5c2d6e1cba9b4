import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { journeyFixture } from '../../../../dev/fixtures/itineraries';
import { placeFixtures } from '../../../../dev/fixtures/places';
import { regionFixture } from '../../../../dev/fixtures/region';
import { CURRENT_POSITION, toEndpoint } from '../../../utils/endpoints';
import { ModeSheet } from '../components/form/ModeSheet';
import { TimeSheet } from '../components/form/TimeSheet';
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
