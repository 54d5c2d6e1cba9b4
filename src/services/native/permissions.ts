import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../interfaces';

// Android 12 requires both in one request, and lets the user grant only the coarse one.
const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

export function createPermissions(): PermissionService {
  // Android reports a blocked permission only as the result of a request.
  const blockedNames = new Set<PermissionName>();

  return {
    async getStatus(name) {
      const status = combineStatuses(await checkSystemStatuses(name));
      return status === 'requestable' && blockedNames.has(name)
        ? 'blocked'
        : status;
    },
    async requestPermission(name) {
      const status = combineStatuses(await requestSystemStatuses(name));
      if (status === 'blocked' && Platform.OS === 'android') {
        blockedNames.add(name);
      }
      return status;
    },
    openSettings() {
      blockedNames.clear();
      return openSettings();
    },
  };
}

async function checkSystemStatuses(
  name: PermissionName,
): Promise<SystemStatus[]> {
  return name === 'location'
    ? Object.values(await checkMultiple(LOCATION_PERMISSIONS))
    : [(await checkNotifications()).status];
}

async function requestSystemStatuses(
  name: PermissionName,
): Promise<SystemStatus[]> {
  return name === 'location'
    ? Object.values(await requestMultiple(LOCATION_PERMISSIONS))
    : [(await requestNotifications(['alert', 'sound'])).status];
}

function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}
