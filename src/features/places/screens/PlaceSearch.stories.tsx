import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  homeFavouriteFixture,
  workFavouriteFixture,
} from '../../../../dev/fixtures/favourites';
import {
  buildPlace,
  outsidePlaceFixture,
  placeFixtures,
} from '../../../../dev/fixtures/places';
import { ApiError } from '../../../api/errors';
import { StarButton } from '../../../components/ui';
import { i18n } from '../../../i18n';
import { PlaceIconChips } from '../components/PlaceIconChips';
import { SavedPlaceList } from '../components/SavedPlaceList';
import { listSavedPlaces } from '../utils/savedPlaces';
import { PlaceSearchView } from './PlaceSearch.view';

const meta = {
  title: 'Places/Search',
  component: PlaceSearchView,
  args: {
    title: 'Destination',
    text: '',
    matches: { status: 'idle' },
    recentPlaces: [],
    position: { lat: 45.69, lon: 5.912 },
    currentPosition: { isAvailable: true, onSelect: action('onSelect') },
    renderAccessory: place => (
      <StarButton
        isStarred={place.kind === 'stop'}
        accessibilityLabel={place.name}
        onPress={action('onToggleFavourite')}
      />
    ),
    onChangeText: action('onChangeText'),
    onSelectPlace: action('onSelectPlace'),
    onChooseOnMap: action('onChooseOnMap'),
    onClearRecentPlaces: action('onClearRecentPlaces'),
    onClose: action('onClose'),
  },
} satisfies Meta<typeof PlaceSearchView>;

export default meta;

type Story = StoryObj<typeof meta>;

export const FirstUse: Story = {};

export const Suggestions: Story = {
  args: {
    recentPlaces: placeFixtures.slice(0, 3),
    favouritePlaces: (
      <SavedPlaceList
        places={listSavedPlaces(
          [homeFavouriteFixture, workFavouriteFixture],
          '',
        )}
        onSelect={action('onSelect')}
      />
    ),
  },
};

export const LocationDenied: Story = {
  args: {
    position: null,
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

const chainShop = {
  name: 'Alpimarché',
  category: 'shop',
  locality: 'Aix-les-Bains',
} as const;

export const EqualNames: Story = {
  args: {
    text: 'alpimarché',
    matches: {
      status: 'success',
      query: 'alpimarché',
      places: [
        buildPlace({
          ...chainShop,
          id: '1',
          address: '12 Rue de Genève',
          lat: 45.692,
          lon: 5.913,
        }),
        buildPlace({
          ...chainShop,
          id: '2',
          address: 'Boulevard du Président Franklin Roosevelt',
          lat: 45.706,
          lon: 5.911,
        }),
        buildPlace({
          ...chainShop,
          id: '3',
          kind: 'stop',
          category: 'tramStop',
          address: 'Avenue de Marlioz',
          lat: 45.672,
          lon: 5.915,
        }),
      ],
    },
  },
};

export const OutsideServiceArea: Story = {
  args: {
    text: 'grenoble',
    matches: {
      status: 'success',
      query: 'grenoble',
      places: [
        outsidePlaceFixture,
        {
          ...outsidePlaceFixture,
          id: 'stop:train:grenoble',
          kind: 'stop',
          category: 'trainStation',
          stopId: 'train:grenoble',
        },
        buildPlace({
          kind: 'street',
          category: 'street',
          name: 'Route de Grenoble',
        }),
      ],
    },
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

export const AddFavourite: Story = {
  render: args => (
    <PlaceSearchView {...args} title={i18n.t('add.title', { ns: 'places' })} />
  ),
  args: {
    currentPosition: undefined,
    renderAccessory: undefined,
    recentPlaces: placeFixtures.slice(0, 2),
    children: (
      <PlaceIconChips selectedIcon="home" onSelect={action('onSelect')} />
    ),
  },
};

export const StoredStops: Story = {
  args: {
    text: 'port',
    matches: {
      status: 'success',
      query: 'port',
      places: placeFixtures.filter(({ kind }) => kind === 'stop'),
      isStored: true,
    },
  },
};
