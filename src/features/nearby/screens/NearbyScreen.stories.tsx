import type { Meta, StoryObj } from '@storybook/react';
import { DEFAULT_POSITION } from '../../../../dev/fakes/device';
import {
  buildNearbyItems,
  nearbyScreenArgs,
} from '../../../../dev/fixtures/nearbyScreen';
import {
  buildRacks,
  poiFixtures,
  stationCarFixtures,
} from '../../../../dev/fixtures/pois';
import {
  busStopFixture,
  carpoolStopFixture,
  trainStopFixture,
} from '../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ApiError } from '../../../api/errors';
import { MINUTE_MS } from '../../../constants/time';
import type { NearbyResults } from '../hooks/useNearbyResults';
import { rankTransportFirst } from '../utils/nearbyItems';
import { NearbyScreenView } from './NearbyScreen.view';

const { search, filter, results } = nearbyScreenArgs;
const sixMinutesAgoMs = FIXTURE_NOW.getTime() - 6 * MINUTE_MS;
const staleResults = {
  items: buildNearbyItems({ updatedAtMs: sixMinutesAgoMs }),
  updatedAtMs: sixMinutesAgoMs,
};

const meta = {
  title: 'Nearby/List',
  component: NearbyScreenView,
  args: nearbyScreenArgs,
} satisfies Meta<typeof NearbyScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function buildStory(
  resultOverrides: Partial<NearbyResults>,
  args: Story['args'] = {},
): Story {
  return { args: { ...args, results: { ...results, ...resultOverrides } } };
}

export const Default: Story = {};

export const Panned: Story = {
  args: { pannedCenter: { lat: 45.7, lon: 5.9 } },
};

export const PointsOfInterest = buildStory(
  { items: buildNearbyItems({ stops: [] }) },
  {
    filter: {
      ...filter,
      selectedTypes: ['bikeStation', 'sharedCar', 'rack', 'box', 'outlet'],
    },
  },
);

export const TrainAndCarpool = buildStory({
  items: buildNearbyItems({
    stops: [trainStopFixture, carpoolStopFixture],
    pois: [],
  }),
});

export const DenseRacks = buildStory({
  items: rankTransportFirst(buildNearbyItems({ pois: buildRacks(24) })),
});

export const SearchedPlace = buildStory(
  {},
  {
    search: {
      ...search,
      searchedPlace: {
        ...DEFAULT_POSITION,
        name: 'Place Carnot',
        locality: null,
      },
    },
  },
);

export const Locating = buildStory(
  { items: [], isLoading: true },
  { search: { ...search, area: null, isLocating: true } },
);

export const Loading = buildStory({ items: [], isLoading: true });

export const NothingNearby = buildStory({ items: [] });

export const NothingAtWidestRadius = buildStory(
  { items: [] },
  {
    search: {
      ...search,
      radiusMeters: 2000,
      area: { center: DEFAULT_POSITION, radiusMeters: 2000 },
    },
  },
);

export const EveryFilterOff = buildStory(
  { items: [] },
  { filter: { ...filter, selectedTypes: [] } },
);

export const LocationDenied = buildStory(
  { items: [] },
  { search: { ...search, area: null, isPermissionBlocked: true } },
);

export const Offline = buildStory({
  ...staleResults,
  error: new ApiError('offline'),
});

export const OfflineWithoutData = buildStory({
  items: [],
  error: new ApiError('offline'),
});

export const LayerUnavailable = buildStory({
  items: buildNearbyItems({ pois: [poiFixtures.sharedCar] }),
  unavailableTypes: ['bikeStation'],
});

export const OnlyLayerUnavailable = buildStory(
  { items: [], unavailableTypes: ['bikeStation'] },
  { filter: { ...filter, selectedTypes: ['bikeStation'] } },
);

export const LayerLoading = buildStory({
  items: buildNearbyItems({ stops: [trainStopFixture], pois: [] }),
  pendingTypes: ['bikeStation'],
});

export const OfflineAtWiderRadius = buildStory(
  { ...staleResults, error: new ApiError('offline'), partialRadiusMeters: 500 },
  NothingAtWidestRadius.args,
);

export const CarStation = buildStory({
  items: buildNearbyItems({
    stops: [],
    pois: [...stationCarFixtures, poiFixtures.rack],
  }),
});

export const RealtimeUnavailable = buildStory({
  items: buildNearbyItems({
    stops: [
      {
        ...busStopFixture,
        departures: busStopFixture.departures.map(departure => ({
          ...departure,
          realtime: false,
          cancelled: false,
        })),
      },
    ],
  }),
  isRealtimeUnavailable: true,
});

export const RefreshFailed = buildStory({
  ...staleResults,
  error: new ApiError('server'),
});

export const ServerError = buildStory({
  items: [],
  error: new ApiError('server'),
});
