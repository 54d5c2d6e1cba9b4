import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useRunSignedIn } from '../../../hooks/useRunSignedIn';
import { useServices } from '../../../services';
import { useSessionStore } from '../../../store/session';
import { createUuid } from '../../../utils/uuid';
import { MAX_FAVOURITE_COUNT, MAX_LABEL_LENGTH } from '../constants';
import type { FavouriteDraft } from '../types';
import { findFavourite } from '../utils/drafts';
import { buildStarLabel, getFavouriteName } from '../utils/favouriteText';
import { useFavourites, useSubmitChange } from './queries';
import { useFavouriteRemoval } from './useFavouriteRemoval';

interface StarProps {
  isStarred: boolean;
  accessibilityLabel: string;
  onPress: () => void;
}

interface FavouriteToggle {
  isFavourite: (draft: FavouriteDraft) => boolean;
  addFavourite: (draft: FavouriteDraft) => void;
  /** The props of a StarButton that adds or removes `draft`. */
  getStarProps: (draft: FavouriteDraft) => StarProps;
}

/** A guest signs in before a favourite is added. The calling component must stay mounted meanwhile. */
export function useFavouriteToggle(): FavouriteToggle {
  const { t } = useTranslation('favourites');
  const { getRandomBytes, haptics } = useServices();
  const favourites = useFavourites();
  const submitChange = useSubmitChange();
  const removeFavourite = useFavouriteRemoval();
  const runSignedIn = useRunSignedIn('addFavourite');

  function saveDraft(draft: FavouriteDraft): void {
    const { userId } = useSessionStore.getState();
    if (userId === null) {
      return;
    }

    submitChange({
      type: 'create',
      favourite: {
        ...draft,
        id: createUuid(getRandomBytes),
        userId,
        label: draft.label.slice(0, MAX_LABEL_LENGTH),
        alertOn: false,
        // An index past the end appends, even before the list has loaded.
        order: MAX_FAVOURITE_COUNT,
        isAvailable: true,
      },
    });
    haptics.playEffect('selection');
    showToast({ message: t('added', { name: getFavouriteName(draft) }) });
  }

  function addFavourite(draft: FavouriteDraft): void {
    runSignedIn(() => saveDraft(draft));
  }

  function getStarProps(draft: FavouriteDraft): StarProps {
    const favourite = findFavourite(favourites, draft);
    const isStarred = favourite !== undefined;

    return {
      isStarred,
      accessibilityLabel: buildStarLabel(draft, isStarred),
      onPress: () =>
        isStarred ? removeFavourite(favourite) : addFavourite(draft),
    };
  }

  return {
    isFavourite: draft => findFavourite(favourites, draft) !== undefined,
    addFavourite,
    getStarProps,
  };
}
