import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { placeFixtures } from '../../../../dev/fixtures/places';
import { ApiError } from '../../../api/errors';
import { PlaceSearchView } from './PlaceSearch.view';

const meta = {
  title: 'Places/Search',
  component: PlaceSearchView,
  args: {
    title: 'Destination',
    text: '',
    matches: { status: 'idle' },
    recentPlaces: [],
    currentPosition: { isAvailable: true, onSelect: action('onSelect') },
    onChangeText: action('onChangeText'),
    onSelectPlace: action('onSelectPlace'),
    onClearRecentPlaces: action('onClearRecentPlaces'),
    onClose: action('onClose'),
  },
} satisfies Meta<typeof PlaceSearchView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const FirstUse: Story = {};

export const Suggestions: Story = {
  args: { recentPlaces: placeFixtures.slice(0, 3) },
};

export const LocationDenied: Story = {
  args: {
    currentPosition: { isAvailable: false, onSelect: action('onSelect') },
  },
};

export const Loading: Story = {
  args: { text: 'port', matches: { status: 'loading' } },
};

export const Matches: Story = {
  args: {
    text: 'port',
    matches: { status: 'success', query: 'port', places: placeFixtures },
  },
};

export const NoMatch: Story = {
  args: {
    text: 'prtoo',
    matches: { status: 'success', query: 'prtoo', places: [] },
  },
};

export const Offline: Story = {
  args: {
    text: 'port',
    matches: {
      status: 'error',
      error: new ApiError('offline'),
      retry: action('retry'),
    },
  },
};

export const ServerError: Story = {
  args: {
    text: 'port',
    matches: {
      status: 'error',
      error: new ApiError('server'),
      retry: action('retry'),
    },
  },
};
