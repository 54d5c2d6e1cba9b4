import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { createFakeServices } from '../../../../dev/fakes';
import {
  setFakePermission,
  updateFakeDevice,
} from '../../../../dev/fakes/device';
import { listDeviceEvents } from '../../../../dev/fakes/deviceLog';
import { countPositionWatchers } from '../../../../dev/fakes/location';
import {
  listScheduledNotifications,
  useFakeNotificationStore,
} from '../../../../dev/fakes/notifications';
import { getPlannedPosition } from '../../../../dev/fakes/tripPosition';
import { toFixtureTimeMs } from '../../../../dev/fixtures/guidance';
import {
  buildBusItinerary,
  buildItinerary,
  buildLegLine,
  buildTransferItinerary,
  searchFixture,
} from '../../../../dev/fixtures/itineraries';
import { buildTransitLeg } from '../../../../dev/fixtures/legs';
import { trainItineraryFixture } from '../../../../dev/fixtures/multimodalItineraries';
import {
  privateApiMock,
  publicApiMock,
  signInTestUser,
} from '../../../../dev/testing';
import type { Services } from '../../../services';
import {
  clearGuidedTrip,
  setGuidedTrip,
  useGuidedTripStore,
} from '../../../store/guidedTrip';
import { updateSettings } from '../../../store/settings';
import { connectGuidance } from '../session/connectGuidance';
import {
  setSpeechEnabled,
  useSnapshotStore,
  useStoredGuidanceStore,
} from '../store/guidanceStore';
import type { Itinerary } from '../types';
import { buildSwitchedTrip } from '../utils/tripSwitch';

const STEP_MS = 5000;
const GET_OFF_TITLES = ['Get off in 2 stops', 'Get off at the next stop'];
const busItinerary = buildBusItinerary();

let services: Services;
let disconnect: () => void;

beforeEach(async () => {
  jest.setSystemTime(toFixtureTimeMs('08:15'));
  useStoredGuidanceStore.setState(useStoredGuidanceStore.getInitialState());
  services = createFakeServices();
  disconnect = await connectGuidance(services);
});

afterEach(async () => {
  clearGuidedTrip();
  await jest.advanceTimersByTimeAsync(0);
  disconnect();
});

async function startTrip(itinerary = busItinerary) {
  publicApiMock.onGet(/itineraries/).reply(200, itinerary);
  updateFakeDevice({ position: itinerary.legs[0].from });
  setGuidedTrip({ search: searchFixture, itinerary, updatedAtMs: Date.now() });
  await jest.advanceTimersByTimeAsync(0);
}

/** Moves the device along `itinerary`, `delayMin` behind its times. */
async function travelUntil(
  clockTime: string,
  itinerary: Itinerary = busItinerary,
  delayMin = 0,
) {
  while (Date.now() < toFixtureTimeMs(clockTime)) {
    updateFakeDevice({
      position: getPlannedPosition(itinerary, Date.now() - delayMin * 60_000),
    });
    await jest.advanceTimersByTimeAsync(STEP_MS);
  }
}

function listGetOffNotifications() {
  return listDeviceEvents('notification').filter(title =>
    title.startsWith('Get off'),
  );
}

function getSnapshot() {
  return useSnapshotStore.getState().snapshot!;
}

it('publishes one snapshot a second while fixes arrive', async () => {
  await startTrip();
  await jest.advanceTimersByTimeAsync(STEP_MS);
  const listener = jest.fn();
  const unsubscribe = useSnapshotStore.subscribe(listener);

  await jest.advanceTimersByTimeAsync(10_000);
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(10);
});

describe('cues', () => {
  it('notifies and vibrates once two stops before and once at the last stop before', async () => {
    await startTrip();

    await travelUntil('08:41');

    expect(listDeviceEvents('notification')).toEqual(GET_OFF_TITLES);
    expect(
      listDeviceEvents('haptic').filter(effect => effect === 'alert'),
    ).toHaveLength(2);
  });

  it('holds the scheduled notifications back for a late bus', async () => {
    await startTrip();

    await travelUntil('08:36', busItinerary, 6);

    expect(listGetOffNotifications()).toEqual([]);
  });

  it('follows the predicted times when location is denied', async () => {
    setFakePermission('location', 'blocked');
    await startTrip();

    await travelUntil('08:39');

    expect(listGetOffNotifications()).toEqual(GET_OFF_TITLES);
    expect(
      useFakeNotificationStore.getState().latestNotification?.body,
    ).toContain('Based on predicted times');
  });

  it('notifies the time to leave only in the background', async () => {
    await startTrip();
    focusManager.setFocused(false);

    await travelUntil('08:17');

    expect(listDeviceEvents('notification')).toEqual(['Leave now']);
  });
});

describe('speech', () => {
  it('is off by default', async () => {
    await startTrip();

    await travelUntil('08:17');

    expect(listDeviceEvents('speech')).toEqual([]);
  });

  it('is on by default with a screen reader, at speechRate', async () => {
    const speak = jest.spyOn(services.speech, 'speakSentences');
    updateFakeDevice({ isScreenReaderEnabled: true });
    updateSettings({ speechRate: 1.5 });
    await startTrip();

    await travelUntil('08:17');

    expect(speak).toHaveBeenCalledWith(expect.arrayContaining(['Leave now.']), {
      language: 'en',
      rate: 1.5,
    });
  });

  it('leaves the notification working when the device cannot speak', async () => {
    jest
      .spyOn(services.speech, 'speakSentences')
      .mockRejectedValue(new Error('No speech engine'));
    setSpeechEnabled(true);
    await startTrip();

    await travelUntil('08:39');

    expect(listGetOffNotifications()).toEqual(GET_OFF_TITLES);
  });
});

describe('a restart', () => {
  it('does not repeat a cue that the session delivered', async () => {
    await startTrip();
    await travelUntil('08:34');

    disconnect();
    disconnect = await connectGuidance(services);
    await travelUntil('08:39');

    expect(listGetOffNotifications()).toEqual(GET_OFF_TITLES);
  });

  it('does not repeat a cue that the system displayed meanwhile', async () => {
    await startTrip();
    await travelUntil('08:25');

    disconnect();
    await travelUntil('08:35');
    expect(listGetOffNotifications()).toEqual(['Get off in 2 stops']);
    disconnect = await connectGuidance(services);
    await travelUntil('08:39');

    expect(listGetOffNotifications()).toEqual(GET_OFF_TITLES);
  });

  it('ends a trip of the day before in silence', async () => {
    await startTrip();
    disconnect();
    jest.setSystemTime(Date.now() + 24 * 3_600_000);
    await jest.advanceTimersByTimeAsync(1000);
    const hapticCount = listDeviceEvents('haptic').length;

    disconnect = await connectGuidance(services);
    await jest.advanceTimersByTimeAsync(0);

    expect(useGuidedTripStore.getState().trip).toBeNull();
    expect(listDeviceEvents('haptic')).toHaveLength(hapticCount);
  });
});

describe('the end', () => {
  function expectNothingRunning() {
    expect(useGuidedTripStore.getState().trip).toBeNull();
    expect(countPositionWatchers()).toBe(0);
    expect(listScheduledNotifications()).toEqual([]);
    expect(useFakeNotificationStore.getState().ongoingNotification).toBeNull();
  }

  it('comes by itself at the destination', async () => {
    await startTrip();

    await travelUntil('08:45');

    expectNothingRunning();
  });

  it('stops everything when the user ends the trip', async () => {
    await startTrip();
    await travelUntil('08:22');

    clearGuidedTrip();
    await jest.advanceTimersByTimeAsync(0);

    expectNothingRunning();
  });
});

it('leaves location off until an hour before the departure', async () => {
  jest.setSystemTime(toFixtureTimeMs('07:49'));
  await startTrip(trainItineraryFixture);
  expect(countPositionWatchers()).toBe(0);

  await travelUntil('07:51', trainItineraryFixture);

  expect(countPositionWatchers()).toBe(1);
});

it('refreshes the itinerary every 5 minutes while its departure is over an hour away', async () => {
  jest.setSystemTime(toFixtureTimeMs('06:00'));
  await startTrip();

  await travelUntil('06:05:05');

  expect(
    publicApiMock.history.get.filter(({ url }) =>
      url?.startsWith('/itineraries'),
    ),
  ).toHaveLength(2);
});

it('refreshes the itinerary every 30 s without a token', async () => {
  signInTestUser();
  await startTrip();

  await travelUntil('08:16:05');

  const requests = publicApiMock.history.get.filter(({ url }) =>
    url?.startsWith('/itineraries'),
  );
  expect(requests.map(({ headers }) => headers?.Authorization)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(privateApiMock.history.get).toEqual([]);
});

it('warns when a refresh cancels the next leg', async () => {
  await startTrip();

  publicApiMock
    .onGet(/itineraries/)
    .reply(200, buildBusItinerary({ trip: { cancelled: true } }));
  await travelUntil('08:17');

  expect(listDeviceEvents('notification')).toEqual(['Bus 1 is cancelled']);
});

it('stores no position', async () => {
  await startTrip();

  await travelUntil('08:28');

  expect(await AsyncStorage.getItem('guidance')).not.toMatch(/"lat"|"lon"/);
});

it('keeps the current leg and its get-off cue after a switch on board', async () => {
  const itinerary = buildTransferItinerary({ trip: { cancelled: true } });
  const alternative = buildItinerary([
    buildTransitLeg(
      buildLegLine('bus', '1', '#D6246E'),
      ['Viviers', '08:48'],
      ['Technolac', '09:04'],
    ),
  ]);
  await startTrip(itinerary);
  await travelUntil('08:30', itinerary);

  publicApiMock.resetHandlers();
  publicApiMock.onGet(`/itineraries/${alternative.id}`).reply(200, alternative);
  setGuidedTrip(buildSwitchedTrip(getSnapshot(), alternative));
  await travelUntil('08:33', itinerary);

  expect(getSnapshot()).toMatchObject({
    legs: [{ mode: 'walk' }, { lineId: 'bus:3' }, { lineId: 'bus:1' }],
    status: { phase: { type: 'onBoard' }, problem: null },
    refreshError: null,
  });
  expect(listGetOffNotifications()).toEqual(['Get off at the next stop']);
});
