import type { Favourite, FavouriteChange } from '../types';
import { findFavourite } from './drafts';

/**
 * The list that the server holds after `change`. Idempotent, because a refetch
 * can already contain a change that is still pending.
 */
export function applyChange(
  favourites: Favourite[],
  change: FavouriteChange,
): Favourite[] {
  return transformList(favourites, change).map((favourite, order) => ({
    ...favourite,
    order,
  }));
}

function transformList(
  favourites: Favourite[],
  change: FavouriteChange,
): Favourite[] {
  switch (change.type) {
    case 'create':
      return insertFavourite(favourites, change.favourite);
    case 'update':
      return favourites.map(favourite =>
        favourite.id === change.id
          ? { ...favourite, ...change.update }
          : favourite,
      );
    case 'delete':
      return favourites.filter(favourite => favourite.id !== change.id);
    case 'reorder':
      return permuteFavourites(favourites, change.ids);
  }
}

function insertFavourite(
  favourites: Favourite[],
  favourite: Favourite,
): Favourite[] {
  if (findFavourite(favourites, favourite)) {
    return favourites;
  }
  return [
    ...favourites.slice(0, favourite.order),
    favourite,
    ...favourites.slice(favourite.order),
  ];
}

/** Sorts the favourites in `ids` among the indexes that they occupy. */
function permuteFavourites(
  favourites: Favourite[],
  ids: string[],
): Favourite[] {
  const listedFavourites = favourites.filter(({ id }) => ids.includes(id));
  const sortedFavourites = [...listedFavourites].sort(
    (first, second) => ids.indexOf(first.id) - ids.indexOf(second.id),
  );

  return favourites.map(favourite =>
    ids.includes(favourite.id)
      ? sortedFavourites[listedFavourites.indexOf(favourite)]
      : favourite,
  );
}
