import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Chip } from '../../../components/ui';
import { getPlaceIcon } from '../../favourites';

export type PlaceIcon = Schemas['PlaceIcon'] | null;

const PLACE_ICONS: PlaceIcon[] = ['home', 'work', null];

interface PlaceIconChipsProps {
  selectedIcon: PlaceIcon;
  onSelect: (icon: PlaceIcon) => void;
}

export function PlaceIconChips({
  selectedIcon,
  onSelect,
}: PlaceIconChipsProps): ReactElement {
  const { t } = useTranslation('places');

  return (
    <View
      role="radiogroup"
      accessibilityLabel={t('add.saveAs')}
      style={styles.chips}
    >
      {PLACE_ICONS.map(icon => (
        <Chip
          key={icon}
          role="radio"
          icon={getPlaceIcon(icon)}
          label={t(`add.${icon ?? 'other'}`)}
          isSelected={icon === selectedIcon}
          onPress={() => onSelect(icon)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
