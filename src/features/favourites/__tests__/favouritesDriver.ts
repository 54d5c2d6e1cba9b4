import { mockFavouritesApi } from '../../../../dev/testing/favouritesApiMock';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Favourite } from '../types';

export async function openFavourites(favourites: Favourite[]) {
  const listStoredFavourites = mockFavouritesApi(favourites);
  const app = await renderApp({ isSignedIn: true });

  await pressControl('Favourites', 'tab');
  return { ...app, listStoredFavourites };
}
