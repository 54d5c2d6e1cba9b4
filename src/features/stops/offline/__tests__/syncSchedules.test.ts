import {
  buildLineFavourite,
  stopFavouriteFixture,
} from '../../../../../dev/fixtures/favourites';
import { regionFixture } from '../../../../../dev/fixtures/region';
import { lineFixtures } from '../../../../../dev/fixtures/stops';
import {
  advanceTime,
  publicApiMock,
  signInTestUser,
} from '../../../../../dev/testing';
import { mockSchedulesApi } from '../../../../../dev/testing/schedulesApiMock';
import { TEST_SESSION } from '../../../../../dev/testing/session';
import { getFavouritesQueryOptions } from '../../../../api/favourites';
import { queryClient } from '../../../../api/queryClient';
import { clearSession, expireSession } from '../../../../store/session';
import { listContentVersions, removeContentsExcept } from '../contentStorage';
import { useScheduleIndex } from '../scheduleIndex';
import { syncSchedules } from '../syncSchedules';

const STOP_URL = '/schedules/stops/bus%3Athermes';

function setFavourites(favourites) {
  queryClient.setQueryData(
    getFavouritesQueryOptions(TEST_SESSION.userId).queryKey,
    favourites,
  );
}

async function listSyncRequests() {
  publicApiMock.resetHistory();
  await syncSchedules();
  return publicApiMock.history.get.filter(({ url }) =>
    url.startsWith('/schedules'),
  );
}

function listStoredIds() {
  return useScheduleIndex.getState().schedules.map(({ id }) => id);
}

beforeEach(async () => {
  useScheduleIndex.setState(useScheduleIndex.getInitialState());
  mockSchedulesApi();
  signInTestUser();
  setFavourites([stopFavouriteFixture]);
  await syncSchedules();
});

it('downloads only a new favourite, without the token', async () => {
  setFavourites([stopFavouriteFixture, buildLineFavourite(lineFixtures[2])]);

  const requests = await listSyncRequests();

  expect(
    requests.map(({ url, headers }) => [url, headers.Authorization]),
  ).toEqual([['/schedules/lines/bus%3A2', undefined]]);
});

it('asks again on the next day, with the version that it holds', async () => {
  jest.setSystemTime(new Date('2027-01-12T00:05+01:00'));

  expect((await listSyncRequests())[0]).toMatchObject({
    url: STOP_URL,
    params: { version: 'v1' },
  });
});

it('keeps the content that the server confirms without sending it', async () => {
  jest.setSystemTime(new Date('2027-01-12T00:05+01:00'));

  await syncSchedules();

  expect(useScheduleIndex.getState().schedules).toMatchObject([
    { stopIds: ['bus:thermes'] },
  ]);
  expect(await listContentVersions()).toContain('v1');
});

it('asks again when the dataset changes', async () => {
  queryClient.setQueryData(['region'], {
    ...regionFixture,
    importedAt: '2027-01-11T07:00:00.000Z',
  });

  expect((await listSyncRequests())[0].url).toBe(STOP_URL);
});

it('downloads again a content that is missing from storage', async () => {
  await removeContentsExcept([]);

  await syncSchedules();

  expect(await listContentVersions()).toContain('v1');
});

it('keeps the schedule when a request fails', async () => {
  jest.setSystemTime(new Date('2027-01-12T00:05+01:00'));
  publicApiMock.onGet(/^\/schedules\/(stops|lines)\//).networkError();

  await expect(syncSchedules()).rejects.toMatchObject({ kind: 'offline' });
  expect(listStoredIds()).toEqual(['bus:thermes']);
});

it('drops a stop that has left the timetable', async () => {
  jest.setSystemTime(new Date('2027-01-12T00:05+01:00'));
  publicApiMock
    .onGet(/^\/schedules\/(stops|lines)\//)
    .reply(404, { code: 'stop_not_found' });

  await syncSchedules();

  expect(listStoredIds()).toEqual([]);
});

it('erases the schedule of a removed favourite', async () => {
  setFavourites([]);

  await syncSchedules();

  expect(await listContentVersions()).toEqual(['directory1']);
});

it("keeps the favourites' schedules after the session expires", async () => {
  expireSession();

  await syncSchedules();

  expect(listStoredIds()).toEqual(['bus:thermes']);
});

it('erases the schedules at sign-out', async () => {
  clearSession();
  await advanceTime(0);

  expect([listStoredIds(), await listContentVersions()]).toEqual([
    [],
    ['directory1'],
  ]);
});
