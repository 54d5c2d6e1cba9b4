export { LineMatchList } from './components/LineMatchList';
export { useLineMatches } from './hooks/queries';
export { useLegVehicleMarkers } from './hooks/useLegVehicleMarkers';
export { LineScreen } from './screens/LineScreen';
