import { screen } from '@testing-library/react-native';
import { buildLineFavourite } from '../../../../dev/fixtures/favourites';
import { lineFixtures } from '../../../../dev/fixtures/stops';
import {
  advanceTime,
  privateApiMock,
  renderWithProviders,
  signInTestUser,
} from '../../../../dev/testing';
import { mockFavouritesApi } from '../../../../dev/testing/favouritesApiMock';
import { pressControl } from '../../../../dev/testing/pressControl';
import { clearSession } from '../../../store/session';
import { FavouriteStar } from '../components/FavouriteStar';
import { buildLineDraft } from '../utils/drafts';

async function renderLineStar() {
  renderWithProviders(
    <FavouriteStar draft={buildLineDraft(lineFixtures[2])} />,
  );
  await advanceTime(1);
}

beforeEach(signInTestUser);

it('saves a line with alertOn off', async () => {
  const listStoredFavourites = mockFavouritesApi();
  await renderLineStar();

  await pressControl('Add Line 2 to favourites');

  expect(listStoredFavourites()).toMatchObject([
    { refId: 'bus:2', label: 'Grand Port – Marlioz', alertOn: false },
  ]);
});

it('posts only the creation fields', async () => {
  mockFavouritesApi();
  await renderLineStar();

  await pressControl('Add Line 2 to favourites');

  expect(JSON.parse(privateApiMock.history.post[0].data)).toEqual({
    id: expect.any(String),
    kind: 'line',
    refId: 'bus:2',
    label: 'Grand Port – Marlioz',
    alertOn: false,
    order: 100,
  });
});

it('removes a saved line', async () => {
  const listStoredFavourites = mockFavouritesApi([
    buildLineFavourite(lineFixtures[2]),
  ]);
  await renderLineStar();

  await pressControl('Remove Line 2 from favourites');

  expect(listStoredFavourites()).toEqual([]);
});

it('states the limit when the server refuses one more favourite', async () => {
  mockFavouritesApi();
  privateApiMock
    .onPost('/favourites')
    .reply(409, { code: 'favourite_limit_reached' });
  await renderLineStar();

  await pressControl('Add Line 2 to favourites');

  expect(
    screen.getByText(/^You can keep up to 100 favourites/),
  ).toBeOnTheScreen();
});

it('sends no request for a guest', async () => {
  clearSession();

  await renderLineStar();

  expect(privateApiMock.history.get).toEqual([]);
});
