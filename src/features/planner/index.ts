export { useFollowingDepartures } from './hooks/useFollowingDepartures';
export { usePlannerResets } from './hooks/usePlannerResets';
export { watchReminders } from './reminders/notificationSync';
export { syncReminders } from './reminders/reminderSync';
export { useReminderSync } from './reminders/useReminderSync';
export { ItineraryDetailScreen } from './screens/ItineraryDetailScreen';
export { PlanResultsScreen } from './screens/PlanResultsScreen';
export { PlanScreen } from './screens/PlanScreen';
export { BookingPanel } from './components/detail/BookingPanel';
export { LegAction } from './components/detail/LegAction';
export { SegmentBar } from './components/SegmentBar';
export { removeCachedPlans } from './hooks/queries';
export { restartSearch } from './store/planForm';
export { useRememberedOptionsStore } from './store/rememberedOptions';
export { useSearchHistoryStore } from './store/searchHistory';
export { getLegColor, isTimetabledLeg, listNamedLegs } from './utils/legs';
export {
  describeHeadsign,
  describeRealtimeStatus,
  describeStep,
  describeVehicle,
  getHeadingName,
  getLegName,
} from './utils/legText';
export { buildPlanParameters } from './utils/planParameters';
export { buildReplanningSearch, getSoonestTime } from './utils/replanning';
export { SPOKEN, VISIBLE, type TextFormat } from './utils/translate';
export type { TripProgress } from './utils/tripProgress';
