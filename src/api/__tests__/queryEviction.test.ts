import { QueryObserver } from '@tanstack/react-query';
import { queryClient } from '../queryClient';
import { evictOldestQueries } from '../queryEviction';

beforeEach(() => {
  ['oldest', 'middle', 'newest'].forEach((name, index) =>
    queryClient.setQueryData(['departures', name], name, {
      updatedAt: index + 1,
    }),
  );
});

function listCachedNames() {
  return queryClient
    .getQueriesData({ queryKey: ['departures'] })
    .map(([, name]) => name);
}

it('keeps the most recently updated queries', () => {
  evictOldestQueries(['departures'], 2);

  expect(listCachedNames()).toEqual(['middle', 'newest']);
});

it('keeps a query that is in use', () => {
  const observer = new QueryObserver(queryClient, {
    queryKey: ['departures', 'oldest'],
    staleTime: Infinity,
  });
  const unsubscribe = observer.subscribe(jest.fn());

  evictOldestQueries(['departures'], 1);
  unsubscribe();

  expect(listCachedNames()).toEqual(['oldest', 'newest']);
});

it('keeps the queries of another prefix', () => {
  evictOldestQueries(['timetable'], 0);

  expect(listCachedNames()).toHaveLength(3);
});
