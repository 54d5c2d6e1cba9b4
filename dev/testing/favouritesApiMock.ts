import type { Schemas } from '../../src/api/types';
import { busStopFixture, lineFixtures } from '../fixtures/stops';
import { privateApiMock } from './apiMocks';
import { TEST_SESSION } from './session';

type Favourite = Schemas['Favourite'];

const FAVOURITE_PATH = /^\/favourites\/.+/;

/** Serves /favourites from memory. Returns a function that lists the stored favourites. */
export function mockFavouritesApi(
  initialFavourites: Favourite[] = [],
): () => Favourite[] {
  let favourites = [...initialFavourites];

  function listFavourites(): Favourite[] {
    return favourites.map((favourite, order) => ({ ...favourite, order }));
  }

  privateApiMock
    .onGet('/favourites')
    .reply(() => [200, { favourites: listFavourites() }]);

  privateApiMock.onPost('/favourites').reply(({ data }) => {
    const creation = JSON.parse(data);
    const favourite: Favourite = {
      ...creation,
      userId: TEST_SESSION.userId,
      isAvailable: true,
      line: Object.values(lineFixtures).find(({ id }) => id === creation.refId),
      stop: creation.refId === busStopFixture.id ? busStopFixture : undefined,
    };

    favourites.splice(favourite.order, 0, favourite);
    return [201, favourite];
  });

  privateApiMock.onPut('/favourites/order').reply(({ data }) => {
    const { ids }: Schemas['FavouriteOrder'] = JSON.parse(data);
    favourites.sort(
      (first, second) => ids.indexOf(first.id) - ids.indexOf(second.id),
    );
    return [200, { favourites: listFavourites() }];
  });

  privateApiMock.onPatch(FAVOURITE_PATH).reply(({ url, data }) => {
    const index = favourites.findIndex(({ id }) => url === `/favourites/${id}`);
    favourites[index] = { ...favourites[index], ...JSON.parse(data) };
    return [200, favourites[index]];
  });

  privateApiMock.onDelete(FAVOURITE_PATH).reply(({ url }) => {
    favourites = favourites.filter(({ id }) => url !== `/favourites/${id}`);
    return [204];
  });

  return listFavourites;
}
