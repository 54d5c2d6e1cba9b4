export { AlertBanner } from './components/AlertBanner';
export { StopAlertBanner } from './components/StopAlertBanner';
export { useAlertNotifications } from './hooks/useAlertNotifications';
export { useAlertsQuery } from './hooks/useAlertsQuery';
export { syncAlertNotifications } from './utils/alertNotifications';
export { filterAlertsByLines, groupAlerts } from './utils/alertRules';
