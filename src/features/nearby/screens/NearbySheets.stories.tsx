import type { Meta, StoryObj } from '@storybook/react';
import { action } from 'storybook/actions';
import { nearbyScreenArgs } from '../../../../dev/fixtures/nearbyScreen';
import { poiFixtures } from '../../../../dev/fixtures/pois';
import {
  busStopFixture,
  carpoolStopFixture,
  trainStopFixture,
} from '../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../dev/fixtures/time';
import { ApiError } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { NearbyScreenView } from './NearbyScreen.view';

const meta = {
  title: 'Nearby/Sheets',
  component: NearbyScreenView,
  args: nearbyScreenArgs,
} satisfies Meta<typeof NearbyScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function buildStopStory(
  stop: Schemas['NearbyStop'] | undefined,
  error: Error | null = null,
  ageMin = 0,
): Story {
  const updatedAtMs = FIXTURE_NOW.getTime() - ageMin * MINUTE_MS;
  const board = stop && { stop, departures: stop.departures, updatedAtMs };

  return {
    args: {
      selection: { kind: 'stop', board, error, refetch: action('refetch') },
    },
  };
}

function buildPoiStory(poi: Schemas['Poi'], isAvailable = true): Story {
  return { args: { selection: { kind: 'poi', poi, isAvailable } } };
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

export const StopOffline = buildStopStory(
  busStopFixture,
  new ApiError('offline'),
  6,
);

export const StopLoading = buildStopStory(undefined);

export const StopError = buildStopStory(undefined, new ApiError('server'));

export const StopRemoved = buildStopStory(
  undefined,
  new ApiError('problem', { code: 'stop_not_found' }),
);

export const BikeStation = buildPoiStory(poiFixtures.bikeStation);

export const EmptyBikeStation = buildPoiStory(poiFixtures.emptyBikeStation);

export const SharedCar = buildPoiStory(poiFixtures.sharedCar);

export const SharedCarTaken = buildPoiStory(poiFixtures.sharedCar, false);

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
