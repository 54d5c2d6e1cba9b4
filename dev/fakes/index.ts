export {
  DEFAULT_POSITION,
  setFakePermission,
  updateFakeDevice,
} from './device';
export { listDeviceEvents } from './deviceLog';
export { pressLatestNotification } from './notifications';
export { createFakeServices } from './services';
