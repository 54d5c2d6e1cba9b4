import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  LabelledGroup,
  ListCard,
  ListRow,
  Text,
} from '../../../../components/ui';
import { MINUTE_MS } from '../../../../constants/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { spacing } from '../../../../theme';
import { joinPhrases } from '../../../../utils/textJoin';
import {
  getOpeningStatus,
  listOpeningHoursRows,
  type OpeningHoursRow,
} from '../../utils/openingHours';
import { parseOpeningHours } from '../../utils/parseOpeningHours';

/** A `source` that cannot be parsed is shown as written, without a status. */
export function OpeningHoursCard({
  source,
}: {
  source: string | null;
}): ReactElement {
  const { t } = useTranslation('nearby');
  const now = useCurrentTime(MINUTE_MS);
  const hours = source && parseOpeningHours(source);

  if (!hours) {
    return (
      <ListCard>
        <ListRow
          icon={Clock}
          title={source || t('hours.unknown')}
          subtitle={t('hours.title')}
        />
      </ListCard>
    );
  }

  const { isOpen, text } = getOpeningStatus(hours, now);
  const tone = isOpen ? 'success' : 'error';

  return (
    <ListCard>
      <ListRow
        icon={Clock}
        tone={tone}
        title={text}
        titleColor={tone}
        subtitle={t('hours.holidayNote')}
      />
      <View style={styles.rows}>
        {listOpeningHoursRows(hours, now).map(row => (
          <HoursRow key={row.days} {...row} />
        ))}
      </View>
    </ListCard>
  );
}

function HoursRow({ days, times, isToday }: OpeningHoursRow): ReactElement {
  const weight = isToday ? 'semibold' : 'regular';
  const color = isToday ? 'foreground' : 'foregroundSecondary';

  return (
    <LabelledGroup
      accessibilityLabel={joinPhrases([days, ...times])}
      style={styles.row}
    >
      <Text variant="label" weight={weight} color={color}>
        {days}
      </Text>
      <Text
        variant="label"
        weight={weight}
        color={color}
        align="right"
        isTabular
        style={styles.times}
      >
        {times.join('\n')}
      </Text>
    </LabelledGroup>
  );
}

const styles = StyleSheet.create({
  rows: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  times: { flexGrow: 1 },
});
