export { AlertBanner } from './components/AlertBanner';
export { AlertList } from './components/AlertList';
export { AlertSummaryCard } from './components/AlertSummaryCard';
export { StopAlertBanner } from './components/StopAlertBanner';
export { useAlertNotifications } from './hooks/useAlertNotifications';
export { useAlertsQuery } from './hooks/useAlertsQuery';
export { AlertDetailScreen } from './screens/AlertDetailScreen';
export { syncAlertNotifications } from './utils/alertNotifications';
export { filterAlertsByLines, groupAlerts } from './utils/alertRules';
