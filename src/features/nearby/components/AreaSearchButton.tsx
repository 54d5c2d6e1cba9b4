import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui';
import { radius, shadows, spacing } from '../../../theme';

/** Floats over the map once it has been panned away from the results. */
export function AreaSearchButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('nearby');

  return (
    <Button
      isCompact
      icon={Search}
      label={t('searchArea')}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    marginTop: spacing.xs,
    marginHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
});
