import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Skeleton, SkeletonBlock } from '../../../../components/ui';

const CARD_COUNT = 4;

export function ResultsSkeleton(): ReactElement {
  const { t } = useTranslation('planner');

  return (
    <Skeleton accessibilityLabel={t('results.searching')}>
      {Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
        <Card key={cardIndex} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock width="40%" height={18} />
            <SkeletonBlock width="16%" height={18} />
          </View>
          <SkeletonBlock height={28} />
          <SkeletonBlock width="70%" height={12} />
          <SkeletonBlock width="45%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
