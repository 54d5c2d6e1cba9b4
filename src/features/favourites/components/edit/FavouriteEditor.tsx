import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Text } from '../../../../components/ui';
import { useBottomInset } from '../../../../hooks/useBottomInset';
import { useIsScreenReaderEnabled } from '../../../../hooks/useIsScreenReaderEnabled';
import { spacing } from '../../../../theme';
import type { Favourite } from '../../types';
import { SortableSection, type EditHandlers } from './SortableSection';

const SECTION_KINDS = ['line', 'stop', 'place', 'journey'] as const;

interface FavouriteEditorProps extends EditHandlers {
  favourites: Favourite[];
  banner: ReactElement;
}

export function FavouriteEditor({
  favourites,
  banner,
  ...editHandlers
}: FavouriteEditorProps): ReactElement {
  const { t } = useTranslation('favourites');
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const paddingBottom = useBottomInset() + spacing.lg;

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {banner}
      <Text variant="secondary" color="foregroundMuted" style={styles.hint}>
        {t(isScreenReaderEnabled ? 'edit.screenReaderHint' : 'edit.hint')}
      </Text>
      {SECTION_KINDS.map(kind => (
        <SortableSection
          key={kind}
          {...editHandlers}
          title={t(`sections.${kind}`)}
          favourites={favourites.filter(favourite => favourite.kind === kind)}
          scrollViewRef={scrollViewRef}
        />
      ))}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  hint: { paddingHorizontal: spacing.xs },
});
