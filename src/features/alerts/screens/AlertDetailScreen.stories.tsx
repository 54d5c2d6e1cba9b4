import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  detourAlertFixture,
  strikeAlertFixture,
  trackWorksAlertFixture,
} from '../../../../dev/fixtures/alerts';
import { ApiError } from '../../../api/errors';
import { AlertDetailView } from './AlertDetailScreen.view';

const meta = {
  title: 'Alerts/Detail',
  component: AlertDetailView,
  args: {
    alert: detourAlertFixture,
    isWithdrawn: false,
    isFeedUnavailable: false,
    error: null,
    onRefresh: async () => action('onRefresh')(),
    onOpenAlerts: action('onOpenAlerts'),
    onOpenLine: action('onOpenLine'),
    onOpenUrl: action('onOpenUrl'),
    onBack: action('onBack'),
  },
} satisfies Meta<typeof AlertDetailView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Current: Story = {};

export const Upcoming: Story = { args: { alert: trackWorksAlertFixture } };

export const NetworkWide: Story = { args: { alert: strikeAlertFixture } };

export const Ended: Story = { args: { isWithdrawn: true } };

export const EndedWithoutText: Story = {
  args: { alert: undefined, isWithdrawn: true },
};

export const Loading: Story = { args: { alert: undefined } };

export const Offline: Story = {
  args: { alert: undefined, error: new ApiError('offline') },
};

export const FeedUnavailable: Story = {
  args: { alert: undefined, isFeedUnavailable: true },
};
