export { NearbyScreen } from './screens/NearbyScreen';
export { useFilterStore } from './store/filters';
