import Accessibility from 'lucide-react-native/icons/accessibility';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText, Text } from '../../../components/ui';
import { useCurrency } from '../../../hooks/useCurrency';
import { spacing } from '../../../theme';
import type { Itinerary } from '../types';
import { describeItineraryFare } from '../utils/fares';
import { describeItineraryFacts } from '../utils/itineraryText';
import { VISIBLE } from '../utils/translate';

/** "Direct · 7 min walk", the step-free mark and the fare. Memoised, because its parents tick. */
export const ItineraryFacts = memo(
  ({ itinerary }: { itinerary: Itinerary }): ReactElement => {
    const { t } = useTranslation();
    const currency = useCurrency();
    const hasFare = itinerary.fareEstimateCents !== null;

    return (
      <View style={styles.row}>
        <Text variant="secondary" color="foregroundMuted">
          {describeItineraryFacts(itinerary, VISIBLE)}
        </Text>
        {itinerary.stepFree && (
          <IconText icon={Accessibility} text={t('stepFree')} />
        )}
        <Text
          variant="secondary"
          weight="bold"
          color={hasFare ? 'foreground' : 'foregroundMuted'}
          isTabular
          style={styles.fare}
        >
          {describeItineraryFare(itinerary, currency)}
        </Text>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  fare: { marginLeft: 'auto' },
});
