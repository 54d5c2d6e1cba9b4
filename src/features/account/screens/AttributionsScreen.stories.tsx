import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { regionFixture } from '../../../../dev/fixtures/region';
import { ApiError } from '../../../api/errors';
import { AttributionsScreenView } from './AttributionsScreen.view';

const meta = {
  title: 'Account/Attributions',
  component: AttributionsScreenView,
  args: {
    attributions: [
      ...regionFixture.attributions,
      {
        name: 'Bus network timetables',
        licence: 'Licence Ouverte 2.0',
        url: 'https://example.org/timetables',
      },
      { name: 'Bike service availability', licence: null, url: null },
    ],
    error: null,
    onBack: action('onBack'),
    onOpenUrl: action('onOpenUrl'),
    onRetry: action('onRetry'),
  },
} satisfies Meta<typeof AttributionsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const NoDataSources: Story = { args: { attributions: [] } };

export const Loading: Story = { args: { attributions: undefined } };

export const LoadFailed: Story = {
  args: { attributions: undefined, error: new ApiError('offline') },
};
