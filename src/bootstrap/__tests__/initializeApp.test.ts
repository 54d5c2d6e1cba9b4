import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { createFakeServices } from '../../../dev/fakes';
import { regionFixture } from '../../../dev/fixtures/region';
import {
  publicApiMock,
  signInTestUser,
  TEST_SESSION,
} from '../../../dev/testing';
import { queryClient, USER_QUERY_KEY } from '../../api/queryClient';
import { getLanguage } from '../../i18n';
import { moment } from '../../i18n/moment';
import { clearSession, useSessionStore } from '../../store/session';
import { updateSettings, useSettingsStore } from '../../store/settings';
import { initializeApp } from '../initializeApp';

let stopApp: () => void;

afterEach(() => stopApp());

async function signInAndRestart() {
  const services = createFakeServices();
  stopApp = await initializeApp(services);
  signInTestUser();

  stopApp();
  clearSession();
  stopApp = await initializeApp(services);
}

it('restores the session from secure storage', async () => {
  updateSettings({ hasCompletedOnboarding: true });

  await signInAndRestart();

  expect(useSessionStore.getState()).toEqual(TEST_SESSION);
});

it('discards a session left by an earlier installation', async () => {
  await signInAndRestart();

  expect(useSessionStore.getState()).toEqual({ token: null, userId: null });
});

it("gives a guest none of an earlier user's cached data", async () => {
  queryClient.setQueryData([USER_QUERY_KEY, 'favourites'], ['Home']);

  stopApp = await initializeApp(createFakeServices());

  expect(
    queryClient.getQueryData([USER_QUERY_KEY, 'favourites']),
  ).toBeUndefined();
});

it('starts as a guest when the keychain is unreadable', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('locked'));

  stopApp = await initializeApp(services);

  expect(useSessionStore.getState().token).toBeNull();
});

it('starts with default settings when the stored ones are corrupt', async () => {
  await AsyncStorage.setItem('settings', '{"state":');

  stopApp = await initializeApp(createFakeServices());

  expect(useSettingsStore.getState().speechRate).toBe(1);
});

it("formats dates in the device's first supported language", async () => {
  stopApp = await initializeApp(
    createFakeServices({ getPreferredLanguages: () => ['it', 'fr', 'en'] }),
  );

  expect(moment().format('dddd')).toBe('lundi');
});

it("prefers the language setting to the device's", async () => {
  stopApp = await initializeApp(createFakeServices());

  updateSettings({ language: 'fr' });

  expect(getLanguage()).toBe('fr');
});

it("follows a change of the device's language on resume", async () => {
  const services = createFakeServices();
  stopApp = await initializeApp(services);
  focusManager.setFocused(false);
  jest.spyOn(services, 'getPreferredLanguages').mockReturnValue(['fr']);

  focusManager.setFocused(true);

  expect(getLanguage()).toBe('fr');
});

it("formats times in the region's time zone", async () => {
  queryClient.clear();
  publicApiMock.onGet('/region').reply(200, {
    ...regionFixture,
    timeZone: 'Etc/GMT-2',
    timeZoneRules: 'Etc/GMT-2|+02|-20|0||',
  });

  stopApp = await initializeApp(createFakeServices());
  await jest.advanceTimersByTimeAsync(0);

  expect(moment('2027-01-11T07:12:00Z').format('HH:mm')).toBe('09:12');
});
