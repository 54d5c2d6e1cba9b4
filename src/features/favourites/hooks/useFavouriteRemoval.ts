import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import type { Favourite } from '../types';
import { getFavouriteName } from '../utils/favouriteText';
import { useSubmitChange } from './queries';

/** Returns a function that deletes a favourite and offers to restore it at the same index. */
export function useFavouriteRemoval(): (favourite: Favourite) => void {
  const { t } = useTranslation(['favourites', 'common']);
  const submitChange = useSubmitChange();

  return favourite => {
    submitChange({ type: 'delete', id: favourite.id });
    showToast({
      message: t('removed', { name: getFavouriteName(favourite) }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => submitChange({ type: 'create', favourite }),
      },
    });
  };
}
