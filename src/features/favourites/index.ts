export { FavouriteAlertBanner } from './components/FavouriteAlertBanner';
export { FavouriteStar } from './components/FavouriteStar';
export { JourneyStar } from './components/JourneyStar';
export { useFavourites } from './hooks/queries';
export { useFavouriteToggle } from './hooks/useFavouriteToggle';
export { FavouritesScreen } from './screens/FavouritesScreen';
export type { FavouriteDraft } from './types';
export {
  buildJourneyDraft,
  buildLineDraft,
  buildPlaceDraft,
  buildStopDraft,
} from './utils/drafts';
export { describeFavourite } from './utils/favouriteText';
export { getPlaceIcon } from './utils/placeIcons';
export { describeSchedule, formatWeekday } from './utils/scheduleText';
