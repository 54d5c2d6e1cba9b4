import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { sizes } from '../../../theme';
import type { Favourite } from '../types';
import { getSpokenName } from '../utils/favouriteText';

interface DeleteButtonProps {
  favourite: Favourite;
  onDelete: (favourite: Favourite) => void;
}

export function DeleteButton({
  favourite,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation('favourites');

  return (
    <IconButton
      icon={Trash}
      iconSize={sizes.icon}
      color="error"
      accessibilityLabel={t('edit.delete', { name: getSpokenName(favourite) })}
      onPress={() => onDelete(favourite)}
    />
  );
}
