import { signInTestUser } from '../../../dev/testing';
import { clearSession } from '../../store/session';
import { queryClient, USER_QUERY_KEY } from '../queryClient';

it("removes only the user's queries at sign-out", () => {
  signInTestUser();
  queryClient.setQueryData([USER_QUERY_KEY, 'favourites'], ['Home']);

  clearSession();

  const queryKeys = queryClient
    .getQueryCache()
    .getAll()
    .map(query => query.queryKey);
  expect(queryKeys).toEqual([['region']]);
});
