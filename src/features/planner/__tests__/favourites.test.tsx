import { fireEvent, screen } from '@testing-library/react-native';
import { setFakePermission } from '../../../../dev/fakes';
import {
  homeFavouriteFixture,
  journeyFavouriteFixture,
} from '../../../../dev/fixtures/favourites';
import { mockFavouritesApi } from '../../../../dev/testing/favouritesApiMock';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  getLastPlanParameters,
  openItinerary,
  resetPlanner,
  searchTrips,
  selectPlace,
} from './plannerDriver';

beforeEach(resetPlanner);

it('saves a journey from the current position without its coordinates', async () => {
  const listSavedFavourites = mockFavouritesApi();
  await renderApp({ isSignedIn: true });
  await openItinerary();

  await pressControl('Add Technolac to favourites');

  expect(listSavedFavourites()).toEqual([
    expect.objectContaining({
      journeyQuery: expect.objectContaining({
        origin: { kind: 'currentPosition' },
      }),
    }),
  ]);
});

it('says when to leave for a favourite journey', async () => {
  mockFavouritesApi([journeyFavouriteFixture]);

  await renderApp({ isSignedIn: true });

  expect(
    await screen.findByRole('button', {
      name: /^Grand Port.*Leave in 4 minutes/,
    }),
  ).toBeOnTheScreen();
});

it('opens a journey from the Favourites tab with its saved options', async () => {
  mockFavouritesApi([journeyFavouriteFixture]);
  await renderApp({ isSignedIn: true });

  await pressControl('Favourites', 'tab');
  await pressControl(/^Grand Port/);

  expect(await screen.findByText('08:16 – 08:43')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Step-free' })).toBeChecked();
});

it("does not remember a favourite journey's options", async () => {
  mockFavouritesApi([journeyFavouriteFixture]);
  await renderApp({ isSignedIn: true });

  await pressControl(/^Grand Port/);
  await pressControl('Back');

  expect(screen.getByRole('switch', { name: 'Step-free' })).not.toBeChecked();
});

it('accepts a favourite place as the origin when location is denied', async () => {
  mockFavouritesApi([homeFavouriteFixture]);
  setFakePermission('location', 'blocked');
  await renderApp({ isSignedIn: true });

  await searchTrips();
  await pressControl(/^Home, Chemin des Vignes/);

  expect(getLastPlanParameters()).toMatchObject({
    fromLat: 45.7231,
    fromLon: 5.9342,
  });
});

it('stars a place in the search', async () => {
  const listSavedFavourites = mockFavouritesApi();
  await renderApp({ isSignedIn: true });
  await pressControl(/^To,/);

  fireEvent.changeText(screen.getByRole('searchbox'), 'tech');
  await pressControl('Add Technolac to favourites');

  expect(listSavedFavourites()).toMatchObject([
    { kind: 'place', label: 'Technolac' },
  ]);
});

it('adds a place as Work from the Favourites tab', async () => {
  const listSavedFavourites = mockFavouritesApi([homeFavouriteFixture]);
  await renderApp({ isSignedIn: true });
  await pressControl('Favourites', 'tab');

  await pressControl(/^Add/);
  await pressControl('Work', 'radio');
  await selectPlace('Technolac');

  expect(listSavedFavourites()[1]).toMatchObject({
    label: 'Work',
    icon: 'work',
    name: 'Technolac',
  });
});
