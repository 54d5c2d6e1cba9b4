import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import failOnConsole from 'jest-fail-on-console';
import type { StoreApi } from 'zustand';
import { queryClient } from '../../src/api/queryClient';
import { DEFAULT_LANGUAGE } from '../../src/constants/languages';
import { i18n } from '../../src/i18n';
import { useClockStore } from '../../src/store/clock';
import { useGuidedTripStore } from '../../src/store/guidedTrip';
import { useReminderStore } from '../../src/store/reminders';
import { useSessionStore } from '../../src/store/session';
import { useSettingsStore } from '../../src/store/settings';
import { useFakeBillingStore } from '../fakes/billing';
import { installAirplaneMode } from '../fakes/connectivity';
import { useFakeDeviceStore } from '../fakes/device';
import { useDeviceLogStore } from '../fakes/deviceLog';
import {
  useFakeNotificationStore,
  useFakeScheduleStore,
} from '../fakes/notifications';
import { loadRegionFixture } from '../fakes/region';
import { FIXTURE_NOW } from '../fixtures/time';
import { resetApiMocks } from './apiMocks';

failOnConsole();
installAirplaneMode();

beforeEach(async () => {
  jest.useFakeTimers({
    now: FIXTURE_NOW,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

  resetStore(useSessionStore);
  resetStore(useSettingsStore);
  resetStore(useClockStore);
  resetStore(useGuidedTripStore);
  resetStore(useReminderStore);
  resetStore(useFakeBillingStore);
  resetStore(useFakeDeviceStore);
  resetStore(useDeviceLogStore);
  resetStore(useFakeNotificationStore);
  resetStore(useFakeScheduleStore);
  await AsyncStorage.clear();
  await i18n.changeLanguage(DEFAULT_LANGUAGE);

  resetApiMocks();
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  loadRegionFixture();
});

function resetStore<State>(store: StoreApi<State>): void {
  store.setState(store.getInitialState(), true);
}
