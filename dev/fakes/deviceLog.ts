import { create } from 'zustand';

const MAX_EVENT_COUNT = 500;

export type DeviceEventType =
  'announcement' | 'haptic' | 'link' | 'notification' | 'share' | 'speech';

interface DeviceEvent {
  type: DeviceEventType;
  text: string;
}

/** The outputs of the fake services, oldest first. */
export const useDeviceLogStore = create<{ events: DeviceEvent[] }>(() => ({
  events: [],
}));

export function logDeviceEvent(type: DeviceEventType, text: string): void {
  useDeviceLogStore.setState(({ events }) => ({
    events: [...events, { type, text }].slice(-MAX_EVENT_COUNT),
  }));
}

export function listDeviceEvents(type: DeviceEventType): string[] {
  return useDeviceLogStore
    .getState()
    .events.filter(event => event.type === type)
    .map(event => event.text);
}
