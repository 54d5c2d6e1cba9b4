export { NearbyScreen } from './screens/NearbyScreen';
