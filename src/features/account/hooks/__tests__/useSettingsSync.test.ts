import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { updateFakeDevice } from '../../../../../dev/fakes';
import { accountSettingsFixture } from '../../../../../dev/fixtures/account';
import {
  advanceTime,
  privateApiMock,
  renderHookWithProviders,
  signInTestUser,
} from '../../../../../dev/testing';
import { clearSession, expireSession } from '../../../../store/session';
import { updateSettings, useSettingsStore } from '../../../../store/settings';
import { resetAccountSettings, useSyncStore } from '../../store/settingsSync';
import { useSettingsSync } from '../useSettingsSync';

const SETTINGS_URL = '/account/settings';
const LATENCY_MS = 100;

let serverSettings = accountSettingsFixture;
let responseStatus = 200;

beforeEach(() => {
  serverSettings = accountSettingsFixture;
  responseStatus = 200;
  resetAccountSettings();

  privateApiMock.onAny(SETTINGS_URL).reply(async ({ data = '{}' }) => {
    serverSettings = { ...serverSettings, ...JSON.parse(data) };
    const responseBody = serverSettings;

    await new Promise<void>(resolve => setTimeout(resolve, LATENCY_MS));
    return [responseStatus, responseBody];
  });
  renderHookWithProviders(useSettingsSync);
});

async function runAndSettle(action: () => void, durationMs = 2000) {
  act(action);
  await advanceTime(durationMs);
}

function setOnline(isOnline: boolean) {
  return runAndSettle(() => {
    updateFakeDevice({ isAirplaneMode: !isOnline });
    onlineManager.setOnline(isOnline);
  });
}

function listUpdates() {
  return privateApiMock.history.patch.map(({ data }) => JSON.parse(data));
}

it('sends nothing for a guest', async () => {
  await runAndSettle(() => updateSettings({ speechRate: 2 }));

  expect(privateApiMock.history).toHaveLength(0);
});

it("offers a guest's change without a change time", async () => {
  updateSettings({ speechRate: 2 });

  await runAndSettle(signInTestUser);

  expect(listUpdates()).toEqual([
    { speechRate: 2, changedAt: { speechRate: null } },
  ]);
});

it("adopts the account's value when the server keeps it over a guest's", async () => {
  privateApiMock.resetHandlers();
  privateApiMock
    .onPatch(SETTINGS_URL)
    .reply(200, { ...serverSettings, speechRate: 1.5 });
  updateSettings({ speechRate: 2 });

  await runAndSettle(signInTestUser);

  expect(useSettingsStore.getState().speechRate).toBe(1.5);
});

it('ignores a response that arrives after sign-out', async () => {
  serverSettings = { ...serverSettings, stepFreeDefault: true };
  await runAndSettle(signInTestUser, LATENCY_MS / 2);

  await runAndSettle(clearSession);

  expect(useSettingsStore.getState().stepFreeDefault).toBe(false);
});

it('sends an unsynced change that was stored without a change time', async () => {
  await AsyncStorage.setItem(
    'settingsBaseline',
    '{"state":{"baseline":{"stepFreeDefault":false,"speechRate":2,"alertsEnabled":true,"language":null}},"version":0}',
  );
  await useSyncStore.persist.rehydrate();
  serverSettings = {
    ...serverSettings,
    speechRate: 0.75,
    updatedAt: '2027-01-11T07:00:00.000Z',
  };

  await runAndSettle(signInTestUser);

  expect(serverSettings.speechRate).toBe(1);
});

describe('while signed in', () => {
  beforeEach(() => runAndSettle(signInTestUser));

  it('sends only the changed setting', async () => {
    await runAndSettle(() => updateSettings({ alertsEnabled: false }));

    expect(listUpdates()).toEqual([
      {
        alertsEnabled: false,
        changedAt: { alertsEnabled: expect.any(String) },
      },
    ]);
  });

  it('sends the system language as null', async () => {
    await runAndSettle(() => updateSettings({ language: 'fr' }));

    await runAndSettle(() => updateSettings({ language: 'system' }));

    expect(listUpdates()[1].language).toBeNull();
  });

  it("adopts another device's change on resume", async () => {
    await runAndSettle(() => focusManager.setFocused(false));
    serverSettings = { ...serverSettings, speechRate: 0.75 };

    await runAndSettle(() => focusManager.setFocused(true));

    expect(useSettingsStore.getState().speechRate).toBe(0.75);
  });

  it('sends an offline change on reconnection', async () => {
    await setOnline(false);
    await runAndSettle(() => updateSettings({ speechRate: 2 }));
    expect(serverSettings.speechRate).toBe(1);

    await setOnline(true);

    expect(serverSettings.speechRate).toBe(2);
  });

  it('sends a change made during a request after that request', async () => {
    await runAndSettle(
      () => updateSettings({ speechRate: 1.5 }),
      LATENCY_MS / 2,
    );

    await runAndSettle(() => updateSettings({ speechRate: 2 }));

    expect(serverSettings.speechRate).toBe(2);
    expect(useSettingsStore.getState().speechRate).toBe(2);
  });

  it('sends a setting that is changed back after a lost response', async () => {
    responseStatus = 504;
    await runAndSettle(() => updateSettings({ speechRate: 2 }));
    responseStatus = 200;

    await runAndSettle(() => updateSettings({ speechRate: 1 }));

    expect(serverSettings.speechRate).toBe(1);
  });

  it('retries a failed sync after 30 s', async () => {
    updateFakeDevice({ isAirplaneMode: true });
    await runAndSettle(() => updateSettings({ speechRate: 2 }));
    updateFakeDevice({ isAirplaneMode: false });

    await advanceTime(30_000);

    expect(serverSettings.speechRate).toBe(2);
  });

  it('sends a change made during an expired session at the next sign-in', async () => {
    await runAndSettle(expireSession);
    await runAndSettle(() => updateSettings({ speechRate: 2 }));

    await runAndSettle(signInTestUser);

    expect(serverSettings.speechRate).toBe(2);
  });
});

describe('an offline change', () => {
  beforeEach(async () => {
    await runAndSettle(signInTestUser);
    await setOnline(false);
  });

  it('is sent with the time at which each setting was changed', async () => {
    jest.setSystemTime(new Date('2027-01-12T08:00:00Z'));
    await runAndSettle(() => updateSettings({ speechRate: 2 }));
    await runAndSettle(() => updateSettings({ stepFreeDefault: true }));

    await setOnline(true);

    expect(listUpdates().at(-1).changedAt).toEqual({
      speechRate: '2027-01-12T08:00:00.000Z',
      stepFreeDefault: '2027-01-12T08:00:02.000Z',
    });
  });

  it("is replaced when the server keeps another device's later change", async () => {
    await runAndSettle(() => updateSettings({ speechRate: 2 }));
    privateApiMock.resetHandlers();
    privateApiMock
      .onPatch(SETTINGS_URL)
      .reply(200, { ...serverSettings, speechRate: 0.75 });

    await setOnline(true);

    expect(useSettingsStore.getState().speechRate).toBe(0.75);
  });

  it("replaces another device's earlier change even if it restores the old value", async () => {
    serverSettings = { ...serverSettings, speechRate: 0.75 };
    await runAndSettle(() => updateSettings({ speechRate: 2 }));
    await runAndSettle(() => updateSettings({ speechRate: 1 }));

    await setOnline(true);

    expect(serverSettings.speechRate).toBe(1);
  });
});
