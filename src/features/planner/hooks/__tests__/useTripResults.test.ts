import { DEFAULT_POSITION } from '../../../../../dev/fakes/device';
import {
  buildBusItinerary,
  buildTripPlan,
  searchFixture,
} from '../../../../../dev/fixtures/itineraries';
import {
  advanceTime,
  publicApiMock,
  renderHookWithProviders,
} from '../../../../../dev/testing';
import { prefetchTripResults, useTripResults } from '../useTripResults';

function countSearches() {
  return publicApiMock.history.get.filter(({ url }) => url === '/plan').length;
}

beforeEach(() => {
  publicApiMock.onGet('/plan').reply(200, buildTripPlan([buildBusItinerary()]));
});

it('shows a prefetched search without a second request', async () => {
  prefetchTripResults(searchFixture, DEFAULT_POSITION);
  await advanceTime(0);
  expect(countSearches()).toBe(1);

  const { result } = renderHookWithProviders(() =>
    useTripResults(searchFixture),
  );
  await advanceTime(100);

  expect(result.current.state.status).toBe('success');
  expect(countSearches()).toBe(1);
});

it('prefetches no search from a place to itself', async () => {
  prefetchTripResults(
    { ...searchFixture, origin: searchFixture.destination },
    DEFAULT_POSITION,
  );
  await advanceTime(0);

  expect(countSearches()).toBe(0);
});
