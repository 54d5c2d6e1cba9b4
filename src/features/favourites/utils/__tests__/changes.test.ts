import {
  homeFavouriteFixture as home,
  journeyFavouriteFixture as journey,
  stopFavouriteFixture as stop,
  workFavouriteFixture as work,
} from '../../../../../dev/fixtures/favourites';
import type { FavouriteChange } from '../../types';
import { applyChange } from '../changes';

function formatListAfter(change: FavouriteChange) {
  return applyChange([home, stop, work], change)
    .map(({ order, id }) => `${order}:${id}`)
    .join(' ');
}

it('inserts a favourite at its order', () => {
  expect(
    formatListAfter({ type: 'create', favourite: { ...journey, order: 1 } }),
  ).toBe('0:home 1:journey 2:stop 3:work');
});

it('does not insert a target that is already saved', () => {
  expect(
    formatListAfter({
      type: 'create',
      favourite: { ...stop, id: 'duplicate' },
    }),
  ).toBe('0:home 1:stop 2:work');
});

it('renumbers the favourites after a deletion', () => {
  expect(formatListAfter({ type: 'delete', id: 'home' })).toBe('0:stop 1:work');
});

it('reorders one section without moving the other favourites', () => {
  expect(formatListAfter({ type: 'reorder', ids: ['work', 'home'] })).toBe(
    '0:work 1:stop 2:home',
  );
});

it('ignores a deleted id in a reorder', () => {
  expect(
    formatListAfter({ type: 'reorder', ids: ['deleted', 'work', 'home'] }),
  ).toBe('0:work 1:stop 2:home');
});
