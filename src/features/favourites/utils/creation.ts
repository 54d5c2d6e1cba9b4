import type { Schemas } from '../../../api/types';
import type { Favourite } from '../types';

/** Omits the embedded stop or line: a stop from Nearby holds its distance from the user's position. */
export function toFavouriteCreation(
  favourite: Favourite,
): Schemas['FavouriteCreation'] {
  const { id, label, alertOn, order } = favourite;
  const sharedFields = { id, label, alertOn, order };

  switch (favourite.kind) {
    case 'stop':
    case 'line':
      return { ...sharedFields, kind: favourite.kind, refId: favourite.refId };
    case 'place': {
      const { kind, name, locality, lat, lon, icon } = favourite;
      return { ...sharedFields, kind, name, locality, lat, lon, icon };
    }
    case 'journey': {
      const { kind, journeyQuery, schedule } = favourite;
      return { ...sharedFields, kind, journeyQuery, schedule };
    }
  }
}
