import { buildBusItinerary } from '../../../dev/fixtures/itineraries';
import { publicApiMock } from '../../../dev/testing';
import { fetchItinerary } from '../plan';

const itinerary = { ...buildBusItinerary(), pathVersion: 'first' };

function mockRefresh(response: typeof itinerary) {
  publicApiMock.onGet(/itineraries/).reply(({ params }) => [
    200,
    params.pathVersion === response.pathVersion
      ? {
          ...response,
          legs: response.legs.map(leg => ({ ...leg, geometry: '', steps: [] })),
        }
      : response,
  ]);
}

beforeEach(async () => {
  mockRefresh(itinerary);
  await fetchItinerary(itinerary.id);
});

it('sends the version of the paths that it holds', async () => {
  await fetchItinerary(itinerary.id);

  expect(publicApiMock.history.get.at(-1)?.params).toEqual({
    pathVersion: 'first',
  });
});

it('combines new times with the paths that it holds', async () => {
  const expectedItinerary = {
    ...buildBusItinerary({ delayMin: 7 }),
    pathVersion: 'first',
  };
  mockRefresh(expectedItinerary);

  expect(await fetchItinerary(itinerary.id)).toEqual(expectedItinerary);
});

it('takes paths that have changed', async () => {
  mockRefresh({
    ...buildBusItinerary({ geometry: 'detour' }),
    pathVersion: 'second',
  });

  const { legs } = await fetchItinerary(itinerary.id);

  expect(legs[1].geometry).toBe('detour');
});
