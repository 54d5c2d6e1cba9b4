export { clearRecentPlaces, useRecentPlacesStore } from './store/recentPlaces';
export { PlaceSearchModal } from './screens/PlaceSearchModal';
export { AddFavouritePlaceScreen } from './screens/AddFavouritePlaceScreen';
