import Accessibility from 'lucide-react-native/icons/accessibility';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { Itinerary } from '../types';
import { describeItineraryFacts } from '../utils/itineraryText';
import { VISIBLE } from '../utils/translate';

/** "Direct · 7 min walk", then the step-free mark. */
export function ItineraryFacts({
  itinerary,
}: {
  itinerary: Itinerary;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.facts}>
      <Text variant="secondary" color="foregroundMuted">
        {describeItineraryFacts(itinerary, VISIBLE)}
      </Text>
      {itinerary.stepFree && (
        <IconText icon={Accessibility} text={t('stepFree')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
});
