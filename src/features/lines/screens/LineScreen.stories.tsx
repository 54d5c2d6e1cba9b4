import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { buildAlert } from '../../../../dev/fixtures/alerts';
import {
  buildDirection,
  buildSelectedTrip,
  buildTripDetail,
  buildVehicle,
  cancelStopTimes,
  lineDetailFixture,
} from '../../../../dev/fixtures/lines';
import { lineFixtures } from '../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ApiError } from '../../../api/errors';
import { StarButton } from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { AlertBanner } from '../../alerts';
import { LinePlaceholder } from '../components/LinePlaceholder';
import { LineScreenView } from './LineScreen.view';

const starProps = {
  isStarred: false,
  accessibilityLabel: 'Add to favourites',
  onPress: action('onToggleFavourite'),
};
const placeholderProps = {
  error: null,
  onBack: action('onBack'),
  onRetry: action('onRetry'),
  onPlanTrip: action('onPlanTrip'),
};
const trip = {
  detail: buildTripDetail(),
  selection: buildSelectedTrip(),
  updatedAtMs: FIXTURE_NOW.getTime(),
};
const vehicles = [
  buildVehicle('Liberté', { occupancy: 'manySeats' }),
  buildVehicle('Les Cygnes', {
    tripId: 'bus:1-08:08',
    isAtStop: false,
    isEstimated: true,
  }),
];

const meta = {
  title: 'Lines/Line',
  component: LineScreenView,
  args: {
    ...lineDetailFixture,
    directionIndex: 0,
    isTripUnavailable: false,
    vehicles: [],
    updatedAtMs: FIXTURE_NOW.getTime(),
    refreshError: null,
    isSpeaking: false,
    favouriteButton: <StarButton {...starProps} variant="floating" />,
    onSelectDirection: action('onSelectDirection'),
    onOpenTimetable: action('onOpenTimetable'),
    onToggleSpeech: action('onToggleSpeech'),
    onBack: action('onBack'),
  },
} satisfies Meta<typeof LineScreenView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Line: Story = { args: { vehicles } };

export const BranchesAndAlert: Story = {
  args: {
    directions: [
      ...lineDetailFixture.directions,
      buildDirection(['Thermes', 'Casino', 'Liberté', 'Lycée', 'Marlioz']),
    ],
    alerts: (
      <AlertBanner alerts={[buildAlert()]} onPress={action('onOpenAlert')} />
    ),
  },
};

export const NoServiceToday: Story = {
  args: { directions: [buildDirection(undefined, { service: null })] },
};

export const Trip: Story = { args: { trip, vehicles } };

export const DelayedTrip: Story = {
  args: {
    trip: {
      ...trip,
      detail: cancelStopTimes(buildTripDetail(3), ['Les Platanes']),
    },
    vehicles: [buildVehicle('Casino', { isAtStop: false, isEstimated: true })],
  },
};

export const ScheduledTrip: Story = {
  args: {
    trip: {
      ...trip,
      detail: { ...buildTripDetail(null), isRealtimeUnavailable: true },
      selection: buildSelectedTrip('Les Cygnes', '08:22'),
    },
  },
};

export const CancelledTrip: Story = {
  args: { trip: { ...trip, detail: cancelStopTimes(trip.detail) } },
};

export const HeadwayTrip: Story = {
  args: {
    line: lineFixtures.C1,
    trip: { ...trip, detail: { ...buildTripDetail(null), headwayMin: 10 } },
  },
};

export const Offline: Story = {
  args: {
    isTripUnavailable: true,
    refreshError: new ApiError('offline'),
    updatedAtMs: FIXTURE_NOW.getTime() - 25 * MINUTE_MS,
  },
};

export const Loading: Story = {
  render: () => <LinePlaceholder {...placeholderProps} />,
};

export const Failed: Story = {
  render: () => (
    <LinePlaceholder {...placeholderProps} error={new ApiError('offline')} />
  ),
};

export const Removed: Story = {
  render: () => (
    <LinePlaceholder
      {...placeholderProps}
      error={new ApiError('problem', { code: 'line_not_found' })}
    />
  ),
};

export const OnDemandZone: Story = {
  render: () => (
    <LinePlaceholder
      {...placeholderProps}
      zoneLine={{
        ...lineFixtures[12],
        mode: 'ondemand',
        longName: 'Chautagne',
      }}
      favouriteButton={<StarButton {...starProps} />}
    />
  ),
};
