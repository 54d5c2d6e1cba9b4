import type { Line, Stop } from '../../model/transit.js';
import type { FavouriteRow } from './favouriteService.js';
import type { Favourite } from './schemas.js';

/** Lookups in the active dataset. */
export interface TimetableLookups {
  findLine(id: string): Line | undefined;
  findStop(id: string): Stop | undefined;
}

export function serializeFavourite(
  { id, userId, label, alertOn, order, target }: FavouriteRow,
  lookups: TimetableLookups,
): Favourite {
  const fields = { id, userId, label, alertOn, order };

  switch (target.kind) {
    case 'stop': {
      const stop = lookups.findStop(target.refId) ?? null;
      return { ...fields, ...target, stop, isAvailable: stop !== null };
    }
    case 'line': {
      const line = lookups.findLine(target.refId) ?? null;
      return { ...fields, ...target, line, isAvailable: line !== null };
    }
    case 'place':
    case 'journey':
      return { ...fields, ...target, isAvailable: true };
  }
}
