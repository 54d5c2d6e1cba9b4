import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  detourAlertFixture,
  festivalAlertFixture,
  trackWorksAlertFixture,
} from '../../../../dev/fixtures/alerts';
import { buildBoard } from '../../../../dev/fixtures/boards';
import {
  buildLineFavourite,
  homeFavouriteFixture,
  journeyFavouriteFixture,
  stopFavouriteFixture,
  workFavouriteFixture,
} from '../../../../dev/fixtures/favourites';
import { lineFixtures } from '../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ApiError } from '../../../api/errors';
import { MINUTE_MS } from '../../../constants/time';
import { StopCard } from '../../stops';
import type { FavouriteListProps } from '../components/list/FavouriteList';
import { FavouritesView } from './FavouritesScreen.view';

const NOW_MS = FIXTURE_NOW.getTime();
const STALE_TIME_MS = NOW_MS - 6 * MINUTE_MS;

function createStopCard(updatedAtMs: number): FavouriteListProps['StopCard'] {
  return ({ stop, ...headerProps }) => (
    <StopCard {...headerProps} board={buildBoard({ stop, updatedAtMs })} />
  );
}

const meta = {
  title: 'Favourites/List',
  component: FavouritesView,
  args: {
    isSignedIn: true,
    favourites: [
      buildLineFavourite(lineFixtures[2], { alertOn: true }),
      buildLineFavourite(lineFixtures.TER),
      stopFavouriteFixture,
      homeFavouriteFixture,
      workFavouriteFixture,
      journeyFavouriteFixture,
    ],
    alerts: [detourAlertFixture, trackWorksAlertFixture, festivalAlertFixture],
    isAlertFeedUnavailable: false,
    error: null,
    updatedAtMs: NOW_MS,
    isEditing: false,
    notificationProblem: null,
    StopCard: createStopCard(NOW_MS),
    onEditingChange: action('onEditingChange'),
    onAlertChange: action('onAlertChange'),
    onResolveNotificationProblem: action('onResolveNotificationProblem'),
    onReorder: action('onReorder'),
    onRename: action('onRename'),
    onDelete: action('onDelete'),
    onRefresh: async () => action('onRefresh')(),
    onOpenAlerts: action('onOpenAlerts'),
    onOpenLine: action('onOpenLine'),
    onOpenStop: action('onOpenStop'),
    onEditSchedule: action('onEditSchedule'),
    onPlanTrip: action('onPlanTrip'),
    onAddPlace: action('onAddPlace'),
    onFindStops: action('onFindStops'),
    onSignIn: action('onSignIn'),
  },
} satisfies Meta<typeof FavouritesView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const PlacesAndJourneys: Story = {
  args: {
    favourites: [
      homeFavouriteFixture,
      workFavouriteFixture,
      journeyFavouriteFixture,
    ],
  },
};

export const SingleLine: Story = {
  args: { favourites: [buildLineFavourite(lineFixtures[1])], alerts: [] },
};

export const Editing: Story = { args: { isEditing: true } };

export const Unavailable: Story = {
  args: {
    favourites: [
      buildLineFavourite(lineFixtures[2]),
      buildLineFavourite(lineFixtures[12], { line: null, isAvailable: false }),
      { ...stopFavouriteFixture, stop: null, isAvailable: false },
    ],
  },
};

export const AlertsDisabled: Story = {
  args: { notificationProblem: 'disabled' },
};

export const NotificationsBlocked: Story = {
  args: { notificationProblem: 'blocked' },
};

export const Offline: Story = {
  args: {
    error: new ApiError('offline'),
    updatedAtMs: STALE_TIME_MS,
    StopCard: createStopCard(STALE_TIME_MS),
  },
};

export const Empty: Story = { args: { favourites: [] } };

export const Loading: Story = { args: { favourites: undefined } };

export const ServerError: Story = {
  args: { favourites: undefined, error: new ApiError('server') },
};

export const SignedOut: Story = {
  args: { isSignedIn: false, favourites: undefined },
};
