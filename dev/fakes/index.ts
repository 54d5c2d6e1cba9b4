export {
  DEFAULT_POSITION,
  setFakePermission,
  updateFakeDevice,
} from './device';
export { listDeviceEvents } from './deviceLog';
export { countPositionWatchers } from './location';
export {
  listScheduledNotifications,
  pressLatestNotification,
} from './notifications';
export { createFakeServices } from './services';
