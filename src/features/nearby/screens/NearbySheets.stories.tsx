import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import {
  buildBoard,
  OUTDATED_STOP_TIME_MS,
  outdatedStopFixture,
} from '../../../../dev/fixtures/boards';
import { nearbyScreenArgs } from '../../../../dev/fixtures/nearbyScreen';
import { poiFixtures, stationCarFixtures } from '../../../../dev/fixtures/pois';
import {
  buildDeparture,
  busStopFixture,
  carpoolStopFixture,
  trainStopFixture,
} from '../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ApiError } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { createNearbyBoard, type DepartureBoard } from '../../stops';
import type { PoiSelection } from '../hooks/useSelection';
import { NearbyScreenView } from './NearbyScreen.view';

const meta = {
  title: 'Nearby/Sheets',
  component: NearbyScreenView,
  args: nearbyScreenArgs,
} satisfies Meta<typeof NearbyScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function buildBoardStory(
  board: DepartureBoard | undefined,
  error: Error | null = null,
): Story {
  return {
    args: {
      selection: {
        kind: 'stop',
        board,
        error,
        isFetching: false,
        refetch: action('refetch'),
      },
    },
  };
}

function buildStopStory(stop: Schemas['NearbyStop']): Story {
  const { departures, isRealtimeUnavailable } = stop;

  return buildBoardStory(
    buildBoard({ stop, departures, isRealtimeUnavailable }),
  );
}

function buildPoiStory(
  poi: Schemas['Poi'],
  overrides: Partial<PoiSelection> = {},
): Story {
  return {
    args: {
      selection: {
        kind: 'poi',
        poi,
        cars: [],
        availability: 'available',
        ...overrides,
      },
    },
  };
}

export const BusStop = buildStopStory(busStopFixture);

export const TrainStation = buildStopStory(trainStopFixture);

export const CarpoolStop = buildStopStory(carpoolStopFixture);

export const CarpoolMeetingPoint = buildStopStory({
  ...carpoolStopFixture,
  lines: [],
  departures: [],
});

export const StopWithoutService = buildStopStory({
  ...busStopFixture,
  wheelchairBoarding: 'no',
  departures: [],
});

export const PlatformChanged = buildStopStory({
  ...trainStopFixture,
  departures: [
    buildDeparture('TER', 'Albens', '08:24', {
      expectedTime: '08:24',
      platformCode: 'B',
      isPlatformChanged: true,
    }),
    ...trainStopFixture.departures.slice(1),
  ],
});

export const RealtimeUnavailable = buildStopStory({
  ...busStopFixture,
  isRealtimeUnavailable: true,
  departures: busStopFixture.departures.map(departure => ({
    ...departure,
    realtime: false,
  })),
});

export const StopOffline = buildBoardStory(
  buildBoard({ updatedAtMs: FIXTURE_NOW.getTime() - 6 * MINUTE_MS }),
  new ApiError('offline'),
);

export const StopPartlyKnown = buildBoardStory(
  createNearbyBoard(outdatedStopFixture, OUTDATED_STOP_TIME_MS),
  new ApiError('offline'),
);

export const StopLoading = buildBoardStory(undefined);

export const StopError = buildBoardStory(undefined, new ApiError('server'));

export const StopRemoved = buildBoardStory(
  undefined,
  new ApiError('problem', { code: 'stop_not_found' }),
);

export const BikeStation = buildPoiStory(poiFixtures.bikeStation);

export const EmptyBikeStation = buildPoiStory(poiFixtures.emptyBikeStation);

export const SharedCar = buildPoiStory(poiFixtures.sharedCar);

export const SharedCarTaken = buildPoiStory(poiFixtures.sharedCar, {
  availability: 'removed',
});

export const CarStation = buildPoiStory(poiFixtures.sharedCar, {
  cars: stationCarFixtures,
});

export const BikeFeedDown = buildPoiStory(poiFixtures.bikeStation, {
  availability: 'unknown',
});

export const Rack = buildPoiStory(poiFixtures.rack);

export const Box = buildPoiStory(poiFixtures.box);

export const OpenOutlet = buildPoiStory(poiFixtures.outlet);

export const ClosedOutlet = buildPoiStory({
  ...poiFixtures.outlet,
  openingHours: 'Tu-Sa 09:00-19:00',
});

export const OutletWithFreeTextHours = buildPoiStory({
  ...poiFixtures.outlet,
  openingHours: 'Market days, mornings only',
});
