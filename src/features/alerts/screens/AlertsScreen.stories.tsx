import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  detourAlertFixture,
  festivalAlertFixture,
  strikeAlertFixture,
  trackWorksAlertFixture,
} from '../../../../dev/fixtures/alerts';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ApiError } from '../../../api/errors';
import { MINUTE_MS } from '../../../constants/time';
import { AlertsView } from './AlertsScreen.view';

const meta = {
  title: 'Alerts/List',
  component: AlertsView,
  args: {
    isSignedIn: true,
    lineCount: 2,
    alerts: [detourAlertFixture, trackWorksAlertFixture, festivalAlertFixture],
    isFeedUnavailable: false,
    error: null,
    updatedAtMs: FIXTURE_NOW.getTime(),
    onOpenAlert: action('onOpenAlert'),
    onRefresh: async () => action('onRefresh')(),
    onFindStops: action('onFindStops'),
    onSignIn: action('onSignIn'),
    onBack: action('onBack'),
  },
} satisfies Meta<typeof AlertsView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const NetworkWide: Story = {
  args: { alerts: [strikeAlertFixture, detourAlertFixture] },
};

export const Offline: Story = {
  args: {
    error: new ApiError('offline'),
    updatedAtMs: FIXTURE_NOW.getTime() - 6 * MINUTE_MS,
  },
};

export const OfflineWithoutCache: Story = {
  args: { alerts: undefined, error: new ApiError('offline') },
};

export const Incomplete: Story = { args: { isFeedUnavailable: true } };

export const FeedUnavailable: Story = {
  args: { alerts: [], isFeedUnavailable: true },
};

export const Empty: Story = { args: { alerts: [] } };

export const NoFavouriteLines: Story = {
  args: { lineCount: 0, alerts: undefined },
};

export const Loading: Story = { args: { alerts: undefined } };

export const SignedOut: Story = {
  args: { isSignedIn: false, lineCount: undefined, alerts: undefined },
};
