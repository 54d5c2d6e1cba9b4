export { AlertBanner } from './components/AlertBanner';
export { AlertSummaryCard } from './components/AlertSummaryCard';
export {
  LineAlertBanner,
  StopAlertBanner,
} from './components/CurrentAlertBanner';
export {
  LegAlertBanners,
  type LegAlertActions,
} from './components/LegAlertBanners';
export { useAlertNotifications } from './hooks/useAlertNotifications';
export { useFavouriteAlerts } from './hooks/useFavouriteAlerts';
export { useLegAlerts } from './hooks/useLegAlerts';
export { AlertDetailScreen } from './screens/AlertDetailScreen';
export { AlertsScreen } from './screens/AlertsScreen';
export { LineAlertsScreen } from './screens/LineAlertsScreen';
export { syncAlertNotifications } from './utils/alertNotifications';
export { groupAlerts } from './utils/alertRules';
