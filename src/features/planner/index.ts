export { useFollowingDepartures } from './hooks/useFollowingDepartures';
export { usePlannerResets } from './hooks/usePlannerResets';
export { ItineraryDetailScreen } from './screens/ItineraryDetailScreen';
export { PlanResultsScreen } from './screens/PlanResultsScreen';
export { PlanScreen } from './screens/PlanScreen';
