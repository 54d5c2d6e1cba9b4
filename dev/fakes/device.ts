import { create } from 'zustand';
import type { PermissionName, PermissionStatus } from '../../src/services';
import type { Coordinate } from '../../src/types/geometry';

/** The inputs of the fake services, set by a test or by the preview's control panel. */
interface FakeDeviceState {
  /** Null when location is switched off. */
  position: Coordinate | null;
  permissions: Record<PermissionName, PermissionStatus>;
  isAirplaneMode: boolean;
  isScreenReaderEnabled: boolean;
}

/** In the sample region, every Nearby type is within 500 m of this position. */
export const DEFAULT_POSITION: Coordinate = { lat: 45.69, lon: 5.912 };

export const useFakeDeviceStore = create<FakeDeviceState>(() => ({
  position: DEFAULT_POSITION,
  permissions: { location: 'granted', notifications: 'granted' },
  isAirplaneMode: false,
  isScreenReaderEnabled: false,
}));

export function updateFakeDevice(changes: Partial<FakeDeviceState>): void {
  useFakeDeviceStore.setState(changes);
}

export function setFakePermission(
  name: PermissionName,
  status: PermissionStatus,
): void {
  useFakeDeviceStore.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: status },
  }));
}
