import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../components/ui';
import { useServices } from '../../../services';
import { getCurrentTimeMs } from '../../../store/clock';
import { lightTheme, spacing } from '../../../theme';
import { formatLongDate } from '../../../utils/dateFormat';
import { joinSentences } from '../../../utils/textJoin';
import type { ActivationDetails } from '../utils/ticketState';
import { formatTravellerNumber, formatUntil } from '../utils/ticketText';

interface TravellerPagerProps {
  travellers: ActivationDetails[];
  travellerIndex: number;
  onSelect: (traveller: ActivationDetails) => void;
}

/** Chooses whose code is shown. It sits on the card that is light in both themes. */
export function TravellerPager({
  travellers,
  travellerIndex,
  onSelect,
}: TravellerPagerProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { screenReader } = useServices();

  function selectIndex(index: number): void {
    onSelect(travellers[index]);
    screenReader.announceMessage(
      joinSentences([
        formatTravellerNumber(index, travellers.length),
        formatUntil(
          travellers[index].expiresAtMs,
          getCurrentTimeMs(),
          formatLongDate,
        ),
      ]),
    );
  }

  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        color="brand"
        accessibilityLabel={t('travellers.previous')}
        isDisabled={travellerIndex === 0}
        onPress={() => selectIndex(travellerIndex - 1)}
      />
      <Text variant="rowTitle" align="center" isTabular style={styles.label}>
        {formatTravellerNumber(travellerIndex, travellers.length)}
      </Text>
      <IconButton
        icon={ChevronRight}
        color="brand"
        accessibilityLabel={t('travellers.next')}
        isDisabled={travellerIndex === travellers.length - 1}
        onPress={() => selectIndex(travellerIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: -spacing.md,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1, color: lightTheme.colors.foreground },
});
