import {
  createFakeServices,
  listDeviceEvents,
  updateFakeDevice,
} from '../../../../../dev/fakes';
import { listScheduledNotifications } from '../../../../../dev/fakes/notifications';
import {
  commuteFavouriteFixture,
  homeFavouriteFixture,
  scheduleFixture,
} from '../../../../../dev/fixtures/favourites';
import {
  buildItinerary,
  buildLegLine,
  buildTripPlan,
  searchFixture,
} from '../../../../../dev/fixtures/itineraries';
import {
  buildTransitLeg,
  buildWalkLeg,
  toFixtureInstant,
  type TransitLegOverrides,
} from '../../../../../dev/fixtures/legs';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import {
  signInTestUser,
  TEST_SESSION,
} from '../../../../../dev/testing/session';
import { getFavouritesQueryOptions } from '../../../../api/favourites';
import { queryClient } from '../../../../api/queryClient';
import type { Schemas } from '../../../../api/types';
import { getCurrentTimeMs, useClockStore } from '../../../../store/clock';
import { setGuidedTrip } from '../../../../store/guidedTrip';
import { saveReminder, setCommuteReminder } from '../../../../store/reminders';
import { clearSession, expireSession } from '../../../../store/session';
import { formatClockTime } from '../../../../utils/dateFormat';
import { setTripPreferences } from '../../hooks/useTripOptions';
import type { Itinerary } from '../../types';
import { syncNotifications, watchReminders } from '../notificationSync';
import { buildTripReminder } from '../reminderRules';
import { syncReminders } from '../reminderSync';

const services = createFakeServices();
let stopWatching: () => void;

/** Leaves at 08:`minute`, and boards 4 min later. */
function buildTrip(
  minute = 30,
  overrides: TransitLegOverrides = {},
): Itinerary {
  const boardingTime = `08:${minute + 4}`;

  return buildItinerary([
    buildWalkLeg(['origin', `08:${minute}`], ['Thermes', boardingTime]),
    buildTransitLeg(
      buildLegLine('bus', '1', '#D6246E'),
      ['Thermes', boardingTime],
      ['Technolac', '08:55'],
      overrides,
    ),
  ]);
}

function mockRefresh(itinerary: Itinerary) {
  publicApiMock.onGet(/^\/itineraries/).reply(200, itinerary);
}

async function requestReminder(itinerary = buildTrip()) {
  const nowMs = getCurrentTimeMs();

  mockRefresh(itinerary);
  saveReminder(
    buildTripReminder(
      { search: searchFixture, itinerary, updatedAtMs: nowMs },
      nowMs,
    ),
  );
  await syncNotifications(services);
}

/** The system displays what is due, then the app syncs. */
async function syncAt(clockTime: string) {
  jest.setSystemTime(new Date(toFixtureInstant(clockTime)));
  await advanceTime(1000);
  await syncReminders(services);
}

function listScheduledTimes() {
  return listScheduledNotifications().map(({ timeMs }) =>
    formatClockTime(timeMs),
  );
}

beforeEach(() => {
  signInTestUser();
  stopWatching = watchReminders(services);
});

afterEach(() => stopWatching());

describe('the reminder of a trip', () => {
  it('is scheduled five minutes before leaving', async () => {
    await requestReminder();

    expect(listScheduledNotifications()).toMatchObject([
      {
        timeMs: Date.parse('2027-01-11T08:25:00+01:00'),
        title: 'Leave in 5 minutes for 12 avenue du Lac',
        body: 'Bus 1 at 08:34 from Thermes, scheduled. Arrive 08:55.',
      },
    ]);
  });

  it('moves with a delay, which it dates', async () => {
    await requestReminder();
    mockRefresh(buildTrip(36, { delayMin: 6 }));

    await syncAt('08:15');

    expect(listScheduledTimes()).toEqual(['08:31']);
    expect(listScheduledNotifications()[0].body).toContain(
      'delayed by 6 minutes as of 08:15',
    );
  });

  it.each([
    ['08:15', 'scheduled'],
    ['08:24', 'on time'],
  ])(
    'with punctual data from %s, says "%s"',
    async (clockTime, expectedStatus) => {
      await requestReminder(buildTrip(30, { delayMin: 0 }));

      await syncAt(clockTime);

      expect(listScheduledNotifications()[0].body).toContain(
        `Thermes, ${expectedStatus}.`,
      );
    },
  );

  it('stays scheduled without a connection', async () => {
    await requestReminder();
    updateFakeDevice({ isAirplaneMode: true });

    await syncAt('08:15');

    expect(listScheduledTimes()).toEqual(['08:25']);
  });

  it('is replaced by one notification of a cancellation', async () => {
    await requestReminder();
    mockRefresh(buildTrip(30, { trip: { cancelled: true } }));

    await syncAt('08:15');
    await syncAt('08:26');

    expect(listDeviceEvents('notification')).toEqual(['Bus 1 is cancelled']);
  });

  it('reports an itinerary that has left the timetable', async () => {
    await requestReminder();
    publicApiMock
      .onGet(/^\/itineraries/)
      .reply(404, { code: 'itinerary_not_found' });

    await syncAt('08:15');

    expect(listDeviceEvents('notification')).toEqual([
      'The timetable has changed',
    ]);
  });

  it.each([
    [31, []],
    [40, ['08:35']],
  ])(
    'once displayed, with the departure moved to 08:%s, schedules %j',
    async (minute, expectedTimes) => {
      await requestReminder();
      mockRefresh(buildTrip(minute));

      await syncAt('08:26');

      expect(listDeviceEvents('notification')).toHaveLength(1);
      expect(listScheduledTimes()).toEqual(expectedTimes);
    },
  );

  it("is scheduled again when the device's clock turns out to be wrong", async () => {
    await requestReminder();
    const mockSchedule = jest.spyOn(
      services.notifications,
      'scheduleNotification',
    );

    useClockStore.setState({ clockOffsetMs: 240_000 });
    await advanceTime(0);

    expect(mockSchedule).toHaveBeenCalledWith(
      expect.anything(),
      Date.parse('2027-01-11T08:25:00+01:00'),
    );
  });

  it.each([
    ['sign-out', clearSession, []],
    ['an expired session', expireSession, ['08:25']],
    [
      'Go',
      () =>
        setGuidedTrip({
          search: searchFixture,
          itinerary: buildTrip(),
          updatedAtMs: 0,
        }),
      [],
    ],
  ])('after %s', async (_name, changeState, expectedTimes) => {
    await requestReminder();

    changeState();
    await syncNotifications(services);

    expect(listScheduledTimes()).toEqual(expectedTimes);
  });
});

describe('the reminders of a commute', () => {
  const commute = {
    ...commuteFavouriteFixture,
    schedule: { ...scheduleFixture, weekdays: [1], time: '09:00' },
  };

  function cacheFavourites(favourites: Schemas['Favourite'][]) {
    queryClient.setQueryData(
      getFavouritesQueryOptions(TEST_SESSION.userId).queryKey,
      favourites,
    );
  }

  function listPlanRequests() {
    return publicApiMock.history.get.filter(({ url }) => url === '/plan');
  }

  beforeEach(async () => {
    publicApiMock.onGet('/plan').reply(200, buildTripPlan([buildTrip()]));
    mockRefresh(buildTrip());
    cacheFavourites([
      commute,
      { ...homeFavouriteFixture, lat: 45.6925, lon: 5.916 },
    ]);
    setCommuteReminder(commute.id, true);
    await syncReminders(services);
  });

  afterEach(() => setTripPreferences({}));

  it('are planned again when a preference changes', async () => {
    setTripPreferences({ walkSpeedMetersPerSecond: 0.9 });

    await syncReminders(services);

    expect(listPlanRequests()[2].params).toMatchObject({
      dateTime: '2027-01-11T08:00:00.000Z',
      walkSpeedMetersPerSecond: 0.9,
    });
  });

  it('are planned for a week, from Home when there is no position', () => {
    expect(listScheduledNotifications()).toMatchObject([
      { title: 'Leave in 5 minutes for Work' },
    ]);
    expect(listPlanRequests().map(({ params }) => params)).toMatchObject([
      { fromLat: 45.6925, dateTime: '2027-01-11T08:00:00.000Z' },
      { fromLat: 45.6925, dateTime: '2027-01-18T08:00:00.000Z' },
    ]);
  });

  it('are not planned again at the next sync', async () => {
    await syncAt('08:15');

    expect(listPlanRequests()).toHaveLength(2);
  });

  it('report a cancellation and move to another trip', async () => {
    mockRefresh(buildTrip(30, { trip: { cancelled: true } }));
    publicApiMock
      .onGet('/plan')
      .reply(200, buildTripPlan([{ ...buildTrip(38), id: 'replacement' }]));

    await syncAt('08:15');

    expect(listDeviceEvents('notification')).toEqual(['Bus 1 is cancelled']);
    expect(listScheduledTimes()).toEqual(['08:33']);
  });

  it('report a cancellation once, even if the search still offers that trip', async () => {
    mockRefresh(buildTrip(30, { trip: { cancelled: true } }));

    await syncAt('08:15');
    await syncAt('08:16');

    expect(listDeviceEvents('notification')).toEqual(['Bus 1 is cancelled']);
  });

  it('end when the journey is deleted', async () => {
    cacheFavourites([]);

    await syncAt('08:15');

    expect(listScheduledTimes()).toEqual([]);
  });
});
