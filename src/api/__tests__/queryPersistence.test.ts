import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '../queryClient';
import { PERSISTED_QUERY_OPTIONS, persistQueries } from '../queryPersistence';

let stopPersistence: () => void;

beforeEach(async () => {
  stopPersistence = await persistQueries();
});

afterEach(() => stopPersistence());

async function loadPersistedQuery(
  name: string,
  queryFn: () => Promise<unknown>,
) {
  await queryClient.prefetchQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [name],
    queryFn,
    retry: false,
    staleTime: 0,
  });
  await jest.advanceTimersByTimeAsync(1);
}

async function reloadCache() {
  await jest.advanceTimersByTimeAsync(2000);
  stopPersistence();
  queryClient.clear();
  stopPersistence = await persistQueries();
}

it('restores a query that opted in', async () => {
  await loadPersistedQuery('departures', async () => '08:20');

  await reloadCache();

  expect(queryClient.getQueryData(['departures'])).toBe('08:20');
});

it('stores no other query', async () => {
  queryClient.setQueryData(['position'], { lat: 45.69, lon: 5.912 });

  await reloadCache();

  expect(queryClient.getQueryData(['position'])).toBeUndefined();
});

it('restores the last data of a query whose refetch failed', async () => {
  await loadPersistedQuery('departures', async () => '08:20');
  await loadPersistedQuery('departures', () =>
    Promise.reject(new Error('offline')),
  );

  await reloadCache();

  expect(queryClient.getQueryState(['departures'])).toMatchObject({
    status: 'success',
    data: '08:20',
  });
});

it('keeps an unused restored query through a second restart', async () => {
  await loadPersistedQuery('departures', async () => '08:20');
  await reloadCache();
  await jest.advanceTimersByTimeAsync(3_600_000);
  await loadPersistedQuery('alerts', async () => 'none');

  await reloadCache();

  expect(queryClient.getQueryData(['departures'])).toBe('08:20');
});

it('drops the oldest query when the size limit is exceeded', async () => {
  await loadPersistedQuery('older', async () => 'x'.repeat(500_000));
  await loadPersistedQuery('newer', async () => 'x'.repeat(500_000));

  await reloadCache();

  expect(queryClient.getQueryData(['older'])).toBeUndefined();
  expect(queryClient.getQueryData(['newer'])).toHaveLength(500_000);
});

it('restores the newer data of a query that was stored twice', async () => {
  await loadPersistedQuery('departures', async () => '08:20');
  await jest.advanceTimersByTimeAsync(2000);
  await loadPersistedQuery('departures', async () => '08:35');

  await reloadCache();

  expect(queryClient.getQueryData(['departures'])).toBe('08:35');
});

it('stores the time of a refetch that returned the same data', async () => {
  await loadPersistedQuery('departures', async () => '08:20');
  await jest.advanceTimersByTimeAsync(2000);
  const refetchTimeMs = Date.now();
  await loadPersistedQuery('departures', async () => '08:20');

  await reloadCache();

  expect(queryClient.getQueryState(['departures'])?.dataUpdatedAt).toBe(
    refetchTimeMs,
  );
});

it('writes nothing when only a query that is not stored changes', async () => {
  await loadPersistedQuery('departures', async () => '08:20');
  await jest.advanceTimersByTimeAsync(2000);
  jest.mocked(AsyncStorage.setItem).mockClear();

  queryClient.setQueryData(['position'], { lat: 45.69, lon: 5.912 });
  await jest.advanceTimersByTimeAsync(2000);

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it('serializes an unchanged query only once', async () => {
  const toJSON = jest.fn(() => 'none');
  await loadPersistedQuery('alerts', async () => ({ toJSON }));
  await jest.advanceTimersByTimeAsync(2000);

  await loadPersistedQuery('departures', async () => '08:20');
  await jest.advanceTimersByTimeAsync(2000);

  expect(toJSON).toHaveBeenCalledTimes(1);
});
