import type { Schemas } from '../../api/types';

export type Favourite = Schemas['Favourite'];
export type JourneySchedule = Schemas['JourneySchedule'];

type AssignedField = 'id' | 'userId' | 'alertOn' | 'order' | 'isAvailable';

/** What a star saves: a favourite without the fields that saving assigns. */
export type FavouriteDraft =
  | Omit<Schemas['PlaceFavourite'], AssignedField>
  | Omit<Schemas['StopFavourite'], AssignedField>
  | Omit<Schemas['LineFavourite'], AssignedField>
  | Omit<Schemas['JourneyFavourite'], AssignedField>;

export type FavouriteChange =
  | { type: 'create'; favourite: Favourite }
  | { type: 'update'; id: string; update: Schemas['FavouriteUpdate'] }
  | { type: 'delete'; id: string }
  | { type: 'reorder'; ids: string[] };

/** Why a line with `alertOn` cannot notify: the account setting, or the status of the permission. */
export type NotificationProblem = 'disabled' | 'requestable' | 'blocked';
