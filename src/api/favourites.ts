import type { UseQueryOptions } from '@tanstack/react-query';
import { privateApi } from './clients';
import { getProblemCode } from './errors';
import { USER_QUERY_KEY } from './queryClient';
import { PERSISTED_QUERY_OPTIONS } from './queryPersistence';
import type { Schemas } from './types';

export function getFavouritesQueryOptions(
  userId: string | null,
): UseQueryOptions<Schemas['Favourite'][]> {
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [USER_QUERY_KEY, 'favourites', userId],
    queryFn: fetchFavourites,
  };
}

async function fetchFavourites(): Promise<Schemas['Favourite'][]> {
  const response = await privateApi.get('/favourites');
  return response.data.favourites;
}

/** Returns the existing favourite, with its own id, if the target is already saved. */
export async function createFavourite(
  creation: Schemas['FavouriteCreation'],
): Promise<Schemas['Favourite']> {
  const response = await privateApi.post('/favourites', { body: creation });
  return response.data;
}

export async function updateFavourite(
  favouriteId: string,
  update: Schemas['FavouriteUpdate'],
): Promise<void> {
  await privateApi.patch('/favourites/{id}', {
    path: { id: favouriteId },
    body: update,
  });
}

/** Also resolves when the favourite is already deleted. */
export async function deleteFavourite(favouriteId: string): Promise<void> {
  try {
    await privateApi.delete('/favourites/{id}', { path: { id: favouriteId } });
  } catch (error) {
    if (getProblemCode(error) !== 'favourite_not_found') {
      throw error;
    }
  }
}

export async function reorderFavourites(ids: string[]): Promise<void> {
  await privateApi.put('/favourites/order', { body: { ids } });
}
