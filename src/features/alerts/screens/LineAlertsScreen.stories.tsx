import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  detourAlertFixture,
  festivalAlertFixture,
  strikeAlertFixture,
} from '../../../../dev/fixtures/alerts';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ApiError } from '../../../api/errors';
import { MINUTE_MS } from '../../../constants/time';
import { LineAlertsView } from './LineAlertsScreen.view';

const meta = {
  title: 'Alerts/Line',
  component: LineAlertsView,
  args: {
    lineName: '2',
    alerts: [strikeAlertFixture, detourAlertFixture, festivalAlertFixture],
    isLoading: false,
    isFeedUnavailable: false,
    error: null,
    updatedAtMs: FIXTURE_NOW.getTime() - 6 * MINUTE_MS,
    onOpenAlert: action('onOpenAlert'),
    onRefresh: async () => action('onRefresh')(),
    onBack: action('onBack'),
  },
} satisfies Meta<typeof LineAlertsView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Offline: Story = { args: { error: new ApiError('offline') } };

export const OfflineWithoutCache: Story = {
  args: { alerts: [], error: new ApiError('offline') },
};

export const FeedUnavailable: Story = {
  args: { alerts: [], isFeedUnavailable: true },
};

export const Loading: Story = { args: { alerts: [], isLoading: true } };

export const Empty: Story = { args: { alerts: [] } };
