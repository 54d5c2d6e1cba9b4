export { AlertBanner } from './components/AlertBanner';
export { AlertSummaryCard } from './components/AlertSummaryCard';
export {
  LineAlertBanner,
  StopAlertBanner,
} from './components/CurrentAlertBanner';
export { useAlertNotifications } from './hooks/useAlertNotifications';
export { useFavouriteAlerts } from './hooks/useFavouriteAlerts';
export { AlertDetailScreen } from './screens/AlertDetailScreen';
export { AlertsScreen } from './screens/AlertsScreen';
export { syncAlertNotifications } from './utils/alertNotifications';
export { groupAlerts } from './utils/alertRules';
