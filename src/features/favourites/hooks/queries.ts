import {
  useMutation,
  useMutationState,
  useQuery,
  type Mutation,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorKind } from '../../../api/errors';
import {
  createFavourite,
  deleteFavourite,
  getFavouritesQueryOptions,
  reorderFavourites,
  updateFavourite,
} from '../../../api/favourites';
import { queryClient } from '../../../api/queryClient';
import { showToast } from '../../../components/ui';
import { correctDeviceTimeMs } from '../../../store/clock';
import { useIsSignedIn, useSessionStore } from '../../../store/session';
import type { Favourite, FavouriteChange } from '../types';
import { applyChange } from '../utils/changes';
import { toFavouriteCreation } from '../utils/creation';
import { describeChangeError } from '../utils/favouriteText';

const MUTATION_KEY = ['favourites'];
const NO_FAVOURITES: Favourite[] = [];

interface ChangeRequest {
  userId: string | null;
  change: FavouriteChange;
}

interface FavouritesResult {
  /** Undefined for a guest and until first loaded. */
  favourites: Favourite[] | undefined;
  error: Error | null;
  updatedAtMs: number;
  refetch: () => Promise<unknown>;
}

function getQueryKey(userId: string | null): QueryKey {
  return getFavouritesQueryOptions(userId).queryKey;
}

/**
 * The cache holds only what the server has confirmed, and the pending changes
 * are applied over it. A failed change therefore disappears without affecting the others.
 */
export function useFavouritesQuery(): FavouritesResult {
  const userId = useSessionStore(session => session.userId);
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...getFavouritesQueryOptions(userId),
    enabled: useIsSignedIn(),
  });
  const pendingRequests = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation: Mutation<FavouriteChange, Error, ChangeRequest>) =>
      mutation.state.variables,
  });

  const favourites = useMemo(() => {
    const pendingChanges = pendingRequests.flatMap(request =>
      request?.userId === userId ? request.change : [],
    );
    return data && pendingChanges.reduce(applyChange, data);
  }, [data, pendingRequests, userId]);

  return {
    favourites,
    error,
    updatedAtMs: correctDeviceTimeMs(dataUpdatedAt),
    refetch,
  };
}

/** In the user's order. Empty for a guest and until first loaded. */
export function useFavourites(): Favourite[] {
  return useFavouritesQuery().favourites ?? NO_FAVOURITES;
}

/** Returns a function that shows a change at once and sends it after the earlier ones. */
export function useSubmitChange(): (change: FavouriteChange) => void {
  const { t } = useTranslation();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'favourites' },
    mutationFn: sendChange,
    onSuccess: (change, { userId }) => cacheChange({ userId, change }),
    onError: (error, request) =>
      showToast({
        message: describeChangeError(error),
        isError: true,
        action:
          getErrorKind(error) === 'problem'
            ? undefined
            : { label: t('actions.retry'), onPress: () => mutate(request) },
      }),
    onSettled: (_change, _error, { userId }) => {
      // Also after a failure, because a request that timed out may have been applied.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1) {
        queryClient.invalidateQueries({ queryKey: getQueryKey(userId) });
      }
    },
  });

  return change =>
    mutate({ userId: useSessionStore.getState().userId, change });
}

/** Resolves to the change as the server applied it. */
async function sendChange({
  userId,
  change,
}: ChangeRequest): Promise<FavouriteChange> {
  if (userId !== useSessionStore.getState().userId) {
    throw new Error('The session userId changed while the request was queued');
  }

  switch (change.type) {
    case 'create': {
      const creation = toFavouriteCreation(change.favourite);
      return { ...change, favourite: await createFavourite(creation) };
    }
    case 'update':
      await updateFavourite(change.id, change.update);
      return change;
    case 'delete':
      await deleteFavourite(change.id);
      return change;
    case 'reorder':
      await reorderFavourites(change.ids);
      return change;
  }
}

async function cacheChange({ userId, change }: ChangeRequest): Promise<void> {
  const queryKey = getQueryKey(userId);

  // A response that is in flight can predate the change.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Favourite[]>(
    queryKey,
    favourites => favourites && applyChange(favourites, change),
  );
}
