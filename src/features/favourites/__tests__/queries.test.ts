import { act, screen } from '@testing-library/react-native';
import {
  homeFavouriteFixture,
  workFavouriteFixture,
} from '../../../../dev/fixtures/favourites';
import {
  advanceTime,
  privateApiMock,
  renderHookWithProviders,
  signInTestUser,
} from '../../../../dev/testing';
import { mockFavouritesApi } from '../../../../dev/testing/favouritesApiMock';
import { pressControl } from '../../../../dev/testing/pressControl';
import { startSession } from '../../../store/session';
import { useFavourites, useSubmitChange } from '../hooks/queries';
import type { FavouriteChange } from '../types';

const RESPONSE_DELAY_MS = 1000;
const DELETE_HOME: FavouriteChange = { type: 'delete', id: 'home' };
const RENAME_WORK: FavouriteChange = {
  type: 'update',
  id: 'work',
  update: { label: 'Office' },
};

async function renderFavourites() {
  const { result } = renderHookWithProviders(() => ({
    favourites: useFavourites(),
    submitChange: useSubmitChange(),
  }));
  await advanceTime(1);

  return {
    listLabels: () => result.current.favourites.map(({ label }) => label),
    async submitChanges(...changes: FavouriteChange[]) {
      await act(async () => changes.forEach(result.current.submitChange));
      await advanceTime(1);
    },
  };
}

function mockDelayedDeletion(status: number) {
  privateApiMock
    .onDelete(/^\/favourites\/.+/)
    .withDelayInMs(RESPONSE_DELAY_MS)
    .reply(status);
}

beforeEach(() => {
  signInTestUser();
  mockFavouritesApi([homeFavouriteFixture, workFavouriteFixture]);
});

it('shows overlapping changes before any response', async () => {
  const { listLabels, submitChanges } = await renderFavourites();
  mockDelayedDeletion(204);

  await submitChanges(DELETE_HOME, RENAME_WORK);

  expect(listLabels()).toEqual(['Office']);
});

it('sends a change only after the previous one has settled', async () => {
  const { submitChanges } = await renderFavourites();
  mockDelayedDeletion(204);

  await submitChanges(DELETE_HOME, RENAME_WORK);

  expect(privateApiMock.history.patch).toEqual([]);
});

it('rolls back only the change that failed, without a refetch', async () => {
  const { listLabels, submitChanges } = await renderFavourites();
  mockDelayedDeletion(500);
  privateApiMock.onGet('/favourites').networkError();

  await submitChanges(DELETE_HOME, RENAME_WORK);
  await advanceTime(RESPONSE_DELAY_MS);

  expect(listLabels()).toEqual(['Home', 'Office']);
});

it('rolls back every change when all fail', async () => {
  const { listLabels, submitChanges } = await renderFavourites();
  privateApiMock.reset();
  privateApiMock.onAny().networkError();

  await submitChanges(DELETE_HOME, RENAME_WORK);

  expect(listLabels()).toEqual(['Home', 'Work']);
  expect(
    screen.getByText('No connection. Your change was not saved.'),
  ).toBeOnTheScreen();
});

it('sends a failed change again from its toast', async () => {
  const { listLabels, submitChanges } = await renderFavourites();
  privateApiMock.reset();
  await submitChanges(RENAME_WORK);
  mockFavouritesApi([homeFavouriteFixture, workFavouriteFixture]);

  await pressControl('Try again');

  expect(listLabels()).toEqual(['Home', 'Office']);
});

it('accepts the deletion of a favourite that is already deleted', async () => {
  const { listLabels, submitChanges } = await renderFavourites();
  privateApiMock.reset();
  privateApiMock.onDelete().reply(404, { code: 'favourite_not_found' });

  await submitChanges(DELETE_HOME);

  expect(listLabels()).toEqual(['Work']);
});

it('does not send a queued change with the token of the next user', async () => {
  const { submitChanges } = await renderFavourites();
  mockDelayedDeletion(204);
  await submitChanges(DELETE_HOME, RENAME_WORK);

  act(() => startSession({ token: 'second-token', userId: 'second-user' }));
  await advanceTime(RESPONSE_DELAY_MS);

  expect(privateApiMock.history.patch).toEqual([]);
});
